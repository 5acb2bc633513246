import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { firstKnownLanguage, formatRupees, LANGUAGES, type Language } from '@farm/shared';
import type { FastifyRequest } from 'fastify';
import { createInstance } from 'i18next';
import { PATHS } from '../paths';

/** The parts of the translations that the server speaks. */
const AREAS = ['machines', 'refusals', 'sheet', 'sms'];

function stringsOf(language: Language): Record<string, object> {
  return Object.fromEntries(
    AREAS.flatMap((area) => {
      const file = join(PATHS.locales, language, `${area}.json`);
      return existsSync(file) ? [[area, JSON.parse(readFileSync(file, 'utf8'))]] : [];
    }),
  );
}

const i18n = createInstance();
void i18n.init({
  initAsync: false,
  fallbackLng: 'en',
  resources: Object.fromEntries(LANGUAGES.map((code) => [code, { translation: stringsOf(code) }])),
  interpolation: { escapeValue: false },
});
i18n.services.formatter?.add('rupees', formatRupees);

export function translate(language: Language, key: string, params: object = {}): string {
  return i18n.t(key, { lng: language, replace: { ...params } });
}

export function acceptedLanguage(header: string | undefined): Language | null {
  return firstKnownLanguage(header?.split(',') ?? []);
}

/** The language of `Accept-Language`, else the user's. */
export function languageOf(request: FastifyRequest): Language {
  return acceptedLanguage(request.headers['accept-language']) ?? request.caller?.language ?? 'en';
}
