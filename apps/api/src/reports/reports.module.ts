import { Module } from '@nestjs/common';
import { BookingsModule } from '../bookings/bookings.module';
import { OversightService } from './oversight.service';
import { ReportsController } from './reports.controller';
import { ReportsService } from './reports.service';

@Module({
  imports: [BookingsModule],
  controllers: [ReportsController],
  providers: [OversightService, ReportsService],
})
export class ReportsModule {}
