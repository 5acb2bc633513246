// The map is always north up and flat, so Web Mercator arithmetic serves both map libraries.
import { boundsOf, type Bounds, type LngLat } from '@farm/shared';

export interface Camera {
  centre: LngLat;
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Viewport = Camera & Size;

/** The strips along the map's edges that controls cover. */
export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export const MIN_ZOOM = 3;
export const MAX_ZOOM = 20;

/** An acre is about 110 pixels wide here: room for four fingers on a small phone. */
export const FIELD_ZOOM = 17;

const WORLD_PIXELS_AT_ZOOM_0 = 512;
const EQUATOR_METRES = 40_075_017;
const RADIANS = Math.PI / 180;

type Pixel = [x: number, y: number];

function worldPixels(zoom: number): number {
  return WORLD_PIXELS_AT_ZOOM_0 * 2 ** zoom;
}

function project([lng, lat]: LngLat, zoom: number): Pixel {
  const perRadian = worldPixels(zoom) / (2 * Math.PI);
  return [lng * RADIANS * perRadian, -Math.asinh(Math.tan(lat * RADIANS)) * perRadian];
}

function unproject([x, y]: Pixel, zoom: number): LngLat {
  const perRadian = worldPixels(zoom) / (2 * Math.PI);
  return [x / perRadian / RADIANS, Math.atan(Math.sinh(-y / perRadian)) / RADIANS];
}

/** The place that is drawn `right` and `down` pixels away from another. */
export function shifted(place: LngLat, [right, down]: Pixel, zoom: number): LngLat {
  const [x, y] = project(place, zoom);
  return unproject([x + right, y + down], zoom);
}

export function pixelOffset(from: LngLat, to: LngLat, zoom: number): Pixel {
  const [[x1, y1], [x2, y2]] = [project(from, zoom), project(to, zoom)];
  return [x2 - x1, y2 - y1];
}

export function pixelsBetween(from: LngLat, to: LngLat, zoom: number): number {
  return Math.hypot(...pixelOffset(from, to, zoom));
}

export function metresPerPixel({ centre, zoom }: Camera): number {
  return (EQUATOR_METRES * Math.cos(centre[1] * RADIANS)) / worldPixels(zoom);
}

/** What is on screen, or `screens` times as much in each direction. */
export function visibleBounds({ centre, zoom, width, height }: Viewport, screens = 1): Bounds {
  const [x, y] = [(width * screens) / 2, (height * screens) / 2];
  return boundsOf([shifted(centre, [-x, -y], zoom), shifted(centre, [x, y], zoom)]);
}

function middleOffset({ top, right, bottom, left }: Insets): Pixel {
  return [(left - right) / 2, (top - bottom) / 2];
}

/** The place in the middle of the uncovered part of the map. */
export function middleOf({ centre, zoom }: Camera, insets: Insets): LngLat {
  return shifted(centre, middleOffset(insets), zoom);
}

/** Places to bring into view, as close as they fit but no closer than `zoom`. */
export interface Focus {
  places: readonly LngLat[];
  zoom: number;
}

/** Room for a pin between the outermost place and the edge. */
const FIT_MARGIN = 32;

export function cameraFor(focus: Focus, size: Size, insets: Insets): Camera {
  const { west, south, east, north } = boundsOf(focus.places);
  const [spanX, spanY] = pixelOffset([west, north], [east, south], 0);
  const roomX = Math.max(1, size.width - insets.left - insets.right - 2 * FIT_MARGIN);
  const roomY = Math.max(1, size.height - insets.top - insets.bottom - 2 * FIT_MARGIN);
  const fitted = Math.log2(Math.min(roomX / Math.abs(spanX), roomY / Math.abs(spanY)));
  const zoom = Math.max(MIN_ZOOM, Math.min(fitted, focus.zoom, MAX_ZOOM));
  const middle = shifted([west, north], [spanX / 2, spanY / 2], 0);
  const [x, y] = middleOffset(insets);
  return { centre: shifted(middle, [-x, -y], zoom), zoom };
}

/**
 * The items near the screen that keep `gap` pixels clear of earlier ones. Each marker is a native
 * view, so this also bounds how many there are.
 */
export function spacedOut<T extends { position: LngLat }>(
  items: readonly T[],
  viewport: Viewport,
  [gapX, gapY]: Pixel,
): T[] {
  const kept: { item: T; x: number; y: number }[] = [];
  for (const item of items) {
    const [x, y] = pixelOffset(viewport.centre, item.position, viewport.zoom);
    const near = Math.abs(x) < viewport.width && Math.abs(y) < viewport.height;
    if (near && kept.every((at) => Math.abs(at.x - x) >= gapX || Math.abs(at.y - y) >= gapY)) {
      kept.push({ item, x, y });
    }
  }
  return kept.map(({ item }) => item);
}
