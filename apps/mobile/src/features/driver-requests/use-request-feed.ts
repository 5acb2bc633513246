import { SECOND } from '@farm/shared';
import { useEffect } from 'react';
import { useServerEvent } from '@/realtime';
import { startListening, useAppDispatch } from '@/store';
import { useListRequestsQuery } from './requests-api';
import { requestCame, requestRemoved, requestWent } from './requests-slice';

const GONE_SHOWN_FOR = 8 * SECOND;

/** Keeps the open requests true on every screen, and in the background. */
export function useRequestFeed(isOnline: boolean): void {
  const dispatch = useAppDispatch();
  useListRequestsQuery(undefined, { skip: !isOnline, refetchOnMountOrArgChange: true });
  useServerEvent('request:new', (request) => dispatch(requestCame({ request, at: Date.now() })));
  useServerEvent('request:gone', ({ bookingId }) => dispatch(requestWent(bookingId)));
  useEffect(() => {
    const stop = startListening({
      actionCreator: requestWent,
      effect: async ({ payload: id }, { delay }) => {
        await delay(GONE_SHOWN_FOR);
        dispatch(requestRemoved(id));
      },
    });
    return () => stop({ cancelActive: true });
  }, [dispatch]);
}
