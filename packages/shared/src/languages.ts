export const LANGUAGES = [
  'hi',
  'mr',
  'gu',
  'te',
  'ta',
  'bn',
  'kn',
  'pa',
  'ml',
  'or',
  'en',
] as const;
export type Language = (typeof LANGUAGES)[number];

export type Script =
  | 'latin'
  | 'devanagari'
  | 'gujarati'
  | 'telugu'
  | 'tamil'
  | 'bengali'
  | 'kannada'
  | 'gurmukhi'
  | 'malayalam'
  | 'oriya';

export const LANGUAGE_DETAILS: Record<Language, { ownName: string; script: Script }> = {
  hi: { ownName: 'हिन्दी', script: 'devanagari' },
  mr: { ownName: 'मराठी', script: 'devanagari' },
  gu: { ownName: 'ગુજરાતી', script: 'gujarati' },
  te: { ownName: 'తెలుగు', script: 'telugu' },
  ta: { ownName: 'தமிழ்', script: 'tamil' },
  bn: { ownName: 'বাংলা', script: 'bengali' },
  kn: { ownName: 'ಕನ್ನಡ', script: 'kannada' },
  pa: { ownName: 'ਪੰਜਾਬੀ', script: 'gurmukhi' },
  ml: { ownName: 'മലയാളം', script: 'malayalam' },
  or: { ownName: 'ଓଡ଼ିଆ', script: 'oriya' },
  en: { ownName: 'English', script: 'latin' },
};

/** The first of these locale tags, such as `hi-IN`, that we have a language for. */
export function firstKnownLanguage(tags: readonly string[]): Language | null {
  for (const tag of tags) {
    const base = tag.trim().toLowerCase().split(/[-_;]/, 1)[0];
    const language = LANGUAGES.find((code) => code === base);
    if (language) return language;
  }
  return null;
}
