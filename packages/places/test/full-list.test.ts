import { join } from 'node:path';
import { metresBetween } from '@farm/shared';
import { describe, expect, it } from 'vitest';
import { buildList } from '../src/build/build-list';
import { pack } from '../src/build/pack';
import newer from '../src/build/starter/newer-districts.json';
import { readPostOffices } from '../src/build/starter/sources';
import { openIndex } from '../src/index';
import { misspellings, sample, seeded } from './samples';

const { TEST_DATA_DIR } = process.env;
if (!TEST_DATA_DIR) console.warn('Checks on the full village list: not run (set TEST_DATA_DIR).');

/** The districts whose borders have moved since the post offices were listed. */
const REDRAWN = new Set(Object.entries(newer).flatMap(([region, { from }]) => [region, ...from]));

const open = (files) => openIndex(async (name) => files.get(name), Infinity);
const percent = (part, whole) => Math.round((1000 * part) / whole) / 10;

async function accuracyOf(files, habitations) {
  const index = await open(files);
  const counts = { nearest: 0, possible: 0, several: 0, noService: 0 };
  for (const { lng, lat, region } of habitations) {
    const located = await index.locate([lng, lat]);
    if (!located) counts.noService++;
    if (located?.place.region === region) counts.nearest++;
    if (located?.regions.includes(region)) counts.possible++;
    if (located?.regions.length > 1) counts.several++;
  }
  return Object.fromEntries(
    Object.entries(counts).map(([name, count]) => [name, percent(count, habitations.length)]),
  );
}

describe('with the full village list', { timeout: 300_000 }, () => {
  if (!TEST_DATA_DIR) {
    it.skip('not run');
    return;
  }
  const lists = { starter: buildList(), full: buildList(join(TEST_DATA_DIR, 'villages.csv.gz')) };

  it('builds every row, and finds a village by position and by its Marathi name', async () => {
    expect(lists.full.places).toHaveLength(872_564);
    const index = await open(lists.full.files);
    const [found] = await index.search('राळेगण सिद्धी', { near: [73.86, 18.52] });
    expect(found).toMatchObject({ subdistrict: 'Parner', region: 'maharashtra/ahilyanagar' });
    expect((await index.locate(found.at)).place).toEqual(found);
  });

  it('leaves no divided district of the starter list without places', () => {
    const listed = new Set(lists.starter.places.map(({ region }) => region));
    const divided = Object.values(newer).flatMap(({ from }) => from);
    expect(divided.filter((region) => !listed.has(region))).toEqual([]);
  });

  it('gives most surveyed habitations the right district from the starter list', async () => {
    // Only the surveyed rows have a population: the rest are post offices.
    const surveyed = lists.full.places.filter(
      (place) => place.population > 0 && !place.approximate,
    );
    const habitations = sample(surveyed, 10_000, seeded(2027));
    const raw = readPostOffices().map((office) => ({ ...office, approximate: false }));
    const uncleaned = pack(raw, true);
    const whole = habitations.filter(({ region }) => !REDRAWN.has(region));
    const cleaned = await accuracyOf(lists.starter.files, habitations);
    console.table({
      'all districts, uncleaned': await accuracyOf(uncleaned, habitations),
      'all districts, cleaned': cleaned,
      'unchanged districts, uncleaned': await accuracyOf(uncleaned, whole),
      'unchanged districts, cleaned': await accuracyOf(lists.starter.files, whole),
    });
    expect(cleaned.nearest).toBeGreaterThanOrEqual(88);
    expect(cleaned.possible).toBeGreaterThanOrEqual(95);
  });

  it.each(['starter', 'full'])(
    'puts 19 in 20 misspelt villages of the %s list in the first five',
    async (list) => {
      const index = await open(lists[list].files);
      const missed = [];
      for (const { place, typed, near } of misspellings(lists[list].places, 200, 2027)) {
        const found = (await index.search(typed, { near })).slice(0, 5);
        const isWanted = ({ name, at }) =>
          name === place.name && metresBetween(at, [place.lng, place.lat]) < 20;
        if (!found.some(isWanted)) missed.push(`${typed} (${place.name})`);
      }
      console.log(`${list}: ${200 - missed.length} of 200. Missed: ${missed.join(', ')}`);
      expect(missed.length).toBeLessThanOrEqual(10);
    },
  );

  it('finds villages by their real local-script names, from the Latin names alone', async () => {
    const named = lists.full.places.filter(({ localName }) => localName);
    const regions = new Set(named.map(({ region }) => region));
    const latin = lists.full.places.filter(({ region }) => regions.has(region));
    const index = await open(
      pack(
        latin.map((place) => ({ ...place, localName: '' })),
        false,
      ),
    );
    let hits = 0;
    for (const { name, localName, lng, lat } of sample(named, 500, seeded(2027))) {
      const found = await index.search(localName, { near: [lng + 0.2, lat] });
      if (found.slice(0, 5).some((place) => place.name === name)) hits++;
    }
    console.log(`local scripts: ${hits} of 500`);
    expect(hits).toBeGreaterThanOrEqual(450);
  });
});
