import type { Language } from '@farm/shared';

/** Only a web page has a language to declare. A phone's screen reader goes by the script. */
export function declareLanguage(_language: Language): void {}
