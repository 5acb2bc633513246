import { existsSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { LANGUAGES, type Language } from '@farm/shared';
import type { ExpoConfig } from 'expo/config';

type Prompts = typeof import('@farm/shared/locales/en/permissions.json');

const LOCALES = dirname(dirname(require.resolve('@farm/shared/locales/en/permissions.json')));

function fileOf(language: Language): string {
  return join(LOCALES, language, 'permissions.json');
}

export function permissionPrompts(language: Language): Prompts {
  return JSON.parse(readFileSync(fileOf(language), 'utf8'));
}

/** The reasons that an iPhone shows with its permission questions. Android writes its own. */
export function translatedPrompts(): ExpoConfig['locales'] {
  return Object.fromEntries(
    LANGUAGES.filter((language) => existsSync(fileOf(language))).map((language) => {
      const { location, camera } = permissionPrompts(language);
      const ios = {
        NSLocationWhenInUseUsageDescription: location,
        NSCameraUsageDescription: camera,
      };
      return [language, { ios }];
    }),
  );
}
