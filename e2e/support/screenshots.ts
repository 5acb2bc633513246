import { fileURLToPath } from 'node:url';
import type { Page } from '@playwright/test';

export const PHONE = { width: 360, height: 720 };
export const SMALL_PHONE = { width: 320, height: 640 };

/** Saves `output/shots/<name>-<language>-<width>.png` at the page's present size. */
export async function capture(page: Page, name: string) {
  const language = await page.evaluate(async () => {
    // Layout events and sheets that are sliding in need a moment.
    await new Promise((resolve) => setTimeout(resolve, 250));
    await document.fonts.ready;
    return document.documentElement.lang;
  });
  const file = `../output/shots/${name}-${language}-${page.viewportSize()?.width}.png`;
  return page.screenshot({ path: fileURLToPath(new URL(file, import.meta.url)) });
}

/** Captures the page at each size, and restores its own. */
export async function shoot(page: Page, name: string, sizes = [PHONE, SMALL_PHONE]) {
  const own = page.viewportSize();
  for (const size of sizes) {
    await page.setViewportSize(size);
    await capture(page, name);
  }
  if (own) await page.setViewportSize(own);
}

/** Lays pictures side by side in `output/sheets/<name>.png`. It uses up the page. */
export async function saveContactSheet(page: Page, name: string, pictures: Buffer[]) {
  const images = pictures.map(
    (png) => `<img src="data:image/png;base64,${png.toString('base64')}" hspace=4 vspace=4>`,
  );
  await page.goto('about:blank');
  await page.setViewportSize({ width: 2320, height: SMALL_PHONE.height });
  await page.setContent(`<body bgcolor=gray>${images.join('')}</body>`);
  const file = new URL(`../output/sheets/${name}.png`, import.meta.url);
  await page.screenshot({ path: fileURLToPath(file), fullPage: true });
}
