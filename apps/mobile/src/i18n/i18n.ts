import 'intl-pluralrules';
import { formatRupees, type Language } from '@farm/shared';
import common from '@farm/shared/locales/en/common.json';
import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import { readAssetText } from '@/platform/asset-text';
import { declareLanguage } from '@/platform/page-language';
import { STRING_ASSETS, type Strings } from './generated/strings';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Strings };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: false,
  initAsync: false,
  // Just enough to offer Retry when a language cannot be loaded.
  resources: { en: { translation: { common } } },
  interpolation: { escapeValue: false },
  react: { useSuspense: false },
});
i18n.services.formatter?.add('rupees', formatRupees);

const loaded = new Set<Language>();
let wanted: Language = 'en';

/** Loads a language and redraws the app in it. Of several calls at once, the last one wins. */
export async function showLanguage(language: Language): Promise<void> {
  wanted = language;
  if (!loaded.has(language)) {
    const strings: Strings = JSON.parse(await readAssetText(STRING_ASSETS[language]()));
    i18n.addResourceBundle(language, 'translation', strings);
    loaded.add(language);
  }
  if (wanted !== language) return;
  declareLanguage(language);
  await i18n.changeLanguage(language);
}

export function currentLanguage(): Language {
  return i18n.language as Language;
}

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}
