import { SAMPLE_PLACE } from '@farm/fake-api';
import { MACHINE_TYPES, measureSite, placeAway } from '@farm/shared';
import fc from 'fast-check';
import { cornersOf } from '../../../test/drafts';
import { answersOf, edited, EMPTY_DRAFT, siteOf } from './draft';
import { pricingIn, rentsDiffer } from './pricing';

const marked = edited(EMPTY_DRAFT, {
  corners: cornersOf(2),
  pickup: SAMPLE_PLACE,
  drop: placeAway(SAMPLE_PLACE, 90, 12_000),
});

test('any run of machine changes keeps the marks, and sends only those that fit', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...MACHINE_TYPES)), (machines) => {
      const draft = machines.reduce((last, machineType) => edited(last, { machineType }), marked);
      expect({ ...draft, machineType: marked.machineType }).toEqual(marked);
      expect(measureSite(draft.machineType, siteOf(draft)).problem).toBeUndefined();
    }),
    { seed: 7, numRuns: 40 },
  );
});

test('the village and district hold for a moved corner, but not for another place', () => {
  const answered = edited(marked, { village: 'Wadi', region: 'maharashtra/pune' });
  expect(answersOf(edited(answered, { corners: cornersOf(3) })).village).toBe('Wadi');

  const moved = edited(answered, { corners: cornersOf(2, placeAway(SAMPLE_PLACE, 0, 4000)) });
  expect(answersOf(moved)).toEqual({ village: null, region: null });
  expect(answersOf(edited(moved, { village: 'Mala' }))).toEqual({ village: 'Mala', region: null });
});

test('a retry stays one when its time changes, but not when its work does', () => {
  const retry = { ...marked, replaces: 'first', earlierTotal: 1800 };
  expect(edited(retry, { scheduledFor: 1 })).toMatchObject({
    replaces: 'first',
    earlierTotal: 1800,
  });
  expect(edited(retry, { machineType: 'plough' })).toMatchObject({
    replaces: null,
    earlierTotal: null,
  });
});

describe('pricing', () => {
  const work = { machineType: 'plough', measure: { quantity: 0.5, unit: 'acre' } };
  const district = (plough) => ({ checkedAt: 0, byMachine: { plough } });
  const known = {
    cheap: district({ pricePerUnit: 1000, minCharge: 900 }),
    sameMinimum: district({ pricePerUnit: 1200, minCharge: 900 }),
    dear: district({ pricePerUnit: 2000, minCharge: 900 }),
    bare: district(undefined),
  };

  test("never borrows another district's rate", () => {
    expect(pricingIn('bare', known, work)).toEqual({ status: 'no_rate' });
    expect(pricingIn('unfetched', known, work)).toEqual({ status: 'unknown' });
  });

  test.each([
    ['sameMinimum', false],
    ['dear', true],
    ['bare', true],
    ['unfetched', true],
  ])('beside a %s district, the question is needed: %s', (other, isNeeded) => {
    expect(rentsDiffer(['cheap', other], known, work)).toBe(isNeeded);
  });
});
