import { centreOf, findCrossing, metresBetween, sidesOf, type LngLat } from '@farm/shared';

export interface Side {
  /** The corner that it starts from. */
  index: number;
  ends: [LngLat, LngLat];
  middle: LngLat;
  metres: number;
}

/** Two corners make one side, not a ring of two. */
export function fieldSides(corners: readonly LngLat[]): Side[] {
  const count = corners.length > 2 ? corners.length : corners.length - 1;
  return sidesOf(corners)
    .slice(0, Math.max(0, count))
    .map((ends, index) => ({
      index,
      ends,
      middle: centreOf(ends),
      metres: metresBetween(...ends),
    }));
}

export function crossedSides(corners: readonly LngLat[]): Side['ends'][] {
  const crossing = findCrossing(corners);
  return sidesOf(corners).filter((_, index) => crossing?.includes(index));
}
