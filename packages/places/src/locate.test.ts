import { metresBetween, placeAway } from '@farm/shared';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { indexOf, listed } from '../test/small-list';
import { pack } from './build/pack';
import { openIndex } from './index';

const FIELD = [74.4, 18.9];
const east = (km) => placeAway(FIELD, 90, km * 1000);
const north = (km) => placeAway(FIELD, 0, km * 1000);
const SATARA = { region: 'maharashtra/satara' };

describe('locate', () => {
  it('gives the nearest place with its sub-district and position', async () => {
    const index = await indexOf([
      listed('Far', east(3)),
      listed('Near', [74.4101, 18.9002], { subdistrict: 'Shirur' }),
    ]);
    expect(await index.locate(FIELD)).toEqual({
      place: {
        name: 'Near',
        subdistrict: 'Shirur',
        region: 'maharashtra/pune',
        at: [74.4101, 18.9002],
        isApproximate: false,
      },
      regions: ['maharashtra/pune'],
    });
  });

  it.each([
    [6.95, ['maharashtra/pune', 'maharashtra/satara']],
    [7.05, ['maharashtra/pune']],
  ])('with the nearest place at 2 km and another district at %d km', async (km, regions) => {
    const index = await indexOf([listed('Near', east(2)), listed('Over', north(km), SATARA)], 1);
    expect((await index.locate(FIELD)).regions).toEqual(regions);
  });

  it('has service up to 30 km from a place', async () => {
    expect(await (await indexOf([listed('Last', north(29.95))])).locate(FIELD)).not.toBeNull();
    expect(await (await indexOf([listed('Last', north(30.05))])).locate(FIELD)).toBeNull();
  });

  it('ignores approximate places, which search still finds', async () => {
    const index = await indexOf([
      listed('Guess', FIELD, { ...SATARA, approximate: true }),
      listed('Sure', east(4)),
    ]);
    expect(await index.locate(FIELD)).toMatchObject({
      place: { name: 'Sure' },
      regions: ['maharashtra/pune'],
    });
    expect(await index.search('Guess', { near: FIELD })).toMatchObject([
      { name: 'Guess', isApproximate: true },
    ]);
  });

  it('agrees with a geodesic scan of the whole list, from 8°N to 35°N', async () => {
    const offset = fc.tuple(fc.integer({ min: 0, max: 359 }), fc.integer({ min: 0, max: 29_000 }));
    const scene = [
      fc.integer({ min: 8, max: 35 }),
      fc.array(offset, { minLength: 1, maxLength: 40 }),
    ];
    await fc.assert(
      fc.asyncProperty(...scene, async (lat, offsets) => {
        const at = [78, lat];
        const index = await indexOf(offsets.map((way) => listed('Village', placeAway(at, ...way))));
        const nearest = Math.min(...offsets.map(([, metres]) => metres));
        const { place } = await index.locate(at);
        expect(metresBetween(at, place.at) - nearest).toBeLessThan(60);
      }),
      { seed: 1 },
    );
  });

  it('reads only the tiles near the point, and each once', async () => {
    const index = await indexOf(
      [0, 100, 200, 300].map((km) => listed('Village', east(km))),
      1,
    );
    await Promise.all([index.locate(FIELD), index.locate(east(1))]);
    expect(index.reads).toEqual(['contents.txt', 'tile_0.txt']);
  });

  it('reads a tile again after a failure', async () => {
    const files = pack([listed('Near', FIELD)], true);
    let reads = 0;
    const index = await openIndex(async (name) => {
      if (++reads === 2) throw new Error('no signal');
      return files.get(name);
    });
    await expect(index.locate(FIELD)).rejects.toThrow('no signal');
    expect((await index.locate(FIELD)).place.name).toBe('Near');
  });
});

describe('within', () => {
  it('gives the places in view from the middle outwards, up to a limit', async () => {
    const index = await indexOf([9, 1, 40, 5, 3].map((km) => listed(`At ${km}`, east(km))));
    const view = { west: 74.3, east: 74.5, south: 18.8, north: 19 };
    const names = async (limit) => (await index.within(view, limit)).map(({ name }) => name);
    expect(await names(10)).toEqual(['At 1', 'At 3', 'At 5', 'At 9']);
    expect(await names(2)).toEqual(['At 1', 'At 3']);
  });
});
