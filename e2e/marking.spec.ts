import { placeAway } from '@farm/shared';
import type { Page } from '@playwright/test';
import { expect, LICENCE_PHOTO, SAMPLE_PLACE, test as base } from './support';
import {
  clearing,
  drawField,
  drawn,
  mapReady,
  nextButton,
  placePin,
  placePins,
  placesAt,
  rectangle,
  tapAll,
  zoomOf,
} from './support/marking';

const test = base.extend<{ mark: (machineType: string, options?: object) => Promise<Page> }>({
  mark: async ({ server, open }, provide) => {
    await server.addRates();
    await provide(async (machineType, options) => {
      const page = await open(await server.addFarmer(), options);
      await page.getByTestId(`machine-${machineType}`).click();
      return page;
    });
  },
});

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const corners = (page: Page) => page.getByRole('button', { name: /^Corner \d+$/ });
const quantity = (page: Page) => page.getByTestId('marked-quantity');

async function middleOf(page: Page, name: string) {
  const { x, y, width, height } = (await button(page, name).boundingBox())!;
  return { x: Math.round(x + width / 2), y: Math.round(y + height / 2) };
}

test('acceptance check 3: a crossing field shows an error and Next stays disabled', async ({
  mark,
}) => {
  const page = await mark('rotavator');
  const [a, b, c, d] = rectangle(await clearing(page), 150);
  await tapAll(page, [a!, b!, d!, c!]);

  await expect(page.getByRole('alert')).toContainText('The edges cross each other');
  await expect(nextButton(page)).toBeDisabled();
  await expect.poll(() => drawn(page)).toContain('fault');
  expect(await drawn(page)).not.toContain('field');
  await expect.poll(() => middleOf(page, 'Corner 3')).toEqual(d);

  await button(page, 'Fix the order').click();
  await expect(nextButton(page)).toHaveText(/^Next · ₹/);
  await expect.poll(() => drawn(page)).toContain('field');
  expect(await drawn(page)).not.toContain('fault');
  await button(page, 'Undo').click();
  await expect(nextButton(page)).toBeDisabled();
});

test('acceptance check 12: with location denied, village search works and the map pans', async ({
  mark,
}) => {
  const page = await mark('rotavator', { at: null });
  await expect(page.getByText('Find your village first.')).toBeVisible();
  await button(page, 'Show where I am').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Search village' }).click();
  await page.getByText('Maharashtra').click();
  await page.getByRole('textbox', { name: 'Village name' }).fill('यवत');
  await page
    .getByRole('button', { name: /^Yavat/ })
    .first()
    .click();

  const middle = await clearing(page);
  expect(await zoomOf(page)).toBe(17);
  await expect(page.getByRole('status').getByText('Yavat, Pune')).toBeVisible();
  await expect(page.getByTestId('map-canvas').getByText('Yavat')).toBeVisible();
  await expect(page.getByTestId('map-scale')).toHaveText('50 m');
  expect(await drawn(page)).toEqual(['grid']);

  const [before] = await placesAt(page, [middle]);
  await page.mouse.move(middle.x, middle.y);
  await page.mouse.down();
  await page.mouse.move(middle.x - 90, middle.y, { steps: 5 });
  await page.mouse.up();
  await mapReady(page);
  const [after] = await placesAt(page, [middle]);
  expect(after![0]).toBeGreaterThan(before![0]);
  await expect(corners(page)).toHaveCount(0);

  await drawField(page, { acres: 2 });
  await expect(nextButton(page)).toHaveText('Next · ₹2,600');
});

test('corners are dragged, moved, inserted, deleted, cleared and brought back', async ({
  mark,
}) => {
  const page = await mark('rotavator');
  await drawField(page, { acres: 2 });
  await expect(quantity(page)).toHaveText('2.0 acres');
  await expect(page.getByText('80 guntha')).toBeVisible();
  await expect(page.getByText(/^(8|9)\d m$/)).toHaveCount(4);
  const [first, third] = [await middleOf(page, 'Corner 1'), await middleOf(page, 'Corner 3')];
  const inside = { x: third.x - 30, y: third.y + 40 };

  await page.mouse.move(third.x, third.y);
  await page.mouse.down();
  await page.mouse.move(inside.x, inside.y, { steps: 8 });
  await expect(quantity(page)).toHaveText(/^1\.\d+ acres$/);
  await page.mouse.up();
  await expect.poll(() => middleOf(page, 'Corner 3')).toEqual(inside);
  await expect.poll(() => middleOf(page, 'Corner 1')).toEqual(first);
  await button(page, 'Undo').click();
  await expect(quantity(page)).toHaveText('2.0 acres');

  await button(page, 'Corner 3').click();
  await tapAll(page, [inside]);
  await expect(quantity(page)).toHaveText(/^1\.\d+ acres$/);
  await expect.poll(() => middleOf(page, 'Corner 3')).toEqual(inside);
  await button(page, 'Undo').click();

  await button(page, 'Corner 2').click();
  await button(page, 'Add a corner on this side').first().click();
  await expect(corners(page)).toHaveCount(5);
  await button(page, 'Delete').click();
  await expect(corners(page)).toHaveCount(4);

  await button(page, 'Clear all').click();
  await expect.poll(() => drawn(page)).toEqual(['grid']);
  await button(page, 'Undo').click();
  await expect(nextButton(page)).toHaveText('Next · ₹2,600');

  await page.reload();
  await expect(corners(page)).toHaveCount(4);
  await expect(nextButton(page)).toHaveText('Next · ₹2,600');
});

