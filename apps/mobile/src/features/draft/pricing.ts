import { priceOf, type MachineType, type Measure, type Price } from '@farm/shared';
import type { KnownRates } from '@/features/rates';

export type Pricing =
  | { status: 'priced'; price: Price; checkedAt: number; isSample: boolean }
  | {
      /** `unknown` means that nothing is saved for this place, and it could not be fetched. */
      status: 'unmarked' | 'locating' | 'no_service' | 'loading' | 'no_rate' | 'unknown';
      price?: never;
    };

interface Work {
  machineType: MachineType;
  measure: Pick<Measure, 'quantity' | 'unit'>;
}

/** The rent from this district's own saved rate. There is never a fallback. */
export function pricingIn(
  region: string,
  known: KnownRates,
  { machineType, measure }: Work,
): Pricing {
  const district = known[region];
  if (!district) return { status: 'unknown' };
  const rate = district.byMachine[machineType];
  if (!rate) return { status: 'no_rate' };
  const { checkedAt } = district;
  return { status: 'priced', price: priceOf(measure, rate), checkedAt, isSample: rate.isSample };
}

/** Whether it matters to the rent which of these districts the work is in. */
export function rentsDiffer(regions: readonly string[], known: KnownRates, work: Work): boolean {
  const rents = regions.map((region) => pricingIn(region, known, work));
  return new Set(rents.map(({ price, status }) => price?.total ?? status)).size > 1;
}

/** The total, only if it is the same in every district that the work may be in. */
export function firmTotal(
  regions: readonly string[],
  known: KnownRates,
  work: Work,
): number | undefined {
  const [region] = regions;
  if (!region || rentsDiffer(regions, known, work)) return undefined;
  return pricingIn(region, known, work).price?.total;
}
