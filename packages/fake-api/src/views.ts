import {
  ASSIGNED_STATUSES,
  isTrackable,
  metresBetween,
  outlineOf,
  phonesAreShared,
  reasonSeenBy,
  roughly,
  type LngLat,
  type Party,
} from '@farm/shared';
import {
  booking,
  driverRequest,
  type Booking,
  type DriverLocation,
  type DriverRequest,
  type User,
} from '@farm/shared/contracts';
import type { Job, World } from './world';

export function partyOf(job: Job, user: User): Party | null {
  if (job.farmerId === user.id) return 'farmer';
  if (job.driverId === user.id) return 'driver';
  if (user.role === 'verifier') return 'verifier';
  return job.offeredTo.has(user.id) ? 'offered' : null;
}

export function positionOf({ driver }: User): LngLat | null {
  if (!driver || driver.lastLng === null || driver.lastLat === null) return null;
  return [driver.lastLng, driver.lastLat];
}

export function isFollowed(world: World, job: Job, at = world.now()): boolean {
  if (!job.span) return false;
  const times = { scheduledFor: Date.parse(job.scheduledFor), endsAt: job.span.endsAt };
  return isTrackable({ ...job, ...times }, at);
}

function locationOf(world: World, job: Job, driver: User): DriverLocation | null {
  const position = positionOf(driver);
  const at = driver.driver?.lastSeenAt;
  if (!position || !at || !ASSIGNED_STATUSES.includes(job.status)) return null;
  const isLive = isFollowed(world, job) && isFollowed(world, job, Date.parse(at));
  const [lng, lat] = isLive ? position : roughly(position);
  return { lat, lng, at, isLive };
}

export function bookingView(world: World, job: Job, party: Party): Booking {
  const farmer = world.users.get(job.farmerId);
  const driver = world.users.get(job.driverId ?? '');
  const endedAt = job.endedAt === null ? null : Date.parse(job.endedAt);
  const showsPhones = party === 'verifier' || phonesAreShared(job.status, endedAt, world.now());
  const person = ({ name, phone }: User): object => ({ name, phone: showsPhones ? phone : null });
  return booking.parse({
    ...job,
    cancelReason: reasonSeenBy(party, job.cancelledBy, job.cancelReason),
    farmer: farmer ? person(farmer) : null,
    driver: driver
      ? {
          ...driver.driver,
          ...person(driver),
          isVerified: driver.driver?.verifyStatus === 'approved',
        }
      : null,
    driverLocation: driver ? locationOf(world, job, driver) : null,
    myReports: job.reports.filter(({ by }) => by === party).map(({ kind }) => kind),
  });
}

export function requestView(job: Job, driver: User): DriverRequest {
  return driverRequest.parse({
    ...job,
    distanceKm: Math.round(metresBetween(positionOf(driver) ?? job.anchor, job.anchor) / 100) / 10,
    outline: job.fieldPolygon && outlineOf(job.fieldPolygon.coordinates[0]),
  });
}
