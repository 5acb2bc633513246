// The built list is a flat folder of text files: a contents page, tiles of neighbouring places,
// and a directory from spellings to tiles for finding a name anywhere in the country.
import type { Bounds } from '@farm/shared';

export type ReadFile = (name: string) => Promise<string>;

export interface TileEntry extends Bounds {
  id: number;
  states: string[];
}

export interface Contents {
  isStarter: boolean;
  tiles: TileEntry[];
  directoryPages: string[];
}

/** Columns with one item a place, which parse much faster than rows. */
export interface TileFile {
  /** One name a line. */
  names: string;
  /** In steps east and north of the tile's corner. */
  x: number[];
  y: number[];
  /** Positions in `areas`. */
  area: number[];
  /** The digits in the population, or 0 when it is unknown. */
  size: number[];
  /** The places before this one have trusted positions, and the rest approximate ones. */
  firstApproximate: number;
  areas: [subdistrict: string, region: string][];
  localNames: [row: number, name: string][];
}

/** One step is about 11 m. */
export const STEPS_PER_DEGREE = 10_000;

export const CONTENTS_FILE = 'contents.txt';

export const tileFile = (id: number): string => `tile_${id}.txt`;

/** A page has a line `skeleton key,tile,tile key,tile` for each skeleton that starts alike. */
export const directoryPage = (skeleton: string): string => `names_${skeleton.slice(0, 2)}.txt`;
