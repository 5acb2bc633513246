import { describe, expect, it } from 'vitest';
import { freeText } from './contracts';
import { formatQuantity, formatRupees } from './format';
import { inLocalUnit } from './land-units';
import { firstKnownLanguage } from './languages';
import { countCharacters, parsePhone, toLatinDigits } from './typed-text';

describe('a phone number', () => {
  it.each([
    '+91 98765 43210',
    '098765-43210',
    '९८७६५४३२१०',
    '919876543210',
    '0091 (98765) 43210',
    '\u202A+91 98765 43210\u202C',
  ])('is read from %s', (typed) => expect(parsePhone(typed)).toBe('9876543210'));

  it('may itself begin with 91 or 6', () => {
    expect(['9198765432', '+91 91987 65432', '6123456789'].map(parsePhone)).toEqual([
      '9198765432',
      '9198765432',
      '6123456789',
    ]);
  });

  it.each([
    '5876543210',
    '987654321',
    '98765432101',
    '+44 98765 43210',
    '+91 98765 432',
    '98765x43210',
  ])('is not %s', (typed) => expect(parsePhone(typed)).toBeNull());
});

it('reads the digits of all nine scripts', () => {
  expect(toLatinDigits('१ ২ ੩ ૪ ୫ ௬ ౭ ೮ ൯')).toBe('1 2 3 4 5 6 7 8 9');
});

it('counts characters as the contract does, and refuses what cannot be stored', () => {
  expect(countCharacters(` ${'🚜'.repeat(300)} `)).toBe(300);
  const texts = ['🚜'.repeat(300), '🚜'.repeat(301), 'a\0', '\uD83D'];
  expect(texts.map((text) => freeText.safeParse(text).success)).toEqual([
    true,
    false,
    false,
    false,
  ]);
});

it('writes money and quantities one way', () => {
  expect([0, 999, 1000, 123_456, 50_00_000].map(formatRupees)).toEqual([
    '₹0',
    '₹999',
    '₹1,000',
    '₹1,23,456',
    '₹50,00,000',
  ]);
  expect([2, 2.04, 2.5, 10].map((acres) => formatQuantity(acres, 'acre'))).toEqual([
    '2.0',
    '2.04',
    '2.5',
    '10.0',
  ]);
});

it("gives the state's own land unit, where it has one", () => {
  expect(inLocalUnit(2.04, 'maharashtra/pune')).toEqual({ unit: 'guntha', amount: 81.6 });
  expect(inLocalUnit(2, 'bihar/patna')).toBeNull();
});

it('finds the first language that we have', () => {
  expect(firstKnownLanguage(['ur-IN', ' HI-in;q=0.9', 'en'])).toBe('hi');
  expect(firstKnownLanguage(['fr'])).toBeNull();
});
