import { fileURLToPath } from 'node:url';
import type { Page } from '@playwright/test';

export const PHONE = { width: 360, height: 720 };
export const SMALL_PHONE = { width: 320, height: 640 };

/** Saves `output/shots/<name>-<language>-<width>.png` at each size, and restores the page's own. */
export async function shoot(page: Page, name: string, sizes = [PHONE, SMALL_PHONE]) {
  const own = page.viewportSize();
  const language = await page.locator('html').getAttribute('lang');
  for (const size of sizes) {
    await page.setViewportSize(size);
    await page.evaluate(async () => {
      await document.fonts.ready;
      // Layout events and sheets that are sliding in need a moment.
      await new Promise((resolve) => setTimeout(resolve, 250));
    });
    const file = new URL(`../output/shots/${name}-${language}-${size.width}.png`, import.meta.url);
    await page.screenshot({ path: fileURLToPath(file) });
  }
  if (own) await page.setViewportSize(own);
}
