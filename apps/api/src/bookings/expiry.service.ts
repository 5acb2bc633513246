import { SECOND } from '@farm/shared';
import { Injectable } from '@nestjs/common';
import { and, inArray, lte } from 'drizzle-orm';
import { Clock } from '../clock';
import { Database } from '../db/database';
import { Sweeps } from '../db/sweeps';
import { BookingEvents } from './booking-events';
import { bookings, IS_SEARCHING, type BookingRow } from './bookings.table';
import { changesFor, revise } from './revisions';

export function isOverdue({ status, searchEndsAt }: BookingRow, now: number): boolean {
  return status === 'searching' && searchEndsAt.getTime() <= now;
}

/** Deadlines are stored, not timed, so a restart loses none and any node may act on them. */
@Injectable()
export class ExpiryService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly events: BookingEvents,
    sweeps: Sweeps,
  ) {
    sweeps.every('expire searches', SECOND, () => this.expireOverdue());
  }

  async expireOverdue(): Promise<void> {
    const { db } = this.database;
    const now = this.clock.now();
    // Locking in one order keeps two nodes' sweeps from deadlocking.
    const overdue = db
      .select({ id: bookings.id })
      .from(bookings)
      .where(and(IS_SEARCHING, lte(bookings.searchEndsAt, new Date(now))))
      .orderBy(bookings.id)
      .for('no key update');
    const where = and(IS_SEARCHING, inArray(bookings.id, overdue));
    const changes = changesFor({ action: 'expire' }, { status: 'expired' }, now);
    this.events.changed(await revise(db, { where, changes, endsSearch: true }, now));
  }
}
