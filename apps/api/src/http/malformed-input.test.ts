import { randomUUID } from 'node:crypto';
import { DEFAULT_REGION, SAMPLE_PLACE } from '@farm/fake-api';
import { SECOND, toPoint } from '@farm/shared';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { applicationForm, kmAway, ok, openMarket, TWO_ACRES } from '../../test/market';

const market = openMarket();
const seeded = (numRuns: number) => ({ seed: 8, numRuns, endOnFailure: true });

const AWKWARD = [
  ['', ' ', '\0', 'a\0b', '\ud800', '__proto__', '$t(x)', '{{max}}', "'; --", 'a'.repeat(5000)],
  ['0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59', '2030-02-30T00:00:00Z', randomUUID()],
  [0, -1, 0.5, 2 ** 31, 2 ** 53 - 1, 1e308, 5e-324, null, true, [], {}, [[]], { toString: 1 }],
].flat();
const oddValue = fc.oneof({ weight: 4, arbitrary: fc.constantFrom(...AWKWARD) }, fc.jsonValue());

/** A good value for each name that a route reads, so that one bad value gets past the others. */
const goodValues = (job) => ({
  ...TWO_ACRES,
  ...kmAway(1),
  phone: '9876543210',
  code: '123456',
  name: 'Name',
  language: 'hi',
  online: true,
  region: DEFAULT_REGION,
  from: DEFAULT_REGION,
  to: ['maharashtra/satara'],
  state: 'goa',
  pricePerUnit: 1000,
  minCharge: 0,
  progressPct: 10,
  paymentMethod: 'cash',
  kind: 'problem',
  bookingId: job.id,
  stars: 4,
  reason: 'Reason',
  limit: 5,
});

function inputsOf(operation) {
  const body = operation.requestBody?.content['application/json']?.schema.properties ?? {};
  const query = (operation.parameters ?? []).filter((parameter) => parameter.in === 'query');
  return [...Object.keys(body), ...query.map(({ name }) => name)];
}

function expectNoFault({ status, body }, where) {
  expect(status, `${where} ${JSON.stringify(body)}`).toBeLessThan(500);
  if (status >= 400) expect(body.message, where).toMatch(/\S/);
}

it('answers odd values in every field of every route with no fault', async () => {
  const { farmer, driver, job } = await market.jobAfter(['accept', 'arrive', 'start']);
  const { paths } = await ok(market.server.anonymous.get('/openapi.json'));
  const good = goodValues(job);

  for (const [route, methods] of Object.entries(paths)) {
    // These take nothing, and would end the callers' accounts.
    if (route === '/auth/sign-out' || route === '/me/deletion') continue;
    for (const [method, operation] of Object.entries(methods)) {
      const names = inputsOf(operation);
      const usual = Object.fromEntries(names.map((name) => [name, good[name]]));
      const send = (person, values, id = route.includes('{id}') ? job.id : randomUUID()) => {
        const given = Object.entries(Object(values)).filter(([, value]) => value !== undefined);
        const query = new URLSearchParams(
          given.map(([name, value]) => [
            name,
            typeof value === 'string' ? value : JSON.stringify(value),
          ]),
        );
        const path = route.replace(/\{\w+\}/, id);
        return method === 'get'
          ? person.get(`${path}?${query}`)
          : person.call(method.toUpperCase(), path, JSON.stringify(values), {
              'content-type': 'application/json',
              'idempotency-key': randomUUID(),
            });
      };

      for (const person of [market.verifier, driver, farmer]) {
        if ((await send(person, null)).body.code === 'not_allowed') continue;
        for (const id of route.includes('{') ? ['%00', 'x', '%E0%A4', 'a'.repeat(500)] : []) {
          expectNoFault(await send(person, usual, id), `${method} ${route} ${id}`);
        }
        for (const name of names) {
          market.server.clock.advance(5 * SECOND);
          for (const value of [...AWKWARD, ...fc.sample(fc.jsonValue(), seeded(3))]) {
            const reply = await send(person, { ...usual, [name]: value });
            expectNoFault(
              reply,
              `${method} ${route} ${name}=${JSON.stringify(value)?.slice(0, 40)}`,
            );
            expect(reply.body.code).not.toBe('too_many_requests');
          }
        }
        // Routes with no id in them do the same for whoever is let in.
        if (!route.includes('{')) break;
      }
    }
  }
});

