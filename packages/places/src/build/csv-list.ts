import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { countCharacters, LIMITS } from '@farm/shared';
import Papa from 'papaparse';
import { type DistrictMatch, matchDistrict } from '../districts';
import { type ListedPlace, ListError, tidy } from './listed-place';

const REQUIRED = ['name', 'subdistrict', 'district', 'state', 'lat', 'lng'];
const INDIA = { lat: [6, 38], lng: [68, 98] } as const;
const APPROX = new Map([
  ['', false],
  ['0', false],
  ['false', false],
  ['1', true],
  ['true', true],
]);
const DISTRICTS_NAMED = 20;

type Cell = (column: string) => string;

function readText(path: string): string {
  try {
    const bytes = readFileSync(path);
    const unpacked = /\.gz$/i.test(path) ? gunzipSync(bytes) : bytes;
    return new TextDecoder('utf-8', { fatal: true }).decode(unpacked);
  } catch (error) {
    const cause = error instanceof Error ? error.message : String(error);
    throw new ListError(`Could not read it as UTF-8 CSV (gzip if named .gz): ${cause}`);
  }
}

function toPlace(cell: Cell, region: string, refuse: (problem: string) => never): ListedPlace {
  const degrees = (column: 'lat' | 'lng'): number => {
    const [least, most] = INDIA[column];
    const value = Number(cell(column));
    if (value >= least && value <= most) return value;
    return refuse(`${column} is "${cell(column)}", but India lies from ${least} to ${most}.`);
  };
  const name = cell('name');
  if (name === '') refuse('name is empty.');
  if (name.length > LIMITS.nameCharacters && countCharacters(name) > LIMITS.nameCharacters) {
    refuse(`name is longer than ${LIMITS.nameCharacters} characters.`);
  }
  const population = Number(cell('population').replaceAll(',', ''));
  if (!(population >= 0 && population < Infinity)) {
    refuse(`population is "${cell('population')}", not a number.`);
  }
  return {
    name,
    localName: cell('name_local'),
    subdistrict: cell('subdistrict'),
    region,
    lat: degrees('lat'),
    lng: degrees('lng'),
    population,
    approximate:
      APPROX.get(cell('approx').toLowerCase()) ??
      refuse(`approx is "${cell('approx')}", not 0 or 1.`),
  };
}

/** The operator's list. Any row that cannot be used stops the build, so none is lost unnoticed. */
export function readCsvList(path: string): ListedPlace[] {
  const places: ListedPlace[] = [];
  const matches = new Map<string, DistrictMatch>();
  const unmatched: string[] = [];
  let columns: string[] | undefined;
  let row = 0;

  const refuse = (problem: string): never => {
    throw new ListError(`Row ${row}: ${problem}`);
  };
  const regionOf = (state: string, district: string): string => {
    const label = `"${district}" in "${state}"`;
    let match = matches.get(label);
    if (!match) {
      match = matchDistrict(state, district);
      matches.set(label, match);
      if (match.kind !== 'found') unmatched.push(`${label} is ${match.kind} (row ${row})`);
    }
    return match.kind === 'found' ? match.district.region : '';
  };

  Papa.parse<string[]>(readText(path), {
    delimiter: ',',
    step: ({ data, errors: [error] }) => {
      row++;
      if (error) refuse(`${error.message}.`);
      if (data.every((text) => text.trim() === '')) return;
      if (!columns) {
        const header = data.map((text) => tidy(text).toLowerCase());
        const missing = REQUIRED.filter((column) => !header.includes(column));
        if (missing.length > 0) refuse(`the header lacks ${missing.join(', ')}.`);
        columns = header;
        return;
      }
      const header = columns;
      if (data.length !== header.length) {
        refuse(`it has ${data.length} cells, but the header has ${header.length}.`);
      }
      const cell: Cell = (column) => tidy(data[header.indexOf(column)]);
      places.push(toPlace(cell, regionOf(cell('state'), cell('district')), refuse));
    },
  });

  if (unmatched.length > 0) {
    const more = unmatched.length - DISTRICTS_NAMED;
    throw new ListError(
      [
        'Correct these districts, or add them to packages/places/src/district-table.json:',
        ...unmatched.slice(0, DISTRICTS_NAMED),
        ...(more > 0 ? [`and ${more} more`] : []),
      ].join('\n  '),
    );
  }
  if (places.every((place) => place.approximate)) {
    throw new ListError('It has no place with an exact position.');
  }
  return places;
}
