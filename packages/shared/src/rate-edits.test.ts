import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatRupees } from './format';
import { LIMITS } from './limits';
import { isBigChange, parseAmount } from './rate-edits';

describe('parseAmount', () => {
  it.each([
    '1250',
    ' 1250\u00A0',
    '₹1,250',
    '₹ 1,250.00',
    'Rs. 1250/-',
    'RS1250',
    'INR 1,250',
    '1250 rupees',
    '1250.0',
    '१२५०',
    'रु. १,२५०/-',
    '௧௨௫௦',
  ])('reads %j', (text) => {
    expect(parseAmount(text, 'pricePerUnit')).toBe(1250);
  });

  it.each([
    ['', 'blank'],
    ['0', 'zero'],
    ['₹0.00', 'zero'],
    ['-500', 'negative'],
    ['₹ −500', 'negative'],
    ['1250.50', 'paise'],
    ['1,00,001', 'too_high'],
    ...['1.000', '1.250', '12,50', '0,500', '1 250', '900-1000', '900/1000', '1e3', '0x10']
      .concat('(500)', '$900', '900 per hour', '=900', '1.2k', '50%', 'Rs', '#REF!')
      .map((text) => [text, 'not_a_number']),
  ])('refuses %j as %s', (text, fault) => {
    expect(parseAmount(text, 'pricePerUnit')).toBe(fault);
  });

  it('allows no minimum charge, but only when it is written', () => {
    expect(parseAmount('0', 'minCharge')).toBe(0);
    expect(parseAmount(' ', 'minCharge')).toBe('blank');
  });

  it('reads back every amount, however it is grouped', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: LIMITS.maxRupees }), (rupees) => {
        for (const text of [formatRupees(rupees), rupees.toLocaleString('en-US'), `${rupees}.00`]) {
          expect(parseAmount(text, 'pricePerUnit')).toBe(rupees);
        }
      }),
      { seed: 1 },
    );
  });
});

it.each([
  [1300, 500, false],
  [1301, 500, true],
  [700, 500, false],
  [699, 500, true],
  [1000, 5000, true],
])('from ₹1000 and ₹500, ₹%i and ₹%i is a big change: %s', (pricePerUnit, minCharge, big) => {
  expect(isBigChange({ pricePerUnit: 1000, minCharge: 500 }, { pricePerUnit, minCharge })).toBe(
    big,
  );
});
