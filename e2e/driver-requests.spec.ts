import { placeAway } from '@farm/shared';
import { expect, SAMPLE_PLACE, test } from './support';
import { acceptButton } from './support/driving';

const NEARBY = placeAway(SAMPLE_PLACE, 90, 5000);

test('acceptance check 5: of two drivers who both accept, one is told "already taken"', async ({
  server,
  open,
}) => {
  await server.addRates();
  const farmer = await server.addFarmer();
  const drivers = [await server.addDriver({ at: NEARBY }), await server.addDriver({ at: NEARBY })];
  const pages = await Promise.all(drivers.map((driver) => open(driver, { at: NEARBY })));
  const booking = await server.book(farmer);

  // Both calls are held until both thumbs are down, and then race.
  let release;
  const bothTapped = new Promise((resolve) => (release = resolve));
  for (const page of pages) {
    await page.route('**/accept', (route) => bothTapped.then(() => route.continue()));
    await acceptButton(page).click();
  }
  release();

  const driverId = async () => (await farmer.api(`GET /bookings/${booking.id}`)).driverId;
  await expect.poll(driverId).not.toBeNull();
  const [winner, loser] = (await driverId()) === drivers[0].id ? pages : pages.toReversed();
  await expect(loser.getByText('Already taken. Another driver accepted this job.')).toBeVisible();
  await expect(acceptButton(loser)).toHaveCount(0);
  await expect(winner).toHaveURL(new RegExp(`/job/${booking.id}$`));
  await expect(winner.getByText(/already taken/i)).toHaveCount(0);
});

for (const isSocketUp of [true, false]) {
  test(`a winner whose reply is dropped gets the job, with the socket ${isSocketUp ? 'up' : 'silent'}`, async ({
    server,
    open,
  }) => {
    await server.addRates();
    const farmer = await server.addFarmer();
    const driver = await server.addDriver({ at: NEARBY });
    const booking = await server.book(farmer);
    const page = await open(driver, { at: NEARBY });
    if (!isSocketUp) {
      await page.routeWebSocket(/socket\.io/, () => undefined);
      await page.reload();
    }
    await expect(acceptButton(page)).toBeVisible();
    await page.evaluate(() => {
      new MutationObserver(() => {
        if (/already taken/i.test(document.body.textContent)) sessionStorage.wasTold = 'yes';
      }).observe(document.body, { subtree: true, childList: true, characterData: true });
    });

    const dropReply = async (route) => {
      await driver.api(`POST /bookings/${booking.id}/accept`);
      await route.abort('connectionreset');
    };
    await page.route('**/accept', dropReply, { times: 1 });
    await acceptButton(page).click();

    await expect(page).toHaveURL(new RegExp(`/job/${booking.id}$`));
    expect(await page.evaluate(() => sessionStorage.wasTold)).toBeUndefined();
    expect(await farmer.api('GET /bookings')).toMatchObject([
      { status: 'accepted', driverId: driver.id },
    ]);
  });
}

test('a parked driver stays matched, on little data', async ({ server, open }) => {
  const driver = await server.addDriver();
  const page = await open(driver, { at: NEARBY });
  const frames = [];
  const calls = [];
  page.on('websocket', (socket) => socket.on('framesent', ({ payload }) => frames.push(payload)));
  await page.reload();
  await page.getByRole('switch', { name: 'Online' }).click();
  await expect(page.getByText('No requests yet')).toBeVisible();

  const pings = () => frames.filter((frame) => frame.includes('"ping"'));
  await expect.poll(() => pings().length).toBeGreaterThan(0);
  page.on('request', (request) => calls.push(request.url()));
  await server.advance(10 * 60_000);
  await expect.poll(() => pings().length, { timeout: 40_000 }).toBeGreaterThan(2);

  const nearby = `GET /drivers/nearby?lng=${SAMPLE_PLACE[0]}&lat=${SAMPLE_PLACE[1]}`;
  expect(await (await server.addFarmer()).api(nearby)).toMatchObject({ rotavator: 1 });
  expect(Math.max(...pings().map((frame) => frame.length))).toBeLessThanOrEqual(42);
  expect(calls.filter((url) => !url.includes('/app/'))).toEqual([]);
});

test('without location permission a driver cannot go online, and sees why', async ({
  server,
  open,
}) => {
  const driver = await server.addDriver();
  const page = await open(driver, { at: null });
  await page.getByRole('switch', { name: 'Online' }).click();
  await expect(page.getByText('Allow location')).toBeVisible();
  expect((await driver.api('GET /me')).driver.online).toBe(false);
});
