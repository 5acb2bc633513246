import type { Locator, Page } from '@playwright/test';

/** What the status bar and an open keyboard leave of the smallest phone. */
export const ABOVE_KEYBOARD = { width: 320, height: 340 };

/** The fields of the topmost window. */
export async function fieldsOn(page: Page): Promise<Locator[]> {
  const dialogs = await page.getByRole('dialog').all();
  return (dialogs.at(-1) ?? page).getByRole('textbox').all();
}

/** Scrolls to a field, as a phone does, and names it if some of it is still covered. */
export function coveredField(field: Locator): Promise<string | null> {
  return field.evaluate((element) => {
    element.scrollIntoView({ block: 'nearest' });
    const { left, width, top, bottom } = element.getBoundingClientRect();
    const shows = (y: number) => document.elementFromPoint(left + width / 2, y) === element;
    return shows(top + 4) && shows(bottom - 4) ? null : `under the keyboard: ${element.ariaLabel}`;
  });
}
