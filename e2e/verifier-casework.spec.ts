import { expect, SAMPLE_PLACE, test } from './support';

const button = (scope, name) => scope.getByRole('button', { name, exact: true });
const profileOf = async (driver) => (await driver.api('GET /me')).driver;

async function confirmWithReason(page, action, reason) {
  await page.getByLabel('Reason').fill(reason);
  await button(page.getByRole('dialog'), action).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function jobAtTheField(server) {
  await server.addRates();
  const farmer = await server.addFarmer();
  const driver = await server.addDriver({ at: SAMPLE_PLACE });
  const { id } = await server.book(farmer);
  await driver.api(`POST /bookings/${id}/accept`);
  await driver.api(`POST /bookings/${id}/arrive`);
  return { farmer, driver, id };
}

test('one driver is approved from a photo, and another rejected from a PDF', async ({
  server,
  open,
}) => {
  const first = await server.addDriver({ name: 'First Driver', approved: false });
  const second = await server.addUser('driver');
  const pdf = '%PDF-1.4\n%%EOF\n';
  const form = new FormData();
  const details = { name: 'Second Driver', village: 'Yavat', machineTypes: 'jcb' };
  const numbers = { vehicleReg: 'MH 12 CD 1234', licenceNo: 'unknown' };
  for (const [name, value] of Object.entries({ ...details, ...numbers })) form.set(name, value);
  form.set('licence', new Blob([pdf], { type: 'application/pdf' }), 'licence.pdf');
  await second.api('POST /drivers/me', form);

  const page = await open(server.verifier, { path: '/verifier/drivers' });
  await page.getByText('First Driver').click();
  await expect(page.getByRole('img', { name: 'Licence photo' })).toHaveJSProperty(
    'naturalWidth',
    1,
  );
  await button(page, 'Approve').click();
  await expect(page.getByText('First Driver')).toHaveCount(0);
  expect(await profileOf(first)).toMatchObject({ verifyStatus: 'approved' });

  await page.getByText('Second Driver').click();
  await expect(page.getByRole('dialog')).toContainText('Unusual licence number');
  const viewer = page.waitForEvent('popup');
  await button(page, 'Open licence PDF').click();
  await (await viewer).close();
  await button(page, 'Reject').click();
  await button(page, 'Reject').click();
  await expect(page.getByText('Give a reason.')).toBeVisible();
  await confirmWithReason(page, 'Reject', 'The file is empty');
  await expect(page.getByText('No drivers here')).toBeVisible();
  expect(await profileOf(second)).toMatchObject({
    verifyStatus: 'rejected',
    rejectReason: 'The file is empty',
  });
});

test('a stuck job is closed with a reason', async ({ server, open }) => {
  const { farmer, driver, id } = await jobAtTheField(server);
  await driver.api(`POST /bookings/${id}/report`, { kind: 'problem', note: 'The axle broke' });

  const page = await open(server.verifier, { path: '/verifier/reports' });
  await expect(page.getByText('The axle broke')).toBeVisible();
  await button(page, 'Close job').click();
  await confirmWithReason(page, 'Close job', 'Breakdown');
  await expect(button(page, 'Close job')).toHaveCount(0);
  expect(await farmer.api(`GET /bookings/${id}`)).toMatchObject({
    status: 'cancelled',
    cancelReason: 'Breakdown',
  });
});

test('a driver who asked for more money loses approval', async ({ server, open }) => {
  const { farmer, driver, id } = await jobAtTheField(server);
  await farmer.api(`POST /bookings/${id}/report`, { kind: 'asked_more_money' });

  const page = await open(server.verifier, { path: '/verifier/reports' });
  await button(page, 'By driver').click();
  await expect(page.getByText('Asked for more money: 1 of 1 jobs')).toBeVisible();
  await button(page, 'Withdraw approval').click();
  await confirmWithReason(page, 'Withdraw approval', 'Asked for more than the fixed price');
  expect(await profileOf(driver)).toMatchObject({ verifyStatus: 'rejected', online: false });
});

test('a deletion request shows its due date, and is erased', async ({ server, open }) => {
  const page = await open(server.verifier, { path: '/verifier/deletions' });
  await expect(page.getByText('No deletion requests')).toBeVisible();
  const farmer = await server.addFarmer();
  await farmer.api('POST /me/deletion');
  await page.getByRole('tab', { name: 'Rates' }).click();
  await page.getByRole('tab', { name: 'Deletions' }).click();

  await expect(page.getByText('Due 3 Jul 2030')).toBeVisible();
  await button(page, 'Erase').click();
  await button(page.getByRole('dialog'), 'Erase').click();
  await expect(page.getByText('No deletion requests')).toBeVisible();
  expect((await farmer.client.get('/me')).status).toBe(401);
});
