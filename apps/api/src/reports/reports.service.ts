import type { Booking, NewReport } from '@farm/shared/contracts';
import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import type { Account } from '../auth/access';
import { BookingEvents } from '../bookings/booking-events';
import { BookingsService } from '../bookings/bookings.service';
import { bookings } from '../bookings/bookings.table';
import { revise } from '../bookings/revisions';
import { Clock } from '../clock';
import { Database } from '../db/database';
import { Refusal } from '../http/refusal';
import { fileReport } from './file-report';

@Injectable()
export class ReportsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly reader: BookingsService,
    private readonly events: BookingEvents,
  ) {}

  /** Only a `problem` changes the booking: a new version would tell the other side of a complaint. */
  async report(caller: Account, id: string, { kind, note }: NewReport): Promise<Booking> {
    const { party } = await this.reader.find(caller, id);
    if (party !== 'farmer' && party !== 'driver') throw new Refusal('not_allowed');
    const now = this.clock.now();
    const where = and(eq(bookings.id, id), eq(bookings[`${party}Id`], caller.id));
    const revisions = await this.database.db.transaction(async (tx) => {
      const [booking] = await tx.select().from(bookings).where(where).for('no key update');
      if (!booking) throw new Refusal('not_found');
      if (!(await fileReport(tx, booking, { by: party, kind, note }, now)))
        throw new Refusal('wrong_status');
      if (kind !== 'problem' || booking.hasProblem) return [];
      return revise(tx, { where, changes: { hasProblem: true } }, now);
    });
    this.events.changed(revisions);
    return this.reader.show(caller, id);
  }
}
