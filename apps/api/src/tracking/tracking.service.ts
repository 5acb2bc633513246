import { DURATIONS, MINUTE } from '@farm/shared';
import type { Ping } from '@farm/shared/contracts';
import { Injectable, type BeforeApplicationShutdown } from '@nestjs/common';
import { and, lt, sql } from 'drizzle-orm';
import type { Account } from '../auth/access';
import { bookingRoom } from '../bookings/booking-events';
import { bookings, IS_ASSIGNED } from '../bookings/bookings.table';
import { Clock } from '../clock';
import { Database } from '../db/database';
import { Sweeps } from '../db/sweeps';
import { OffersService } from '../dispatch/offers.service';
import { Refusal } from '../http/refusal';
import { Realtime, userRoom } from '../realtime/realtime';
import { Batcher } from './batcher';
import { DRIVER_IS_ELSEWHERE, mayFollow } from './following';
import { storeFixes, type StoredFix } from './ping-store';
import { pings } from './pings.table';

/** Milliseconds between batches: the first adds to what a farmer waits, the second does not. */
const LOOKUP_GAP = 20;
const WRITE_GAP = 200;

interface Follower {
  bookingId: string;
  farmerId: string;
}

/**
 * Pings share one read, which says who may see them, and one write. Asking the database in place of
 * a cache means that no node relays a position after another node has ended the job.
 */
@Injectable()
export class TrackingService implements BeforeApplicationShutdown {
  private readonly lookups = new Batcher(LOOKUP_GAP, (driverIds: string[]) =>
    this.followersOf(driverIds),
  );
  private readonly writes = new Batcher(WRITE_GAP, (fixes: StoredFix[]) => this.store(fixes));
  private readonly assignedJobs;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly realtime: Realtime,
    private readonly offers: OffersService,
    sweeps: Sweeps,
  ) {
    const { id, farmerId, driverId, status, hasSetOff, hasProblem, scheduledFor, workEndsAt } =
      bookings;
    this.assignedJobs = database.db
      .select({
        id,
        farmerId,
        driverId,
        status,
        hasSetOff,
        hasProblem,
        scheduledFor,
        workEndsAt,
        driverIsElsewhere: DRIVER_IS_ELSEWHERE,
      })
      .from(bookings)
      .where(and(IS_ASSIGNED, sql`${driverId} = any(${sql.placeholder('driverIds')}::uuid[])`))
      .prepare('assigned_jobs');
    sweeps.every('purge pings', MINUTE, async () => {
      await database.db
        .delete(pings)
        .where(lt(pings.at, new Date(clock.now() - DURATIONS.pingsKept)));
    });
  }

  /** Relays at once, and resolves when the ping is stored. */
  async take({ id: driverId, role }: Account, { bookingId: named, lat, lng }: Ping): Promise<void> {
    if (role !== 'driver') throw new Refusal('not_allowed');
    const at = new Date(this.clock.now()).toISOString();
    const followers = (await this.lookups.add(driverId)).get(driverId) ?? [];
    for (const { bookingId, farmerId } of followers) {
      this.realtime.io
        .to([bookingRoom(bookingId), userRoom(farmerId)])
        .except(userRoom(driverId))
        .emit('driver:location', { bookingId, lat, lng, at });
    }
    const bookingId = followers.find((follower) => follower.bookingId === named)?.bookingId ?? null;
    await this.writes.add({ driverId, lat, lng, at, bookingId, isFollowed: followers.length > 0 });
  }

  async beforeApplicationShutdown(): Promise<void> {
    await this.lookups.drain();
    await this.writes.drain();
  }

  private async followersOf(driverIds: string[]): Promise<Map<string, Follower[]>> {
    const jobs = await this.assignedJobs.execute({ driverIds: [...new Set(driverIds)] });
    const now = this.clock.now();
    const followers = new Map<string, Follower[]>();
    for (const job of jobs) {
      const { id: bookingId, driverId, farmerId } = job;
      if (!driverId || !farmerId || !mayFollow(job, job.driverIsElsewhere, now)) continue;
      followers.set(driverId, [...(followers.get(driverId) ?? []), { bookingId, farmerId }]);
    }
    return followers;
  }

  private async store(fixes: StoredFix[]): Promise<void> {
    await storeFixes(this.database.db, fixes);
    await this.offers.offerOpenBookings([...new Set(fixes.map(({ driverId }) => driverId))]);
  }
}
