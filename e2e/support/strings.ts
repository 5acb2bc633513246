import { readFileSync, readdirSync } from 'node:fs';
import { formatRupees, type Language } from '@farm/shared';
import { createInstance } from 'i18next';

const locales = new URL('../../packages/shared/src/locales/', import.meta.url);

/** The app's own `t`, for finding things on a page in any language. */
export function stringsIn(language: Language): (key: string, values?: object) => string {
  const folder = new URL(`${language}/`, locales);
  const areas = readdirSync(folder).map((file) => [
    file.replace('.json', ''),
    JSON.parse(readFileSync(new URL(file, folder), 'utf8')),
  ]);
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    initAsync: false,
    resources: { [language]: { translation: Object.fromEntries(areas) } },
    interpolation: { escapeValue: false },
  });
  i18n.services.formatter?.add('rupees', formatRupees);
  return (key, values) => i18n.t(key, { ...values });
}