it('answers any geometry with no fault', async () => {
  const farmer = await market.farmer();
  const near = (centre) => fc.integer({ min: -3, max: 3 }).map((steps) => centre + steps / 2000);
  const place = fc.oneof(
    { weight: 12, arbitrary: fc.tuple(near(SAMPLE_PLACE[0]), near(SAMPLE_PLACE[1])) },
    fc.tuple(fc.constantFrom(-180, 0, 180, 5e-324), fc.constantFrom(-90, 0, 90)),
    fc.tuple(fc.double(), fc.double()),
  );
  const site = fc.oneof(
    fc
      .array(place, { maxLength: 7 })
      .map((ring) => ({ fieldPolygon: { type: 'Polygon', coordinates: [[...ring, ring[0]]] } })),
    fc.record({
      machineType: fc.constant('trolley'),
      pickup: place.map(toPoint),
      drop: place.map(toPoint),
    }),
    fc.record({
      machineType: fc.constant('jcb'),
      pickup: place.map(toPoint),
      hours: fc.oneof(fc.nat(13), oddValue),
    }),
  );
  await fc.assert(
    fc.asyncProperty(site, async (changes) => {
      const body = { ...TWO_ACRES, fieldPolygon: null, ...changes };
      expectNoFault(
        await farmer.post('/bookings', body, { 'idempotency-key': randomUUID() }),
        'book',
      );
    }),
    seeded(200),
  );
});

/** The bytes, with a stretch cut out and noise put in its place. */
const damaged = (bytes: Buffer) =>
  fc
    .tuple(fc.nat(bytes.length), fc.nat(bytes.length), fc.uint8Array({ maxLength: 8 }))
    .map(([at, length, noise]) =>
      Buffer.concat([
        bytes.subarray(0, at),
        noise,
        bytes.subarray(at + (length % 3 ? length % 9 : length)),
      ]),
    );

it('answers damaged sheets and uploads with no fault', async () => {
  const form = new Response(applicationForm());
  const sheet =
    'state,district,machine,price per unit,min charge\nGoa,North Goa,jcb,"1,300",2500\n';
  const driver = await market.server.signIn('driver');
  for (const [person, path, type, bytes] of [
    [market.verifier, '/rates/import?dryRun=true', 'text/csv', Buffer.from(sheet)],
    [
      driver,
      '/drivers/me',
      form.headers.get('content-type'),
      Buffer.from(await form.arrayBuffer()),
    ],
  ]) {
    await ok(person.post(path, bytes, { 'content-type': type }));
    for (const other of ['multipart/form-data', 'text/csv', 'application/json', 'a', ';']) {
      expectNoFault(await person.post(path, bytes, { 'content-type': other }), `${path} ${other}`);
    }
    await fc.assert(
      fc.asyncProperty(damaged(bytes), async (body) => {
        expectNoFault(await person.post(path, body, { 'content-type': type }), path);
      }),
      seeded(150),
    );
  }
});

it('acknowledges any socket payload with no fault', async () => {
  const { driver, job } = await market.jobAfter(['accept']);
  const socket = await driver.connect();
  const good = { bookingId: job.id, ...kmAway(1) };
  const payload = fc.oneof(
    oddValue,
    fc.uint8Array(),
    fc
      .tuple(fc.constantFrom(...Object.keys(good)), oddValue)
      .map(([name, value]) => ({ ...good, [name]: value })),
  );
  const events = fc.sample(fc.tuple(fc.constantFrom('join', 'ping'), payload), seeded(150));
  for (const [event, sent] of events) socket.emit(event, sent, sent).emit('error', sent);
  const replies = await Promise.all(
    events.map(([event, sent]) => socket.timeout(30_000).emitWithAck(event, sent)),
  );
  for (const reply of replies) expect([undefined, 'bad_input', 'not_found']).toContain(reply.code);
  expect(await socket.emitWithAck('ping', good)).toEqual({ ok: true });
});
