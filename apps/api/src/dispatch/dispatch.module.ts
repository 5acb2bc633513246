import { Module } from '@nestjs/common';
import { BookingsModule } from '../bookings/bookings.module';
import { RatesModule } from '../rates/rates.module';
import { TrolleyRoutes } from '../roads/trolley-routes';
import { AcceptService } from './accept.service';
import { DispatchController } from './dispatch.controller';
import { OffersService } from './offers.service';
import { PlacementService } from './placement.service';
import { Regions } from './regions';

@Module({
  imports: [BookingsModule, RatesModule],
  controllers: [DispatchController],
  providers: [
    AcceptService,
    OffersService,
    PlacementService,
    TrolleyRoutes,
    { provide: Regions, useFactory: () => Regions.open() },
  ],
  exports: [OffersService],
})
export class DispatchModule {}
