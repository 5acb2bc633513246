import { REFUSAL_STATUS, SECOND } from '@farm/shared';
import type { Booking } from '@farm/shared/contracts';
import { isAnyOf } from '@reduxjs/toolkit';
import { api, isRefusal, resumed, selectConnection } from '@/api';
import { bookingReceived } from '@/features/booking/bookings-store';
import { selectUser } from '@/features/session';
import { flushSavedState, startListening, store } from '@/store';
import { selectQueue, stepQueued, stepSettled, type QueuedStep } from './queue-slice';

const FIRST_RETRY = SECOND;
const SLOWEST_RETRY = 15 * SECOND;

/** The rules have judged the step itself. After any other answer, a later try may succeed. */
const FINAL_STATUSES: readonly number[] = [
  REFUSAL_STATUS.bad_input,
  REFUSAL_STATUS.not_allowed,
  REFUSAL_STATUS.not_found,
  REFUSAL_STATUS.wrong_status,
];

const { sendStep } = api.injectEndpoints({
  endpoints: (build) => ({
    sendStep: build.mutation<Booking, QueuedStep>({
      query: ({ bookingId, step: { action, ...body } }) => ({
        url: `/bookings/${bookingId}/${action}`,
        method: 'POST',
        body: Object.keys(body).length > 0 ? body : undefined,
      }),
    }),
  }),
}).endpoints;

function nextStep(): QueuedStep | undefined {
  const userId = selectUser(store.getState())?.id;
  return selectQueue(store.getState()).steps.find(({ driverId }) => driverId === userId);
}

/** False when the step has to wait. */
async function sendNext(): Promise<boolean> {
  // With the disk up to date, a restart can repeat only the last step sent, which is harmless.
  await flushSavedState().catch(() => undefined);
  const queued = nextStep();
  if (!queued || selectConnection(store.getState()) === 'offline') return false;

  const { data, error } = await store.dispatch(sendStep.initiate(queued, { track: false }));
  if (data) {
    store.dispatch(bookingReceived(data));
    store.dispatch(stepSettled({ id: queued.id }));
    return true;
  }
  if (!isRefusal(error) || !FINAL_STATUSES.includes(error.status)) return false;
  store.dispatch(stepSettled({ id: queued.id, refusal: error.message }));
  return true;
}

async function sendAll(): Promise<void> {
  while (nextStep() && (await sendNext()));
}

let sending: Promise<void> | null = null;

/** Sends the queue in order, one step at a time, until it is empty or a step has to wait. */
export function replayQueue(): Promise<void> {
  sending ??= sendAll().finally(() => {
    sending = null;
  });
  return sending;
}

/** Keeps the queue moving until the returned function is called. */
export function keepReplaying(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  const attempt = async (wait: number): Promise<void> => {
    await replayQueue();
    clearTimeout(timer);
    if (isStopped || !nextStep()) return;
    timer = setTimeout(() => void attempt(Math.min(wait * 2, SLOWEST_RETRY)), wait);
  };

  const stopListening = startListening({
    matcher: isAnyOf(stepQueued, resumed),
    effect: () => attempt(FIRST_RETRY),
  });
  void attempt(FIRST_RETRY);

  return () => {
    isStopped = true;
    clearTimeout(timer);
    stopListening();
  };
}
