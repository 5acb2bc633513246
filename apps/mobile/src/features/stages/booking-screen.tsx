import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { WithBooking, type StageProps } from '@/features/booking/with-booking';
import { Completion } from './completion';
import { Ended } from './ended';
import { Searching } from './searching';
import { Tracking } from './tracking';

function Stage({ booking, isFarmer }: StageProps): ReactNode {
  switch (booking.status) {
    case 'searching':
      return <Searching booking={booking} />;
    case 'accepted':
    case 'arrived':
    case 'in_progress':
      return isFarmer ? <Tracking booking={booking} /> : <Redirect href={`/job/${booking.id}`} />;
    case 'completed':
      return <Completion booking={booking} isFarmer={isFarmer} />;
    case 'cancelled':
    case 'expired':
      return <Ended booking={booking} isFarmer={isFarmer} />;
  }
}

/** One address for a booking's whole life, so the screen always follows the server's status. */
export function BookingScreen(): ReactNode {
  return <WithBooking Show={Stage} />;
}
