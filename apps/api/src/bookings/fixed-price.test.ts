import { randomUUID } from 'node:crypto';
import { DEFAULT_REGION, SAMPLE_PLACE, squareField } from '@farm/fake-api';
import {
  MACHINE_TYPES,
  measureSite,
  placeAway,
  priceOf,
  toPoint,
  toPolygon,
  unitOf,
} from '@farm/shared';
import { HttpAdapterHost } from '@nestjs/core';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { book, ok, openMarket, read, refused, step } from '../../test/market';
import { bookings } from './bookings.table';

const market = openMarket();

describe('the database', () => {
  const refusalOf = (query) =>
    query.then(
      () => 'saved',
      (error) => error.cause.message,
    );

  test.each([
    ['total = total + 1', 'price'],
    ['rate_snapshot = 1500, total = 3000', 'price'],
    ['quantity = 3, total = 3000', 'price'],
    ['min_charge = 1', 'price'],
    ["unit = 'hour'", 'price'],
    ["machine_type = 'plough'", 'price'],
    ["region = 'maharashtra/satara'", 'site'],
    ['region = null', 'site'],
    ["field_polygon = '{}'", 'site'],
    ['field_polygon = null', 'site'],
    ["pickup = '{}'", 'site'],
    ['lat = 20', 'site'],
  ])('refuses "set %s"', async (change, part) => {
    const farmer = await market.farmer();
    const job = await ok(book(farmer));
    const update = market.server.db.execute(
      sql`update bookings set ${sql.raw(change)} where id = ${job.id}`,
    );
    expect(await refusalOf(update)).toBe(`The ${part} of a booking is fixed`);
    expect(await read(farmer, job)).toEqual(job);
  });

  test('holds a new total to the formula, half up', async () => {
    const now = new Date();
    const times = { scheduledFor: now, searchEndsAt: now, createdAt: now, updatedAt: now };
    const price = { measured: 1.13, quantity: 1.13, unit: 'acre', rateSnapshot: 650, minCharge: 0 };
    const insert = (total) =>
      refusalOf(
        market.server.db
          .insert(bookings)
          .values({ machineType: 'plough', estimatedMinutes: 15, ...times, ...price, total }),
      );
    expect(await insert(734)).toContain('bookings_total');
    expect(await insert(735)).toBe('saved');
  });
});

describe('booking exactly once', () => {
  /** The server does all its work for the next request, then the connection breaks. */
  function loseNextReply() {
    const http = market.server.get(HttpAdapterHost).httpAdapter.getHttpServer();
    http.prependOnceListener('request', (_request, reply) => {
      reply.end = () => reply.destroy();
    });
  }

  test('a lost reply to Book, a rate change and a restart give the first booking', async () => {
    const [farmer, key] = [await market.farmer(), randomUUID()];
    loseNextReply();
    await expect(book(farmer, {}, key)).rejects.toThrow('closed');
    await market.setRate('rotavator', 1500);
    await market.server.restart();
    const again = await ok(book(farmer, {}, key));
    expect(again.total).toBe(2000);
    expect(await ok(farmer.get('/bookings'))).toEqual([again]);
  });

  test('a lost reply to Accept never tells the winner "already taken"', async () => {
    const { farmer, driver, job } = await market.jobAfter([]);
    loseNextReply();
    await expect(step(driver, job, 'accept')).rejects.toThrow('closed');
    expect(await read(farmer, job)).toMatchObject({ status: 'accepted', version: 2 });
    expect(await ok(step(driver, job, 'accept'))).toMatchObject({
      driverId: driver.user.id,
      version: 2,
    });
  });

  test('ten taps at once make one booking, even as the last search allowed', async () => {
    const [farmer, key] = [await market.farmer(), randomUUID()];
    await ok(book(farmer));
    await ok(book(farmer));
    const jobs = await Promise.all(Array.from({ length: 10 }, () => ok(book(farmer, {}, key))));
    expect(new Set(jobs.map(({ id }) => id)).size).toBe(1);
  });

  test('a key is bound only by a booking, and only for its farmer', async () => {
    const [farmer, other, key] = [await market.farmer(), await market.farmer(), randomUUID()];
    expect(await book(farmer, { expectedTotal: 1 }, key)).toMatchObject(
      refused(409, 'price_changed'),
    );
    const job = await ok(book(farmer, {}, key));
    expect((await ok(book(farmer, { note: null }, key))).id).toBe(job.id);
    expect(await book(farmer, { note: 'Other' }, key)).toMatchObject(refused(409, 'key_reused'));
    expect((await ok(book(other, {}, key))).id).not.toBe(job.id);
  });
});

