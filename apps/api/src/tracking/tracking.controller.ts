import { joinRequest, ping, type Ping } from '@farm/shared/contracts';
import { Body, Controller, Post } from '@nestjs/common';
import { Caller, Roles, type Account } from '../auth/access';
import { bookingRoom } from '../bookings/booking-events';
import { BookingsService } from '../bookings/bookings.service';
import { Replies } from '../http/replies';
import { Realtime } from '../realtime/realtime';
import { TrackingService } from './tracking.service';

/** The socket's two events, and the same ping over HTTPS for when the socket is down. */
@Controller()
export class TrackingController {
  constructor(
    private readonly tracking: TrackingService,
    bookings: BookingsService,
    realtime: Realtime,
  ) {
    realtime.on('ping', ping, (position, caller) => tracking.take(caller, position));
    realtime.on('join', joinRequest, async ({ bookingId }, caller, socket) => {
      const { id } = await bookings.show(caller, bookingId);
      if (socket.connected) await socket.join(bookingRoom(id));
    });
  }

  @Post('drivers/me/ping')
  @Roles('driver')
  @Replies(null)
  ping(@Caller() driver: Account, @Body({ schema: ping }) position: Ping): Promise<void> {
    return this.tracking.take(driver, position);
  }
}
