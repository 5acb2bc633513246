import { judgeStep } from '@farm/shared';
import { waitFor } from '@testing-library/react-native';
import fc from 'fast-check';
import { api } from '@/api';
import { bookingReceived, selectBooking } from '@/features/booking/bookings-store';
import { selectUnsentSteps } from '@/features/session';
import { restoreSession } from '@/features/session/lifecycle';
import { flushSavedState, personLeft, store } from '@/store';
import { keepReplaying, replayQueue, takeStep, withQueuedSteps } from '.';
import { fake, replaceFake, signInAs } from '../../../test/app';
import { jobFor, onlineDriver } from '../../../test/driving';
import { selectQueue, stepQueued } from './queue-slice';

const progress = (progressPct) => ({ action: 'progress', progressPct });
const queue = () => selectQueue(store.getState());
const sent = () => fake.calls.map((route) => route.split('/').at(-1));

async function holdJob(actions = ['accept', 'arrive', 'start']) {
  const driver = onlineDriver();
  const job = await jobFor(driver, actions);
  await signInAs(driver);
  store.dispatch(bookingReceived(await fake.as(driver, 'GET /bookings/:id', job.id)));
  return { ...job, driver, take: (step) => store.dispatch(takeStep(job.id, step)) };
}

function answerOnce(status, code) {
  const headers = { 'content-type': 'application/json' };
  const reply = new Response(JSON.stringify({ code, message: code, params: {} }), {
    status,
    headers,
  });
  jest.spyOn(globalThis, 'fetch').mockResolvedValueOnce(reply);
}

const realFetch = globalThis.fetch;
afterEach(() => {
  globalThis.fetch = realFetch;
});

test('steps go in order and once each, however often they are tapped or replayed', async () => {
  const { take } = await holdJob(['accept']);
  for (const action of ['arrive', 'arrive', 'start', 'start']) take({ action });
  take(progress(30));
  take({ action: 'complete', paymentMethod: 'cash' });
  expect(selectUnsentSteps(store.getState())).toBe(4);
  await Promise.all([replayQueue(), replayQueue()]);
  expect(sent()).toEqual(['arrive', 'start', 'progress', 'complete']);
  expect(queue()).toEqual({ steps: [], refusal: null });
});

test.each([
  [429, 'too_many_requests'],
  [500, 'server_error'],
  [503, 'unavailable'],
  [404, undefined],
])('a %i (%s) is retried unasked', async (status, code) => {
  const { take, onServer } = await holdJob();
  take(progress(30));
  answerOnce(status, code);
  const stop = keepReplaying();
  await waitFor(async () => expect((await onServer()).progressPct).toBe(30));
  stop();
  expect(queue().refusal).toBeNull();
});

test('only the step that the rules refuse is dropped, with its message', async () => {
  const { id, driver, take, onServer } = await holdJob();
  take(progress(20));
  take(progress(80));
  await fake.as(driver, 'POST /bookings/:id/progress', id, { progressPct: 50 });
  await replayQueue();
  expect((await onServer()).progressPct).toBe(80);
  expect(queue()).toEqual({ steps: [], refusal: 'Progress can only go up.' });
});

describe('after a 401', () => {
  async function loseSession() {
    const job = await holdJob();
    job.take(progress(30));
    answerOnce(401, 'signed_out');
    await replayQueue();
    await flushSavedState();
    await restoreSession();
    await replayQueue();
    expect(queue().steps).toHaveLength(1);
    expect(sent()).toEqual([]);
    return job;
  }

  test('steps wait for the same person', async () => {
    const { driver, onServer } = await loseSession();
    await signInAs(driver);
    await replayQueue();
    expect((await onServer()).progressPct).toBe(30);
  });

  test('another person neither sends nor keeps them', async () => {
    await loseSession();
    await signInAs(fake.addDriver());
    await replayQueue();
    expect(sent()).toEqual([]);
    expect(queue().steps).toEqual([]);
  });
});

test("a step with another driver's name on it is never sent", async () => {
  const { id } = await holdJob();
  store.dispatch(stepQueued({ driverId: 'someone else', bookingId: id, step: progress(30) }));
  await replayQueue();
  expect(sent()).toEqual([]);
});

test('through outages, lost replies and restarts, the server ends as the driver was shown', async () => {
  const step = fc.oneof(
    fc.constantFrom({ action: 'set-off' }, { action: 'arrive' }, { action: 'start' }),
    fc.integer({ min: 0, max: 100 }).map(progress),
    fc.record({ action: fc.constant('complete'), paymentMethod: fc.constantFrom('cash', 'upi') }),
  );
  const mishap = fc.constantFrom('none', 'outage', 'lost reply', 'busy', 'restart');
  const begun = fc.constantFrom(['accept'], ['accept', 'arrive'], ['accept', 'arrive', 'start']);
  const course = fc.array(fc.tuple(step, mishap), { minLength: 5, maxLength: 25, size: 'max' });
  const stateOf = ({ status, progressPct, paymentMethod, hasSetOff }) => ({
    status,
    progressPct,
    paymentMethod,
    hasSetOff,
  });

  const property = fc.asyncProperty(begun, course, async (actions, taps) => {
    store.dispatch(personLeft());
    replaceFake();
    const { id, take, onServer } = await holdJob(actions);
    let expected = await onServer();

    for (const [tapped, trouble] of taps) {
      const verdict = judgeStep(expected, 'driver', tapped);
      expected = { ...expected, ...verdict.changes };
      take(tapped);
      fake.setReachable(trouble !== 'outage' && trouble !== 'restart');
      const head = queue().steps[0];
      if (head && trouble === 'lost reply')
        fake.loseNextReply(`POST /bookings/:id/${head.step.action}`);
      if (head && trouble === 'busy') answerOnce(429, 'too_many_requests');
      await replayQueue();
      if (trouble === 'restart') {
        store.dispatch(api.util.resetApiState());
        await flushSavedState();
        await restoreSession();
      }
      const shown = withQueuedSteps(selectBooking(store.getState(), id), queue().steps);
      expect(stateOf(shown)).toEqual(stateOf(expected));
    }

    fake.setReachable(true);
    await replayQueue();
    expect(queue()).toEqual({ steps: [], refusal: null });
    expect(stateOf(await onServer())).toEqual(stateOf(expected));
  });
  await fc.assert(property, { seed: 11, numRuns: 60 });
});
