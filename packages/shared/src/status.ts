import type { RefusalCode } from './refusals';

export const BOOKING_STATUSES = [
  'searching',
  'accepted',
  'arrived',
  'in_progress',
  'completed',
  'cancelled',
  'expired',
] as const;
export type BookingStatus = (typeof BOOKING_STATUSES)[number];

/** A driver has the job and has not finished it. */
export const ASSIGNED_STATUSES: readonly BookingStatus[] = ['accepted', 'arrived', 'in_progress'];
export const LIVE_STATUSES: readonly BookingStatus[] = ['searching', ...ASSIGNED_STATUSES];

export function isLive(status: BookingStatus): boolean {
  return LIVE_STATUSES.includes(status);
}

export const PAYMENT_METHODS = ['cash', 'upi'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

/** `system` is the service itself: expiry, erasure and a withdrawn approval. */
export const CANCELLERS = ['farmer', 'driver', 'verifier', 'system'] as const;
export type Canceller = (typeof CANCELLERS)[number];

/** Who someone is to one booking. `offered` is a driver who got the request and does not hold it. */
export type Party = Canceller | 'offered';

export type Step =
  | { action: 'accept' | 'set-off' | 'arrive' | 'start' | 'confirm-paid' | 'expire' }
  | { action: 'progress'; progressPct: number }
  | { action: 'complete'; paymentMethod: PaymentMethod }
  | { action: 'cancel' | 'close'; reason?: string | null };
export type Action = Step['action'];

/** The part of a booking that steps read and change. */
export interface JobState {
  status: BookingStatus;
  progressPct: number;
  paymentMethod: PaymentMethod | null;
  farmerConfirmedPaid: boolean;
  cancelledBy: Canceller | null;
  hasSetOff: boolean;
  hasProblem: boolean;
}

/** For each action, who may take it and from which statuses. */
const ALLOWED: Record<Action, Partial<Record<Party, readonly BookingStatus[]>>> = {
  accept: { offered: ['searching'], driver: [] },
  'set-off': { driver: ['accepted'] },
  arrive: { driver: ['accepted'] },
  start: { driver: ['arrived'] },
  progress: { driver: ['in_progress'] },
  complete: { driver: ['in_progress'] },
  'confirm-paid': { farmer: ['completed'] },
  cancel: {
    farmer: ['searching', 'accepted'],
    driver: ['accepted'],
    system: ['searching', 'accepted'],
  },
  close: { verifier: ['arrived', 'in_progress'] },
  expire: { system: ['searching'] },
};

const COURSE: readonly BookingStatus[] = [...LIVE_STATUSES, 'completed'];

function hasReached(status: BookingStatus, stage: BookingStatus): boolean {
  return COURSE.indexOf(status) >= COURSE.indexOf(stage);
}

function isRepeat(job: JobState, party: Party, step: Step): boolean {
  switch (step.action) {
    case 'accept':
      return party === 'driver' && hasReached(job.status, 'accepted');
    case 'set-off':
      return job.status === 'accepted' ? job.hasSetOff : hasReached(job.status, 'arrived');
    case 'arrive':
      return hasReached(job.status, 'arrived');
    case 'start':
      return hasReached(job.status, 'in_progress');
    case 'progress':
      return hasReached(job.status, 'in_progress') && step.progressPct === job.progressPct;
    case 'complete':
      return job.paymentMethod === step.paymentMethod;
    case 'confirm-paid':
      return job.farmerConfirmedPaid;
    case 'cancel':
    case 'close':
      return job.cancelledBy === party;
    case 'expire':
      return job.status === 'expired';
  }
}

function whyNotFrom(status: BookingStatus, action: Action): RefusalCode {
  if (status === 'cancelled') return 'booking_cancelled';
  if (status === 'expired') return 'booking_expired';
  if (action === 'accept') return 'already_taken';
  return action === 'cancel' ? 'too_late_to_cancel' : 'wrong_status';
}

export type Verdict =
  | { outcome: 'change'; changes: Partial<JobState> }
  | { outcome: 'repeat' }
  | { outcome: 'refuse'; code: RefusalCode };

const change = (changes: Partial<JobState>): Verdict => ({ outcome: 'change', changes });
const refuse = (code: RefusalCode): Verdict => ({ outcome: 'refuse', code });

function take(job: JobState, party: Party, step: Step): Verdict {
  switch (step.action) {
    case 'accept':
      return change({ status: 'accepted' });
    case 'set-off':
      return change({ hasSetOff: true });
    case 'arrive':
      return change({ status: 'arrived' });
    case 'start':
      return change({ status: 'in_progress' });
    case 'progress':
      return step.progressPct > job.progressPct
        ? change({ progressPct: step.progressPct })
        : refuse('progress_cannot_decrease');
    case 'complete':
      return change({ status: 'completed', progressPct: 100, paymentMethod: step.paymentMethod });
    case 'confirm-paid':
      return change({ farmerConfirmedPaid: true });
    case 'expire':
      return change({ status: 'expired' });
    case 'cancel':
    case 'close':
      if (party === 'offered') return refuse('not_allowed');
      if (step.action === 'close' && !job.hasProblem) return refuse('no_problem_reported');
      if (job.status !== 'searching' && !step.reason) return refuse('reason_needed');
      return change({ status: 'cancelled', cancelledBy: party });
  }
}

/** The status table: what a step by one party does to a booking. */
export function judgeStep(job: JobState, party: Party, step: Step): Verdict {
  const from = ALLOWED[step.action][party];
  if (!from) return refuse('not_allowed');
  if (isRepeat(job, party, step)) return { outcome: 'repeat' };
  if (!from.includes(job.status)) return refuse(whyNotFrom(job.status, step.action));
  return take(job, party, step);
}

/** Whether a screen should offer this action to this party now. */
export function mayTake(status: BookingStatus, party: Party, action: Action): boolean {
  return ALLOWED[action][party]?.includes(status) ?? false;
}
