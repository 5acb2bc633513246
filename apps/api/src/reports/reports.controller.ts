import {
  booking,
  newReport,
  priceSignal,
  priceSignalsQuery,
  report,
  reportedDriver,
  reportsQuery,
  type Booking,
  type NewReport,
  type PriceSignal,
  type PriceSignalsQuery,
  type Report,
  type ReportedDriver,
  type ReportsQuery,
} from '@farm/shared/contracts';
import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import { Caller, Roles, type Account } from '../auth/access';
import { IdParam } from '../http/id-param';
import { Replies } from '../http/replies';
import { OversightService } from './oversight.service';
import { ReportsService } from './reports.service';

@Controller()
export class ReportsController {
  constructor(
    private readonly reports: ReportsService,
    private readonly oversight: OversightService,
  ) {}

  @Post('bookings/:id/report')
  @Replies(booking)
  report(
    @Caller() caller: Account,
    @IdParam() id: string,
    @Body({ schema: newReport }) body: NewReport,
  ): Promise<Booking> {
    return this.reports.report(caller, id, body);
  }

  @Get('verifier/reports')
  @Roles('verifier')
  @Replies(report.array())
  listReports(@Query({ schema: reportsQuery }) query: ReportsQuery): Promise<Report[]> {
    return this.oversight.reports(query);
  }

  @Get('verifier/reported-drivers')
  @Roles('verifier')
  @Replies(reportedDriver.array())
  listReportedDrivers(): Promise<ReportedDriver[]> {
    return this.oversight.reportedDrivers();
  }

  @Get('verifier/price-signals')
  @Roles('verifier')
  @Replies(priceSignal.array())
  listPriceSignals(
    @Query({ schema: priceSignalsQuery }) { region }: PriceSignalsQuery,
  ): Promise<PriceSignal[]> {
    return this.oversight.priceSignals(region);
  }
}
