import { isTrackable } from '@farm/shared';
import { sql } from 'drizzle-orm';
import type { BookingRow } from '../bookings/bookings.table';

/** For a query on `bookings`: whether the row's driver is now at another farmer's job. */
export const DRIVER_IS_ELSEWHERE = sql<boolean>`exists (
  select from bookings other
  where other.driver_id = bookings.driver_id
    and other.farmer_id is distinct from bookings.farmer_id
    and other.status in ('arrived', 'in_progress')
    and not other.has_problem
)`;

type Job = Pick<BookingRow, 'status' | 'hasSetOff' | 'hasProblem' | 'scheduledFor' | 'workEndsAt'>;

/** Whether the job's farmer may see the driver's live position now. */
export function mayFollow(job: Job, driverIsElsewhere: boolean, now: number): boolean {
  if (driverIsElsewhere || !job.workEndsAt) return false;
  const { status, hasSetOff, hasProblem } = job;
  const times = { scheduledFor: job.scheduledFor.getTime(), endsAt: job.workEndsAt.getTime() };
  return isTrackable({ status, hasSetOff, hasProblem, ...times }, now);
}
