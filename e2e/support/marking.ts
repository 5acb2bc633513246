// Drives the Field Marker with real taps, in any language. Only the camera is set directly.
import {
  measureSite,
  metresBetween,
  SQUARE_METRES_PER_ACRE,
  toPoint,
  toPolygon,
  type LngLat,
} from '@farm/shared';
import { expect, type Locator, type Page } from '@playwright/test';

interface Pixel {
  x: number;
  y: number;
}

/** The app leaves its MapLibre map on the map's element. */
interface MapElement extends HTMLElement {
  map?: {
    isMoving(): boolean;
    isStyleLoaded(): boolean;
    getZoom(): number;
    jumpTo(camera: { zoom: number }): void;
    panBy(offset: number[], options: { duration: number }): void;
    project(place: LngLat): Pixel;
    unproject(pixel: number[]): { toArray(): LngLat };
    queryRenderedFeatures(): { layer: { id: string } }[];
  };
}

function mapOn(page: Page): Locator {
  return page.getByTestId('map').filter({ visible: true });
}

export function nextButton(page: Page): Locator {
  return page.getByTestId('marker-next');
}

export function zoomOf(page: Page): Promise<number> {
  return mapOn(page).evaluate(({ map }: MapElement) => map?.getZoom() ?? 0);
}

/** Waits until the map is near enough to mark on, and at rest. */
export async function mapReady(page: Page): Promise<void> {
  const isReady = ({ map }: MapElement) =>
    Boolean(map?.isStyleLoaded() && !map.isMoving() && map.getZoom() > 7);
  await expect.poll(() => mapOn(page).evaluate(isReady), { timeout: 30_000 }).toBe(true);
}

/** The layers that have something on screen: field, edge, corner, fault, route, dashed, grid. */
export function drawn(page: Page): Promise<string[]> {
  return mapOn(page).evaluate(({ map }: MapElement) => [
    ...new Set(map?.queryRenderedFeatures().map(({ layer }) => layer.id)),
  ]);
}

export function placesAt(page: Page, pixels: Pixel[]): Promise<LngLat[]> {
  return mapOn(page).evaluate((element: MapElement, all) => {
    const { left, top } = element.getBoundingClientRect();
    return all.map(({ x, y }) => element.map!.unproject([x - left, y - top]).toArray());
  }, pixels);
}

const TOP_CONTROLS = 56;
const SIDE_CONTROLS = 80;
const FINGER = 24;

/** The middle of the part of the map that no control covers, and the side of a square that fits. */
export async function clearing(page: Page): Promise<Pixel & { room: number }> {
  await mapReady(page);
  const map = (await mapOn(page).boundingBox())!;
  const tools = (await page.getByTestId('marker-tools').boundingBox())!;
  const top = map.y + TOP_CONTROLS;
  return {
    x: Math.round(map.x + map.width / 2),
    y: Math.round((top + tools.y) / 2),
    room: Math.min(map.width - 2 * SIDE_CONTROLS + FINGER, tools.y - top - 2 * FINGER),
  };
}

export async function tapAll(page: Page, pixels: Pixel[]): Promise<void> {
  for (const { x, y } of pixels) await page.mouse.click(x, y);
}

/** Clockwise from the bottom left. */
export function rectangle({ x, y }: Pixel, width: number, height = width): Pixel[] {
  const [left, top] = [x - Math.round(width / 2), y - Math.round(height / 2)];
  return [
    { x: left, y: top + height },
    { x: left, y: top },
    { x: left + width, y: top },
    { x: left + width, y: top + height },
  ];
}

/** Puts `at` in the clearing, at the zoom where `metres` nearly fill it. */
async function frame(page: Page, metres: number, at?: LngLat) {
  const middle = await clearing(page);
  const [here, beside] = await placesAt(page, [middle, { ...middle, x: middle.x + 1 }]);
  const pixels = Math.round(middle.room * 0.85);
  const levels = Math.log2((metresBetween(here!, beside!) * pixels) / metres);
  await mapOn(page).evaluate(
    (element: MapElement, view) => {
      const map = element.map!;
      const { left, top } = element.getBoundingClientRect();
      map.jumpTo({ zoom: map.getZoom() + view.levels });
      const { x, y } = map.project(view.at);
      map.panBy([x + left - view.middle.x, y + top - view.middle.y], { duration: 0 });
    },
    { levels, middle, at: at ?? here! },
  );
  return { middle, pixels };
}

/** Taps the four corners of a field of exactly `acres`, around `at` or where the map opened. */
export async function drawField(
  page: Page,
  { acres = 2, at }: { acres?: number; at?: LngLat } = {},
) {
  const { middle, pixels } = await frame(page, Math.sqrt(acres * SQUARE_METRES_PER_ACRE), at);
  // Taps land on whole pixels, so the nearly square shapes are tried until one has the right area.
  const nudges = Array.from({ length: 61 }, (_, index) => index - 30);
  const shapes = nudges
    .flatMap((wider) => nudges.map((taller) => [wider, taller] as const))
    .sort((a, b) => Math.hypot(...a) - Math.hypot(...b))
    .map(([wider, taller]) => rectangle(middle, pixels + wider, pixels + taller));
  const places = await placesAt(page, shapes.flat());
  const chosen = shapes.findIndex((_, index) => {
    const fieldPolygon = toPolygon(places.slice(index * 4, index * 4 + 4));
    const { measure, problem } = measureSite('tractor', { fieldPolygon });
    return (measure?.quantity ?? problem?.params?.quantity) === acres;
  });
  expect(chosen, `a shape of ${acres} acres`).not.toBe(-1);
  await tapAll(page, shapes[chosen]!);
  return places.slice(chosen * 4, chosen * 4 + 4);
}

/** Taps a trolley's pickup, at `at` or where the map opened, and a drop exactly `km` south of it. */
export async function placePins(page: Page, { km = 5, at }: { km?: number; at?: LngLat } = {}) {
  const { middle, pixels } = await frame(page, km * 2000, at);
  const drops = [0, 1, -1].flatMap((down) =>
    [0, 4, 8, 12, 16].map((right) => ({
      x: middle.x + right,
      y: middle.y + Math.round(pixels / 2) + down,
    })),
  );
  const [pickup, ...ends] = await placesAt(page, [middle, ...drops]);
  const chosen = ends.findIndex((drop) => {
    const { measure, problem } = measureSite('trolley', {
      pickup: toPoint(pickup!),
      drop: toPoint(drop),
    });
    return (measure?.quantity ?? problem?.params?.quantity) === km;
  });
  expect(chosen, `a trip of ${km} km`).not.toBe(-1);
  await tapAll(page, [middle, drops[chosen]!]);
  return { pickup: pickup!, drop: ends[chosen]! };
}

/** Taps a JCB's one pin. */
export async function placePin(page: Page, { at }: { at?: LngLat } = {}) {
  const { middle } = await frame(page, 200, at);
  const [pin] = await placesAt(page, [middle]);
  await tapAll(page, [middle]);
  return pin!;
}
