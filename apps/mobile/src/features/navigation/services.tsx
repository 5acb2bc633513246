import type { Side } from '@farm/shared';
import { useEffect, type ReactNode } from 'react';
import { useConnection } from '@/api';
import { useBookingSync } from '@/features/booking/use-booking-sync';
import { useBookSettling } from '@/features/draft/use-book';
import { useDuty } from '@/features/driver-duty';
import { usePush } from '@/features/push/use-push';
import { refreshUser, selectUser, useChangeMeMutation, useGetMeQuery } from '@/features/session';
import { useLanguage } from '@/i18n';
import { openSocket } from '@/realtime';
import { useAppDispatch, useAppSelector } from '@/store';

/** Keeps the person as the server has them, and the server's idea of their language as ours. */
function useAccountSync(): void {
  useGetMeQuery();
  const [changeMe] = useChangeMeMutation();
  const language = useLanguage();
  const known = useAppSelector((state) => selectUser(state)?.language);
  const isOnline = useConnection() === 'online';
  useEffect(() => {
    if (isOnline && known && known !== language) void changeMe({ language });
  }, [isOnline, known, language, changeMe]);
}

/** What runs for as long as someone is signed in, whatever the screen. */
export function SignedInServices(): ReactNode {
  const dispatch = useAppDispatch();
  useEffect(() => openSocket(() => void dispatch(refreshUser())), [dispatch]);
  useAccountSync();
  usePush();
  const role = useAppSelector((state) => selectUser(state)?.role);
  return role === 'farmer' || role === 'driver' ? <BookingServices side={role} /> : null;
}

function BookingServices({ side }: { side: Side }): ReactNode {
  useBookingSync(side);
  useBookSettling();
  return null;
}

/** What runs for as long as that person is a driver. */
export function DriverServices(): ReactNode {
  useDuty();
  return null;
}
