import { fileURLToPath } from 'node:url';
import { expect, test } from './support';

const PDF = Buffer.from('%PDF-1.4\n1 0 obj<<>>endobj\ntrailer<<>>\n%%EOF\n');
const PHOTO = fileURLToPath(new URL('../apps/mobile/assets/icon.png', import.meta.url));

async function chooseFile(page, file) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (await chooser).setFiles(file);
  await expect(page.getByText('Licence added')).toBeVisible();
}

test('acceptance check 6: a pending driver cannot go online', async ({ server, open }) => {
  const driver = await server.addDriver({ approved: false });
  const page = await open(driver);
  const online = page.getByRole('switch', { name: 'Online' });
  await online.click();
  await expect(page.getByRole('alert').filter({ hasText: /verification pending/i })).toBeVisible();
  await expect(online).not.toBeChecked();
  expect((await driver.api('GET /me')).driver.online).toBe(false);
});

test('a driver registers, is rejected, sends a new licence and goes online', async ({
  server,
  open,
}) => {
  const driver = await server.addUser('driver', 'Suresh Jadhav');
  const page = await open(driver);
  const decide = (verdict, body?) =>
    server.verifier.api(`POST /verifier/drivers/${driver.id}/${verdict}`, body);
  const licenceType = async () =>
    (
      await page.request.get(`/drivers/${driver.id}/licence`, {
        headers: { authorization: `Bearer ${driver.token}` },
      })
    ).headers()['content-type'];
  const send = page.getByRole('button', { name: 'Send for checking' });

  await page.getByLabel('Your village').fill('केडगाव');
  await page.getByRole('checkbox', { name: 'Rotavator' }).click();
  await page.getByLabel('Vehicle number').fill('MH 12 AB 1234');
  await page.getByLabel('Licence number').fill('MH12 20110012345');
  await page.reload();
  await chooseFile(page, { name: 'licence.pdf', mimeType: 'application/pdf', buffer: PDF });
  await send.click();
  await expect(page.getByRole('heading', { name: 'Verification pending' })).toBeVisible();
  expect((await driver.api('GET /me')).driver).toMatchObject({
    village: 'केडगाव',
    machineTypes: ['rotavator'],
  });
  expect(await licenceType()).toBe('application/pdf');

  await decide('reject', { reason: 'The licence cannot be read.' });
  await expect(page.getByText('The licence cannot be read.')).toBeVisible({ timeout: 30_000 });
  await page.getByRole('button', { name: 'Fix and send again' }).click();
  await expect(page.getByLabel('Vehicle number')).toHaveValue('MH 12 AB 1234');
  await chooseFile(page, PHOTO);
  await send.click();
  await expect(page.getByRole('heading', { name: 'Verification pending' })).toBeVisible();
  expect(await licenceType()).toBe('image/jpeg');

  await decide('approve');
  await page.getByRole('switch', { name: 'Online' }).click();
  await expect(page.getByText('No requests yet')).toBeVisible();
});

test('a new licence photo from the camera sends an approved driver back to pending', async ({
  server,
  open,
}) => {
  const page = await open(await server.addDriver(), { path: '/onboarding' });
  await page.context().grantPermissions(['camera']);
  await page.getByRole('button', { name: 'Take a photo' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Take a photo' }).click();
  await expect(page.getByRole('img', { name: 'Licence photo or PDF' })).toBeVisible();
  await page.getByRole('button', { name: 'Send for checking' }).click();
  await expect(page.getByRole('heading', { name: 'Verification pending' })).toBeVisible();
});
