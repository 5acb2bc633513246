import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '@/store';
import { ratesApi } from './rates-api';
import { selectKnownRates, type KnownRates } from './rates-slice';

const { initiate, select } = ratesApi.endpoints.getDistrictRates;

/** Rates this young are not asked for again, except by a screen that wants them fresh. */
const YOUNG_SECONDS = 60;

interface Rates {
  known: KnownRates;
  /** Why the latest call for one of these districts failed. */
  error: unknown;
  refetch: () => Promise<unknown>;
}

/** The saved rates, with these districts' refreshed now and after each reconnection. */
export function useRates(regions: readonly string[], { fresh = false } = {}): Rates {
  const dispatch = useAppDispatch();
  const list = regions.join();

  useEffect(() => {
    const forceRefetch = fresh || YOUNG_SECONDS;
    const wanted = list ? list.split(',') : [];
    const calls = wanted.map((region) => dispatch(initiate(region, { forceRefetch })));
    return () => calls.forEach((call) => call.unsubscribe());
  }, [dispatch, fresh, list]);

  const known = useAppSelector(selectKnownRates);
  const error = useAppSelector(
    (state) => regions.map((region) => select(region)(state)).find((call) => call.isError)?.error,
  );
  const refetch = (): Promise<unknown> =>
    Promise.all(
      regions.map((region) => dispatch(initiate(region, { forceRefetch: true, subscribe: false }))),
    );
  return { known, error, refetch };
}
