import type { Booking } from '@farm/shared/contracts';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useUser } from '@/features/session';
import { QueryView, Screen } from '@/ui';
import { useBooking } from './use-booking';

export interface StageProps {
  booking: Booking;
  isFarmer: boolean;
}

/** Loads the booking that the route names, and says so when it cannot. */
export function WithBooking({ Show }: { Show: (props: StageProps) => ReactNode }): ReactNode {
  const query = useBooking(useLocalSearchParams<{ id: string }>().id);
  const user = useUser();
  const { booking } = query;
  if (booking) {
    return (
      <Show
        key={booking.id}
        booking={booking}
        isFarmer={booking.farmerId === user?.id && user.role === 'farmer'}
      />
    );
  }
  return (
    <Screen back>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
