import {
  placeAway,
  SQUARE_METRES_PER_ACRE,
  toPolygon,
  type LngLat,
  type Polygon,
} from '@farm/shared';

/** Farmland well inside Pune district. */
export const SAMPLE_PLACE: LngLat = [74.25, 18.55];

export function squareField(acres: number, centre: LngLat = SAMPLE_PLACE): Polygon {
  const halfDiagonal = Math.sqrt((acres * SQUARE_METRES_PER_ACRE) / 2);
  return toPolygon([45, 135, 225, 315].map((bearing) => placeAway(centre, bearing, halfDiagonal)));
}
