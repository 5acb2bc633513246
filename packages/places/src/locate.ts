import type { Bounds, LngLat } from '@farm/shared';
import { boxesNear, kmFrom } from './distance';
import type { Shelf } from './shelf';
import type { Place, Tile } from './tile';

/** With no place this near there is no service. */
const SERVICE_KM = 30;
/** A district is possible if it has a place at most this much further off than the nearest. */
const BORDER_KM = 5;

export interface Located {
  place: Place;
  /** The districts that the spot may be in, nearest first. */
  regions: string[];
}

export async function locate(shelf: Shelf, at: LngLat): Promise<Located | null> {
  const kmTo = kmFrom(at);
  const kmByRegion = new Map<string, number>();
  let nearest: { tile: Tile; row: number } | undefined;
  let nearestKm = SERVICE_KM;
  for (const { box, km: gap } of boxesNear(shelf.contents.tiles, at, SERVICE_KM + BORDER_KM)) {
    if (gap > nearestKm + BORDER_KM) break;
    const tile = await shelf.tile(box);
    for (let row = 0; row < tile.file.firstApproximate; row++) {
      const km = kmTo(tile.lng(row), tile.lat(row));
      if (km > nearestKm + BORDER_KM) continue;
      const region = tile.region(row);
      kmByRegion.set(region, Math.min(km, kmByRegion.get(region) ?? km));
      if (km < nearestKm) {
        nearest = { tile, row };
        nearestKm = km;
      }
    }
  }
  if (!nearest) return null;
  const place = nearest.tile.place(nearest.row);
  const others = [...kmByRegion]
    .filter(([region, km]) => region !== place.region && km <= nearestKm + BORDER_KM)
    .sort((a, b) => a[1] - b[1])
    .map(([region]) => region);
  return { place, regions: [place.region, ...others] };
}

/** However far a map is zoomed out, only the tiles at its middle are read. */
const TILES_IN_VIEW = 6;

export async function within(shelf: Shelf, bounds: Bounds, limit: number): Promise<Place[]> {
  const { west, south, east, north } = bounds;
  const middle: LngLat = [(west + east) / 2, (south + north) / 2];
  const touching = shelf.contents.tiles.filter(
    (box) => box.west <= east && box.east >= west && box.south <= north && box.north >= south,
  );
  const boxes = boxesNear(touching, middle, Infinity).slice(0, TILES_IN_VIEW);
  const kmTo = kmFrom(middle);
  const inside: { tile: Tile; row: number; km: number }[] = [];
  for (const tile of await Promise.all(boxes.map(({ box }) => shelf.tile(box)))) {
    for (let row = 0; row < tile.file.firstApproximate; row++) {
      const lng = tile.lng(row);
      const lat = tile.lat(row);
      if (lng >= west && lng <= east && lat >= south && lat <= north) {
        inside.push({ tile, row, km: kmTo(lng, lat) });
      }
    }
  }
  return inside
    .sort((a, b) => a.km - b.km)
    .slice(0, limit)
    .map(({ tile, row }) => tile.place(row));
}
