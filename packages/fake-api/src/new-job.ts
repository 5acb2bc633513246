import { randomUUID } from 'node:crypto';
import {
  DURATIONS,
  estimateMinutes,
  isBookableSlot,
  LIMITS,
  measureSite,
  priceOf,
} from '@farm/shared';
import type { NewBooking, User } from '@farm/shared/contracts';
import { offerOpenJobs } from './dispatch';
import { Refused, requireRole, type Job, type World } from './world';

const UNTOUCHED = {
  version: 1,
  driverId: null,
  status: 'searching',
  progressPct: 0,
  routeLine: null,
  routeKind: null,
  paymentMethod: null,
  farmerConfirmedPaid: false,
  hasSetOff: false,
  hasProblem: false,
  cancelledBy: null,
  cancelReason: null,
  rating: null,
  span: null,
  acceptedAt: null,
  arrivedAt: null,
  startedAt: null,
  endedAt: null,
} as const;

function checkFarmerMayBook(world: World, farmer: User): void {
  if (farmer.deletionRequestedAt) throw new Refused('deletion_requested');
  const searching = [...world.jobs.values()].filter(
    (job) => job.farmerId === farmer.id && job.status === 'searching',
  );
  const max = LIMITS.searchingBookings;
  if (searching.length >= max) throw new Refused('too_many_searching', { max });
}

export async function book(
  world: World,
  farmer: User,
  request: NewBooking,
  key: string | null,
): Promise<Job> {
  requireRole(farmer, 'farmer');
  const { measure, problem } = measureSite(request.machineType, request);
  if (problem) throw new Refused(problem.code, problem.params);
  const regions = await world.regionsAt(measure.anchor);

  const ownKey = `${farmer.id} ${key ?? randomUUID()}`;
  const earlier = world.keys.get(ownKey);
  if (earlier?.request === JSON.stringify(request)) return earlier.job;
  if (earlier) throw new Refused('key_reused');

  checkFarmerMayBook(world, farmer);
  const now = world.now();
  if (request.scheduledFor && !isBookableSlot(Date.parse(request.scheduledFor), now)) {
    throw new Refused('slot_unavailable');
  }
  const region = request.region ?? regions[0];
  if (!region || regions.length === 0) throw new Refused('no_service');
  if (!regions.includes(region)) throw new Refused('wrong_region');
  const rate = world.rates.get(`${region} ${request.machineType}`);
  if (!rate) throw new Refused('no_rate', { region });
  const price = priceOf(measure, rate);
  if (price.total !== request.expectedTotal)
    throw new Refused('price_changed', { ...price, region });

  const replaced = world.jobs.get(request.replaces ?? '');
  const createdAt = new Date(now).toISOString();
  const job: Job = {
    ...UNTOUCHED,
    ...price,
    id: randomUUID(),
    farmerId: farmer.id,
    machineType: request.machineType,
    fieldPolygon: request.fieldPolygon ?? null,
    pickup: request.pickup ?? null,
    drop: request.drop ?? null,
    hours: request.hours ?? null,
    areaAcres: measure.unit === 'acre' ? measure.raw : null,
    distanceKm: measure.unit === 'km' ? measure.raw : null,
    anchor: measure.anchor,
    village: request.village,
    region,
    note: request.note || null,
    scheduledFor: new Date(request.scheduledFor ?? now).toISOString(),
    estimatedMinutes: estimateMinutes(request.machineType, measure.quantity),
    searchEndsAt: new Date(now + DURATIONS.search).toISOString(),
    offeredTo: new Set(),
    notFor: new Set(
      replaced?.cancelledBy === 'driver' && replaced.driverId ? [replaced.driverId] : [],
    ),
    reports: [],
    createdAt,
    updatedAt: createdAt,
  };
  world.jobs.set(job.id, job);
  world.keys.set(ownKey, { request: JSON.stringify(request), job });
  offerOpenJobs(world);
  return job;
}
