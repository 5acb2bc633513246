import Constants from 'expo-constants';

/** A phone build carries its token, so the map opens with no signal. */
export function useMapToken(): string | null {
  const token: unknown = Constants.expoConfig?.extra?.mapboxToken;
  return typeof token === 'string' ? token : null;
}
