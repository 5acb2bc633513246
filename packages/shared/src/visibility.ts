import type { LngLat } from './geometry';
import { DURATIONS } from './limits';
import { REPORT_KINDS, type ReportKind } from './reports';
import { ASSIGNED_STATUSES, type BookingStatus, type JobState, type Party } from './status';

/** The two sides have each other's number from acceptance until a day after completion. */
export function phonesAreShared(
  status: BookingStatus,
  endedAt: number | null,
  now: number,
): boolean {
  if (status !== 'completed') return ASSIGNED_STATUSES.includes(status);
  return endedAt !== null && now < endedAt + DURATIONS.phonesAfterCompletion;
}

export interface TrackedJob extends Pick<JobState, 'status' | 'hasSetOff' | 'hasProblem'> {
  scheduledFor: number;
  /** The estimated end of the work. */
  endsAt: number;
}

/** Whether the farmer may follow the driver, provided that the driver is not at another farmer's job. */
export function isTrackable(job: TrackedJob, now: number): boolean {
  if (!ASSIGNED_STATUSES.includes(job.status) || job.hasProblem) return false;
  if (now >= job.endsAt + DURATIONS.liveAfterEstimate) return false;
  const isUnderWay = job.hasSetOff || job.status !== 'accepted';
  return isUnderWay || now >= job.scheduledFor - DURATIONS.liveBeforeSlot;
}

/** To about a kilometre. */
export function roughly([lng, lat]: LngLat): LngLat {
  return [Math.round(lng * 100) / 100, Math.round(lat * 100) / 100];
}

/** The report that cancelling for this reason also files, if any. */
export function reportInReason(reason: string | null | undefined): ReportKind | null {
  return REPORT_KINDS.find((kind) => kind !== 'problem' && kind === reason) ?? null;
}

/** A reason that is a report is not shown to the person it names. */
export function reasonSeenBy(
  viewer: Party,
  cancelledBy: JobState['cancelledBy'],
  reason: string | null,
): string | null {
  const isNamed = viewer !== cancelledBy && viewer !== 'verifier';
  return isNamed && reportInReason(reason) ? null : reason;
}
