import { isLive } from '@farm/shared';
import type { Booking } from '@farm/shared/contracts';
import { createSelector } from '@reduxjs/toolkit';
import { useAppSelector } from '@/store';
import { selectBookings } from './bookings-store';

const selectNewestFirst = createSelector([selectBookings], (bookings) =>
  [...bookings].sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt)),
);

export const selectLiveBookings = createSelector([selectBookings], (bookings) =>
  bookings
    .filter(({ status }) => isLive(status))
    .sort(
      (a, b) => Date.parse(a.scheduledFor) - Date.parse(b.scheduledFor) || a.id.localeCompare(b.id),
    ),
);

/** The soonest first. */
export function useLiveBookings(): Booking[] {
  return useAppSelector(selectLiveBookings);
}

/** Live and recent bookings, the newest first. */
export function useKnownBookings(): Booking[] {
  return useAppSelector(selectNewestFirst);
}

/** The latest finished job, while the farmer has still to confirm payment or rate it. */
export function useUnsettledBooking(): Booking | undefined {
  return useAppSelector((state) => {
    const latest = selectNewestFirst(state).find(({ status }) => status === 'completed');
    return latest && (!latest.farmerConfirmedPaid || !latest.rating) ? latest : undefined;
  });
}
