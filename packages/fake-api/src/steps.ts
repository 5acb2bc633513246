import {
  ASSIGNED_STATUSES,
  isLive,
  judgeStep,
  mayReport,
  reportInReason,
  spansOverlap,
  workSpan,
  type Party,
  type ReportKind,
  type Step,
} from '@farm/shared';
import type { NewRating, Rating, User } from '@farm/shared/contracts';
import { Refused, type Job, type World } from './world';

function assign(world: World, job: Job, driver: User): void {
  const span = workSpan(Date.parse(job.scheduledFor), job.estimatedMinutes, world.now());
  const isBusy = [...world.jobs.values()].some(
    (other) =>
      other.driverId === driver.id &&
      ASSIGNED_STATUSES.includes(other.status) &&
      !other.hasProblem &&
      other.span &&
      spansOverlap(other.span, span),
  );
  if (isBusy) throw new Refused('schedule_conflict');
  Object.assign(job, { driverId: driver.id, span, acceptedAt: world.stamp() });
  if (job.pickup && job.drop) {
    job.routeKind = 'direct';
    job.routeLine = {
      type: 'LineString',
      coordinates: [job.pickup.coordinates, job.drop.coordinates],
    };
  }
}

function announce(world: World, job: Job, event: 'booking:status' | 'booking:progress'): void {
  job.version += 1;
  job.updatedAt = world.stamp();
  const { id: bookingId, version, status, progressPct } = job;
  const news = event === 'booking:status' ? { status } : { progressPct };
  world.tell([job.farmerId, job.driverId], event, { bookingId, version, ...news });
}

export function takeStep(world: World, job: Job, party: Party, step: Step, user?: User): void {
  const verdict = judgeStep(job, party, step);
  if (verdict.outcome === 'refuse') throw new Refused(verdict.code);
  if (verdict.outcome === 'repeat') return;

  const wasSearching = job.status === 'searching';
  if (step.action === 'accept' && user) assign(world, job, user);
  if (step.action === 'arrive') job.arrivedAt = world.stamp();
  if (step.action === 'start') job.startedAt = world.stamp();
  Object.assign(job, verdict.changes);
  if (!isLive(job.status)) job.endedAt ??= world.stamp();
  if ('reason' in step) {
    job.cancelReason = step.reason || null;
    const kind = reportInReason(step.reason);
    if (kind && !wasSearching) addReport(job, party, kind);
  }
  announce(world, job, step.action === 'progress' ? 'booking:progress' : 'booking:status');
  if (wasSearching) world.tell(job.offeredTo, 'request:gone', { bookingId: job.id });
}

export function expireOverdue(world: World): void {
  for (const job of world.jobs.values()) {
    if (job.status === 'searching' && Date.parse(job.searchEndsAt) <= world.now()) {
      takeStep(world, job, 'system', { action: 'expire' });
    }
  }
}

/** False when this party may not make the report now. A second one changes nothing. */
function addReport(job: Job, by: Party, kind: ReportKind): boolean {
  if ((by !== 'farmer' && by !== 'driver') || !mayReport(job.status, by, kind)) return false;
  if (!job.reports.some((made) => made.by === by && made.kind === kind)) {
    job.reports.push({ by, kind });
  }
  return true;
}

export function report(world: World, job: Job, party: Party, kind: ReportKind): void {
  if (!job.driverId || !addReport(job, party, kind)) throw new Refused('wrong_status');
  if (kind === 'problem' && !job.hasProblem) {
    job.hasProblem = true;
    announce(world, job, 'booking:status');
  }
}

export function rateJob(
  world: World,
  job: Job,
  party: Party,
  { stars, comment }: NewRating,
): Rating {
  if (party !== 'farmer') throw new Refused('not_allowed');
  if (job.status !== 'completed') throw new Refused('wrong_status');
  if (job.rating) throw new Refused('already_rated');
  job.rating = { stars, comment: comment || null };
  const profile = world.users.get(job.driverId ?? '')?.driver;
  if (profile) {
    profile.ratingAvg =
      (profile.ratingAvg * profile.ratingCount + stars) / (profile.ratingCount + 1);
    profile.ratingCount += 1;
  }
  announce(world, job, 'booking:status');
  const { id: bookingId, driverId, farmerId } = job;
  return { ...job.rating, bookingId, driverId, farmerId, at: world.stamp() };
}
