import { MINUTE, type LngLat } from '@farm/shared';
import type { NearbyCounts } from '@farm/shared/contracts';
import { skipToken } from '@reduxjs/toolkit/query';
import { useIsFocused } from 'expo-router';
import { ratesApi } from './rates-api';

/** About a kilometre, so that a small move of the map asks nothing new. */
const coarse = (degrees: number): number => Number(degrees.toFixed(2));

/** How many drivers are online near a place, by machine. Undefined when that is not known now. */
export function useNearbyCounts(at: LngLat | null): NearbyCounts | undefined {
  const isFocused = useIsFocused();
  const { currentData, isError } = ratesApi.useGetNearbyCountsQuery(
    at && isFocused ? { lng: coarse(at[0]), lat: coarse(at[1]) } : skipToken,
    { pollingInterval: MINUTE, refetchOnMountOrArgChange: 10 },
  );
  return isError ? undefined : currentData;
}
