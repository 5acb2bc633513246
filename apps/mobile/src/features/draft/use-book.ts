import type { Booking, NewBooking } from '@farm/shared/contracts';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useOnResume } from '@/api';
import { openBooking } from '@/features/booking/open-booking';
import { useAppDispatch, useAppSelector } from '@/store';
import { book, selectBookCall, settleBook, settleRecentBook } from './book';
import { selectAttempt } from './draft-slice';

/** Back from a new booking leads to Home, and not to the screens that made it. */
export function showBooking(booking: Booking | null): void {
  if (!booking) return;
  router.dismissTo('/farmer');
  openBooking(booking.id);
}

interface Booker {
  /** The Book that has no answer yet. Until it has one, the draft cannot change. */
  unanswered: NewBooking | null;
  isSending: boolean;
  fault: string | null;
  book: (request: NewBooking) => void;
  settle: () => void;
}

export function useBook(): Booker {
  const dispatch = useAppDispatch();
  return {
    ...useAppSelector(selectBookCall),
    unanswered: useAppSelector(selectAttempt)?.request ?? null,
    book: (request) => void dispatch(book(request)).then(showBooking),
    settle: () => void dispatch(settleBook()).then(showBooking),
  };
}

/** Gets the answer to an unanswered Book at launch, and whenever the connection returns. */
export function useBookSettling(): void {
  const dispatch = useAppDispatch();
  useEffect(() => void dispatch(settleRecentBook()).then(showBooking), [dispatch]);
  useOnResume(() => void dispatch(settleRecentBook()).then(showBooking));
}
