import { expect, SAMPLE_PLACE, shoot, stringsIn, test } from './support';
import { clearing, mapReady, tapAll, zoomOf } from './support/marking';

const CASES = [
  ['en', 'maharashtra', 'Ralegaon Sidhi', 'Ralegan Siddhi', 'Parner, Ahilyanagar'],
  ['hi', 'maharashtra', 'राळेगण सिद्धी', 'Ralegan Siddhi', 'Parner, Ahilyanagar'],
  ['ta', 'tamil-nadu', 'கேளம்பாக்கம்', 'Kelambakkam', 'Chengalpattu'],
] as const;

for (const [language, state, typed, village, area] of CASES) {
  test(`with location denied, a farmer finds a village in ${language}`, async ({
    server,
    open,
  }) => {
    const t = stringsIn(language);
    const page = await open(await server.addFarmer(), { path: '/farmer', language, at: null });
    await page.getByRole('button', { name: t('home.chooseVillage') }).click();
    await expect(page.getByRole('heading', { name: t('villages.whichState') })).toBeVisible();
    await shoot(page, 'village-state');

    await page.getByRole('button', { name: t(`villages.states.${state}`) }).click();
    await expect(page.getByText(t('villages.typeName'))).toBeVisible();
    await shoot(page, 'village-start');

    const name = page.getByRole('textbox', { name: t('villages.name') });
    await name.fill('xqzxqzxqz');
    await expect(page.getByText(t('villages.notFound'))).toBeVisible();
    await shoot(page, 'village-none');

    await name.fill(typed);
    const result = page.getByRole('button', { name: village }).filter({ hasText: area }).first();
    await expect(result).toBeVisible();
    await shoot(page, 'village-found');
    await result.click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(page.getByRole('button', { name: village })).toBeVisible();
  });
}

test('a roughly placed village says so and opens far out, unless the phone is near it', async ({
  server,
  open,
}) => {
  const page = await open(await server.addFarmer(), { path: '/mark', at: null });
  await page.getByRole('button', { name: 'Search village' }).click();
  await page.getByText('Maharashtra').click();
  await page.getByRole('textbox').fill('Ralegan Siddhi');
  await page.getByRole('button', { name: /^Ralegan Siddhi/ }).click();
  const doubt = page.getByText(/^Ralegan Siddhi is somewhere around here/);
  await expect(doubt).toBeVisible();
  for (const zoom of [10, 13]) {
    await expect.poll(() => zoomOf(page)).toBe(zoom);
    await tapAll(page, [await clearing(page)]);
  }
  await expect(page.getByText('Tap each corner of your field.')).toBeVisible();
  await expect(doubt).toBeHidden();

  await page.reload();
  await expect(doubt).toBeVisible();
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ longitude: 74.415, latitude: 18.9154 });
  await page.reload();
  await expect.poll(() => zoomOf(page)).toBe(17);
});

test('Field Marker reads under 1 MB of places, and its search goes on offline', async ({
  server,
  open,
}) => {
  const t = stringsIn('en');
  await server.addRates();
  const page = await open(await server.addFarmer(), { path: '/farmer', at: SAMPLE_PLACE });
  await page
    .getByRole('button', { name: t('machines.rotavator') })
    .first()
    .click();
  await mapReady(page);
  const bytesRead = () =>
    page.evaluate(() =>
      performance
        .getEntriesByType('resource')
        .filter(({ name }) => /\/(contents|tile_\d+|names_\w*)\./.test(name))
        .reduce((sum, entry) => sum + entry.decodedBodySize, 0),
    );
  await expect.poll(bytesRead).toBeGreaterThan(0);
  expect(await bytesRead()).toBeLessThan(1_000_000);

  await page.getByRole('button', { name: t('marker.search') }).click();
  const results = page.getByRole('dialog').getByRole('button', { name: / km$/ });
  await expect(results.first()).toBeVisible();
  await shoot(page, 'village-nearby');
  const name = page.getByRole('textbox', { name: t('villages.name') });
  await name.fill('Koregav');
  await expect(results.first()).toContainText('Koregaon');
  await shoot(page, 'village-namesakes');

  await page.context().setOffline(true);
  await name.fill('Shikrapoor');
  await expect(results.first()).toContainText('Shikrapur');
});
