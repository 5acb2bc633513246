import { isLive, LIMITS } from '@farm/shared';
import type { Booking } from '@farm/shared/contracts';
import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { isRefusal } from '@/api';
import { registerSlice, type AppThunk, type RootState } from '@/store';
import { bookingsApi } from './bookings-api';

/** Enough ended bookings for History's first page and their slips to open offline. */
const ENDED_KEPT = 2 * LIMITS.pageSize;

/** In the order they last arrived. */
type Bookings = Booking[];

function keep(bookings: Bookings, arrived: readonly Booking[]): Bookings {
  const byId = new Map(bookings.map((booking) => [booking.id, booking]));
  for (const booking of arrived) {
    if ((byId.get(booking.id)?.version ?? 0) > booking.version) continue;
    byId.delete(booking.id);
    // A road route can be long, and is drawn only while the job is live.
    byId.set(booking.id, isLive(booking.status) ? booking : { ...booking, routeLine: null });
  }
  const all = [...byId.values()];
  const stale = new Set(all.filter(({ status }) => !isLive(status)).slice(0, -ENDED_KEPT));
  return all.filter((booking) => !stale.has(booking));
}

const { endpoints } = bookingsApi;

const slice = createSlice({
  name: 'bookings',
  initialState: [] as Bookings,
  reducers: {
    bookingReceived: (bookings, { payload }: PayloadAction<Booking>) => keep(bookings, [payload]),
    bookingForgotten: (bookings, { payload }: PayloadAction<string>) =>
      bookings.filter(({ id }) => id !== payload),
  },
  extraReducers: (builder) =>
    builder
      .addMatcher(
        isAnyOf(
          endpoints.getBooking.matchFulfilled,
          endpoints.refreshBooking.matchFulfilled,
          endpoints.cancelBooking.matchFulfilled,
          endpoints.report.matchFulfilled,
          endpoints.confirmPaid.matchFulfilled,
        ),
        (bookings, { payload }) => keep(bookings, [payload]),
      )
      .addMatcher(endpoints.getLiveBookings.matchFulfilled, (bookings, { payload }) =>
        keep(bookings, payload),
      )
      .addMatcher(endpoints.getHistory.matchFulfilled, (bookings, { payload }) =>
        keep(bookings, payload.pages[0] ?? []),
      ),
});

/** Every booking that the phone knows. They are saved, so that jobs and slips open offline. */
export const selectBookings = registerSlice(slice, { saved: 'session' });

/** An older `version` never replaces a newer one. */
export const { bookingReceived } = slice.actions;

export function selectBooking(state: RootState, id: string): Booking | undefined {
  return selectBookings(state).find((booking) => booking.id === id);
}

/** Asks the server how a booking stands now. */
export function refreshBooking(id: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { error } = await dispatch(endpoints.refreshBooking.initiate(id, { track: false }));
    if (isRefusal(error, 'not_found')) dispatch(slice.actions.bookingForgotten(id));
  };
}
