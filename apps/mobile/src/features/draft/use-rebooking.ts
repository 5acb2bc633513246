import { isBookableSlot, isForNow } from '@farm/shared';
import type { Booking } from '@farm/shared/contracts';
import { router } from 'expo-router';
import { selectConnection, serverNow } from '@/api';
import { selectLiveBookings } from '@/features/booking/use-bookings';
import { useAppDispatch, useAppSelector, type AppThunk } from '@/store';
import { book, requestFor, selectBookCall, sendingEnded } from './book';
import { draftFrom, type Draft } from './draft';
import { draftCopied, selectAttempt } from './draft-slice';
import { findSameWork } from './same-work';
import { showBooking } from './use-book';

/** An unanswered Book keeps the draft, and Quote is where it is settled. */
export function openCopy(draft: Draft, screen: '/mark' | '/quote'): AppThunk {
  return (dispatch, getState) => {
    const isHeld = selectAttempt(getState()) !== null;
    dispatch(draftCopied(draft));
    if (!isHeld) dispatch(sendingEnded(null));
    router.push(isHeld ? '/quote' : screen);
  };
}

/** Offers the old total, so the server books only if it still holds. Anything else opens Quote. */
function tryAgain(booking: Booking): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectBookCall(getState()).isSending) return;
    const { id, village, region, total } = booking;
    const scheduledFor = isForNow(booking) ? null : Date.parse(booking.scheduledFor);
    const draft = { ...draftFrom(booking), scheduledFor, replaces: id, earlierTotal: total };
    const canSend =
      !selectAttempt(getState()) &&
      selectConnection(getState()) === 'online' &&
      !findSameWork(draft, selectLiveBookings(getState()), serverNow()) &&
      (scheduledFor === null || isBookableSlot(scheduledFor, serverNow()));
    if (!canSend || !village || !region) {
      dispatch(openCopy(draft, '/quote'));
      return;
    }
    dispatch(draftCopied(draft));
    const made = await dispatch(book(requestFor(draft, { village, region }, total)));
    if (made) showBooking(made);
    else router.push('/quote');
  };
}

interface Rebooking {
  /** Opens Quote with the same work at the same place. */
  bookAgain: (booking: Booking) => void;
  /** Opens the map on the same marks, for more land, another pass or load, or more hours. */
  moreWork: (booking: Booking) => void;
  /** After an expiry or a driver's cancel. */
  retry: (booking: Booking) => void;
  isRetrying: boolean;
}

export function useRebooking(): Rebooking {
  const dispatch = useAppDispatch();
  return {
    bookAgain: (booking) => dispatch(openCopy(draftFrom(booking), '/quote')),
    moreWork: (booking) => dispatch(openCopy(draftFrom(booking), '/mark')),
    retry: (booking) => void dispatch(tryAgain(booking)),
    isRetrying: useAppSelector((state) => selectBookCall(state).isSending),
  };
}
