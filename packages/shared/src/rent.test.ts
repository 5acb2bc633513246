import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatQuantity, formatRupees } from './format';
import { coveredByMinimum, minimumApplies, priceOf } from './rent';

const RATES = [1, 7, 60, 333, 650, 999, 1250, 1300, 2199, 99_999, 100_000];
const MINIMUMS = [0, 300, 700, 2500, 100_000];

/** Works from the digits on the screen, in BigInt, and shares nothing with the rule. */
function oracle(shownQuantity, shownRate, minCharge) {
  const [whole, fraction = ''] = shownQuantity.split('.');
  const scale = 10n ** BigInt(fraction.length);
  const exact = BigInt(whole + fraction) * BigInt(shownRate.replaceAll(/\D/g, ''));
  const rounded = exact / scale + ((exact % scale) * 2n >= scale ? 1n : 0n);
  return Number(rounded > BigInt(minCharge) ? rounded : BigInt(minCharge));
}

function disagreements(unit, quantities) {
  return quantities.flatMap((quantity) =>
    RATES.flatMap((pricePerUnit) =>
      MINIMUMS.map((minCharge) => priceOf({ quantity, unit }, { pricePerUnit, minCharge })),
    ).filter(
      ({ rateSnapshot, minCharge, total }) =>
        total !== oracle(formatQuantity(quantity, unit), formatRupees(rateSnapshot), minCharge),
    ),
  );
}

const steps = (from, to, per) =>
  Array.from({ length: to - from + 1 }, (_, step) => (from + step) / per);

describe('the rent', () => {
  it.each([
    ['acre', steps(10, 5000, 100)],
    ['km', steps(5, 1000, 10)],
    ['hour', steps(1, 12, 1)],
  ])(
    'is what the shown numbers multiply to, for every quantity by the %s',
    (unit, quantities) => {
      expect(disagreements(unit, quantities)).toEqual([]);
    },
    30_000,
  );

  it('rounds half up where floats round down', () => {
    expect(
      priceOf({ quantity: 1.13, unit: 'acre' }, { pricePerUnit: 650, minCharge: 0 }).total,
    ).toBe(735);
  });

  it('says exactly how much the minimum charge covers', () => {
    const units = fc.constantFrom(['acre', 100], ['km', 10], ['hour', 1]);
    fc.assert(
      fc.property(
        units,
        fc.integer({ min: 1, max: 5000 }),
        fc.nat(5000),
        ([unit, per], pricePerUnit, minCharge) => {
          const at = (quantity) => priceOf({ quantity, unit }, { pricePerUnit, minCharge });
          const covered = coveredByMinimum(at(1));
          expect(at(covered).total).toBe(minCharge);
          expect(at(covered + 1 / per).total).toBeGreaterThan(minCharge);
          expect(minimumApplies(at(covered + 1 / per))).toBe(false);
        },
      ),
      { seed: 1 },
    );
  });
});
