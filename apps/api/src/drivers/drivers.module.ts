import { Module } from '@nestjs/common';
import { BookingsModule } from '../bookings/bookings.module';
import { DispatchModule } from '../dispatch/dispatch.module';
import { ApplicationsService } from './applications.service';
import { AvailabilityService } from './availability.service';
import { DriversController } from './drivers.controller';
import { VerificationController } from './verification.controller';
import { VerificationService } from './verification.service';

@Module({
  imports: [BookingsModule, DispatchModule],
  controllers: [DriversController, VerificationController],
  providers: [ApplicationsService, AvailabilityService, VerificationService],
})
export class DriversModule {}
