import { LANGUAGE_DETAILS } from '@farm/shared';
import fc from 'fast-check';
import { scriptOf, splitByScript } from './scripts';

const NAMES = Object.values(LANGUAGE_DETAILS);

test.each(NAMES)('$ownName is in $script, also after Latin letters', ({ ownName, script }) => {
  expect(scriptOf(`₹1,300 UPI ${ownName}`)).toBe(script);
});

test('the full stop that Bengali shares with Hindi does not change the font', () => {
  expect(splitByScript('বাংলা। বাংলা')).toHaveLength(1);
});

test('cutting by script loses nothing, and leaves one Indian script in each part', () => {
  const words = fc.array(fc.constantFrom(...NAMES), { minLength: 1 });
  fc.assert(
    fc.property(words, (chosen) => {
      const text = chosen.map(({ ownName }) => ownName).join(' ');
      const runs = splitByScript(text);
      expect(runs.join('')).toBe(text);
      for (const run of runs) {
        const scripts = run
          .split(' ')
          .map(scriptOf)
          .filter((script) => script !== 'latin');
        expect(new Set(scripts).size).toBeLessThanOrEqual(1);
      }
    }),
    { seed: 1 },
  );
});
