import { judgeStep, reportInReason, type Step } from '@farm/shared';
import type { Booking } from '@farm/shared/contracts';
import { Injectable } from '@nestjs/common';
import type { Account } from '../auth/access';
import { Clock } from '../clock';
import { Database } from '../db/database';
import { Refusal } from '../http/refusal';
import { fileReport } from '../reports/file-report';
import { BookingEvents } from './booking-events';
import { BookingsService, type Found } from './bookings.service';
import { changesFor, reviseAsRead, type Changes, type Revision } from './revisions';

/** Saves a step's changes, or gives null when the booking changed after it was read. */
type Save = (found: Found, changes: Changes) => Promise<Revision | null>;

@Injectable()
export class StepsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly bookings: BookingsService,
    private readonly events: BookingEvents,
  ) {}

  /** Reads, judges and saves only if nothing changed meanwhile. Whoever loses a race is judged again. */
  async take(caller: Account, id: string, step: Step, save?: Save): Promise<Booking> {
    const found = await this.bookings.find(caller, id);
    const verdict = judgeStep(found.booking, found.party, step);
    if (verdict.outcome === 'refuse') throw new Refusal(verdict.code);
    if (verdict.outcome === 'repeat') return this.bookings.view(found);

    const changes = changesFor(step, verdict.changes, this.clock.now());
    const revision = await (save ? save(found, changes) : this.save(found, changes));
    if (!revision) return this.take(caller, id, step, save);

    if (step.action === 'progress') this.events.progressed(revision);
    else this.events.changed([revision]);
    // A new driver or a new report is not in what was read.
    if (step.action === 'accept' || step.action === 'cancel') return this.bookings.show(caller, id);
    return this.bookings.view({ ...found, booking: revision });
  }

  private save({ booking, party }: Found, changes: Changes): Promise<Revision | null> {
    const { db } = this.database;
    const now = this.clock.now();
    const kind = reportInReason(changes.cancelReason);
    if (!kind) return reviseAsRead(db, booking, changes, now);
    return db.transaction(async (tx) => {
      const revision = await reviseAsRead(tx, booking, changes, now);
      if (revision) await fileReport(tx, booking, { by: party, kind }, now);
      return revision;
    });
  }
}
