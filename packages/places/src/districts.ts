// The table's keys are stored with rates and bookings, so a released key never changes. When a
// district is renamed, put the new name first in its list and keep the old one after it.
import table from './district-table.json';
import { romanise } from './romanise';
import { SLIP, spellingDistanceFrom, spellingKey } from './spelling';

export interface District {
  /** `state/district`, such as `maharashtra/pune`. */
  region: string;
  name: string;
  stateKey: string;
  stateName: string;
}

export interface State {
  key: string;
  name: string;
  districts: District[];
}

export type DistrictMatch =
  | { kind: 'found'; district: District }
  | { kind: 'ambiguous'; districts: District[] }
  | { kind: 'unknown' };

const TABLE: Record<string, { names: string[]; districts: Record<string, string[]> }> = table;

const namesOf = new Map<State | District, string[]>();

function named<T extends State | District>(area: T, names: string[]): T {
  namesOf.set(area, names);
  return area;
}

export const STATES: State[] = Object.entries(TABLE).map(([stateKey, state]) => {
  const [stateName = stateKey] = state.names;
  const districts = Object.entries(state.districts).map(([key, names]) =>
    named({ region: `${stateKey}/${key}`, name: names[0] ?? key, stateKey, stateName }, names),
  );
  return named({ key: stateKey, name: stateName, districts }, state.names);
});

export const DISTRICTS: District[] = STATES.flatMap((state) => state.districts);

const BY_REGION = new Map(DISTRICTS.map((district) => [district.region, district]));

export function districtOf(region: string): District | undefined {
  return BY_REGION.get(region);
}

function keyOf(name: string): string {
  const words = name.replace(/&/g, ' and ').replace(/\b(the|district|distt?)\b|\s/gi, '');
  return spellingKey(words);
}

const keysByArea = new Map<State | District, string[]>();

function keysOf(area: State | District): string[] {
  const keys =
    keysByArea.get(area) ??
    [...(namesOf.get(area) ?? []), 'key' in area ? area.key : area.region.split('/')[1]!].map(
      keyOf,
    );
  keysByArea.set(area, keys);
  return keys;
}

function called<T extends State | District>(areas: T[], text: string): T[] {
  const key = keyOf(text);
  return areas.filter((area) => keysOf(area).includes(key));
}

/**
 * The district that a person or a list means, by its current name, an old one or another spelling.
 * It never guesses at a near miss, since prices hang on the answer. The state may be blank.
 */
export function matchDistrict(stateText: string, districtText: string): DistrictMatch {
  const states = stateText.trim() === '' ? STATES : called(STATES, stateText);
  const districts = called(
    states.flatMap((state) => state.districts),
    districtText,
  );
  const [district] = districts;
  if (!district) return { kind: 'unknown' };
  return districts.length === 1 ? { kind: 'found', district } : { kind: 'ambiguous', districts };
}

/** Districts for a picker, best first: by any of their names in any script, then by their state. */
export function searchDistricts(text: string): District[] {
  const key = keyOf(text);
  if (key === '') return DISTRICTS;
  const distanceTo = spellingDistanceFrom(key);
  const typed = romanise(text.trim());
  const costOf = (district: District): number =>
    Math.min(
      ...keysOf(district).map((listed) => distanceTo(listed)),
      district.name.toLowerCase().includes(typed) ? SLIP / 2 : Infinity,
      district.stateName.toLowerCase().startsWith(typed) ? SLIP - 1 : Infinity,
    );
  const ranked = DISTRICTS.map((district) => ({ district, cost: costOf(district) }))
    .filter(({ cost }) => cost < Infinity)
    .sort((a, b) => a.cost - b.cost);
  const worst = (ranked[0]?.cost ?? 0) + SLIP;
  return ranked.filter(({ cost }) => cost < worst).map(({ district }) => district);
}
