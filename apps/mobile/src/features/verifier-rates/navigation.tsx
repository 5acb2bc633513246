import { districtOf, type District } from '@farm/places/districts';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import type { Subject } from './rate-admin-api';

export const open = {
  state: (state: string): void => router.push({ pathname: '/verifier/state', params: { state } }),
  district: (region: string): void =>
    router.push({ pathname: '/verifier/district', params: { region } }),
  rate: (params: Subject): void => router.push({ pathname: '/verifier/rate', params }),
  copy: (region: string): void => router.push({ pathname: '/verifier/copy', params: { region } }),
  import: (): void => router.push('/verifier/import'),
};

export function useRoutedDistrict(): District | undefined {
  return districtOf(useLocalSearchParams<{ region?: string }>().region ?? '');
}

/** For a link that names no known state, district or machine. */
export function BackToRates(): ReactNode {
  return <Redirect href="/verifier" />;
}
