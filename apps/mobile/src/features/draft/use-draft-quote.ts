import {
  measureSite,
  unitOf,
  type MachineType,
  type Measure,
  type Problem,
  type Site,
} from '@farm/shared';
import { useMemo } from 'react';
import { useRates } from '@/features/rates';
import { useLocated } from '@/places';
import { answersOf, siteOf, whereIs, type Draft } from './draft';
import { firmTotal, pricingIn, rentsDiffer, type Pricing } from './pricing';

export interface DraftPlace {
  village: string;
  /** The farmer's answer, or else the nearest listed place's district. */
  region: string;
  /** Every district that the work may be in. */
  regions: string[];
  /** The rents differ and the farmer has not said which district, so the price is provisional. */
  mustAskRegion: boolean;
}

export interface DraftQuote {
  site: Site;
  measure: Measure | null;
  problem: Problem | null;
  place: DraftPlace | null;
  pricing: Pricing;
  /** Another machine's total for these marks. There is none while it depends on the district. */
  totalFor: (machineType: MachineType) => number | undefined;
  /** Why the rates could not be refreshed. */
  error: unknown;
  retry: () => void;
}

/** The measure, place and price of any draft. `fresh` asks the server for the rates again. */
export function useQuoteOf(draft: Draft, { fresh = false } = {}): DraftQuote {
  const { machineType, corners, pickup, drop, hours } = draft;
  const { at, site, measure, problem } = useMemo(() => {
    const marks = { machineType, corners, pickup, drop, hours };
    const marked = siteOf(marks);
    return { at: whereIs(marks), site: marked, ...measureSite(machineType, marked) };
  }, [machineType, corners, pickup, drop, hours]);

  const { located, failed, retry: locateAgain } = useLocated(at);
  const regions = located?.regions ?? [];
  const { known, error, refetch } = useRates(regions, { fresh });

  const answers = answersOf(draft);
  const answered = regions.find((region) => region === answers.region);
  const candidates = answered ? [answered] : regions;
  const isWaiting = !error && candidates.some((region) => !known[region]);
  const work = measure && { machineType, measure };
  const place = located && {
    village: answers.village?.trim() || located.place.name,
    region: answered ?? located.place.region,
    regions,
    mustAskRegion: Boolean(work && !isWaiting && rentsDiffer(candidates, known, work)),
  };

  const pricing = (): Pricing => {
    if (!work) return { status: 'unmarked' };
    if (place === undefined) return { status: failed ? 'unknown' : 'locating' };
    if (place === null) return { status: 'no_service' };
    return isWaiting ? { status: 'loading' } : pricingIn(place.region, known, work);
  };

  return {
    site,
    measure: measure ?? null,
    problem: problem ?? null,
    place: place ?? null,
    pricing: pricing(),
    totalFor: (other) =>
      measure?.unit === unitOf(other)
        ? firmTotal(candidates, known, { machineType: other, measure })
        : undefined,
    error,
    retry: () => (failed ? locateAgain() : void refetch()),
  };
}
