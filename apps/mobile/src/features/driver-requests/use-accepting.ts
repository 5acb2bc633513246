import type { DriverRequest } from '@farm/shared/contracts';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { asFailure, isRefusal, type Failure } from '@/api';
import { bookingReceived, refreshBooking, selectBooking } from '@/features/booking/bookings-store';
import { useAppDispatch, useAppSelector } from '@/store';
import { toast } from '@/ui';
import { useAcceptRequestMutation } from './requests-api';
import { requestRemoved } from './requests-slice';

/** After these the request can never be this driver's. */
const CLOSING = new Set(['already_taken', 'booking_cancelled', 'booking_expired', 'not_found']);

interface Attempt {
  request: DriverRequest;
  /** Null while the call is on its way. */
  failure: Failure | null;
}

interface Accepting {
  /** An Accept with no answer yet. It may have won, so its card stays until we know. */
  attempt: Attempt | null;
  accept: (request: DriverRequest) => Promise<void>;
}

export function useAccepting(): Accepting {
  const dispatch = useAppDispatch();
  const [send] = useAcceptRequestMutation();
  const [latest, setLatest] = useState<Attempt | null>(null);
  // Only its own driver is given a booking, so any sight of it is a win, even with the reply lost.
  const wonId = useAppSelector((state) => latest && selectBooking(state, latest.request.id)?.id);

  useEffect(() => {
    if (!wonId) return;
    dispatch(requestRemoved(wonId));
    router.push(`/job/${wonId}`);
  }, [wonId, dispatch]);

  const accept = async (request: DriverRequest): Promise<void> => {
    setLatest({ request, failure: null });
    const { data, error } = await send(request.id);
    if (data) {
      dispatch(bookingReceived(data));
      return;
    }
    const isThis = (now: Attempt | null): boolean => now?.request.id === request.id;
    if (!isRefusal(error) || error.status >= 500) {
      setLatest((now) => (isThis(now) ? { request, failure: asFailure(error) } : now));
      await dispatch(refreshBooking(request.id));
      return;
    }
    toast.error(error.message);
    if (CLOSING.has(error.code)) dispatch(requestRemoved(request.id));
    setLatest((now) => (isThis(now) ? null : now));
  };

  return { attempt: wonId ? null : latest, accept };
}
