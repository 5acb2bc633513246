import { isLive } from '@farm/shared';
import type { Booking } from '@farm/shared/contracts';
import { useAppSelector } from '@/store';
import { bookingsApi } from './bookings-api';
import { selectBooking } from './bookings-store';

/** It has the shape of a query, so `QueryView` can show it. */
interface BookingQuery {
  booking: Booking | undefined;
  currentData: Booking | undefined;
  error: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

/** One booking, from the phone at once when it is known. `useBookingSync` keeps live ones fresh. */
export function useBooking(id: string): BookingQuery {
  const booking = useAppSelector((state) => selectBooking(state, id));
  const { error, isFetching, refetch } = bookingsApi.useGetBookingQuery(id, {
    skip: booking !== undefined && isLive(booking.status),
    refetchOnMountOrArgChange: true,
  });
  return { booking, currentData: booking, error, isFetching, refetch };
}
