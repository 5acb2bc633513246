import { Module } from '@nestjs/common';
import { BookingsModule } from '../bookings/bookings.module';
import { DispatchModule } from '../dispatch/dispatch.module';
import { TrackingController } from './tracking.controller';
import { TrackingService } from './tracking.service';

@Module({
  imports: [BookingsModule, DispatchModule],
  controllers: [TrackingController],
  providers: [TrackingService],
})
export class TrackingModule {}
