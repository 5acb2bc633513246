import { Module } from '@nestjs/common';
import { BookingEvents } from './booking-events';
import { BookingsController } from './bookings.controller';
import { BookingsService } from './bookings.service';
import { ExpiryService } from './expiry.service';
import { StepsService } from './steps.service';

@Module({
  controllers: [BookingsController],
  providers: [BookingEvents, BookingsService, ExpiryService, StepsService],
  exports: [BookingEvents, BookingsService, StepsService],
})
export class BookingsModule {}
