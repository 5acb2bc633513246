import { Module } from '@nestjs/common';
import { BookingsModule } from '../bookings/bookings.module';
import { RatingsController } from './ratings.controller';
import { RatingsService } from './ratings.service';

@Module({
  imports: [BookingsModule],
  controllers: [RatingsController],
  providers: [RatingsService],
})
export class RatingsModule {}
