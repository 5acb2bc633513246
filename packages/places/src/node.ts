import { readFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { openIndex, type PlaceIndex } from './index';

/** Where this package's `build` writes the list. */
export const BUILT_PLACES = join(dirname(fileURLToPath(import.meta.url)), '..', 'dist');

/** A server is asked about the whole country, so it keeps every tile that it has read. */
export function openPlaces(folder = BUILT_PLACES): Promise<PlaceIndex> {
  return openIndex((name) => readFile(join(folder, name), 'utf8'), Infinity);
}
