import {
  booking,
  driverRequest,
  idempotencyKey,
  nearbyCounts,
  nearbyQuery,
  newBooking,
  type Booking,
  type DriverRequest,
  type NearbyCounts,
  type NearbyQuery,
  type NewBooking,
} from '@farm/shared/contracts';
import { Body, Controller, Get, Headers, Post, Query } from '@nestjs/common';
import { ApiHeader } from '@nestjs/swagger';
import { Caller, Roles, type Account } from '../auth/access';
import { IdParam } from '../http/id-param';
import { parseInput } from '../http/input';
import { Replies } from '../http/replies';
import { AcceptService } from './accept.service';
import { OffersService } from './offers.service';
import { PlacementService } from './placement.service';

const KEY_HEADER = 'Idempotency-Key';

@Controller()
export class DispatchController {
  constructor(
    private readonly placement: PlacementService,
    private readonly offers: OffersService,
    private readonly accepts: AcceptService,
  ) {}

  @Post('bookings')
  @Roles('farmer')
  @ApiHeader({ name: KEY_HEADER, required: false, description: idempotencyKey.description })
  @Replies(booking, 201)
  book(
    @Caller() farmer: Account,
    @Body({ schema: newBooking }) request: NewBooking,
    @Headers(KEY_HEADER) key?: string,
  ): Promise<Booking> {
    return this.placement.book(
      farmer,
      request,
      parseInput(idempotencyKey, key, KEY_HEADER) ?? null,
    );
  }

  @Post('bookings/:id/accept')
  @Replies(booking)
  accept(@Caller() caller: Account, @IdParam() id: string): Promise<Booking> {
    return this.accepts.accept(caller, id);
  }

  @Post('bookings/:id/decline')
  @Replies(null)
  decline(@Caller() caller: Account, @IdParam() id: string): Promise<void> {
    return this.offers.decline(caller, id);
  }

  @Get('drivers/me/requests')
  @Roles('driver')
  @Replies(driverRequest.array())
  listRequests(@Caller() driver: Account): Promise<DriverRequest[]> {
    return this.offers.requestsFor(driver);
  }

  @Get('drivers/nearby')
  @Replies(nearbyCounts)
  countNearby(@Query({ schema: nearbyQuery }) place: NearbyQuery): Promise<NearbyCounts> {
    return this.offers.countNearby(place);
  }
}
