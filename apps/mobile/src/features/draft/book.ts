import { DURATIONS, REFUSAL_STATUS } from '@farm/shared';
import type { Booking, FreshQuote, NewBooking } from '@farm/shared/contracts';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { randomUUID } from 'expo-crypto';
import { api, isRefusal, serverNow } from '@/api';
import { bookingReceived } from '@/features/booking/bookings-store';
import { rateCorrected } from '@/features/rates';
import { i18n, words } from '@/i18n';
import { flushSavedState, registerSlice, type AppThunk } from '@/store';
import { siteOf, type Draft } from './draft';
import {
  attemptBooked,
  attemptDropped,
  attemptStarted,
  draftEdited,
  selectAttempt,
  type Attempt,
} from './draft-slice';

const { createBooking } = api.injectEndpoints({
  endpoints: (build) => ({
    createBooking: build.mutation<Booking, Attempt>({
      query: ({ key, request }) => ({
        url: '/bookings',
        method: 'POST',
        headers: { 'Idempotency-Key': key },
        body: request,
      }),
    }),
  }),
}).endpoints;

interface BookCall {
  isSending: boolean;
  /** Why the last Book made no booking. */
  fault: string | null;
}

const idle: BookCall = { isSending: false, fault: null };

const slice = createSlice({
  name: 'bookCall',
  initialState: idle,
  reducers: {
    sendingBegan: () => ({ isSending: true, fault: null }),
    sendingEnded: (_, { payload }: PayloadAction<string | null>) => ({ ...idle, fault: payload }),
  },
  extraReducers: (builder) =>
    builder.addCase(draftEdited, (state) => {
      state.fault = null;
    }),
});

export const selectBookCall = registerSlice(slice);
export const { sendingEnded } = slice.actions;

export function requestFor(
  draft: Draft,
  { village, region }: { village: string; region: string },
  expectedTotal: number,
): NewBooking {
  const { machineType, note, scheduledFor, replaces } = draft;
  return {
    machineType,
    ...siteOf(draft),
    village,
    region,
    note: note.trim() || null,
    scheduledFor: scheduledFor === null ? null : new Date(scheduledFor).toISOString(),
    expectedTotal,
    replaces,
  };
}

/** The server gives these before it looks at the key, so an earlier send may still have booked. */
const BEFORE_THE_KEY: readonly number[] = [
  REFUSAL_STATUS.signed_out,
  REFUSAL_STATUS.too_many_requests,
];

function failed({ request }: Attempt, error: unknown): AppThunk {
  return (dispatch) => {
    if (!isRefusal(error) || error.status >= 500 || BEFORE_THE_KEY.includes(error.status)) {
      dispatch(sendingEnded(words.failure(error)));
      return;
    }
    const priceChanged = error.code === 'price_changed';
    const isAboutRate = priceChanged || error.code === 'no_rate';
    if (isAboutRate) {
      const { region, rateSnapshot, minCharge } = error.params as FreshQuote;
      const tariff = priceChanged ? { pricePerUnit: rateSnapshot, minCharge } : null;
      dispatch(
        rateCorrected({ region, machineType: request.machineType, tariff, at: serverNow() }),
      );
    }
    dispatch(attemptDropped({ priceChanged }));
    // Quote shows a changed or missing rate in the price's own place.
    dispatch(sendingEnded(isAboutRate ? null : error.message));
  };
}

function send(attempt: Attempt): AppThunk<Promise<Booking | null>> {
  return async (dispatch) => {
    const { data, error } = await dispatch(createBooking.initiate(attempt, { track: false }));
    if (!data) {
      dispatch(failed(attempt, error));
      return null;
    }
    dispatch(bookingReceived(data));
    dispatch(attemptBooked());
    dispatch(sendingEnded(null));
    return data;
  };
}

/** Sends the unanswered Book again, exactly as it was. */
export function settleBook(): AppThunk<Promise<Booking | null>> {
  return async (dispatch, getState) => {
    const attempt = selectAttempt(getState());
    if (!attempt || selectBookCall(getState()).isSending) return null;
    dispatch(slice.actions.sendingBegan());
    return dispatch(send(attempt));
  };
}

/** An older one waits for a tap: if it never arrived, it would call a driver out of the blue. */
export function settleRecentBook(): AppThunk<Promise<Booking | null>> {
  return async (dispatch, getState) => {
    const attempt = selectAttempt(getState());
    const isRecent = attempt && serverNow() - attempt.startedAt < DURATIONS.search;
    return isRecent ? dispatch(settleBook()) : null;
  };
}

/** Books exactly once: the key and the request are on disk before anything is sent. */
export function book(request: NewBooking): AppThunk<Promise<Booking | null>> {
  return async (dispatch, getState) => {
    if (selectAttempt(getState())) return dispatch(settleBook());
    const attempt = { key: randomUUID(), request, startedAt: serverNow() };
    dispatch(slice.actions.sendingBegan());
    dispatch(attemptStarted(attempt));
    try {
      await flushSavedState();
    } catch {
      dispatch(attemptDropped({ priceChanged: false }));
      dispatch(sendingEnded(i18n.t('quote.storageFull')));
      return null;
    }
    return dispatch(send(attempt));
  };
}
