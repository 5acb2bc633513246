import { AxeBuilder } from '@axe-core/playwright';
import { LANGUAGES, type Language } from '@farm/shared';
import { expect, type Locator, type Page } from '@playwright/test';
import { ABOVE_KEYBOARD, coveredField, fieldsOn } from './keyboard-faults';
import { layoutFaults } from './layout-faults';
import { PHONE, SMALL_PHONE, capture, saveContactSheet } from './screenshots';
import { stringsIn } from './strings';

interface Reader {
  /** A language, with `@2` for text at 200%. */
  name: string;
  language: Language;
  textScale: number;
}

const asked = process.env.TEST_LANGUAGES ?? 'en,hi,ta,ta@2';

export const READERS: Reader[] = asked
  .replace('all', LANGUAGES.join())
  .split(',')
  .map((name) => {
    const [language, scale = 1] = name.split('@');
    return { name, language: language as Language, textScale: Number(scale) };
  });

async function accessFaults(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, nodes }) =>
        `axe ${id}: ${nodes[0]?.html.replace(/ (class|style)=".*?"/g, '').slice(0, 160)}`,
    );
}

/** A walk through screens in one language, which gathers their pictures and their faults. */
export function tourOf(page: Page, { name: reader, language, textScale }: Reader) {
  const isEnlarged = textScale > 1;
  const t = stringsIn(language);
  const faults = new Set<string>();
  const pictures: Buffer[] = [];
  let isOffline = false;

  /** Words on the page, by their key. Any value fits a placeholder. */
  function wording(key: string) {
    const escaped = t(key, { skipInterpolation: true }).replace(/[.*+?^$()|[\]\\]/g, '\\$&');
    return new RegExp(`^${escaped.replace(/\{\{.*?\}\}/g, '.+')}$`);
  }
  const text = (key: string) => page.getByText(wording(key)).filter({ visible: true }).first();

  async function lookWithKeyboard(name: string) {
    const fields = await fieldsOn(page);
    if (fields.length === 0) return;
    await page.setViewportSize(ABOVE_KEYBOARD);
    for (const field of fields) {
      const fault = await coveredField(field);
      if (fault) faults.add(`${name}: ${fault}`);
    }
    pictures.push(await capture(page, `${name}-keyboard`));
    await page.setViewportSize(PHONE);
  }

  return {
    t,
    go: (path: string) => page.goto(`/app${path}`),
    tap: (key: string) =>
      page
        .getByRole('button', { name: wording(key) })
        .last()
        .click(),
    tab: (key: string) => page.getByRole('tab', { name: t(key) }).click(),

    /** Checks the screen at both sizes, once the words with this key, or this element, are on it. */
    async look(name: string, ready: string | Locator) {
      await expect(typeof ready === 'string' ? text(ready) : ready.first()).toBeVisible();
      await expect(page.getByRole('progressbar', { name: t('common.loading') })).toHaveCount(0);
      for (const size of isEnlarged ? [PHONE] : [SMALL_PHONE, PHONE]) {
        await page.setViewportSize(size);
        const picture = await capture(page, isEnlarged ? `${name}-large` : name);
        if (isEnlarged || size === SMALL_PHONE) pictures.push(picture);
        for (const fault of await layoutFaults(page)) {
          // An enlarged word can be wider than the phone.
          if (!(isEnlarged && fault.startsWith('broken word'))) faults.add(`${name}: ${fault}`);
        }
      }
      if (!isEnlarged) await lookWithKeyboard(name);
      // Roles, names and contrast are the same in every language.
      if (reader !== 'en') return;
      for (const fault of await accessFaults(page)) faults.add(`${name}: ${fault}`);
    },

    /** From now on the server fails every call, and serves only the app's own files. */
    fail: () =>
      page.route(
        (url) => !url.pathname.startsWith('/app'),
        (route) =>
          isOffline
            ? route.abort('internetdisconnected')
            : route.fulfill({
                status: 500,
                json: { code: 'server_error', message: t('refusals.server_error'), params: {} },
              }),
      ),

    async whileOffline(during: () => Promise<unknown>) {
      isOffline = true;
      await page.context().setOffline(true);
      await expect(text('common.strip.offline')).toBeVisible();
      await during();
      isOffline = false;
      await page.context().setOffline(false);
    },

    async finish(name: string) {
      await saveContactSheet(page, `${name}-${reader}`, pictures);
      expect([...faults]).toEqual([]);
    },
  };
}
