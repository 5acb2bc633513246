import { describe, expect, it } from 'vitest';
import { BOOKING_STATUSES, judgeStep } from './status';

const PARTIES = ['farmer', 'driver', 'offered', 'verifier', 'system'];
const STEPS = [
  ...['accept', 'set-off', 'arrive', 'start', 'confirm-paid', 'expire'].map((action) => ({
    action,
  })),
  { action: 'progress', progressPct: 50 },
  { action: 'complete', paymentMethod: 'cash' },
  { action: 'cancel', reason: 'weather' },
  { action: 'close', reason: 'weather' },
];

const job = (status, changes = {}) => ({
  status,
  progressPct: 10,
  paymentMethod: null,
  farmerConfirmedPaid: false,
  cancelledBy: null,
  hasSetOff: false,
  hasProblem: true,
  ...changes,
});

const everyCase = BOOKING_STATUSES.flatMap((status) =>
  STEPS.flatMap((step) =>
    PARTIES.map((party) => ({ status, step, party, verdict: judgeStep(job(status), party, step) })),
  ),
);
const changing = everyCase.filter(({ verdict }) => verdict.outcome === 'change');

describe('every status, action and party', () => {
  it('changes a booking only in these cases', () => {
    const moves = changing.map(
      ({ status, step, party, verdict }) =>
        `${status}: ${party} ${step.action} > ${verdict.changes.status ?? status}`,
    );
    expect(moves).toEqual([
      'searching: offered accept > accepted',
      'searching: system expire > expired',
      'searching: farmer cancel > cancelled',
      'searching: system cancel > cancelled',
      'accepted: driver set-off > accepted',
      'accepted: driver arrive > arrived',
      'accepted: farmer cancel > cancelled',
      'accepted: driver cancel > cancelled',
      'accepted: system cancel > cancelled',
      'arrived: driver start > in_progress',
      'arrived: verifier close > cancelled',
      'in_progress: driver progress > in_progress',
      'in_progress: driver complete > completed',
      'in_progress: verifier close > cancelled',
      'completed: farmer confirm-paid > completed',
    ]);
  });

  it('takes the same step by the same person again as a repeat', () => {
    for (const { status, step, party, verdict } of changing) {
      const actor = party === 'offered' ? 'driver' : party;
      expect(judgeStep(job(status, verdict.changes), actor, step)).toEqual({ outcome: 'repeat' });
    }
  });
});

describe('a refused step names its cause', () => {
  it.each([
    [job('accepted'), 'offered', { action: 'accept' }, 'already_taken'],
    [job('cancelled'), 'driver', { action: 'accept' }, 'booking_cancelled'],
    [job('expired'), 'offered', { action: 'accept' }, 'booking_expired'],
    [job('accepted'), 'farmer', { action: 'cancel' }, 'reason_needed'],
    [job('arrived'), 'farmer', { action: 'cancel', reason: 'x' }, 'too_late_to_cancel'],
    [
      job('in_progress'),
      'driver',
      { action: 'progress', progressPct: 9 },
      'progress_cannot_decrease',
    ],
    [
      job('arrived', { hasProblem: false }),
      'verifier',
      { action: 'close', reason: 'x' },
      'no_problem_reported',
    ],
    [
      job('completed', { paymentMethod: 'upi' }),
      'driver',
      { action: 'complete', paymentMethod: 'cash' },
      'wrong_status',
    ],
  ])('case %#', (state, party, step, code) => {
    expect(judgeStep(state, party, step)).toEqual({ outcome: 'refuse', code });
  });
});
