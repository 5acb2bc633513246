import { isLive, MINUTE, SECOND, type Side } from '@farm/shared';
import { useEffect } from 'react';
import { useServerEvent } from '@/realtime';
import { startListening, store, useAppDispatch, useAppSelector } from '@/store';
import { bookingsApi } from './bookings-api';
import { bookingReceived, refreshBooking, selectBooking, selectBookings } from './bookings-store';

/** A driver's app runs all day, and the only news for it is a cancel, so it spends less data. */
const POLL_EVERY: Record<Side, number> = { farmer: 30 * SECOND, driver: 2 * MINUTE };

/** A booking that the live list no longer has ended while the phone was not listening. */
function refreshEndedUnheard(): () => void {
  return startListening({
    matcher: bookingsApi.endpoints.getLiveBookings.matchFulfilled,
    effect: ({ payload: live }, { dispatch, getState }) => {
      for (const { id, status } of selectBookings(getState())) {
        if (isLive(status) && !live.some((booking) => booking.id === id)) {
          void dispatch(refreshBooking(id));
        }
      }
    },
  });
}

/**
 * Keeps the phone's bookings as the server has them. Events are only a cue: the list is also
 * fetched on each reconnection, and slowly while anything is live.
 */
export function useBookingSync(side: Side): void {
  const dispatch = useAppDispatch();
  const hasLive = useAppSelector((state) =>
    selectBookings(state).some(({ status }) => isLive(status)),
  );
  useEffect(() => refreshEndedUnheard(), []);
  bookingsApi.useGetLiveBookingsQuery(undefined, {
    pollingInterval: hasLive ? POLL_EVERY[side] : 0,
  });

  useServerEvent('booking:status', ({ bookingId, version }) => {
    const known = selectBooking(store.getState(), bookingId);
    if (version > (known?.version ?? 0)) void dispatch(refreshBooking(bookingId));
  });

  useServerEvent('booking:progress', ({ bookingId, version, progressPct }) => {
    const known = selectBooking(store.getState(), bookingId);
    if (known?.version === version - 1)
      dispatch(bookingReceived({ ...known, version, progressPct }));
    else if (version > (known?.version ?? 0)) void dispatch(refreshBooking(bookingId));
  });
}
