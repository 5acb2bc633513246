import type { DriverProfile } from '@farm/shared/contracts';
import { eq } from 'drizzle-orm';
import type { UserRow } from '../auth/users.table';
import type { Db } from '../db/database';
import { Refusal } from '../http/refusal';
import { drivers, presence, type DriverRow, type PresenceRow } from './drivers.table';

export function ratingOf({
  starsTotal,
  ratingCount,
}: Pick<DriverRow, 'starsTotal' | 'ratingCount'>): Pick<
  DriverProfile,
  'ratingAvg' | 'ratingCount'
> {
  return { ratingAvg: ratingCount === 0 ? 0 : starsTotal / ratingCount, ratingCount };
}

export function profileView(driver: DriverRow, seen: PresenceRow): DriverProfile {
  const { userId, village, machineTypes, vehicleReg, licenceNo, verifyStatus, rejectReason } =
    driver;
  return {
    userId,
    village,
    machineTypes,
    vehicleReg,
    licenceNo,
    licenceFileUrl: `/drivers/${userId}/licence`,
    verifyStatus,
    rejectReason,
    online: seen.online,
    lastLat: seen.lat,
    lastLng: seen.lng,
    lastSeenAt: seen.seenAt?.toISOString() ?? null,
    ...ratingOf(driver),
  };
}

export async function findProfile(db: Db, userId: string): Promise<DriverProfile | null> {
  const [row] = await db
    .select()
    .from(drivers)
    .innerJoin(presence, eq(presence.userId, drivers.userId))
    .where(eq(drivers.userId, userId));
  return row ? profileView(row.drivers, row.presence) : null;
}

export async function requireProfile(db: Db, userId: string): Promise<DriverProfile> {
  const profile = await findProfile(db, userId);
  if (!profile) throw new Refusal('not_found');
  return profile;
}

export async function takeOffline(db: Db, userId: string): Promise<void> {
  await db.update(presence).set({ online: false }).where(eq(presence.userId, userId));
}

/** Refuses anyone who may not go online or accept a job. */
export function requireFitToWork(
  user: UserRow | undefined,
  profile: Pick<DriverRow, 'verifyStatus'> | null | undefined,
): void {
  if (user?.role !== 'driver') throw new Refusal('not_allowed');
  if (user.deletionRequestedAt) throw new Refusal('deletion_requested');
  if (profile?.verifyStatus === 'rejected') throw new Refusal('verification_rejected');
  if (profile?.verifyStatus !== 'approved') throw new Refusal('verification_pending');
}
