import type { NewRating, Rating } from '@farm/shared/contracts';
import { Injectable } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';
import type { Account } from '../auth/access';
import { lockUser } from '../auth/lock-user';
import { BookingEvents } from '../bookings/booking-events';
import { BookingsService } from '../bookings/bookings.service';
import { bookings } from '../bookings/bookings.table';
import { revise } from '../bookings/revisions';
import { Clock } from '../clock';
import { Database } from '../db/database';
import { drivers } from '../drivers/drivers.table';
import { Refusal } from '../http/refusal';
import { ratings } from './ratings.table';

@Injectable()
export class RatingsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly reader: BookingsService,
    private readonly events: BookingEvents,
  ) {}

  async rate(farmer: Account, { bookingId, stars, comment: typed }: NewRating): Promise<Rating> {
    const { booking, party } = await this.reader.find(farmer, bookingId);
    if (party !== 'farmer') throw new Refusal('not_allowed');
    if (booking.status !== 'completed') throw new Refusal('wrong_status');
    const now = this.clock.now();
    const rating = { bookingId, stars, comment: typed || null, at: new Date(now) };

    const revision = await this.database.db.transaction(async (tx) => {
      const where = and(eq(bookings.id, bookingId), eq(bookings.farmerId, farmer.id));
      if (booking.driverId) await lockUser(tx, booking.driverId);
      const [revised] = await revise(tx, { where, changes: {} }, now);
      if (!revised) throw new Refusal('not_found');
      const saved = await tx.insert(ratings).values(rating).onConflictDoNothing().returning();
      if (saved.length === 0) throw new Refusal('already_rated');
      if (revised.driverId) {
        await tx
          .update(drivers)
          .set({
            starsTotal: sql`${drivers.starsTotal} + ${stars}`,
            ratingCount: sql`${drivers.ratingCount} + 1`,
          })
          .where(eq(drivers.userId, revised.driverId));
      }
      return revised;
    });
    this.events.changed([revision]);
    return {
      ...rating,
      farmerId: farmer.id,
      driverId: revision.driverId,
      at: rating.at.toISOString(),
    };
  }
}
