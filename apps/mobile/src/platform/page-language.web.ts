import type { Language } from '@farm/shared';

export function declareLanguage(language: Language): void {
  document.documentElement.lang = language;
}
