import { expect, it } from 'vitest';
import { HOUR } from './time';
import { isTrackable, phonesAreShared, reasonSeenBy } from './visibility';

const job = {
  status: 'accepted',
  hasSetOff: false,
  hasProblem: false,
  scheduledFor: 10 * HOUR,
  endsAt: 12 * HOUR,
};

it('tracks from two hours before the slot until six after the estimate', () => {
  expect([7.9, 8, 17.9, 18].map((hour) => isTrackable(job, hour * HOUR))).toEqual([
    false,
    true,
    true,
    false,
  ]);
});

it('tracks early once the driver sets off, and never after a problem', () => {
  expect(isTrackable({ ...job, hasSetOff: true }, 0)).toBe(true);
  expect(isTrackable({ ...job, status: 'in_progress', hasProblem: true }, 11 * HOUR)).toBe(false);
});

it('shares phones from acceptance until a day after completion', () => {
  expect(
    ['searching', 'accepted', 'cancelled'].map((status) => phonesAreShared(status, null, 0)),
  ).toEqual([false, true, false]);
  expect([23.9, 24].map((hour) => phonesAreShared('completed', 0, hour * HOUR))).toEqual([
    true,
    false,
  ]);
});

it('hides a reason that is a report from the person it names', () => {
  const seen = (reason) =>
    ['farmer', 'driver', 'verifier'].map((viewer) => reasonSeenBy(viewer, 'farmer', reason));
  expect(seen('asked_more_money')).toEqual(['asked_more_money', null, 'asked_more_money']);
  expect(seen('weather')).toEqual(['weather', 'weather', 'weather']);
});
