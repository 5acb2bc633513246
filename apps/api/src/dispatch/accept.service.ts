import { roughly, spansOverlap, toPoint, workSpan, type Span } from '@farm/shared';
import type { Booking } from '@farm/shared/contracts';
import { Injectable } from '@nestjs/common';
import { and, eq, ne } from 'drizzle-orm';
import type { Account } from '../auth/access';
import { lockUser } from '../auth/lock-user';
import { bookings, IS_ASSIGNED, type BookingRow } from '../bookings/bookings.table';
import { isOverdue } from '../bookings/expiry.service';
import { reviseAsRead, type Changes, type Revision } from '../bookings/revisions';
import { StepsService } from '../bookings/steps.service';
import { Clock } from '../clock';
import { Database, type Db } from '../db/database';
import { drivers, presence } from '../drivers/drivers.table';
import { requireFitToWork } from '../drivers/profile';
import { Refusal } from '../http/refusal';
import { directRoute, TrolleyRoutes } from '../roads/trolley-routes';

function clashes(job: { startsAt: Date | null; endsAt: Date | null } | null, span: Span): boolean {
  if (!job?.startsAt || !job.endsAt) return false;
  return spansOverlap({ startsAt: job.startsAt.getTime(), endsAt: job.endsAt.getTime() }, span);
}

@Injectable()
export class AcceptService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly steps: StepsService,
    private readonly routes: TrolleyRoutes,
  ) {}

  async accept(driver: Account, bookingId: string): Promise<Booking> {
    const accepted = await this.steps.take(
      driver,
      bookingId,
      { action: 'accept' },
      ({ booking }, changes) =>
        this.database.db.transaction((tx) => this.assign(tx, driver.id, booking, changes)),
    );
    this.routes.followRoads(accepted);
    return accepted;
  }

  /** The driver's lock keeps their calendar and approval still. The booking's version picks one winner. */
  private async assign(
    tx: Db,
    driverId: string,
    booking: BookingRow,
    changes: Changes,
  ): Promise<Revision | null> {
    const user = await lockUser(tx, driverId);
    const calendar = await tx
      .select({
        profile: { verifyStatus: drivers.verifyStatus, machineTypes: drivers.machineTypes },
        lat: presence.lat,
        lng: presence.lng,
        job: { startsAt: bookings.workStartsAt, endsAt: bookings.workEndsAt },
      })
      .from(drivers)
      .innerJoin(presence, eq(presence.userId, drivers.userId))
      .leftJoin(
        bookings,
        and(
          eq(bookings.driverId, driverId),
          IS_ASSIGNED,
          eq(bookings.hasProblem, false),
          ne(bookings.id, booking.id),
        ),
      )
      .where(eq(drivers.userId, driverId));
    const { profile, lat = null, lng = null } = calendar[0] ?? {};
    requireFitToWork(user, profile);
    if (!profile?.machineTypes.includes(booking.machineType)) throw new Refusal('not_allowed');

    const now = this.clock.now();
    if (isOverdue(booking, now)) return null;
    const span = workSpan(booking.scheduledFor.getTime(), booking.estimatedMinutes, now);
    if (calendar.some(({ job }) => clashes(job, span))) throw new Refusal('schedule_conflict');
    const assignment = {
      driverId,
      workStartsAt: new Date(span.startsAt),
      workEndsAt: new Date(span.endsAt),
      roughMarker: lat === null || lng === null ? null : toPoint(roughly([lng, lat])),
    };
    return reviseAsRead(tx, booking, { ...changes, ...assignment, ...directRoute(booking) }, now);
  }
}
