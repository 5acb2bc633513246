import { firstKnownLanguage, type Language } from '@farm/shared';
import { getLocales } from 'expo-localization';

export function deviceLanguage(): Language {
  return firstKnownLanguage(getLocales().map(({ languageTag }) => languageTag)) ?? 'en';
}
