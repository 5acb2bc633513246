import { and, eq, or } from 'drizzle-orm';
import type { Db } from '../db/database';
import { bookings, IS_ASSIGNED, IS_LIVE } from './bookings.table';

export async function hasLiveBooking(db: Db, userId: string): Promise<boolean> {
  const asFarmer = and(eq(bookings.farmerId, userId), IS_LIVE);
  const asDriver = and(eq(bookings.driverId, userId), IS_ASSIGNED);
  return (await db.$count(bookings, or(asFarmer, asDriver))) > 0;
}
