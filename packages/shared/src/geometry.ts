import geodesic from 'geographiclib-geodesic';

/** GeoJSON order: longitude first. */
export type LngLat = [lng: number, lat: number];

export interface Point {
  type: 'Point';
  coordinates: LngLat;
}

export interface Polygon {
  type: 'Polygon';
  coordinates: [LngLat[]];
}

export interface LineString {
  type: 'LineString';
  coordinates: LngLat[];
}

const { WGS84, DISTANCE } = geodesic.Geodesic;

export function toPoint(coordinates: LngLat): Point {
  return { type: 'Point', coordinates };
}

export function toPolygon(corners: readonly LngLat[]): Polygon {
  return { type: 'Polygon', coordinates: [[...corners, ...corners.slice(0, 1)]] };
}

/** The shortest way between two places on the WGS84 ellipsoid. */
export function metresBetween([lng1, lat1]: LngLat, [lng2, lat2]: LngLat): number {
  return WGS84.Inverse(lat1, lng1, lat2, lng2, DISTANCE).s12 ?? 0;
}

/** The place `metres` from `from`, along a bearing in degrees clockwise from north. */
export function placeAway([lng, lat]: LngLat, bearing: number, metres: number): LngLat {
  const { lon2 = lng, lat2 = lat } = WGS84.Direct(lat, lng, bearing, metres);
  return [lon2, lat2];
}

/** The area on the WGS84 ellipsoid, for either winding. The edges must not cross. */
export function squareMetresWithin(corners: readonly LngLat[]): number {
  const polygon = WGS84.Polygon(false);
  for (const [lng, lat] of corners) polygon.AddPoint(lat, lng);
  return Math.abs(polygon.Compute(false, true).area ?? 0);
}

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export function boundsOf(places: readonly LngLat[]): Bounds {
  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const [lng, lat] of places) {
    bounds.west = Math.min(bounds.west, lng);
    bounds.east = Math.max(bounds.east, lng);
    bounds.south = Math.min(bounds.south, lat);
    bounds.north = Math.max(bounds.north, lat);
  }
  return bounds;
}

/** The middle of the bounding box, which no reordering or extra corner on an edge can move. */
export function centreOf(places: readonly LngLat[]): LngLat {
  const { west, south, east, north } = boundsOf(places);
  return [(west + east) / 2, (south + north) / 2];
}

/** A shape with no position or scale: whole numbers in a square of `OUTLINE_SIZE`, y downwards. */
export type Outline = [x: number, y: number][];

export const OUTLINE_SIZE = 100;

/** The field's shape, north up and centred, for people who may not know where it is. */
export function outlineOf(corners: readonly LngLat[]): Outline {
  const { west, south, east, north } = boundsOf(corners);
  const [midLng, midLat] = centreOf(corners);
  const narrowing = Math.cos((midLat * Math.PI) / 180);
  const scale = OUTLINE_SIZE / (Math.max((east - west) * narrowing, north - south) || 1);
  const place = (offset: number): number => Math.abs(Math.round(OUTLINE_SIZE / 2 + offset * scale));
  return corners.map(([lng, lat]) => [place((lng - midLng) * narrowing), place(midLat - lat)]);
}
