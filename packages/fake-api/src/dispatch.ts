import { DURATIONS, LIMITS, metresBetween, type LngLat, type MachineType } from '@farm/shared';
import type { DriverRequest, Ping, User } from '@farm/shared/contracts';
import { isFollowed, positionOf, requestView } from './views';
import type { Job, World } from './world';

export function driversNear(world: World, place: LngLat, machineType: MachineType): User[] {
  return [...world.users.values()].filter((user) => {
    const { driver } = user;
    const position = positionOf(user);
    return (
      driver?.verifyStatus === 'approved' &&
      driver.online &&
      driver.machineTypes.includes(machineType) &&
      world.now() - Date.parse(driver.lastSeenAt ?? '') < DURATIONS.pingFresh &&
      position !== null &&
      metresBetween(position, place) <= LIMITS.matchRadiusKm * 1000
    );
  });
}

function openJobs(world: World): Job[] {
  return [...world.jobs.values()].filter(({ status }) => status === 'searching');
}

/** Sends every open request to each eligible driver who has not had it yet. */
export function offerOpenJobs(world: World): void {
  for (const job of openJobs(world)) {
    for (const driver of driversNear(world, job.anchor, job.machineType)) {
      if (job.offeredTo.has(driver.id) || job.notFor.has(driver.id)) continue;
      job.offeredTo.add(driver.id);
      world.tell([driver.id], 'request:new', { ...requestView(job, driver), bookingId: job.id });
    }
  }
}

export function requestsFor(world: World, driver: User): DriverRequest[] {
  return openJobs(world)
    .filter((job) => job.offeredTo.has(driver.id) && !job.notFor.has(driver.id))
    .map((job) => requestView(job, driver));
}

export function takePing(world: World, user: User, { lat, lng }: Ping): void {
  if (!user.driver) return;
  const at = world.stamp();
  Object.assign(user.driver, { lastLat: lat, lastLng: lng, lastSeenAt: at });
  for (const job of world.jobs.values()) {
    if (job.driverId === user.id && isFollowed(world, job)) {
      world.tell([job.farmerId], 'driver:location', { bookingId: job.id, lat, lng, at });
    }
  }
  offerOpenJobs(world);
}
