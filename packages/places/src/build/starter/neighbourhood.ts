import KDBush from 'kdbush';
import { kmFrom } from '../../distance';

export interface Spot {
  lng: number;
  lat: number;
}

export const kmBetween = (a: Spot, b: Spot): number => kmFrom([a.lng, a.lat])(b.lng, b.lat);

/** No degree in India is shorter than this. */
const KM_PER_DEGREE = 87;

/** Gives a function that finds the items within some kilometres of a spot, nearest first. */
export function neighbourhood<T extends Spot>(items: T[]): (spot: Spot, km: number) => T[] {
  const index = new KDBush(items.length);
  for (const { lng, lat } of items) index.add(lng, lat);
  index.finish();
  return ({ lng, lat }, km) => {
    const kmTo = kmFrom([lng, lat]);
    return index
      .within(lng, lat, km / KM_PER_DEGREE)
      .map((id) => ({ item: items[id]!, km: kmTo(items[id]!.lng, items[id]!.lat) }))
      .filter((found) => found.km <= km)
      .sort((a, b) => a.km - b.km)
      .map(({ item }) => item);
  };
}

const median = (values: number[]): number => values.sort((a, b) => a - b)[values.length >> 1]!;

/** The middle of some spots, which a few wild ones do not move. */
export function middleOf(spots: Spot[]): Spot {
  return { lng: median(spots.map(({ lng }) => lng)), lat: median(spots.map(({ lat }) => lat)) };
}
