import type { LngLat } from '@farm/shared';
import type { Feature, MultiLineString } from 'geojson';
import { metresPerPixel, shifted, visibleBounds, type Camera, type Viewport } from './camera';

const LONGEST_BAR = 96;

/** A round distance and its length on screen. It is the scale bar, and one square of the grid. */
export function scaleOf(camera: Camera): { metres: number; pixels: number } {
  const most = metresPerPixel(camera) * LONGEST_BAR;
  const power = 10 ** Math.floor(Math.log10(most));
  const metres = power * ([5, 2].find((step) => step * power <= most) ?? 1);
  return { metres, pixels: metres / metresPerPixel(camera) };
}

function multiplesWithin(step: number, from: number, to: number): number[] {
  const first = Math.ceil(from / step);
  const length = Math.floor(to / step) - first + 1;
  return Array.from({ length }, (_, index) => (first + index) * step);
}

/** Reaches past the screen, so that it does not run out during a pan. */
const SCREENS = 3;

export function gridOf(viewport: Viewport): Feature<MultiLineString> {
  // Squares are sized at a whole degree of latitude, or the lines would creep as the map pans.
  const origin: LngLat = [0, Math.round(viewport.centre[1])];
  const side = scaleOf(viewport).metres / metresPerPixel({ centre: origin, zoom: 0 });
  const [lngStep] = shifted(origin, [side, 0], 0);
  const latStep = lngStep * Math.cos((origin[1] * Math.PI) / 180);
  const { west, south, east, north } = visibleBounds(viewport, SCREENS);
  const coordinates = [
    ...multiplesWithin(lngStep, west, east).map((lng) => [
      [lng, south],
      [lng, north],
    ]),
    ...multiplesWithin(latStep, south, north).map((lat) => [
      [west, lat],
      [east, lat],
    ]),
  ];
  return { type: 'Feature', properties: {}, geometry: { type: 'MultiLineString', coordinates } };
}
