import { parsePhone } from '@farm/shared';
import fc from 'fast-check';
import { maskCode, maskPhone } from './masks';

const typeOut = (text) => Array.from(text).reduce((field, key) => maskPhone(field + key), '');

test('any number, with any prefix, typed or pasted, ends as that number', () => {
  const numbers = fc.oneof(fc.stringMatching(/^[6-9]\d{9}$/), fc.stringMatching(/^91\d{8}$/));
  const prefixes = fc.constantFrom('', '0', '91', '+91', '+91 ', '0091', '+91-');
  fc.assert(
    fc.property(numbers, prefixes, (number, prefix) => {
      const masked = `${number.slice(0, 5)} ${number.slice(5)}`;
      expect(maskPhone(prefix + number)).toBe(masked);
      expect(typeOut(prefix + number)).toBe(masked);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each(['+91 98765 432', '98765 432101', '+44 7700 900123'])(
  '%s is never cut down to a valid number',
  (text) => {
    expect(parsePhone(maskPhone(text))).toBeNull();
    expect(parsePhone(typeOut(text))).toBeNull();
  },
);

test.each(['123456', '१२३४५६', '123 456', 'Valid 5 minutes: 123456.', '1234567'])(
  '%s gives the code',
  (text) => expect(maskCode(text)).toBe('123456'),
);
