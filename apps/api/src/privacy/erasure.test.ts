import { createHash } from 'node:crypto';
import { DEFAULT_REGION, squareField } from '@farm/fake-api';
import { DAY, HOUR, SECOND, toPoint } from '@farm/shared';
import { booking } from '@farm/shared/contracts';
import { sql } from 'drizzle-orm';
import { symbols } from 'pino';
import { beforeAll, expect, test, vi } from 'vitest';
import { book, kmAway, ok, openMarket, PDF, read, refused, step } from '../../test/market';
import { COLUMNS } from '../../test/personal-columns';
import { VERIFIER_PHONES } from '../../test/server';
import { Log } from '../log';

const market = openMarket({ env: { LOG_LEVEL: 'debug' } });

let logged = '';
beforeAll(() => {
  const output = market.server.get(Log).logger[symbols.streamSym];
  vi.spyOn(output, 'write').mockImplementation((line) => void (logged += line));
});

const rows = async (query) => (await market.server.db.execute(sql.raw(query))).rows;

async function erase(person) {
  await ok(person.post('/me/deletion'));
  await ok(market.verifier.post(`/verifier/deletions/${person.user.id}/erase`));
}

async function everythingStored() {
  const tables = [];
  for (const table of Object.keys(COLUMNS))
    tables.push(await rows(`select item::text from ${table} item`));
  return JSON.stringify(tables);
}

/** The columns with an erasure rule that hold any value. */
async function filledColumns() {
  const filled = [];
  for (const [table, { erased }] of Object.entries(COLUMNS)) {
    for (const column of erased) {
      const [{ count }] = await rows(`select count("${column}")::int from ${table}`);
      if (count > 0) filled.push(`${table}.${column}`);
    }
  }
  return filled;
}

test('every column either has an erasure rule or is declared not personal', async () => {
  const found = await rows(`
    select table_name || '.' || column_name as name from information_schema.columns
    where table_schema = 'public' and table_name not in ('spatial_ref_sys', 'geometry_columns', 'geography_columns')
  `);
  const declared = Object.entries(COLUMNS).flatMap(([table, { erased, kept }]) =>
    [...erased, ...kept].map((column) => `${table}.${column}`),
  );
  expect(found.map(({ name }) => name).sort()).toEqual(declared.sort());
});

// It comes before any test that adds people, so that it can end with every personal column empty.
test('erasure leaves nothing of a person in any table or log, and keeps the amounts', async () => {
  const farmer = await market.server.signIn('farmer', { name: 'Planted farmer' });
  await ok(farmer.post('/auth/otp/request', { phone: farmer.user.phone }));
  const licence = Buffer.concat([PDF, Buffer.from('Planted scan')]);
  const driver = await market.driver(5, {
    name: 'Planted driver',
    village: 'Planted home',
    vehicleReg: 'Planted vehicle',
    licenceNo: 'Planted licence',
    licence,
  });
  const place = { village: 'Planted village', note: 'Planted note' };
  const field = squareField(2, [74.251234, 18.551234]);
  const job = await ok(book(farmer, { ...place, fieldPolygon: field }, 'Planted key'));
  const pins = { pickup: toPoint([74.252345, 18.552345]), drop: toPoint([74.252345, 18.562345]) };
  const trip = await ok(
    book(farmer, {
      ...place,
      ...pins,
      machineType: 'trolley',
      fieldPolygon: null,
      expectedTotal: 1100,
      replaces: job.id,
    }),
  );
  await ok(step(driver, trip, 'accept'));
  await ok(step(driver, trip, 'cancel', { reason: 'Planted reason' }));
  await ok(step(driver, job, 'accept'));
  await ok(driver.post('/drivers/me/ping', { bookingId: job.id, lat: 18.553456, lng: 74.253456 }));
  for (const action of ['arrive', 'start', 'complete'])
    await ok(step(driver, job, action, { paymentMethod: 'upi' }));
  await ok(step(farmer, job, 'report', { kind: 'asked_more_money', note: 'Planted complaint' }));
  await ok(farmer.post('/ratings', { bookingId: job.id, stars: 2, comment: 'Planted comment' }));
  await ok(
    market.verifier.post(`/verifier/drivers/${driver.user.id}/reject`, {
      reason: 'Planted rejection',
    }),
  );
  await ok(farmer.post('/me/deletion'));

  const ruled = Object.entries(COLUMNS).flatMap(([table, { erased }]) =>
    erased.map((column) => `${table}.${column}`),
  );
  expect(await filledColumns(), 'Plant a value in each personal column').toEqual(ruled);
  const planted = [
    'Planted',
    'PLANTED',
    licence.toString('hex'),
    createHash('sha256').update(licence).digest('base64url'),
    farmer.user.phone,
    driver.user.phone,
    farmer.user.id,
    driver.user.id,
    String(field.coordinates[0][0][0]),
    '74.252345',
    '18.562345',
    '74.253456',
  ];
  const before = await everythingStored();
  expect(planted.filter((value) => !before.includes(value))).toEqual([]);

  for (const person of [farmer, driver, market.verifier]) await erase(person);
  const after = (await everythingStored()) + logged;
  expect(logged).toContain('/bookings');
  expect([...planted, farmer.token, driver.token].filter((value) => after.includes(value))).toEqual(
    [],
  );
  // Only keyed hashes count towards the hourly limit on sign-in codes, and they go with it.
  await market.server.advance(HOUR);
  expect(await filledColumns()).toEqual([]);

  market.verifier = await market.server.signIn('verifier', { phone: VERIFIER_PHONES[1] });
  expect(booking.parse(await read(market.verifier, job))).toMatchObject({
    quantity: 2,
    rateSnapshot: 1000,
    total: 2000,
    region: null,
  });
  const afresh = await market.server.signIn(null, { phone: farmer.user.phone });
  expect(afresh.user).toMatchObject({ name: null, role: null, deletionRequestedAt: null });
  expect(await ok(afresh.get('/bookings'))).toEqual([]);
});

