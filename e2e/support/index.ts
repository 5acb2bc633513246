import { SAMPLE_PLACE } from '@farm/fake-api';
import type { Language, LngLat } from '@farm/shared';
import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { savedSession, type StorageEntry } from './browser';
import { PHONE } from './screenshots';
import { startSeedableServer, type Person, type Server } from './server';

export { DEFAULT_REGION, SAMPLE_PLACE } from '@farm/fake-api';
export { expect } from '@playwright/test';
export { shoot } from './screenshots';
export { LICENCE_PHOTO, type Server } from './server';
export { stringsIn } from './strings';

interface PhoneOptions {
  /** Within the app, such as `/booking/1234`. Null leaves the app closed. */
  path?: string | null;
  /** What the phone has kept, besides the session. */
  saved?: StorageEntry[];
  /** The phone's language, and also the app's for a signed-in person. */
  language?: Language;
  /** Where the phone is. Null denies the location permission. */
  at?: LngLat | null;
  viewport?: { width: number; height: number };
  timezoneId?: string;
  /** Another node of the same service. */
  node?: Server;
  /** The browser's text size setting. 2 is 200%. */
  textScale?: number;
}

interface Fixtures {
  /** Extra settings for the server, through `test.use`. */
  serverEnv: Record<string, string>;
  server: Server;
  /** Opens the app on a phone of its own, signed in as this person, or newly installed for null. */
  open: (person: Person | null, options?: PhoneOptions) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  serverEnv: [{}, { option: true }],

  server: async ({ serverEnv }, provide) => {
    const server = await startSeedableServer(serverEnv);
    await provide(server);
    await server.close();
  },

  open: async ({ browser, server }, provide) => {
    const contexts: BrowserContext[] = [];
    const uncaught: string[] = [];
    await provide(async (person, options = {}) => {
      const {
        path = '/',
        saved = [],
        language = 'en',
        at = SAMPLE_PLACE,
        textScale,
        node = server,
        ...device
      } = options;
      const localStorage = person
        ? [...savedSession(person.token, await person.api('PATCH /me', { language })), ...saved]
        : saved;
      const context = await browser.newContext({
        baseURL: node.url,
        locale: `${language}-IN`,
        viewport: PHONE,
        storageState: { cookies: [], origins: [{ origin: node.url, localStorage }] },
        permissions: at ? ['geolocation'] : [],
        geolocation: at ? { longitude: at[0], latitude: at[1], accuracy: 5 } : undefined,
        ...device,
      });
      contexts.push(context);
      context.on('weberror', (failure) => uncaught.push(String(failure.error().stack)));
      const page = await context.newPage();
      if (textScale) {
        const devTools = await context.newCDPSession(page);
        await devTools.send('Page.setFontSizes', { fontSizes: { standard: 16 * textScale } });
      }
      if (path) await page.goto(`/app${path}`);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaught, 'errors that the app did not catch').toEqual([]);
  },
});
