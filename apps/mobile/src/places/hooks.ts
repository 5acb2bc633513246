import type { Located, Place, PlaceIndex, SearchScope } from '@farm/places';
import { type Bounds, type LngLat, metresBetween } from '@farm/shared';
import { useMemo } from 'react';
import { useLookup } from './use-lookup';

interface Retryable {
  failed: boolean;
  retry: () => void;
}

/** Moving a corner shifts a field's middle a little, which must not blank its village and price. */
const SAME_SPOT_METRES = 500;

/** `located` is undefined while loading or after a failure, and null where there is no service. */
export function useLocated(at: LngLat | null): Retryable & { located: Located | null | undefined } {
  const [lng, lat] = at ?? [];
  const lookup = useMemo(() => {
    if (lng === undefined || lat === undefined) return null;
    const spot: LngLat = [lng, lat];
    return async (index: PlaceIndex) => ({ spot, located: await index.locate(spot) });
  }, [lng, lat]);
  const { answer, isCurrent, failed, retry } = useLookup(lookup);
  const holds = at && answer && (isCurrent || metresBetween(at, answer.spot) < SAME_SPOT_METRES);
  return { located: holds ? answer.located : undefined, failed, retry };
}

const NO_PLACES: Place[] = [];

/** The places on a map, from its middle outwards. */
export function usePlacesInView(bounds: Bounds | null, limit = 12): Place[] {
  const { west, south, east, north } = bounds ?? {};
  const lookup = useMemo(() => {
    if (west === undefined || south === undefined) return null;
    if (east === undefined || north === undefined) return null;
    return (index: PlaceIndex) => index.within({ west, south, east, north }, limit);
  }, [west, south, east, north, limit]);
  return useLookup(lookup).answer ?? NO_PLACES;
}

const NEARBY_DEGREES = 0.2;
const NEARBY_PLACES = 20;

async function suggestions(index: PlaceIndex, scope: SearchScope): Promise<Place[]> {
  // A file that fails here is read again by the search itself, which reports it.
  index.prepareSearch(scope).catch(() => undefined);
  if ('state' in scope) return NO_PLACES;
  const [lng, lat] = scope.near;
  const [west, east] = [lng - NEARBY_DEGREES, lng + NEARBY_DEGREES];
  const [south, north] = [lat - NEARBY_DEGREES, lat + NEARBY_DEGREES];
  return index.within({ west, south, east, north }, NEARBY_PLACES);
}

/**
 * The matches for a name, or with no name the places nearby. The last list stays up while the next
 * is found, and `places` is undefined when there is nothing to show yet. Memoise the scope.
 */
export function usePlaceSearch(
  name: string,
  scope: SearchScope,
): Retryable & { places: Place[] | undefined } {
  const lookup = useMemo(
    () => (index: PlaceIndex) => (name ? index.search(name, scope) : suggestions(index, scope)),
    [name, scope],
  );
  const { answer, isCurrent, failed, retry } = useLookup(lookup);
  return { places: isCurrent || answer?.length ? answer : undefined, failed, retry };
}
