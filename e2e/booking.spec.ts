import { DURATIONS, formatRupees, MINUTE, type MachineType } from '@farm/shared';
import type { Page } from '@playwright/test';
import { expect, SAMPLE_PLACE, test } from './support';
import { bookButton, bookingOpens, openQuote, shown } from './support/quoting';

const TOTALS: Record<MachineType, number> = {
  tractor: 1800,
  rotavator: 2600,
  cultivator: 1600,
  plough: 3600,
  seeder: 2000,
  sprayer: 800,
  trolley: 720,
  jcb: 2600,
  harvester: 4400,
};

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

/** Counts the real presses that reach the page from now on. */
async function countTaps(page: Page) {
  const counter = await page.evaluateHandle(() => {
    const taps = { count: 0 };
    addEventListener('pointerdown', () => (taps.count += 1), { capture: true });
    return taps;
  });
  return () => counter.evaluate(({ count }) => count);
}

test.beforeEach(({ server }) => server.addRates());

test('each of the nine machines is booked and accepted at its quoted total', async ({
  server,
  open,
}) => {
  test.slow();
  const farmer = await server.addFarmer();
  for (const [machineType, total] of Object.entries(TOTALS) as [MachineType, number][]) {
    await test.step(machineType, async () => {
      const driver = await server.addDriver({ machineTypes: [machineType], at: SAMPLE_PLACE });
      const [page, cab] = await Promise.all([open(farmer), open(driver)]);
      await openQuote(page, machineType);
      await button(page, `Book for ${formatRupees(total)}`).click();
      const id = await bookingOpens(page);

      await button(cab, `Accept for ${formatRupees(total)}`).click();
      await expect(shown(page, 'Suresh Jadhav').first()).toBeVisible();
      const booking = await farmer.api(`GET /bookings/${id}`);
      expect(booking).toMatchObject({
        machineType,
        total,
        status: 'accepted',
        driverId: driver.id,
      });
      await Promise.all([page.close(), cab.close()]);
    });
  }
});

test('a new four-corner field takes 7 taps, and booking it again takes 2', async ({
  server,
  open,
}) => {
  const farmer = await server.addFarmer();
  const page = await open(farmer);
  const taps = await countTaps(page);
  await openQuote(page);
  await bookButton(page).click();
  const first = await bookingOpens(page);
  expect(await taps()).toBe(7);

  await farmer.api(`POST /bookings/${first}/cancel`);
  await page.goBack();
  await button(page, 'Book again').click();
  await bookButton(page).click();
  expect(await bookingOpens(page)).not.toBe(first);
  expect(await taps()).toBe(7 + 2);
});

test('a saved field is booked for another machine in 3 taps', async ({ server, open }) => {
  const farmer = await server.addFarmer();
  const page = await open(farmer);
  await openQuote(page);
  await button(page, 'Save this field').click();
  await page.getByLabel('Field name').fill('Well field');
  await page.keyboard.press('Enter');
  await expect(shown(page, 'Saved in your fields')).toBeVisible();

  await page.goto('/app/farmer');
  const taps = await countTaps(page);
  await button(page, /Well field/).click();
  await button(page, /Seeder ₹2,000/).click();
  await bookButton(page).click();
  const id = await bookingOpens(page);
  expect(await taps()).toBe(3);
  expect(await farmer.api(`GET /bookings/${id}`)).toMatchObject({
    machineType: 'seeder',
    quantity: 2,
  });
});

test('the draft survives Back, a change of machine and a reload', async ({ server, open }) => {
  const page = await open(await server.addFarmer());
  await openQuote(page);
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await page.getByTestId('machine-plough').click();
  await page.waitForURL(/\/mark/);
  await page.goto('/app/farmer');
  await button(page, /Finish your booking/).click();
  await expect(bookButton(page)).toHaveText('Book for ₹3,600');
});

test('a dropped reply, a rate change and a reload give the one first booking', async ({
  server,
  open,
}) => {
  const farmer = await server.addFarmer();
  const page = await open(farmer);
  await openQuote(page);
  await page.route('**/bookings', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await bookButton(page).click();
  await expect(shown(page, 'We do not know yet if this was booked')).toBeVisible();

  await server.setRate({ machineType: 'rotavator', pricePerUnit: 1500, minCharge: 700 });
  await page.goto('about:blank');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.goto('/app/quote');
  const id = await bookingOpens(page);
  expect(await farmer.api('GET /bookings')).toMatchObject([{ id, total: 2600 }]);
});

test('Retry after expiry is one tap at the same total, and asks again at another', async ({
  server,
  open,
}) => {
  const farmer = await server.addFarmer();
  const { id } = await server.book(farmer);
  const page = await open(farmer, { path: `/booking/${id}` });
  await server.advance(DURATIONS.search + MINUTE);
  await button(page, 'Retry for ₹2,600').click();
  await expect(page.getByRole('timer')).toBeVisible();

  await server.setRate({ machineType: 'rotavator', pricePerUnit: 1500, minCharge: 700 });
  await server.advance(DURATIONS.search + MINUTE);
  await button(page, 'Retry for ₹2,600').click();
  await expect(page.getByTestId('price-change')).toHaveText(/₹2,600.*₹3,000/);
  expect(await farmer.api('GET /bookings')).toHaveLength(2);

  await button(page, 'Book for ₹3,000').click();
  await bookingOpens(page);
  expect((await farmer.api('GET /bookings'))[0]).toMatchObject({ total: 3000, village: 'Yavat' });
});

test("days and slots follow India's midnight, on a phone with another clock and zone", async ({
  server,
  open,
}) => {
  await server.advance(Date.parse('2030-06-03T23:50:00+05:30') - server.now());
  const farmer = await server.addFarmer();
  const page = await open(farmer, { timezoneId: 'America/Los_Angeles' });
  await openQuote(page);
  const days = page.getByRole('group', { name: 'Day' }).getByRole('button');
  const times = page.getByRole('group', { name: 'Time' }).getByRole('button');
  await expect(times).toHaveText(['Now']);
  await expect(days.last()).toHaveText('Mon 10 Jun');
  await button(page, 'Tomorrow').click();
  await button(page, '9 am – 12 pm').click();

  await server.advance(20 * MINUTE);
  await page.reload();
  await expect(days.last()).toHaveText('Tue 11 Jun');
  await expect(button(page, 'Today')).toHaveAttribute('aria-pressed', 'true');
  await expect(times).toHaveCount(6);
  await bookButton(page).click();
  const { scheduledFor } = await farmer.api(`GET /bookings/${await bookingOpens(page)}`);
  expect(Date.parse(scheduledFor)).toBe(Date.parse('2030-06-04T09:00:00+05:30'));
});
