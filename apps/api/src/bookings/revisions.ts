import { judgeStep, type CancelReason, type JobState, type Step } from '@farm/shared';
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../db/database';
import { bookings, IS_LIVE, type BookingRow } from './bookings.table';

export type Changes = Partial<typeof bookings.$inferInsert>;

/** A booking as changed, with the drivers whose open request the change ended. */
export type Revision = BookingRow & { offeredTo: string[] };

const OFFERED_DRIVERS = sql<string[]>`array (
  select offers.driver_id::text from offers where offers.booking_id = bookings.id and not is_declined
)`;
const NOBODY = sql<string[]>`'{}'::text[]`;

interface Update {
  where: SQL | undefined;
  changes: Changes;
  endsSearch?: boolean;
}

/** Every change that a person can see goes through here, so that `version` always grows. */
export function revise(
  db: Db,
  { where, changes, endsSearch }: Update,
  now: number,
): Promise<Revision[]> {
  return db
    .update(bookings)
    .set({ ...changes, version: sql`${bookings.version} + 1`, updatedAt: new Date(now) })
    .where(where)
    .returning({ ...getTableColumns(bookings), offeredTo: endsSearch ? OFFERED_DRIVERS : NOBODY });
}

/** Null when the booking has changed since it was read: the caller reads and judges again. */
export async function reviseAsRead(
  db: Db,
  booking: BookingRow,
  changes: Changes,
  now: number,
): Promise<Revision | null> {
  const where = and(eq(bookings.id, booking.id), eq(bookings.version, booking.version));
  const endsSearch = booking.status === 'searching';
  const [revision] = await revise(db, { where, changes, endsSearch }, now);
  return revision ?? null;
}

const REACHED_AT = {
  searching: 'createdAt',
  accepted: 'acceptedAt',
  arrived: 'arrivedAt',
  in_progress: 'startedAt',
  completed: 'endedAt',
  cancelled: 'endedAt',
  expired: 'endedAt',
} as const;

/** The status table's verdict on a step, with its time and its reason. */
export function changesFor(step: Step, verdict: Partial<JobState>, now: number): Changes {
  const changes: Changes = { ...verdict };
  if (verdict.status) changes[REACHED_AT[verdict.status]] = new Date(now);
  if ('reason' in step) changes.cancelReason = step.reason || null;
  return changes;
}

/** Cancels, in the service's own name, those of these bookings that can still be cancelled. */
export async function cancelAsService(
  tx: Db,
  whose: SQL | undefined,
  reason: CancelReason,
  now: number,
): Promise<Revision[]> {
  const step = { action: 'cancel', reason } as const;
  const live = await tx
    .select()
    .from(bookings)
    .where(and(whose, IS_LIVE))
    .orderBy(bookings.id)
    .for('no key update');
  const revisions: Revision[] = [];
  for (const booking of live) {
    const verdict = judgeStep(booking, 'system', step);
    if (verdict.outcome !== 'change') continue;
    const revision = await reviseAsRead(tx, booking, changesFor(step, verdict.changes, now), now);
    if (revision) revisions.push(revision);
  }
  return revisions;
}
