import type { Side } from '@farm/shared';
import { and, eq, inArray, ne, sql } from 'drizzle-orm';
import { users } from '../auth/users.table';
import { bookings, IS_ASSIGNED } from '../bookings/bookings.table';
import { cancelAsService, revise, type Changes, type Revision } from '../bookings/revisions';
import type { Db } from '../db/database';
import { offers } from '../dispatch/offers.table';
import { ratings } from '../ratings/ratings.table';
import { fileReport } from '../reports/file-report';
import { reports } from '../reports/reports.table';
import { pings } from '../tracking/pings.table';

/** An erased driver's jobs keep their sites, which are the farmers' own. */
const CLEARED: Record<Side, Changes> = {
  driver: { driverId: null, roughMarker: null },
  farmer: {
    farmerId: null,
    idempotencyKey: null,
    requestDigest: null,
    replacesId: null,
    fieldPolygon: null,
    pickup: null,
    drop: null,
    lat: null,
    lng: null,
    village: null,
    region: null,
    note: null,
    roughMarker: null,
    routeLine: null,
    routeKind: null,
  },
};

async function eraseSide(tx: Db, userId: string, side: Side, now: number): Promise<Revision[]> {
  const isTheirs = eq(bookings[`${side}Id`], userId);
  const theirs = tx.select({ id: bookings.id }).from(bookings).where(isTheirs);
  await tx.execute(sql`select from ${bookings} where ${isTheirs} order by id for update`);

  const cancelled = await cancelAsService(tx, isTheirs, 'account_deleted', now);
  // A job at the field cannot be cancelled. As a problem, it stops tracking and a verifier can close it.
  const stranded = await revise(
    tx,
    { where: and(isTheirs, IS_ASSIGNED), changes: { hasProblem: true } },
    now,
  );
  for (const booking of stranded) await fileReport(tx, booking, { by: side, kind: 'problem' }, now);

  // What either side wrote may name the other.
  await tx.update(ratings).set({ comment: null }).where(inArray(ratings.bookingId, theirs));
  await tx.update(reports).set({ note: null }).where(inArray(reports.bookingId, theirs));
  await tx
    .update(bookings)
    .set({ cancelReason: null })
    .where(and(isTheirs, ne(bookings.cancelledBy, 'system')));
  await tx.delete(pings).where(inArray(pings.bookingId, theirs));
  if (side === 'farmer') await tx.delete(offers).where(inArray(offers.bookingId, theirs));
  await revise(tx, { where: isTheirs, changes: CLEARED[side] }, now);
  return [...cancelled, ...stranded];
}

/**
 * Removes a person, who may have been both a farmer and a driver. Their profile, licence, position,
 * offers and sessions go with their row. Gives the live bookings whose other side must be told.
 */
export async function erase(tx: Db, userId: string, now: number): Promise<Revision[]> {
  const affected = [
    ...(await eraseSide(tx, userId, 'farmer', now)),
    ...(await eraseSide(tx, userId, 'driver', now)),
  ];
  await tx.delete(users).where(eq(users.id, userId));
  return affected;
}