test('a field that is too small or too large says its size and the limit', async ({ mark }) => {
  const page = await mark('plough');
  for (const zoom of [16, 15, 14]) {
    await mapReady(page);
    await button(page, 'Zoom out').click();
    await expect.poll(() => zoomOf(page)).toBe(zoom);
  }
  await tapAll(page, rectangle(await clearing(page), 150));
  await expect(page.getByRole('alert')).toHaveText(/11\d[.\d]* acres.*50 acres/);
  await button(page, 'Clear all').click();
  await drawField(page, { acres: 0.09 });
  await expect(page.getByRole('alert')).toHaveText(/0\.09 acre.*0\.1 acre/);
  await expect(nextButton(page)).toBeDisabled();
});

test('a trolley has two pins, which can be swapped', async ({ mark }) => {
  const page = await mark('trolley');
  await placePins(page, { km: 12 });
  await expect(quantity(page)).toHaveText('12.0 km');
  await expect(page.getByText('Straight line')).toBeVisible();
  await expect(nextButton(page)).toHaveText('Next · ₹720');
  await expect.poll(() => drawn(page)).toContain('dashed');

  const drop = await middleOf(page, 'Drop');
  await button(page, 'Swap pickup and drop').click();
  await expect.poll(() => middleOf(page, 'Pickup')).toEqual(drop);
  await expect(quantity(page)).toHaveText('12.0 km');
});

test('a JCB has one pin and 1 to 12 hours', async ({ mark }) => {
  const page = await mark('jcb');
  await placePin(page);
  await button(page, 'Fewer hours').click();
  await expect(button(page, 'Fewer hours')).toBeDisabled();
  await expect(nextButton(page)).toHaveText('Next · ₹2,500');
  await button(page, 'More hours').click({ clickCount: 11 });
  await expect(quantity(page)).toHaveText('12 hours');
  await expect(button(page, 'More hours')).toBeDisabled();
  await expect(nextButton(page)).toHaveText('Next · ₹15,600');
});

test('a farmer walks the corners, and a poor fix is waited out', async ({ mark }) => {
  const page = await mark('rotavator');
  await mapReady(page);
  const standAt = (bearing: number, accuracy: number) => {
    const [longitude, latitude] = placeAway(SAMPLE_PLACE, bearing, 63.62);
    return page.context().setGeolocation({ longitude, latitude, accuracy });
  };

  await standAt(20, 60);
  await button(page, 'Mark where I stand').click();
  await expect(page.getByText('GPS may be 60 m off')).toBeVisible();
  await expect(corners(page)).toHaveCount(0);
  await expect(button(page, 'Use anyway')).toBeHidden();
  await standAt(45, 4);
  await expect(corners(page)).toHaveCount(1);

  await button(page, 'Mark where I stand').click();
  await expect(page.getByText('A corner is already here')).toBeVisible();

  for (const [index, bearing] of [135, 225].entries()) {
    await standAt(bearing, 4);
    await button(page, 'Mark where I stand').click();
    await expect(corners(page)).toHaveCount(index + 2);
  }
  await standAt(315, 20);
  await button(page, 'Mark where I stand').click();
  await button(page, 'Use anyway').click();
  await expect(quantity(page)).toHaveText('2.0 acres');
});

test.describe('with a Mapbox token', () => {
  test.use({ serverEnv: { MAPBOX_TOKEN: 'pk.test' } });

  test('imagery is fetched and credited, and marking works when tiles fail', async ({
    server,
    open,
  }) => {
    await server.addRates();
    const page = await open(await server.addFarmer());
    let hasSignal = true;
    await page.route('https://api.mapbox.com/v4/**', (route) =>
      hasSignal ? route.fulfill({ body: LICENCE_PHOTO, contentType: 'image/png' }) : route.abort(),
    );
    const tile = page.waitForResponse(/mapbox\.satellite\/\d+\/.*access_token=pk\.test/);
    await page.getByTestId('machine-rotavator').click();
    await tile;
    await button(page, 'Map credits').click();
    await expect(page.getByRole('link', { name: '© Mapbox' })).toBeVisible();
    await button(page, 'Map credits').click();

    hasSignal = false;
    await drawField(page, { acres: 1, at: placeAway(SAMPLE_PLACE, 0, 1000) });
    await expect.poll(() => drawn(page)).toEqual(expect.arrayContaining(['grid', 'field']));
    await expect(nextButton(page)).toHaveText('Next · ₹1,300');
  });
});
