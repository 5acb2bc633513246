import { DURATIONS, placeAway } from '@farm/shared';
import { expect, SAMPLE_PLACE, test } from './support';
import { drawField, drawn, nextButton } from './support/marking';

const FIVE_KM_AWAY = placeAway(SAMPLE_PLACE, 90, 5000);

const button = (page, name) => page.getByRole('button', { name, exact: true });

/** A booking that a driver has taken through these steps, with the farmer's screen open on it. */
async function follow({ server, open }, machineType, ...actions) {
  await server.addRates();
  const [farmer, driver] = [await server.addFarmer(), await server.addDriver({ at: FIVE_KM_AWAY })];
  const job = await server.book(farmer, machineType);
  const step = (action, body?) => driver.api(`POST /bookings/${job.id}/${action}`, body);
  for (const action of actions) await step(action);
  const page = await open(farmer, { path: `/booking/${job.id}` });
  await expect(page.getByTestId('fixed-price')).toBeVisible();
  return { farmer, driver, job, step, page };
}

test('acceptance check 4: a driver 5 km away accepts, and the farmer sees their marker', async ({
  server,
  open,
}) => {
  await server.addRates();
  const driver = await open(await server.addDriver({ machineTypes: ['rotavator'] }), {
    at: FIVE_KM_AWAY,
  });
  await button(driver, 'Go online').click();
  await expect(driver.getByText('No requests yet')).toBeVisible();

  const farmer = await open(await server.addFarmer());
  await farmer.getByTestId('machine-rotavator').click();
  await drawField(farmer, { acres: 2 });
  await nextButton(farmer).click();
  await farmer.getByTestId('book').click();
  await expect(farmer.getByRole('heading', { name: 'Finding a driver' })).toBeVisible();

  await expect(driver.getByText(/^(4\.9|5(\.[01])?) km away$/)).toBeVisible();
  await button(driver, 'Accept for ₹2,600').click();
  await expect(farmer.getByText('Suresh Jadhav')).toBeVisible();
  await expect(farmer.getByText('Licence verified')).toBeVisible();
  await expect(farmer.getByTestId('driver-marker')).toBeVisible();

  const [longitude, latitude] = placeAway(SAMPLE_PLACE, 90, 1000);
  await driver.context().setGeolocation({ longitude, latitude, accuracy: 5 });
  await expect(farmer.getByText('About 5 min away')).toBeVisible({ timeout: 30_000 });
  await farmer.context().setOffline(true);
  await expect(farmer.getByText(/^Last seen \d+s ago$/)).toBeVisible();
});

test("acceptance check 7: an accepted trolley's route is drawn from pickup to drop", async ({
  server,
  open,
}) => {
  const { page, step } = await follow({ server, open }, 'trolley');
  await step('accept');
  await expect(page.getByText('The dashed line is direct, not the road.')).toBeVisible();
  await expect.poll(() => drawn(page)).toContain('dashed');
});

test("acceptance check 8: the farmer's bar shows a sprayer's 40%", async ({ server, open }) => {
  const { page, driver, job } = await follow(
    { server, open },
    'sprayer',
    'accept',
    'arrive',
    'start',
  );
  const cab = await open(driver, { path: `/job/${job.id}` });
  for (let taps = 0; taps < 4; taps += 1) await button(cab, 'Add 10%').click();
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '40');
  await expect(page.getByText('0.8 of 2.0 acres sprayed')).toBeVisible();
});

test('acceptance check 9: with no driver in ten minutes, the booking expires and offers Retry', async ({
  server,
  open,
}) => {
  const { page, farmer } = await follow({ server, open }, 'rotavator');
  await expect(page.getByRole('timer')).toHaveText(/^(10:00|9:\d\d)$/);
  await server.advance(DURATIONS.search);
  await expect(page.getByText('No driver available')).toBeVisible();
  await button(page, 'Retry for ₹2,600').click();
  await expect(page.getByRole('heading', { name: 'Finding a driver' })).toBeVisible();
  expect(await farmer.api('GET /bookings')).toMatchObject([
    { status: 'searching' },
    { status: 'expired' },
  ]);
});

test('acceptance check 10: UPI is recorded and confirmed, and the job is rated once', async ({
  server,
  open,
}) => {
  const { page, farmer, driver, job } = await follow(
    { server, open },
    'rotavator',
    'accept',
    'arrive',
    'start',
  );
  const cab = await open(driver, { path: `/job/${job.id}` });
  await button(cab, 'Complete the job').click();
  await cab.getByRole('radio', { name: 'UPI' }).click();
  await button(cab, 'I got ₹2,600').click();

  await expect(page.getByText('The driver recorded: UPI')).toBeVisible();
  await button(page, 'I paid ₹2,600').click();
  await page.getByRole('radio', { name: '4 of 5 stars' }).click();
  await button(page, 'Send rating').click();
  await expect(page.getByTestId('machine-rotavator')).toBeVisible();
  expect((await driver.api('GET /me')).driver).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
  await expect(farmer.api('POST /ratings', { bookingId: job.id, stars: 1 })).rejects.toThrow(
    'already_rated',
  );
});

test('a farmer with no signal sees an accept, a cancel and a completion on reconnecting', async ({
  server,
  open,
}) => {
  const { page, farmer, driver, step } = await follow({ server, open }, 'rotavator');
  const unheard = async (happen) => {
    await page.context().setOffline(true);
    await expect(page.getByText('You are offline')).toBeVisible();
    await happen();
    await page.context().setOffline(false);
  };
  await unheard(() => step('accept'));
  await expect(page.getByText('Your driver is coming')).toBeVisible();
  await unheard(() => step('cancel', { reason: 'breakdown' }));
  await expect(page.getByText('Machine broke down')).toBeVisible();

  const other = await server.addDriver({ name: 'Vijay More', at: FIVE_KM_AWAY });
  await button(page, 'Find another driver for ₹2,600').click();
  await expect(page.getByRole('heading', { name: 'Finding a driver' })).toBeVisible();
  const [{ id }] = await farmer.api('GET /bookings');
  await expect(driver.api(`POST /bookings/${id}/accept`)).rejects.toThrow('not_found');
  await unheard(async () => {
    for (const action of ['accept', 'arrive', 'start', 'complete']) {
      await other.api(`POST /bookings/${id}/${action}`, { paymentMethod: 'cash' });
    }
  });
  await expect(page.getByText('The driver recorded: cash')).toBeVisible();
});
