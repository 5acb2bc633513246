import { romanise, UNWRITTEN_VOWEL } from './romanise';

const NOT_LETTERS = /[^a-zA0-9\n]+/g;

const FOLDS: [RegExp, string][] = [
  [/zh/g, 'l'],
  [/c(?!c?h)|q/g, 'k'],
  [/x/g, 'ks'],
  [/w/g, 'v'],
  [/z/g, 'j'],
  [/f/g, 'p'],
  [/ee|y/g, 'i'],
  [/oo/g, 'u'],
  [/([bcdgjkprst])h+/g, '$1'],
  [/([a-z])\1+/g, '$1'],
  [/ga(?:nv|v|un)A?$/gm, 'gaon'],
];

/**
 * A name without the differences that are only spelling: script, case, spaces, v or w, an h after
 * a consonant, doubled letters. Line breaks are kept, so that a whole list folds in one call.
 */
export function spellingKey(name: string): string {
  return FOLDS.reduce((key, [from, to]) => key.replace(from, to), lettersOf(name));
}

/** A name's letters in Latin, spelt as they were written. */
export function lettersOf(name: string): string {
  return romanise(name).replace(NOT_LETTERS, '');
}

/** Consonants that one of our scripts writes alike: Tamil has one letter for k and g. */
const SOUND_GROUPS = ['kg', 'csj', 'td', 'pbv', 'nm', 'r', 'l', '0123456789'];
const VOWELS = `aeiou${UNWRITTEN_VOWEL}`;

/** By character code: 1 to 8 for a consonant's group, 0 for vowels and h. */
export const SOUND_OF = Uint8Array.from(
  { length: 128 },
  (_, code) => SOUND_GROUPS.findIndex((group) => group.includes(String.fromCharCode(code))) + 1,
);

/** A key's consonants by group. Most spellings of one name share it. */
export function skeletonOf(key: string): string {
  let skeleton = '';
  let previous = 0;
  for (let position = 0; position < key.length; position++) {
    const sound = SOUND_OF[key.charCodeAt(position)] ?? 0;
    if (sound === 0 || sound === previous) continue;
    skeleton += SOUND_GROUPS[sound - 1]?.[0];
    previous = sound;
  }
  return skeleton;
}

/** The cost of one wrong consonant. Likelier slips cost less. */
export const SLIP = 10;
/** Added when the typed text is only the start of a name. */
const unfinishedCost = (lettersLeft: number): number =>
  lettersLeft === 0 ? 0 : Math.min(2 + lettersLeft, 6);

function gapCost(letter: string): number {
  if (letter === UNWRITTEN_VOWEL) return 0;
  return VOWELS.includes(letter) || letter === 'h' ? 5 : 9;
}

function changeCost(typed: string, listed: string): number {
  if (typed === listed || (typed === UNWRITTEN_VOWEL && 'ao'.includes(listed))) return 0;
  if (VOWELS.includes(typed) && VOWELS.includes(listed)) return 5;
  const pair = [typed, listed].sort().join('');
  if (pair === 'dr' || pair === 'dl' || pair === 'uv' || pair === 'ij') return 6;
  const alike = SOUND_GROUPS.some((group) => group.includes(typed) && group.includes(listed));
  return alike ? 4 : SLIP;
}

const GAP = Uint8Array.from({ length: 128 }, (_, code) => gapCost(String.fromCharCode(code)));
const changeTables = new Map<string, Uint8Array>();

function changesFrom(typed: string): Uint8Array {
  const table =
    changeTables.get(typed) ?? GAP.map((_, code) => changeCost(typed, String.fromCharCode(code)));
  changeTables.set(typed, table);
  return table;
}

/**
 * Measures how far listed keys are from a typed one, or gives Infinity when one is too far. It is
 * a weighted edit distance with swaps, in which the typed key may stop short of the listed one.
 * A caller that has no use for distances over some ceiling saves time by passing it.
 */
export function spellingDistanceFrom(typed: string): (listed: string, ceiling?: number) => number {
  const size = typed.length;
  const forgiven = Math.min(2 * SLIP, size > 2 ? 2 * size + 2 : 0);
  const codes = Array.from(typed, (letter) => letter.charCodeAt(0));
  const gaps = codes.map((code) => GAP[code]!);
  const changes = Array.from(typed, changesFrom);
  const start = new Int32Array(size + 1);
  for (let i = 0; i < size; i++) start[i + 1] = start[i]! + gaps[i]!;
  const columns = [start.slice(), start.slice(), start.slice()];

  return (listed, ceiling = forgiven) => {
    const limit = Math.floor(Math.min(forgiven, ceiling));
    let best = Infinity;
    let before = start;
    let last = start;
    let lastCode = 0;
    let lastLeast = 0;
    for (let j = 0; j < listed.length; j++) {
      const code = listed.charCodeAt(j);
      const gap = GAP[code]!;
      const column = columns[j % 3]!;
      let cost = last[0]! + gap;
      let least = cost;
      column[0] = cost;
      for (let i = 0; i < size; i++) {
        cost = Math.min(cost + gaps[i]!, last[i + 1]! + gap, last[i]! + changes[i]![code]!);
        if (i > 0 && codes[i] === lastCode && codes[i - 1] === code) {
          cost = Math.min(cost, before[i - 1]! + SLIP - 3);
        }
        column[i + 1] = cost;
        if (cost < least) least = cost;
      }
      if (cost <= limit) best = Math.min(best, cost + unfinishedCost(listed.length - 1 - j));
      if (least > limit && lastLeast + SLIP - 3 > limit) break;
      before = last;
      last = column;
      lastCode = code;
      lastLeast = least;
    }
    return best;
  };
}
