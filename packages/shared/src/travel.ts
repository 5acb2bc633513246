import { metresBetween, type LngLat } from './geometry';

/** Estimates for a tractor on village roads. */
const ROAD_PER_STRAIGHT_LINE = 1.35;
const METRES_PER_MINUTE = 18_000 / 60;

export function minutesToReach(from: LngLat, to: LngLat): number {
  const metres = metresBetween(from, to) * ROAD_PER_STRAIGHT_LINE;
  return Math.max(1, Math.ceil(metres / METRES_PER_MINUTE));
}
