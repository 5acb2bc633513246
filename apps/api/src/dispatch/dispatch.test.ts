import { DEFAULT_REGION, SAMPLE_PLACE, squareField } from '@farm/fake-api';
import { DURATIONS, metresBetween, placeAway, SECOND, toPoint } from '@farm/shared';
import { describe, expect, test } from 'vitest';
import { book, kmAway, ok, read, refused, requestIds, step, openMarket } from '../../test/market';
import { writeBentRoad } from '../../test/road-network';
import { importRoads } from '../roads/import-roads';

const market = openMarket();

const outcomes = (replies) => replies.map(({ status, body }) => body.code ?? status).sort();

describe('matching', () => {
  test('asks only approved, online drivers with the machine, within 15 km and seen within 2 minutes', async () => {
    const stale = await market.driver();
    await market.server.advance(2 * SECOND);
    const barelyFresh = await market.driver();
    await market.server.advance(119 * SECOND);
    const drivers = {
      stale,
      barelyFresh,
      barelyNear: await market.driver(14.9),
      tooFar: await market.driver(15.1),
      wrongMachine: await market.driver(5, { machineTypes: 'plough' }),
      pending: await market.applicant(),
      offline: await market.driver(),
    };
    await ok(drivers.offline.post('/drivers/me/online', { online: false }));
    await ok(drivers.offline.post('/drivers/me/ping', kmAway(1)));
    await ok(drivers.pending.post('/drivers/me/ping', kmAway(1)));

    const job = await ok(book(await market.farmer()));
    const asked = [];
    for (const [name, driver] of Object.entries(drivers)) {
      if ((await requestIds(driver)).includes(job.id)) asked.push(name);
      else expect(await step(driver, job, 'accept')).toMatchObject(refused(404, 'not_found'));
    }
    expect(asked).toEqual(['barelyFresh', 'barelyNear']);
  });

  test('offers an open booking, once, to a driver who comes online or into range', async () => {
    const job = await ok(book(await market.farmer()));
    expect(await requestIds(await market.driver())).toEqual([job.id]);

    const traveller = await market.driver(20);
    const socket = await traveller.connect();
    for (const km of [10, 9])
      expect(await socket.emitWithAck('ping', kmAway(km))).toEqual({ ok: true });
    expect(socket.received('request:new')).toMatchObject([{ bookingId: job.id, distanceKm: 10 }]);
  });

  test('never offers a declined booking again', async () => {
    const { driver, job } = await market.jobAfter([]);
    await ok(step(driver, job, 'decline'));
    await ok(driver.post('/drivers/me/ping', kmAway(1)));
    expect(await requestIds(driver)).toEqual([]);
  });

  test('passes over the driver who cancelled, also on a retry of the rebooking', async () => {
    const { farmer, driver, job } = await market.jobAfter(['accept']);
    await ok(step(driver, job, 'cancel', { reason: 'breakdown' }));
    const second = await ok(book(farmer, { replaces: job.id }));
    await market.server.advance(DURATIONS.search);
    await ok(book(farmer, { replaces: second.id }));
    const otherField = await ok(
      book(farmer, { fieldPolygon: squareField(2, placeAway(SAMPLE_PLACE, 0, 500)) }),
    );
    await ok(driver.post('/drivers/me/ping', kmAway(1)));
    expect(await requestIds(driver)).toEqual([otherField.id]);
  });

  test('counts nearby drivers without telling two places in one grid square apart', async () => {
    const driver = await market.driver();
    const countsFrom = async (position) => {
      await ok(driver.post('/drivers/me/ping', position));
      const counts = [];
      for (let lng = 74.36; lng < 74.44; lng += 0.002) {
        counts.push((await ok(driver.get(`/drivers/nearby?lat=18.54&lng=${lng}`))).rotavator);
      }
      return counts;
    };
    const counts = await countsFrom({ lat: 18.532, lng: 74.252 });
    expect(new Set(counts)).toEqual(new Set([1, 0]));
    expect(await countsFrom({ lat: 18.548, lng: 74.268 })).toEqual(counts);
    expect(await ok(driver.get('/drivers/nearby?lat=18.55&lng=74.25'))).toMatchObject({
      trolley: 1,
      jcb: 0,
    });
  });
});

