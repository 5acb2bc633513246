import { fileURLToPath } from 'node:url';

/** `src` and `dist` are equally deep, and the installed package keeps the checkout's layout. */
function fromRoot(path: string): string {
  return fileURLToPath(new URL(`../../../${path}`, import.meta.url));
}

export const PATHS = {
  manifest: fromRoot('package.json'),
  migrations: fromRoot('apps/api/db/migrations'),
  guards: fromRoot('apps/api/db/guards'),
  locales: fromRoot('packages/shared/src/locales'),
  places: fromRoot('packages/places/dist'),
  webApp: fromRoot('apps/mobile/dist'),
} as const;
