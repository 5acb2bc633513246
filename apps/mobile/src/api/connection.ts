import { SECOND } from '@farm/shared';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { watchNetwork } from '@/platform/network';
import { startListening, store, useAppSelector } from '@/store';
import { api } from './api';
import { networkChanged, resumed, selectConnection, type Connection } from './connection-slice';

const FIRST_PROBE = SECOND;
const SLOWEST_PROBE = 10 * SECOND;

/** Any call tells the store whether the server can be reached. This is the smallest one. */
export async function probeServer(): Promise<void> {
  await store.dispatch(api.endpoints.checkHealth.initiate(undefined, { track: false }));
}

/** Keeps the connection's state true, and announces each return with `resumed`. */
export function watchConnection(): () => void {
  const stopNetwork = watchNetwork((hasNetwork) => store.dispatch(networkChanged(hasNetwork)));
  const foreground = AppState.addEventListener('change', (status) => {
    if (status === 'active') store.dispatch(resumed());
  });
  const stopRefetching = startListening({
    actionCreator: resumed,
    effect: (_, { dispatch }) => void dispatch(api.internalActions.onOnline()),
  });
  const stopFollowing = startListening({
    predicate: (_, state, before) => selectConnection(state) !== selectConnection(before),
    effect: async (_, { cancelActiveListeners, delay, dispatch, getState }) => {
      cancelActiveListeners();
      if (selectConnection(getState()) === 'online') dispatch(resumed());
      let wait = FIRST_PROBE;
      while (selectConnection(getState()) === 'unreachable') {
        await delay(wait);
        await probeServer();
        wait = Math.min(wait * 2, SLOWEST_PROBE);
      }
    },
  });
  return () => {
    stopNetwork();
    foreground.remove();
    stopRefetching();
    stopFollowing({ cancelActive: true });
  };
}

export function useConnection(): Connection {
  return useAppSelector(selectConnection);
}

/** Calls back whenever the app may have missed news. Queries in use refetch by themselves. */
export function useOnResume(callback: () => void): void {
  const onResume = useEffectEvent(callback);
  useEffect(() => startListening({ actionCreator: resumed, effect: () => onResume() }), []);
}
