// Merges each language's area files into one asset, and gives the keys their types.
import { existsSync, mkdirSync, readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { LANGUAGES, type Language } from '@farm/shared';

const locales = new URL('../../../packages/shared/src/locales/', import.meta.url);
const output = new URL('../src/i18n/generated/', import.meta.url);

const SERVER_AREAS = ['sms'];
const areas = readdirSync(new URL('en', locales))
  .map((file) => file.replace(/\.json$/, ''))
  .filter((area) => !SERVER_AREAS.includes(area));

function readArea(language: Language, area: string): object {
  const file = new URL(`${language}/${area}.json`, locales);
  return existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : {};
}

mkdirSync(output, { recursive: true });

for (const language of LANGUAGES) {
  // English stands in while a text is being translated. The tests refuse to ship it.
  const merged = areas.map((area) => [
    area,
    { ...readArea('en', area), ...readArea(language, area) },
  ]);
  writeFileSync(new URL(`${language}.txt`, output), JSON.stringify(Object.fromEntries(merged)));
}

writeFileSync(
  new URL('strings.ts', output),
  `export interface Strings {
${areas.map((area) => `  '${area}': typeof import('@farm/shared/locales/en/${area}.json');`).join('\n')}
}

export const STRING_ASSETS = {
${LANGUAGES.map((language) => `  ${language}: (): number => require('./${language}.txt'),`).join('\n')}
};
`,
);
