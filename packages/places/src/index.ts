import type { Bounds, LngLat } from '@farm/shared';
import { type Contents, CONTENTS_FILE, type ReadFile } from './files';
import { locate, type Located, within } from './locate';
import { prepareSearch, search, type SearchScope } from './search';
import { openShelf } from './shelf';
import type { Place } from './tile';

export type { Located, Place, SearchScope };

export interface PlaceIndex {
  /** True for the list of post offices that is built when no `PLACES_CSV` is given. */
  isStarter: boolean;
  /** The nearest place and the possible districts, or null where there is no service. */
  locate(at: LngLat): Promise<Located | null>;
  /** The places inside the bounds, from the middle outwards. */
  within(bounds: Bounds, limit: number): Promise<Place[]>;
  /** The best matches for a name or its start, in any of our scripts. */
  search(text: string, scope: SearchScope): Promise<Place[]>;
  prepareSearch(scope: SearchScope): Promise<void>;
}

/** Enough for the largest state, and little enough for a cheap phone. */
const TILES_KEPT = 128;

export async function openIndex(read: ReadFile, tilesKept = TILES_KEPT): Promise<PlaceIndex> {
  const contents: Contents = JSON.parse(await read(CONTENTS_FILE));
  const shelf = openShelf(contents, read, tilesKept);
  return {
    isStarter: contents.isStarter,
    locate: (at) => locate(shelf, at),
    within: (bounds, limit) => within(shelf, bounds, limit),
    search: (text, scope) => search(shelf, text, scope),
    prepareSearch: (scope) => prepareSearch(shelf, scope),
  };
}
