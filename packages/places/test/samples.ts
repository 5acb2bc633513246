import { type LngLat, placeAway } from '@farm/shared';
import type { ListedPlace } from '../src/build/listed-place';

type Random = () => number;

/** The minimal standard generator, so that every run draws the same samples. */
export function seeded(seed: number): Random {
  let state = seed;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

const pick = <T>(items: readonly T[], random: Random): T =>
  items[Math.floor(random() * items.length)]!;

export function sample<T>(items: readonly T[], count: number, random: Random): T[] {
  return Array.from({ length: count }, () => pick(items, random));
}

const anyOf = (letters: string, random: Random): string => pick(letters.split(''), random);

/** Each is a place in a name where a slip can happen, and what is typed there. */
const SLIPS: [RegExp, (found: string, random: Random) => string][] = [
  [/ /g, () => ''],
  [/(?<=\w{3})(?=\w{3})/g, () => ' '],
  [/[vw]/g, (letter) => (letter === 'v' ? 'w' : 'v')],
  [/(\w)\1/g, (pair) => pair.slice(1)],
  [/\B\w/g, (letter) => letter + letter],
  [/\B[aeiou]/g, () => ''],
  [/[aeiou]/g, (_, random) => anyOf('aeiou', random)],
  [/(?<=[bcdgkpst])h/g, () => ''],
  [/[a-z]/g, () => ''],
  [/[a-z]/g, (_, random) => anyOf('abcdefghijklmnopqrstuvwxyz', random)],
  [/[a-z]/g, (letter, random) => letter + anyOf('abcdefghijklmnopqrstuvwxyz', random)],
  [/[a-z]{2}/g, (pair) => pair.charAt(1) + pair.charAt(0)],
];

function misspell(name: string, random: Random): string {
  const [pattern, slip] = pick(SLIPS, random);
  const found: RegExpExecArray | undefined = pick([...name.matchAll(pattern)], random);
  if (!found) return misspell(name, random);
  const typed =
    name.slice(0, found.index) + slip(found[0], random) + name.slice(found.index + found[0].length);
  return typed === name ? misspell(name, random) : typed;
}

export interface Misspelling {
  place: ListedPlace;
  typed: string;
  /** Up to 50 km from the place. */
  near: LngLat;
}

export function misspellings(places: ListedPlace[], count: number, seed: number): Misspelling[] {
  const random = seeded(seed);
  return sample(places, count, random).map((place) => ({
    place,
    typed: misspell(place.name.toLowerCase(), random),
    near: placeAway([place.lng, place.lat], random() * 360, random() * 50_000),
  }));
}
