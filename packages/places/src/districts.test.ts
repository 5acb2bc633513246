import { readFileSync } from 'node:fs';
import { region } from '@farm/shared/contracts';
import { describe, expect, it } from 'vitest';
import table from './district-table.json';
import { districtOf, DISTRICTS, matchDistrict, searchDistricts } from './districts';

const regionFor = (state, district) => matchDistrict(state, district).district?.region;

describe('the district table', () => {
  it('has exactly the released keys, since rates and bookings store them', () => {
    const released = readFileSync(new URL('../test/released-regions.txt', import.meta.url), 'utf8');
    expect(DISTRICTS.map((district) => district.region).sort()).toEqual(
      released.trim().split('\n'),
    );
  });

  it('has keys that the API accepts', () => {
    expect(DISTRICTS.filter((district) => !region.safeParse(district.region).success)).toEqual([]);
  });

  it('finds every district by each of its names and by its key', () => {
    for (const [stateKey, { names, districts }] of Object.entries(table)) {
      for (const [key, spellings] of Object.entries(districts)) {
        const wanted = districtOf(`${stateKey}/${key}`);
        expect(matchDistrict(stateKey, key).district).toBe(wanted);
        expect(matchDistrict(names[0], spellings[0]).district).toBe(wanted);
        for (const spelling of spellings) {
          const match = matchDistrict(names.at(-1), spelling);
          expect(match.districts ?? [match.district]).toContain(wanted);
        }
      }
    }
  });
});

describe('matchDistrict', () => {
  it.each([
    ['Maharashtra', 'Ahmednagar', 'maharashtra/ahilyanagar'],
    ['MH', ' AHMED NAGAR dist. ', 'maharashtra/ahilyanagar'],
    ['Maharashtra', 'Osmanabad', 'maharashtra/dharashiv'],
    ['Maharashtra', 'Aurangabad', 'maharashtra/chhatrapati-sambhajinagar'],
    ['Bihar', 'Aurangābād', 'bihar/aurangabad'],
    ['U.P.', 'Allahabad', 'uttar-pradesh/prayagraj'],
    ['Uttar Pradesh', 'Faizabad', 'uttar-pradesh/ayodhya'],
    ['Haryana', 'Gurgaon', 'haryana/gurugram'],
    ['Madhya Pradesh', 'Hoshangabad District', 'madhya-pradesh/narmadapuram'],
    ['Jammu & Kashmir', 'Punch', 'jammu-and-kashmir/poonch'],
    ['Orissa', 'Khurda', 'odisha/khordha'],
    ['', 'Pune', 'maharashtra/pune'],
  ])('reads %s, %s', (state, district, expected) => {
    expect(regionFor(state, district)).toBe(expected);
  });

  it.each(['Bilaspur', 'Hamirpur', 'Pratapgarh', 'Aurangabad', 'Balrampur'])(
    'needs a state for %s',
    (name) => expect(matchDistrict('', name).districts).toHaveLength(2),
  );

  it.each([
    ['Maharashtra', 'Punr'],
    ['Gujarat', 'Pune'],
    ['Nowhere', 'Pune'],
    ['Maharashtra', ''],
    ['constructor', '__proto__'],
  ])('does not guess at %s, %s', (state, district) => {
    expect(matchDistrict(state, district)).toEqual({ kind: 'unknown' });
  });
});

describe('searchDistricts', () => {
  it.each([
    ['ahmedn', 'maharashtra/ahilyanagar'],
    ['पुणे', 'maharashtra/pune'],
    ['மதுரை', 'tamil-nadu/madurai'],
    ['kolapur', 'maharashtra/kolhapur'],
  ])('puts the district for %s first', (text, expected) => {
    expect(searchDistricts(text)[0].region).toBe(expected);
  });

  it("lists a state's districts for its name", () => {
    expect(searchDistricts('Kerala').filter(({ stateKey }) => stateKey === 'kerala')).toHaveLength(
      14,
    );
  });
});