test('the field decides the district', async () => {
  const farmer = await market.farmer();
  expect(await book(farmer, { region: 'punjab/ludhiana' })).toMatchObject(
    refused(400, 'wrong_region'),
  );
  const atSea = { fieldPolygon: squareField(2, [68, 15]), region: DEFAULT_REGION };
  expect(await book(farmer, atSea)).toMatchObject(refused(400, 'no_service'));
});

test('History pages by id or time, with no gap or repeat', async () => {
  const farmer = await market.farmer();
  const made = [];
  for (let count = 0; count < 5; count += 1) {
    made.unshift(await ok(step(farmer, await ok(book(farmer)), 'cancel')));
    market.server.clock.advance(count % 2);
  }
  const page = (query) => ok(farmer.get(`/bookings?${query}`));
  expect(await page('limit=2')).toEqual(made.slice(0, 2));
  expect(await page(`limit=2&before=${made[1].id}`)).toEqual(made.slice(2, 4));
  expect(await page(`before=${made[2].createdAt}`)).toEqual(made.slice(3));
  expect((await farmer.get('/bookings?before=0000-01-01T00:00:00Z')).status).toBe(400);
  expect(await page('live=true')).toEqual([]);
});

test("the server charges what the app's rules quote, for random sites and rates", async () => {
  const away = (bearing, metres) => placeAway(SAMPLE_PLACE, bearing, metres);
  const sites = fc.record({
    acre: fc
      .array(fc.integer({ min: 5, max: 330 }), { minLength: 3, maxLength: 40 })
      .map((radii) => ({
        fieldPolygon: toPolygon(
          radii.map((metres, index) => away((360 * index) / radii.length, metres)),
        ),
      })),
    km: fc
      .tuple(fc.nat(359), fc.nat(110_000))
      .map((trip) => ({ pickup: toPoint(SAMPLE_PLACE), drop: toPoint(away(...trip)) })),
    hour: fc.nat(13).map((hours) => ({ pickup: toPoint(SAMPLE_PLACE), hours })),
  });
  const tariffs = fc.record({
    pricePerUnit: fc.integer({ min: 1, max: 100_000 }),
    minCharge: fc.nat(100_000),
  });
  const seen = new Set();
  const agrees = fc.asyncProperty(
    fc.constantFrom(...MACHINE_TYPES),
    sites,
    tariffs,
    async (machineType, byUnit, tariff) => {
      const site = { fieldPolygon: null, ...byUnit[unitOf(machineType)] };
      const { measure, problem } = measureSite(machineType, site);
      const price = measure && priceOf(measure, tariff);
      await market.setRate(machineType, tariff.pricePerUnit, tariff.minCharge);
      const { body } = await book(await market.farmer(), {
        machineType,
        ...site,
        expectedTotal: price?.total ?? 0,
      });
      expect(body).toMatchObject(problem ?? { ...price, ...site });
      seen.add(measure?.unit ?? 'refused');
    },
  );
  await fc.assert(agrees, { seed: 5, numRuns: 100 });
  expect(seen).toEqual(new Set(['acre', 'km', 'hour', 'refused']));
}, 180_000);
