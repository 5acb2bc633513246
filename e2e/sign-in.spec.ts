import type { Page } from '@playwright/test';
import { expect, stringsIn, test, type Server } from './support';

const PHONE = '9876543210';

async function signIn(page: Page, server: Server, t = stringsIn('en')) {
  await page.getByLabel(t('account.phone')).fill(PHONE);
  await page.getByRole('button', { name: t('account.sendCode') }).click();
  const field = page.getByLabel(t('account.code', { digits: 6 }));
  await expect(field).toBeVisible();
  await field.fill(server.codeFor(PHONE));
}

test('acceptance check 1: a Hindi phone preselects Hindi, and the next screens are in Hindi', async ({
  server,
  open,
}) => {
  const t = stringsIn('hi');
  const page = await open(null, { language: 'hi' });
  await expect(page.getByRole('radio')).toHaveCount(11);
  await expect(page.getByRole('radio', { name: 'हिन्दी' })).toBeChecked();
  await page.getByRole('button', { name: 'आगे बढ़ें' }).click();

  await signIn(page, server, t);
  await expect(page.getByRole('heading', { name: 'आप कौन हैं?' })).toBeVisible();
  await page.getByLabel(t('account.name')).fill('रमेश');
  await page.getByRole('button', { name: t('common.continue') }).click();
  await expect(page.getByText('रोटावेटर').first()).toBeVisible();

  await page.reload();
  await page.getByRole('tab', { name: 'सेटिंग' }).click();
  await expect(page.getByRole('button', { name: 'मेरी जानकारी मिटाएँ' })).toBeVisible();
  const loaded = await page.evaluate(() =>
    performance.getEntriesByType('resource').map(({ name }) => name),
  );
  expect(loaded.flatMap((url) => /i18n\/generated\/(\w+)\./.exec(url)?.[1] ?? [])).toEqual(['hi']);
});

test('a number is taken as people paste and type it', async ({ open }) => {
  const page = await open(null, { path: '/sign-in' });
  const field = page.getByLabel('Mobile number');
  for (const text of ['+91 98765 43210', '098765-43210', '९८७६५४३२१०', '919876543210']) {
    await field.fill(text);
    await expect(field).toHaveValue('98765 43210');
    await field.clear();
    await field.pressSequentially(text);
    await expect(field).toHaveValue('98765 43210');
    await field.clear();
  }
});

test('a wrong code is refused, and a new one can be asked for after a wait', async ({
  server,
  open,
}) => {
  const page = await open(null, { path: '/sign-in' });
  await page.clock.install();
  await page.getByLabel('Mobile number').fill(PHONE);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByRole('button', { name: /New code in/ })).toBeDisabled();
  const field = page.getByLabel('6-digit code');
  await field.fill(server.codeFor(PHONE) === '000000' ? '111111' : '000000');
  await expect(page.getByText(/That code is wrong/)).toBeVisible();

  await page.clock.fastForward('00:31');
  await page.getByRole('button', { name: 'Send a new code' }).click();
  await expect(page.getByText('We sent a new code.')).toBeVisible();
  await field.fill(server.codeFor(PHONE));
  await page.getByRole('radio', { name: /Driver/ }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page).toHaveURL(/\/onboarding$/);
});

test("a link to another role's screen leads home, or to sign-in", async ({ server, open }) => {
  const farmer = await open(await server.addFarmer(), { path: '/verifier/drivers' });
  await expect(farmer).toHaveURL(/\/farmer$/);
  const stranger = await open(null, { path: '/farmer' });
  await expect(stranger).toHaveURL(/\/language$/);
});

test('a session ended elsewhere returns to sign-in at once', async ({ server, open }) => {
  const farmer = await server.addFarmer();
  const page = await open(farmer);
  await expect(page.getByRole('tab', { name: 'History' })).toBeVisible();
  await farmer.api('POST /auth/sign-out');
  await expect(page.getByLabel('Mobile number')).toBeVisible();
});

test('"offline" and "server unreachable" differ, and both clear by themselves', async ({
  server,
  open,
}) => {
  const page = await open(await server.addFarmer(), { path: '/farmer/settings' });
  await expect(page.getByText('Ramesh Patil')).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText('You are offline')).toBeVisible();
  await page.context().setOffline(false);
  await expect(page.getByText('You are offline')).toBeHidden();

  const strip = page.getByText('Cannot reach the server');
  await server.whileDown(() => expect(strip).toBeVisible());
  await expect(strip).toBeHidden();
});
