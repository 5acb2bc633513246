import { type Contents, type ReadFile, type TileEntry, tileFile } from './files';
import { Tile } from './tile';

/** Keeps the most recently used values. A load that fails is tried again when next asked for. */
function remembering<Key, Value>(
  capacity: number,
  load: (key: Key) => Promise<Value>,
): (key: Key) => Promise<Value> {
  const kept = new Map<Key, Promise<Value>>();
  return (key) => {
    const value =
      kept.get(key) ??
      load(key).catch((error: unknown) => {
        kept.delete(key);
        throw error;
      });
    kept.delete(key);
    kept.set(key, value);
    if (kept.size > capacity) kept.delete(kept.keys().next().value!);
    return value;
  };
}

/** The list's files, each read when first needed. */
export interface Shelf {
  contents: Contents;
  tile: (entry: TileEntry) => Promise<Tile>;
  page: (name: string) => Promise<string>;
}

const PAGES_KEPT = 8;

export function openShelf(contents: Contents, read: ReadFile, tilesKept: number): Shelf {
  return {
    contents,
    tile: remembering(
      tilesKept,
      async (entry: TileEntry) => new Tile(entry, JSON.parse(await read(tileFile(entry.id)))),
    ),
    page: remembering(PAGES_KEPT, read),
  };
}
