import { DAY, MINUTE } from '@farm/shared';
import type { DriverRequest, NearbyCounts, NearbyQuery } from '@farm/shared/contracts';
import { Injectable } from '@nestjs/common';
import { and, desc, eq, gt, lt, sql } from 'drizzle-orm';
import type { Account } from '../auth/access';
import { BookingsService } from '../bookings/bookings.service';
import { bookings, IS_UNANSWERED, type BookingRow } from '../bookings/bookings.table';
import { Clock } from '../clock';
import { Database } from '../db/database';
import { isAmong } from '../db/fragments';
import { Sweeps } from '../db/sweeps';
import { drivers } from '../drivers/drivers.table';
import { Refusal } from '../http/refusal';
import { Realtime, userRoom } from '../realtime/realtime';
import { aroundBooking, aroundDrivers, countNearby, makeOffers, type Offer } from './matching';
import { offers } from './offers.table';
import { requestView } from './request-view';

/** Until then, a late accept is told what happened instead of "not found". */
const OFFERS_KEPT = DAY;

@Injectable()
export class OffersService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly realtime: Realtime,
    private readonly reader: BookingsService,
    sweeps: Sweeps,
  ) {
    sweeps.every('purge offers', MINUTE, async () => {
      await database.db
        .delete(offers)
        .where(lt(offers.endsAt, new Date(clock.now() - OFFERS_KEPT)));
    });
  }

  /** Should the server die before this runs, each driver's next ping makes the offer. */
  async offerToNearbyDrivers(booking: BookingRow): Promise<void> {
    const pairs = aroundBooking(booking.id);
    this.send(await makeOffers(this.database.db, pairs, this.clock.now()), [booking]);
  }

  /** For drivers who have just pinged, and so may have become eligible. */
  async offerOpenBookings(driverIds: string[]): Promise<void> {
    const { db } = this.database;
    const made = await makeOffers(db, aroundDrivers(driverIds), this.clock.now());
    if (made.length === 0) return;
    const isOffered = isAmong(
      bookings.id,
      made.map(({ bookingId }) => bookingId),
    );
    this.send(made, await db.select().from(bookings).where(and(isOffered, IS_UNANSWERED)));
  }

  async requestsFor(driver: Account): Promise<DriverRequest[]> {
    const rows = await this.database.db
      .select({ booking: bookings, distanceKm: offers.distanceKm })
      .from(offers)
      .innerJoin(bookings, eq(bookings.id, offers.bookingId))
      .innerJoin(drivers, eq(drivers.userId, offers.driverId))
      .where(
        and(
          eq(offers.driverId, driver.id),
          gt(offers.endsAt, new Date(this.clock.now())),
          eq(offers.isDeclined, false),
          eq(drivers.verifyStatus, 'approved'),
          sql`${bookings.machineType} = any(${drivers.machineTypes})`,
          IS_UNANSWERED,
        ),
      )
      .orderBy(desc(bookings.serial));
    return rows.flatMap(({ booking, distanceKm }) => {
      const request = requestView(booking);
      return request ? [{ ...request, distanceKm }] : [];
    });
  }

  async decline(driver: Account, bookingId: string): Promise<void> {
    const { party } = await this.reader.find(driver, bookingId);
    if (party !== 'offered') throw new Refusal('not_allowed');
    const { db } = this.database;
    await db
      .update(offers)
      .set({ isDeclined: true })
      .where(and(eq(offers.bookingId, bookingId), eq(offers.driverId, driver.id)));
    await db
      .update(bookings)
      .set({ wasDeclined: true })
      .where(and(eq(bookings.id, bookingId), IS_UNANSWERED, eq(bookings.wasDeclined, false)));
    this.realtime.io.to(userRoom(driver.id)).emit('request:gone', { bookingId });
  }

  countNearby(place: NearbyQuery): Promise<NearbyCounts> {
    return countNearby(this.database.db, place, this.clock.now());
  }

  private send(made: Offer[], open: BookingRow[]): void {
    const requests = new Map(open.map((booking) => [booking.id, requestView(booking)]));
    for (const { bookingId, driverId, distanceKm } of made) {
      const request = requests.get(bookingId);
      if (!request) continue;
      this.realtime.io
        .to(userRoom(driverId))
        .emit('request:new', { ...request, distanceKm, bookingId });
    }
  }
}
