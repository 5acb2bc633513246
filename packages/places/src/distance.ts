import type { Bounds, LngLat } from '@farm/shared';

const RADIANS = Math.PI / 180;

/**
 * Kilometres from one place to others, on a plane that touches the WGS84 ellipsoid there. Within
 * 30 km it is right to about 0.1%, and far quicker than a geodesic for scanning thousands.
 */
export function kmFrom([lng, lat]: LngLat): (toLng: number, toLat: number) => number {
  const flattening = 1 - 0.00669438 * Math.sin(lat * RADIANS) ** 2;
  const east = (111.3195 * Math.cos(lat * RADIANS)) / Math.sqrt(flattening);
  const north = 110.5743 / flattening ** 1.5;
  return (toLng, toLat) => {
    const x = (toLng - lng) * east;
    const y = (toLat - lat) * north;
    return Math.sqrt(x * x + y * y);
  };
}

/** The boxes that come within `km` of a place, nearest first. */
export function boxesNear<Box extends Bounds>(
  boxes: Box[],
  at: LngLat,
  km: number,
): { box: Box; km: number }[] {
  const kmTo = kmFrom(at);
  const near: { box: Box; km: number }[] = [];
  for (const box of boxes) {
    const gap = kmTo(
      Math.min(Math.max(at[0], box.west), box.east),
      Math.min(Math.max(at[1], box.south), box.north),
    );
    if (gap <= km) near.push({ box, km: gap });
  }
  return near.sort((a, b) => a.km - b.km);
}
