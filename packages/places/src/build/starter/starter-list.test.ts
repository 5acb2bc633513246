import { describe, expect, it } from 'vitest';
import { listed } from '../../../test/small-list';
import { districtOf } from '../../districts';
import { openPlaces } from '../../node';
import { moveToNewerDistricts } from './newer-districts';
import table from './newer-districts.json';
import { doubtSharedPositions, doubtStrays, estimatePositions } from './positions';

const cluster = (region, pin, lng) =>
  Array.from({ length: 9 }, (_, n) => listed(`V${n}`, [lng + n / 100, 18], { region, pin }));

describe('cleaning', () => {
  it("doubts a village at a namesake's position, and moves it back to its PIN code", () => {
    const stray = listed('Stray', [76.04, 18.01], { pin: '1' });
    const offices = [
      ...cluster('maharashtra/pune', '1', 74),
      ...cluster('maharashtra/beed', '2', 76),
      stray,
    ];
    doubtStrays(offices, []);
    estimatePositions(offices);
    expect(offices.filter(({ approximate }) => approximate)).toEqual([stray]);
    expect(stray.lng).toBeCloseTo(74.04);
  });

  it('doubts a position that many villages share', () => {
    const offices = [74, 74, 74, 75].map((lng) => listed('Village', [lng, 18]));
    doubtSharedPositions(offices);
    expect(offices.map(({ approximate }) => approximate)).toEqual([true, true, true, false]);
  });

  it('moves villages to a newer district by sub-district, or else with their neighbours', () => {
    const thane = { region: 'maharashtra/thane' };
    const offices = [
      listed('A', [72.8, 20], { ...thane, subdistrict: 'Dahanu' }),
      listed('B', [72.8, 19.95], thane),
      listed('C', [73.4, 19.25], { ...thane, subdistrict: 'Murbad' }),
    ];
    moveToNewerDistricts(offices, []);
    expect(offices.map(({ region }) => districtOf(region).name)).toEqual([
      'Palghar',
      'Palghar',
      'Thane',
    ]);
  });

  it('names only districts of the district table', () => {
    const regions = Object.entries(table).flatMap(([region, { from }]) => [region, ...from]);
    expect(regions.filter((region) => !districtOf(region))).toEqual([]);
  });
});

describe('the built list', () => {
  it.each([
    [[74.415, 18.915], 'maharashtra/ahilyanagar'],
    [[79.97, 12.69], 'tamil-nadu/chengalpattu'],
    [[78.85, 18.1], 'telangana/siddipet'],
    [[75.85, 30.9], 'punjab/ludhiana'],
    [[77.58, 34.16], 'ladakh/leh'],
    [[65, 15], undefined],
  ])('puts %j in %s', async (at, region) => {
    expect((await (await openPlaces()).locate(at))?.place.region).toBe(region);
  });

  it('finds Ralegan Siddhi from Pune by its Marathi name', async () => {
    const [found] = await (await openPlaces()).search('राळेगण सिद्धी', { near: [73.86, 18.52] });
    expect(found).toMatchObject({ subdistrict: 'Parner', region: 'maharashtra/ahilyanagar' });
  });
});
