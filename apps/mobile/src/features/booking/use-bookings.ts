import { isLive } from '@farm/shared';
import type { Booking } from '@farm/shared/contracts';
import { createSelector } from '@reduxjs/toolkit';
import { selectUser } from '@/features/session';
import { useAppSelector } from '@/store';
import { selectBookings } from './bookings-store';

/** Someone who has changed role still has the other role's bookings on the phone. */
const selectInRole = createSelector([selectBookings, selectUser], (bookings, user) =>
  bookings.filter(
    ({ driverId, farmerId }) => (user?.role === 'driver' ? driverId : farmerId) === user?.id,
  ),
);

const selectNewestFirst = createSelector([selectInRole], (bookings) =>
  [...bookings].sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt)),
);

export const selectLiveBookings = createSelector([selectInRole], (bookings) =>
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
