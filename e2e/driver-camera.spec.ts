import config from './playwright.config';
import { expect, test } from './support';

const { launchOptions } = config.use;
test.use({
  launchOptions: {
    ...launchOptions,
    args: [...launchOptions.args, '--use-fake-device-for-media-stream'],
  },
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
