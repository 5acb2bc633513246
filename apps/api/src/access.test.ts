import { DEFAULT_REGION } from '@farm/fake-api';
import { expect, test } from 'vitest';
import { applicationForm, book, kmAway, ok, openMarket, step, TWO_ACRES } from '../test/market';
import { routesOf } from '../test/routes';
import { newPhone } from '../test/server';
import { Realtime } from './realtime/realtime';

const market = openMarket();

/** Those who may change the booking come last, so that the others meet it at its stage. */
const CALLERS = ['anonymous', 'stranger', 'loser', 'verifier', 'farmer', 'driver'];

const PUBLIC = (status) => Array(6).fill(status);
const SIGNED_IN = (status) => [401, ...Array(5).fill(status)];
const VERIFIERS = (status) => [401, 403, 403, status, 403, 403];
const DRIVERS = (status) => [401, 403, status, 403, 403, status];
const ITS_DRIVER = [401, 404, 403, 403, 403, 200];

const STAGES = {
  accepted: ['accept'],
  arrived: ['accept', 'arrive'],
  working: ['accept', 'arrive', 'start'],
  completed: ['accept', 'arrive', 'start', 'complete'],
};

const inRegion = `?region=${DEFAULT_REGION}`;
const rate = { region: DEFAULT_REGION, machineType: 'jcb' };
const why = { reason: 'Rain' };

/** The status that each of `CALLERS` gets. `{id}` is the booking, and `{userId}` its driver. */
const ROUTES = {
  'GET /health': { gives: PUBLIC(200) },
  'GET /config': { gives: PUBLIC(200) },
  'POST /auth/otp/request': { gives: PUBLIC(204), body: () => ({ phone: newPhone() }) },
  'POST /auth/otp/verify': { gives: PUBLIC(400), body: { phone: '9111111111', code: '000000' } },
  'POST /auth/sign-out': { gives: SIGNED_IN(204) },
  'GET /me': { gives: SIGNED_IN(200) },
  'PATCH /me': { gives: [401, 200, 200, 403, 200, 409], body: { role: 'farmer' } },
  'POST /me/deletion': { gives: SIGNED_IN(204) },

  'GET /rates': { gives: SIGNED_IN(200), query: inRegion },
  'PUT /rates': { gives: VERIFIERS(200), body: { ...rate, pricePerUnit: 900, minCharge: 0 } },
  'POST /rates/withdraw': { gives: VERIFIERS(204), body: rate },
  'POST /rates/copy': { gives: VERIFIERS(400) },
  'POST /rates/import': { gives: VERIFIERS(400) },
  'GET /rates/export': { gives: VERIFIERS(200) },
  'GET /rates/states': { gives: VERIFIERS(200) },
  'GET /rates/table': { gives: VERIFIERS(200), query: '?state=maharashtra' },
  'GET /rates/history': { gives: VERIFIERS(200), query: `${inRegion}&machineType=jcb` },

  'POST /drivers/me': { gives: DRIVERS(200), body: () => applicationForm() },
  'POST /drivers/me/online': { gives: DRIVERS(200), body: { online: true } },
  'POST /drivers/me/ping': { gives: DRIVERS(204), body: kmAway(1) },
  'GET /drivers/me/requests': { gives: DRIVERS(200) },
  'GET /drivers/nearby': { gives: SIGNED_IN(200), query: '?lat=18.5&lng=74.2' },
  'GET /drivers/{userId}/licence': { gives: [401, 403, 403, 200, 403, 200] },

  'POST /bookings': { gives: [401, 201, 403, 403, 201, 403], body: TWO_ACRES },
  'GET /bookings': { gives: SIGNED_IN(200) },
  'GET /bookings/{id}': { gives: [401, 404, 404, 200, 200, 200] },
  'POST /bookings/{id}/accept': { gives: [401, 404, 409, 403, 403, 200] },
  'POST /bookings/{id}/decline': { gives: [401, 404, 204, 403, 403, 403] },
  'POST /bookings/{id}/set-off': { gives: ITS_DRIVER },
  'POST /bookings/{id}/arrive': { gives: ITS_DRIVER },
  'POST /bookings/{id}/start': { gives: ITS_DRIVER, stage: 'arrived' },
  'POST /bookings/{id}/progress': { gives: ITS_DRIVER, stage: 'working', body: { progressPct: 5 } },
  'POST /bookings/{id}/complete': {
    gives: ITS_DRIVER,
    stage: 'working',
    body: { paymentMethod: 'upi' },
  },
  'POST /bookings/{id}/confirm-paid': { gives: [401, 404, 403, 403, 200, 403], stage: 'completed' },
  'POST /bookings/{id}/cancel': { gives: [401, 404, 403, 403, 200, 409], body: why },
  'POST /bookings/{id}/report': {
    gives: [401, 404, 403, 403, 200, 200],
    stage: 'arrived',
    body: { kind: 'problem' },
  },
  'POST /bookings/{id}/close': {
    gives: [401, 404, 403, 409, 403, 403],
    stage: 'arrived',
    body: why,
  },
  'POST /ratings': {
    gives: [401, 404, 403, 403, 201, 403],
    stage: 'completed',
    body: (job) => ({ bookingId: job.id, stars: 4 }),
  },

  'GET /verifier/drivers': { gives: VERIFIERS(200) },
  'POST /verifier/drivers/{userId}/approve': { gives: VERIFIERS(200) },
  'POST /verifier/drivers/{userId}/reject': { gives: VERIFIERS(200), body: why },
  'GET /verifier/reports': { gives: VERIFIERS(200) },
  'GET /verifier/reported-drivers': { gives: VERIFIERS(200) },
  'GET /verifier/price-signals': { gives: VERIFIERS(200), query: inRegion },
  'GET /verifier/deletions': { gives: VERIFIERS(200) },
  'POST /verifier/deletions/{userId}/erase': { gives: VERIFIERS(404) },
};

