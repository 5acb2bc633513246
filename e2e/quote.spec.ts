import { expect, test } from './support';
import { bookButton, bookingOpens, openQuote, shown } from './support/quoting';

const ROTAVATOR = { machineType: 'rotavator', pricePerUnit: 1300, minCharge: 700 };

test.beforeEach(({ server }) => server.setRate(ROTAVATOR));

test('acceptance check 2: two acres cost 2.0 × the rate, or the minimum charge if that is higher', async ({
  server,
  open,
}) => {
  const page = await open(await server.addFarmer());
  await expect(page.getByTestId('machine-rotavator')).toContainText('₹1,300/acre');
  await openQuote(page, 'rotavator', { acres: 2 });
  const total = page.getByTestId('fixed-price').filter({ visible: true });
  await expect(shown(page, '2.0 acres × ₹1,300')).toBeVisible();
  await expect(total).toHaveText('₹2,600');
  await expect(shown(page, 'Rahu, Pune')).toBeVisible();
  await expect(shown(page, 'Pay driver in cash/UPI after work')).toBeVisible();

  await server.setRate({ ...ROTAVATOR, minCharge: 3000 });
  await page.reload();
  await expect(total).toHaveText('₹3,000');
});

test('a small field pays the minimum charge, and is told how much land that covers', async ({
  server,
  open,
}) => {
  const farmer = await server.addFarmer();
  const page = await open(farmer);
  await openQuote(page, 'rotavator', { acres: 0.3 });
  await expect(shown(page, '₹390')).toBeVisible();
  await expect(shown(page, /covers up to 0.53 acre/)).toBeVisible();
  await expect(bookButton(page)).toHaveText('Book for ₹700');
  await bookButton(page).click();
  expect(await farmer.api(`GET /bookings/${await bookingOpens(page)}`)).toMatchObject({
    total: 700,
  });
});

for (const [change, pricePerUnit, total] of [
  ['rise', 1500, '₹3,000'],
  ['cut', 1100, '₹2,200'],
] as const) {
  test(`a ${change} between Quote and Book books nothing until a fresh tap`, async ({
    server,
    open,
  }) => {
    const farmer = await server.addFarmer();
    const page = await open(farmer);
    await openQuote(page);
    await page.route('**/bookings', async (route) => {
      await server.setRate({ ...ROTAVATOR, pricePerUnit });
      await route.continue();
    });
    await bookButton(page).click();
    await expect(page.getByTestId('price-change')).toHaveText(new RegExp(`₹2,600.*${total}`));
    expect(await farmer.api('GET /bookings')).toEqual([]);

    await expect(bookButton(page)).toHaveText(`Book for ${total}`);
    await bookButton(page).click();
    await bookingOpens(page);
    expect(await farmer.api('GET /bookings')).toMatchObject([{ total: 2 * pricePerUnit }]);
  });
}

test('offline and unreachable each keep a dated price, and disable Book in their own words', async ({
  server,
  open,
}) => {
  const page = await open(await server.addFarmer());
  await openQuote(page);
  const isBlocked = async (reason: RegExp) => {
    await expect(shown(page, reason)).toBeVisible();
    await expect(shown(page, /Rates as of 3 Jun 2030/)).toBeVisible();
    await expect(bookButton(page)).toHaveText('Book for ₹2,600');
    await expect(bookButton(page)).toBeDisabled();
  };

  await page.context().setOffline(true);
  await isBlocked(/You are offline. Connect to book/);
  await page.context().setOffline(false);
  await expect(bookButton(page)).toBeEnabled();

  await server.whileDown(() => isBlocked(/We cannot reach the server. You can book when/));
  await expect(bookButton(page)).toBeEnabled();
});

test('a machine with no rate says so on its tile, and on the map before anything is drawn', async ({
  server,
  open,
}) => {
  const page = await open(await server.addFarmer());
  await expect(page.getByTestId('machine-plough')).toContainText('No rate yet');
  await page.getByTestId('machine-plough').click();
  await expect(shown(page, 'This machine has no rate in this district yet.')).toBeVisible();
  await expect(shown(page, /₹/)).toHaveCount(0);
});
