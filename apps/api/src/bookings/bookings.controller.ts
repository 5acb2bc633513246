import {
  booking,
  bookingsQuery,
  completionBody,
  progressBody,
  reasonBody,
  type Booking,
  type BookingsQuery,
  type CompletionBody,
  type ProgressBody,
  type ReasonBody,
} from '@farm/shared/contracts';
import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import { Caller, type Account } from '../auth/access';
import { IdParam } from '../http/id-param';
import { Replies } from '../http/replies';
import { BookingsService } from './bookings.service';
import { StepsService } from './steps.service';

/** Access goes by who the caller is to the booking, which the status table judges, and not by role. */
@Controller('bookings')
export class BookingsController {
  constructor(
    private readonly bookings: BookingsService,
    private readonly steps: StepsService,
  ) {}

  @Get()
  @Replies(booking.array())
  listBookings(
    @Caller() caller: Account,
    @Query({ schema: bookingsQuery }) query: BookingsQuery,
  ): Promise<Booking[]> {
    return this.bookings.list(caller, query);
  }

  @Get(':id')
  @Replies(booking)
  readBooking(@Caller() caller: Account, @IdParam() id: string): Promise<Booking> {
    return this.bookings.show(caller, id);
  }

  @Post(':id/set-off')
  @Replies(booking)
  setOff(@Caller() caller: Account, @IdParam() id: string): Promise<Booking> {
    return this.steps.take(caller, id, { action: 'set-off' });
  }

  @Post(':id/arrive')
  @Replies(booking)
  arrive(@Caller() caller: Account, @IdParam() id: string): Promise<Booking> {
    return this.steps.take(caller, id, { action: 'arrive' });
  }

  @Post(':id/start')
  @Replies(booking)
  start(@Caller() caller: Account, @IdParam() id: string): Promise<Booking> {
    return this.steps.take(caller, id, { action: 'start' });
  }

  @Post(':id/progress')
  @Replies(booking)
  progress(
    @Caller() caller: Account,
    @IdParam() id: string,
    @Body({ schema: progressBody }) body: ProgressBody,
  ): Promise<Booking> {
    return this.steps.take(caller, id, { action: 'progress', ...body });
  }

  @Post(':id/complete')
  @Replies(booking)
  complete(
    @Caller() caller: Account,
    @IdParam() id: string,
    @Body({ schema: completionBody }) body: CompletionBody,
  ): Promise<Booking> {
    return this.steps.take(caller, id, { action: 'complete', ...body });
  }

  @Post(':id/confirm-paid')
  @Replies(booking)
  confirmPaid(@Caller() caller: Account, @IdParam() id: string): Promise<Booking> {
    return this.steps.take(caller, id, { action: 'confirm-paid' });
  }

  @Post(':id/cancel')
  @Replies(booking)
  cancel(
    @Caller() caller: Account,
    @IdParam() id: string,
    @Body({ schema: reasonBody }) { reason }: ReasonBody,
  ): Promise<Booking> {
    return this.steps.take(caller, id, { action: 'cancel', reason });
  }

  @Post(':id/close')
  @Replies(booking)
  close(
    @Caller() caller: Account,
    @IdParam() id: string,
    @Body({ schema: reasonBody }) { reason }: ReasonBody,
  ): Promise<Booking> {
    return this.steps.take(caller, id, { action: 'close', reason });
  }
}
