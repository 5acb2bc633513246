import { expect, stringsIn, test } from './support';

const SETTINGS = { path: '/farmer/settings' };

test('a new name and language show at once and reach the server', async ({ server, open }) => {
  const farmer = await server.addFarmer();
  const page = await open(farmer, SETTINGS);
  await page.getByRole('button', { name: 'Change name' }).click();
  await page.getByLabel('Your name').fill('முருகன்');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('முருகன்')).toHaveCSS('font-family', 'tamil600');

  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'हिन्दी' }).click();
  await page.getByRole('button', { name: stringsIn('hi')('common.done') }).click();
  await expect(page.getByRole('heading', { name: 'सेटिंग' })).toBeVisible();
  await expect.poll(() => farmer.api('GET /me')).toMatchObject({ name: 'முருகன்', language: 'hi' });
});

test('a role cannot change while a booking is live', async ({ server, open }) => {
  const farmer = await server.addFarmer();
  await server.addRates();
  const booking = await server.book(farmer);
  const page = await open(farmer, SETTINGS);
  await page.getByRole('button', { name: 'Switch to driver' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('Finish or cancel your bookings first.')).toBeVisible();

  await farmer.api(`POST /bookings/${booking.id}/cancel`);
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page).toHaveURL(/\/onboarding$/);
});

test('asking for deletion shows its due date, and reaches the verifier', async ({
  server,
  open,
}) => {
  const farmer = await server.addFarmer();
  const page = await open(farmer, SETTINGS);
  await page.getByRole('button', { name: 'Delete my data' }).click();
  await page.getByRole('button', { name: 'Yes, delete my data' }).click();
  await expect(page.getByText('Your data will be erased by 3 Jul 2030.')).toBeVisible();
  expect(await server.verifier.api('GET /verifier/deletions')).toMatchObject([
    { userId: farmer.id },
  ]);
});

test('signing out revokes the token and leaves nothing of the person', async ({ server, open }) => {
  const farmer = await server.addFarmer();
  await server.addRates();
  const booking = await server.book(farmer);
  const page = await open(farmer);
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(stored).toContain(booking.id);

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByLabel('Mobile number')).toBeVisible();
  for (const trace of [farmer.token, farmer.phone, farmer.id, booking.id, 'Ramesh', 'Yavat']) {
    expect(await stored()).not.toContain(trace);
  }
  expect((await farmer.client.get('/me')).status).toBe(401);
});
