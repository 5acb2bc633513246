// What a driver does on the screens, in English.
import { expect, type Page } from '@playwright/test';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

export const acceptButton = (page: Page) => button(page, /^Accept for ₹/);

/** From Driver Home to the job. */
export async function acceptRequest(page: Page) {
  await acceptButton(page).click();
  await expect(button(page, 'I have arrived')).toBeVisible();
}

/** Answers the question that a driver who is early or far away is asked. */
export async function arrive(page: Page) {
  await button(page, 'I have arrived').click();
  const yes = button(page, 'Yes, I am here');
  await expect(yes.or(button(page, 'Start work'))).toBeVisible();
  if (await yes.isVisible()) await yes.click();
}

export async function startWork(page: Page) {
  await button(page, 'Start work').click();
}

export async function slideTo(page: Page, percent: number) {
  const slider = page.getByRole('slider', { name: 'Work done' });
  const { width, height } = (await slider.boundingBox())!;
  const thumb = 20;
  const x = thumb / 2 + ((width - thumb) * percent) / 100;
  await slider.click({ position: { x, y: height / 2 } });
  await expect(page.getByTestId('job-progress')).toHaveText(`${percent}%`);
}

export async function complete(page: Page, method: 'Cash' | 'UPI') {
  await button(page, 'Complete the job').click();
  await page.getByRole('radio', { name: method }).click();
  await button(page, /^I got ₹/).click();
}
