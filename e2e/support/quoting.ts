import { unitOf, type LngLat, type MachineType } from '@farm/shared';
import { expect, type Locator, type Page } from '@playwright/test';
import { drawField, nextButton, placePin, placePins } from './marking';

export function bookButton(page: Page): Locator {
  return page.getByTestId('book');
}

/** Screens further back in the stack stay on the page, hidden. */
export function shown(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

/** From Home to Quote: a field of `acres`, a trip of 12 km, or a pin for 2 hours. */
export async function openQuote(
  page: Page,
  machineType: MachineType = 'rotavator',
  { acres = 2, at }: { acres?: number; at?: LngLat } = {},
) {
  await page.getByTestId(`machine-${machineType}`).click();
  await {
    acre: () => drawField(page, { acres, at }),
    km: () => placePins(page, { km: 12, at }),
    hour: () => placePin(page, { at }),
  }[unitOf(machineType)]();
  await nextButton(page).click();
  await expect(bookButton(page)).toBeVisible();
}

/** Waits for the new booking's screen, and gives its id. */
export async function bookingOpens(page: Page): Promise<string> {
  await page.waitForURL(/\/booking\//);
  return page.url().split('/').pop()!;
}
