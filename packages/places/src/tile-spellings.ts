import { SOUND_OF, spellingKey } from './spelling';
import type { Tile } from './tile';

/** Every way to find a tile's places: by name, local name, or from a later word of the name. */
export interface TileSpellings {
  keys: string[];
  rows: number[];
  sounds: number[];
  /** The keys from this one on start at a later word. */
  firstLaterWord: number;
}

/** A key's first three consonant groups, 4 bits each, and above them a bit for each group in it. */
export function soundsOf(key: string): number {
  let sounds = 0;
  let shift = 0;
  let previous = 0;
  for (let position = 0; position < key.length; position++) {
    const sound = SOUND_OF[key.charCodeAt(position)]!;
    if (sound === 0 || sound === previous) continue;
    sounds |= 1 << (12 + sound);
    if (shift < 12) sounds |= sound << shift;
    shift += 4;
    previous = sound;
  }
  return sounds;
}

/** A quick test that rules out most names: could they be one consonant apart, or nearer? */
export function soundsClose(typed: number, listed: number): boolean {
  const missing = (typed & ~listed) >> 12;
  if ((missing & (missing - 1)) !== 0) return false;
  const t1 = typed & 0xf;
  const t2 = (typed >> 4) & 0xf;
  const t3 = (typed >> 8) & 0xf;
  const l1 = listed & 0xf;
  const l2 = (listed >> 4) & 0xf;
  const l3 = (listed >> 8) & 0xf;
  if (t1 === l1) return t3 === 0 || t2 === l2 || t2 === l3 || t3 === l2 || t3 === l3;
  if (t2 === 0) return t1 === 0 || t1 === l2;
  const firstIsWrong = t2 === l2 && (t3 === 0 || t3 === l3);
  const firstIsExtra = t2 === l1 && (t3 === 0 || t3 === l2);
  const firstIsMissingOrSwapped = t1 === l2 && (t2 === l3 || t2 === l1);
  return firstIsWrong || firstIsExtra || firstIsMissingOrSwapped;
}

const SHORTEST_LATER_WORDS = 4;
const prepared = new WeakMap<Tile, TileSpellings>();

export function spellingsOf(tile: Tile): TileSpellings {
  const known = prepared.get(tile);
  if (known) return known;
  const texts = [...tile.names];
  const rows = texts.map((_, row) => row);
  const add = (row: number, text: string): void => {
    texts.push(text);
    rows.push(row);
  };
  for (const [row, name] of tile.file.localNames) add(row, name);
  const firstLaterWord = texts.length;
  tile.names.forEach((name, row) => {
    for (let space = name.indexOf(' '); space >= 0; space = name.indexOf(' ', space + 1)) {
      if (name.length - space > SHORTEST_LATER_WORDS) add(row, name.slice(space + 1));
    }
  });
  const keys = spellingKey(texts.join('\n')).split('\n');
  const spellings = { keys, rows, sounds: keys.map(soundsOf), firstLaterWord };
  prepared.set(tile, spellings);
  return spellings;
}
