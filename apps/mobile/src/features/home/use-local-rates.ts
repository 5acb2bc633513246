import { useHomePlace } from '@/features/draft';
import { useRates, type DistrictRates } from '@/features/rates';

interface LocalRates {
  /** Undefined with no place, and until the place's rates have been fetched once. */
  district: DistrictRates | undefined;
  isLoading: boolean;
  error: unknown;
  refetch: () => Promise<unknown>;
}

/** The rates where Home is set. */
export function useLocalRates(): LocalRates {
  const region = useHomePlace()?.region;
  const { known, error, refetch } = useRates(region ? [region] : []);
  const district = region ? known[region] : undefined;
  return { district, isLoading: Boolean(region) && !district && !error, error, refetch };
}