describe('races', () => {
  test('50 simultaneous accepts give one winner and 49 "already taken"', async () => {
    const drivers = await Promise.all(Array.from({ length: 50 }, () => market.driver()));
    const farmer = await market.farmer();
    const job = await ok(book(farmer));
    const replies = await Promise.all(drivers.map((driver) => step(driver, job, 'accept')));
    expect(outcomes(replies)).toEqual([200, ...Array(49).fill('already_taken')]);
    const winner = drivers[replies.findIndex(({ status }) => status === 200)];
    expect(await read(farmer, job)).toMatchObject({ driverId: winner.user.id, version: 2 });
  });

  test('a driver who taps Accept five times wins every time', async () => {
    const { driver, job } = await market.jobAfter([]);
    const replies = await Promise.all(Array.from({ length: 5 }, () => step(driver, job, 'accept')));
    expect(replies.map(({ body }) => body.version)).toEqual(Array(5).fill(2));
  });

  test('a driver who accepts six overlapping jobs at once gets one', async () => {
    const driver = await market.driver();
    const jobs = await Promise.all(
      Array.from({ length: 6 }, async () => ok(book(await market.farmer()))),
    );
    const replies = await Promise.all(jobs.map((job) => step(driver, job, 'accept')));
    expect(outcomes(replies)).toEqual([200, ...Array(5).fill('schedule_conflict')]);
  });

  test('an accept that races a cancel either wins or finds it cancelled', async () => {
    for (let round = 0; round < 10; round += 1) {
      const { farmer, driver, job } = await market.jobAfter([]);
      const replies = await Promise.all([step(driver, job, 'accept'), step(farmer, job, 'cancel')]);
      expect([
        [200, 'booking_cancelled'],
        [200, 'reason_needed'],
      ]).toContainEqual(outcomes(replies));
    }
  });

  test('an accept that races a rejection leaves the driver with no job', async () => {
    for (let round = 0; round < 10; round += 1) {
      const { driver, job } = await market.jobAfter([]);
      await Promise.all([
        step(driver, job, 'accept'),
        ok(
          market.verifier.post(`/verifier/drivers/${driver.user.id}/reject`, { reason: 'Expired' }),
        ),
      ]);
      expect(await ok(driver.get('/bookings?live=true'))).toEqual([]);
    }
  });

  test('six bookings at once leave three searching', async () => {
    const farmer = await market.farmer();
    const replies = await Promise.all(Array.from({ length: 6 }, () => book(farmer)));
    expect(outcomes(replies)).toEqual([201, 201, 201, ...Array(3).fill('too_many_searching')]);
  });
});

describe('the calendar', () => {
  test('a long job spills into the next day, and a cancel frees its time', async () => {
    const long = {
      fieldPolygon: squareField(10),
      expectedTotal: 10_000,
      scheduledFor: market.slot(1, 3),
    };
    const { farmer, driver, job } = await market.jobAfter(['accept'], long);
    const bookAt = (index) => ok(book(farmer, { scheduledFor: market.slot(2, index) }));
    const [morning, noon] = [await bookAt(1), await bookAt(2)];
    expect(await step(driver, morning, 'accept')).toMatchObject(refused(409, 'schedule_conflict'));
    await ok(step(driver, noon, 'accept'));
    await ok(step(farmer, job, 'cancel', { reason: 'weather' }));
    await ok(step(driver, morning, 'accept'));
  });

  test('a reported problem frees it too', async () => {
    const { driver, job } = await market.jobAfter(['accept', 'arrive']);
    const next = await ok(book(await market.farmer()));
    expect(await step(driver, next, 'accept')).toMatchObject(refused(409, 'schedule_conflict'));
    await ok(step(driver, job, 'report', { kind: 'problem' }));
    await ok(step(driver, next, 'accept'));
  });
});

describe('the deadline', () => {
  test('holds between sweeps', async () => {
    const { driver, job } = await market.jobAfter([]);
    market.server.clock.advance(DURATIONS.search);
    expect(await requestIds(driver)).toEqual([]);
    expect(await step(driver, job, 'accept')).toMatchObject(refused(409, 'booking_expired'));
  });

  test('survives a restart, with the booking and its offers', async () => {
    const { farmer, driver, job } = await market.jobAfter([]);
    await market.server.restart();
    const [farmerSocket, driverSocket] = [await farmer.connect(), await driver.connect()];
    await market.server.advance(DURATIONS.search - 1);
    expect(await read(farmer, job)).toEqual(job);
    expect(await requestIds(driver)).toEqual([job.id]);

    await market.server.advance(1);
    await expect
      .poll(() => farmerSocket.received('booking:status'))
      .toEqual([{ bookingId: job.id, status: 'expired', version: 2 }]);
    await expect.poll(() => driverSocket.received('request:gone')).toEqual([{ bookingId: job.id }]);
  });
});

test('price signals count how requests ended', async () => {
  const driver = await market.driver(5, { machineTypes: 'seeder' });
  const seeder = async () => ok(book(await market.farmer(), { machineType: 'seeder' }));
  await ok(step(driver, await seeder(), 'accept'));
  for (let count = 0; count < 2; count += 1) await ok(step(driver, await seeder(), 'decline'));
  for (let count = 0; count < 3; count += 1) await seeder();
  await market.server.advance(DURATIONS.search);
  await seeder();
  expect(
    await ok(market.verifier.get(`/verifier/price-signals?region=${DEFAULT_REGION}`)),
  ).toContainEqual({
    region: DEFAULT_REGION,
    machineType: 'seeder',
    accepted: 1,
    declined: 2,
    expired: 3,
  });
});

test("a trolley's route follows imported roads, and stays direct away from them", async () => {
  const { DATA_DIR } = market.server.storage.env;
  const road = await writeBentRoad(DATA_DIR, SAMPLE_PLACE);
  await importRoads(road.file, DATA_DIR);
  await market.server.restart();
  const trip = (drop, expectedTotal) =>
    market.jobAfter(['accept'], {
      machineType: 'trolley',
      fieldPolygon: null,
      pickup: toPoint(road.start),
      drop: toPoint(drop),
      expectedTotal,
    });

  const offRoad = await trip(placeAway(road.start, 180, 5000), 5000);
  const { farmer, job } = await trip(road.end, 2800);
  await expect
    .poll(async () => (await read(farmer, job)).routeKind, { timeout: 10_000 })
    .toBe('road');
  const { routeLine, total } = await read(farmer, job);
  expect(routeLine.coordinates.some((place) => metresBetween(place, road.bend) < 1)).toBe(true);
  expect(total).toBe(2800);
  expect((await read(offRoad.farmer, offRoad.job)).routeKind).toBe('direct');
});