test('a request blocks new work, is due in 30 days, and is carried out on day 28', async () => {
  const { farmer, driver, job } = await market.jobAfter([]);
  const dueAt = new Date(market.server.clock.now() + 30 * DAY).toISOString();
  for (const person of [farmer, driver]) await ok(person.post('/me/deletion'));
  const blocked = refused(403, 'deletion_requested');
  expect(await book(farmer)).toMatchObject(blocked);
  expect(await step(driver, job, 'accept')).toMatchObject(blocked);
  expect(await driver.post('/drivers/me/online', { online: true })).toMatchObject(blocked);
  expect((await ok(driver.get('/me'))).driver.online).toBe(false);

  await market.server.advance(28 * DAY - SECOND);
  await ok(farmer.post('/me/deletion'));
  expect(await ok(market.verifier.get('/verifier/deletions'))).toMatchObject([
    { dueAt },
    { dueAt },
  ]);
  const [first, ...more] = await ok(market.verifier.get('/verifier/deletions?limit=1'));
  const rest = await ok(market.verifier.get(`/verifier/deletions?before=${first.userId}`));
  expect(more).toEqual([]);
  expect([first, ...rest]).toEqual(await ok(market.verifier.get('/verifier/deletions')));
  await market.server.advance(SECOND);
  expect(await ok(market.verifier.get('/verifier/deletions'))).toEqual([]);
  expect(await farmer.get('/me')).toMatchObject(refused(401, 'signed_out'));
});

test("erasing a farmer cancels their bookings, tells the drivers and closes the farmer's socket", async () => {
  const { farmer, driver, job } = await market.jobAfter(['accept']);
  const open = await ok(book(farmer));
  const [farmerSocket, driverSocket] = [await farmer.connect(), await driver.connect()];
  await erase(farmer);
  await expect
    .poll(() => driverSocket.received('booking:status'))
    .toMatchObject([{ bookingId: job.id, status: 'cancelled' }]);
  await expect.poll(() => driverSocket.received('request:gone')).toEqual([{ bookingId: open.id }]);
  await expect.poll(() => farmerSocket.connected).toBe(false);
  expect(await read(driver, job)).toMatchObject({
    cancelReason: 'account_deleted',
    farmer: null,
    fieldPolygon: null,
    total: 2000,
  });
});

test("erasing a driver at the field keeps the farmer's site, and leaves the job for a verifier to close", async () => {
  const { farmer, driver, job } = await market.jobAfter(['accept', 'arrive']);
  await ok(driver.post('/drivers/me/ping', { bookingId: job.id, ...kmAway(1) }));
  await erase(driver);
  expect(await read(farmer, job)).toMatchObject({
    driverId: null,
    driver: null,
    driverLocation: null,
    hasProblem: true,
    fieldPolygon: job.fieldPolygon,
    region: DEFAULT_REGION,
  });
  expect(await rows('select from pings')).toEqual([]);
  expect(await ok(market.verifier.get('/verifier/reports?kind=problem'))).toMatchObject([
    { bookingId: job.id, driver: null },
  ]);
  await ok(step(market.verifier, job, 'close', { reason: 'The driver left' }));
});
