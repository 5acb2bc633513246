import { eq } from 'drizzle-orm';
import { bookings } from '../bookings/bookings.table';
import { cancelAsService, type Revision } from '../bookings/revisions';
import type { Db } from '../db/database';
import { takeOffline } from './profile';

/** What losing approval means. A job already begun at the field can still be finished. */
export async function standDown(tx: Db, driverId: string, now: number): Promise<Revision[]> {
  await takeOffline(tx, driverId);
  return cancelAsService(tx, eq(bookings.driverId, driverId), 'driver_unavailable', now);
}