/** Who is acknowledged when they send each event. */
const SENT = {
  join: ['verifier', 'farmer', 'driver'],
  ping: ['loser', 'driver'],
};

/** Who hears each event of one job, when everyone has tried to join its room. */
const HEARD = {
  'request:new': ['loser', 'driver'],
  'request:gone': ['loser', 'driver'],
  'booking:status': ['verifier', 'farmer', 'driver'],
  'booking:progress': ['verifier', 'farmer', 'driver'],
  'driver:location': ['verifier', 'farmer'],
};

async function cast() {
  return {
    stranger: await market.farmer(),
    loser: await market.driver(),
    verifier: await market.server.signIn('verifier'),
    farmer: await market.farmer(),
    driver: await market.driver(),
  };
}

async function jobAt(stage, { farmer, driver }) {
  const job = await ok(book(farmer));
  for (const action of STAGES[stage])
    await ok(step(driver, job, action, { paymentMethod: 'cash' }));
  return job;
}

test('every route and every event that clients send has a row', async () => {
  expect(Object.keys(ROUTES).sort()).toEqual(await routesOf(market.server));
  expect(Object.keys(SENT)).toEqual([...market.server.get(Realtime).handlers.keys()].sort());
});

test.each(Object.entries(ROUTES))(
  '%s',
  async (route, { gives, stage = 'accepted', query = '', body }) => {
    const people = { anonymous: market.server.anonymous, ...(await cast()) };
    const job = await jobAt(stage, people);
    const [method, pattern] = route.split(' ');
    const path = pattern.replace('{id}', job.id).replace('{userId}', people.driver.user.id) + query;
    const statuses = [];
    for (const name of CALLERS) {
      const reply = await people[name].call(
        method,
        path,
        typeof body === 'function' ? body(job) : body,
      );
      statuses.push(reply.status);
      if (['anonymous', 'stranger', 'loser'].includes(name)) {
        for (const secret of [job.id, people.farmer.user.phone, people.driver.user.phone]) {
          expect(reply.bytes.toString()).not.toContain(secret);
        }
      }
    }
    expect(statuses).toEqual(gives);
  },
);

test('socket events', async () => {
  await expect(market.server.anonymous.connect()).rejects.toThrow('signed_out');
  const people = await cast();
  const sockets = {};
  const heard = {};
  for (const [name, person] of Object.entries(people)) {
    sockets[name] = await person.connect();
    sockets[name].onAny((event) => (heard[event] ??= new Set()).add(name));
  }
  const job = await jobAt('accepted', people);
  const acknowledged = async (event) => {
    const names = [];
    for (const [name, socket] of Object.entries(sockets)) {
      const position = kmAway(name === 'driver' ? 1 : 2);
      if ((await socket.emitWithAck(event, { bookingId: job.id, ...position })).ok)
        names.push(name);
    }
    return names;
  };
  for (const [event, names] of Object.entries(SENT))
    expect(await acknowledged(event)).toEqual(names);
  for (const action of ['arrive', 'start', 'progress'])
    await ok(step(people.driver, job, action, { progressPct: 5 }));

  // A socket keeps its order, so everything sent before these acknowledgements has arrived.
  await acknowledged('join');
  expect(heard).toEqual(
    Object.fromEntries(Object.entries(HEARD).map(([event, names]) => [event, new Set(names)])),
  );
  expect(sockets.farmer.received('driver:location')).toMatchObject([kmAway(1)]);
});
