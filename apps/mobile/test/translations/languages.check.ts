// To check one language: pnpm test:translations ta
import assert from 'node:assert/strict';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { LANGUAGES, LANGUAGE_DETAILS, REFUSAL_STATUS } from '@farm/shared';
import { openSync } from 'fontkit';
import { ROOT, folders, textsOf } from './catalogue';

// A complaint names its key, which says more than a stack.
Error.stackTraceLimit = 0;

const asked = process.argv.slice(2);
const english = textsOf('en');

const PLACEHOLDER = /\{\{.*?\}\}/g;

/** Written in Latin letters in every language. */
const LATIN_TERMS = [
  /\b(SMS|UPI|PDF|JPEG|PNG|CSV|GPS|JCB|Excel|UTF-8|[KM]B)\b/g,
  /Farm Machine Rental/g,
  // The trolley's pins, and the headings that a rate sheet must have.
  /\b[AB]\b/g,
  /\b(state|district|machine|price per unit|min charge)\b/g,
];

const placeholdersOf = (text) => [...new Set(text.match(PLACEHOLDER))].sort().join(' ');
const wordsOf = (text) =>
  [PLACEHOLDER, ...LATIN_TERMS].reduce((rest, term) => rest.replace(term, ' '), text);

/** Fails with a line for each text of which `complain` has something to say. */
function checkEach(texts, complain) {
  const complaints = [...texts].flatMap(([key, text]) => {
    const complaint = complain(text, key);
    return complaint ? [`${key}: ${complaint}`] : [];
  });
  assert.ok(complaints.length === 0, complaints.join('\n'));
}

if (asked.length === 0) {
  test('each language has a folder', () => {
    assert.deepEqual([...folders].sort(), [...LANGUAGES].sort());
  });

  test('every refusal has words', () => {
    checkEach(Object.entries(REFUSAL_STATUS), (_, code) =>
      english.has(`refusals.${code}`) ? null : 'missing',
    );
  });
}

for (const language of asked.length > 0 ? asked : folders) {
  describe(language, () => {
    const texts = textsOf(language);
    const { script, ownName } = LANGUAGE_DETAILS[language];

    test('has the keys that English has, and no others', () => {
      checkEach(new Map([...english, ...texts]), (_, key) => {
        if (!english.has(key)) return 'not in English';
        return texts.get(key)?.trim() ? null : 'missing';
      });
    });

    test('has the placeholders that English has', () => {
      checkEach(texts, (text, key) => {
        const wanted = placeholdersOf(english.get(key) ?? text);
        if (/[{}]/.test(text.replace(PLACEHOLDER, ''))) return 'has a stray brace';
        return placeholdersOf(text) === wanted ? null : `needs exactly "${wanted}"`;
      });
    });

    test('has each plural form that the language needs', () => {
      const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
      checkEach(texts, (_, key) => {
        const stem = /^(.*)_(one|other)$/.exec(key)?.[1];
        const missing = forms.filter((form) => stem && !texts.has(`${stem}_${form}`));
        return missing.length > 0 && `lacks the form "${missing.join()}"`;
      });
    });

    test('names seven weekdays and twelve months', () => {
      assert.equal(texts.get('common.weekdays')?.split(',').length, 7);
      assert.equal(texts.get('common.months')?.split(',').length, 12);
    });

    test('has no text left in English, no letter of another script, and only Latin digits', () => {
      const foreign = new RegExp(
        `[[\\p{L}\\p{M}]--\\p{scx=${script[0].toUpperCase()}${script.slice(1)}}]+|[\\p{Nd}--[0-9]]+`,
        'gv',
      );
      checkEach(texts, (text) => wordsOf(text).match(foreign)?.join(' '));
    });

    test('uses only glyphs that its fonts have', () => {
      const fonts = [400, 600, 700].map((weight) =>
        openSync(join(ROOT, `apps/mobile/src/ui/generated/${script}${weight}.ttf`)),
      );
      const isDrawn = (glyph) =>
        glyph === '\n' || fonts.every((font) => font.hasGlyphForCodePoint(glyph.codePointAt(0)));
      checkEach([...texts, ['its own name and money', `${ownName} ₹0123456789,`]], (text) =>
        Array.from(text.replace(PLACEHOLDER, ''))
          .filter((glyph) => !isDrawn(glyph))
          .join(' '),
      );
    });
  });
}
