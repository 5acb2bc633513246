import { DAY, DURATIONS, HOUR, SECOND } from '@farm/shared';
import { eq } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { book, kmAway, ok, openMarket, read, step } from '../../test/market';
import { Database } from '../db/database';
import { pings } from './pings.table';

const market = openMarket();

const trailOf = (job) => market.server.db.select().from(pings).where(eq(pings.bookingId, job.id));

/** Gives a check of whether a new ping reaches the farmer, by event and in the booking alike. */
async function watch({ farmer, driver, job }) {
  const socket = await farmer.connect();
  let km = 1;
  return async function seesDriver() {
    const position = kmAway((km += 1));
    await ok(driver.post('/drivers/me/ping', { bookingId: job.id, ...position }));
    await socket.emitWithAck('join', { bookingId: job.id });
    const heard = socket
      .received('driver:location')
      .some(({ bookingId, lng }) => bookingId === job.id && lng === position.lng);
    const { driverLocation } = await read(farmer, job);
    expect(driverLocation?.lng === position.lng).toBe(heard);
    expect((await trailOf(job)).some(({ lng }) => lng === position.lng)).toBe(heard);
    return heard;
  };
}

const advanceTo = (time: number) => market.server.advance(time - market.server.clock.now());

test('the position is live from 2 hours before the slot to 6 hours past the estimate', async () => {
  const scheduledFor = market.slot(2);
  const hired = await market.jobAfter(['accept'], { scheduledFor });
  const seesDriver = await watch(hired);
  const startsAt = Date.parse(scheduledFor);

  await advanceTo(startsAt - 2 * HOUR - SECOND);
  expect(await seesDriver()).toBe(false);
  expect((await read(hired.farmer, hired.job)).driverLocation).toEqual({
    lat: 18.55,
    lng: 74.3,
    isLive: false,
    at: hired.job.acceptedAt,
  });
  await advanceTo(startsAt - 2 * HOUR);
  const beforeNextPing = await read(hired.farmer, hired.job);
  expect(beforeNextPing.driverLocation).toMatchObject({ lng: 74.3, isLive: false });
  expect(await seesDriver()).toBe(true);
  await advanceTo(startsAt + 8 * HOUR - SECOND);
  expect(await seesDriver()).toBe(true);
  await advanceTo(startsAt + 8 * HOUR);
  expect(await seesDriver()).toBe(false);
});

test("setting off shows it early, but never while the driver is at another farmer's job", async () => {
  const hired = await market.jobAfter(['accept', 'set-off'], { scheduledFor: market.slot(2) });
  const seesDriver = await watch(hired);
  const other = await ok(book(await market.farmer()));
  await ok(step(hired.driver, other, 'accept'));
  expect(await seesDriver()).toBe(true);
  for (const [action, isSeen] of [
    ['arrive', false],
    ['start', false],
    ['complete', true],
  ]) {
    await ok(step(hired.driver, other, action, { paymentMethod: 'cash' }));
    expect(await seesDriver()).toBe(isSeen);
  }
});

test.each([
  ['report', { kind: 'problem' }],
  ['complete', { paymentMethod: 'cash' }],
])('tracking goes on while the driver is offline, and stops at "%s"', async (action, body) => {
  const hired = await market.jobAfter(['accept', 'arrive', 'start']);
  const seesDriver = await watch(hired);
  await ok(hired.driver.post('/drivers/me/online', { online: false }));
  expect(await seesDriver()).toBe(true);
  const { lastLng } = (await ok(hired.driver.get('/me'))).driver;
  await ok(step(hired.driver, hired.job, action, body));
  expect(await seesDriver()).toBe(false);
  expect((await ok(hired.driver.get('/me'))).driver.lastLng).toBe(lastLng);
});

test('phone numbers are shared until a day after completion', async () => {
  const { farmer, driver, job } = await market.jobAfter(['accept', 'arrive', 'start', 'complete']);
  const phones = async () => [
    (await read(farmer, job)).driver.phone,
    (await read(driver, job)).farmer.phone,
  ];
  await market.server.advance(DAY - SECOND);
  expect(await phones()).toEqual([driver.user.phone, farmer.user.phone]);
  await market.server.advance(SECOND);
  expect(await phones()).toEqual([null, null]);
});

test('only pings that name the job leave a trail, and it goes after 7 days', async () => {
  const { driver, job } = await market.jobAfter(['accept']);
  await ok(driver.post('/drivers/me/ping', kmAway(1)));
  await ok(driver.post('/drivers/me/ping', { bookingId: job.id, ...kmAway(2) }));
  await market.server.advance(DURATIONS.pingsKept);
  expect(await trailOf(job)).toMatchObject([kmAway(2)]);
  await market.server.advance(SECOND);
  expect(await trailOf(job)).toEqual([]);
});

test('a burst of pings is relayed in order and stored, by far fewer statements', async () => {
  const { farmer, driver, job } = await market.jobAfter(['accept']);
  const [farmerSocket, driverSocket] = [await farmer.connect(), await driver.connect()];
  const path = Array.from({ length: 300 }, (_, index) => kmAway(index / 100));
  const execute = vi.spyOn(market.server.get(Database).db, 'execute');
  await Promise.all(
    path.map((position) => driverSocket.emitWithAck('ping', { bookingId: job.id, ...position })),
  );
  expect(execute.mock.calls.length).toBeGreaterThan(0);
  expect(execute.mock.calls.length).toBeLessThan(path.length / 3);
  execute.mockRestore();

  await expect.poll(() => farmerSocket.received('driver:location')).toMatchObject(path);
  expect(await trailOf(job)).toHaveLength(path.length);
  expect((await read(farmer, job)).driverLocation).toMatchObject(path.at(-1));
});

test('no position that the contract allows can fail the batch it shares', async () => {
  const { driver, job } = await market.jobAfter(['accept']);
  const places = [
    [90, 180],
    [-90, -180],
    [0, 0],
    [Number.MIN_VALUE, -Number.MIN_VALUE],
    [-18.55, -105.75],
  ];
  await ok(book(await market.farmer()));
  for (const [lat, lng] of places) {
    await ok(driver.post('/drivers/me/ping', { bookingId: job.id, lat, lng }));
    await ok(driver.get(`/drivers/nearby?lat=${-lat}&lng=${lng}`));
  }
  expect(await trailOf(job)).toHaveLength(places.length);
});
