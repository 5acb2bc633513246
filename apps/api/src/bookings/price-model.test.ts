import { DEFAULT_REGION } from '@farm/fake-api';
import { CANCEL_REASONS, MINUTE, REPORT_KINDS } from '@farm/shared';
import { inArray } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { applicationForm, book, kmAway, ok, openMarket, TWO_ACRES } from '../../test/market';
import { routesOf } from '../../test/routes';
import { bookings } from './bookings.table';

const market = openMarket();

/** Every move that a booking may make, and who may cause it. Written apart from the status table on purpose. */
const MOVES = {
  'searching > accepted': ['driver', 'rival'],
  'searching > cancelled': ['farmer', 'verifier'],
  'searching > expired': ['time'],
  'accepted > arrived': ['driver', 'rival'],
  'accepted > cancelled': ['farmer', 'driver', 'rival', 'verifier'],
  'arrived > in_progress': ['driver', 'rival'],
  'arrived > cancelled': ['verifier'],
  'in_progress > completed': ['driver', 'rival'],
  'in_progress > cancelled': ['verifier'],
};

const STEP = 'POST /bookings/{id}/';
/** Without these, a random walk would seldom get a job far. */
const ONWARD = {
  searching: [['driver', 'accept']],
  accepted: [['driver', 'arrive']],
  arrived: [
    ['driver', 'start'],
    ['farmer', 'report'],
    ['verifier', 'close'],
  ],
  in_progress: [
    ['driver', 'complete'],
    ['farmer', 'report'],
    ['verifier', 'close'],
  ],
};

const amount = fc.integer({ min: 1, max: 5000 });
const bodies = fc.record({
  total: amount,
  amount,
  quantity: amount,
  rateSnapshot: amount,
  pricePerUnit: amount,
  minCharge: amount,
  unit: fc.constant('hour'),
  status: fc.constant('completed'),
  progressPct: fc.nat(100),
  paymentMethod: fc.constantFrom('cash', 'upi'),
  reason: fc.constantFrom(...CANCEL_REASONS.farmer, ...CANCEL_REASONS.driver),
  kind: fc.constantFrom('problem', ...REPORT_KINDS),
  stars: fc.integer({ min: 1, max: 5 }),
  online: fc.boolean(),
});

const priceIn = ({ quantity, unit, rateSnapshot, minCharge, total }) => ({
  quantity,
  unit,
  rateSnapshot,
  minCharge,
  total,
});

async function cast() {
  await market.server.advance(10 * MINUTE);
  const people = {
    farmer: await market.farmer(),
    driver: await market.driver(),
    rival: await market.driver(),
    verifier: await market.server.signIn('verifier'),
  };
  await market.setRate('rotavator', 1000);
  return { people, job: await ok(book(people.farmer)) };
}

function send(person, route, { job, subject, body }) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace('{id}', job.id).replace('{userId}', subject.user.id);
  if (method === 'GET') return person.get(`${path}?region=${DEFAULT_REGION}`);
  if (route === 'POST /drivers/me') return person.post(path, applicationForm(body));
  return person.call(method, path, {
    ...TWO_ACRES,
    ...kmAway(1),
    region: DEFAULT_REGION,
    bookingId: job.id,
    ...body,
  });
}

test('no sequence of calls changes a price or makes a forbidden move', async () => {
  const routes = await routesOf(market.server);
  const names = fc.constantFrom('farmer', 'driver', 'rival', 'verifier');
  const stepRoutes = routes.filter((route) => route.startsWith(STEP));
  const acts = fc.oneof(
    { weight: 8, arbitrary: fc.record({ who: names, route: fc.constantFrom(...routes) }) },
    { weight: 4, arbitrary: fc.record({ who: names, route: fc.constantFrom(...stepRoutes) }) },
    { weight: 5, arbitrary: fc.record({ onward: fc.nat(5) }) },
    { weight: 2, arbitrary: fc.constant({ who: 'verifier', route: 'PUT /rates' }) },
    { weight: 1, arbitrary: fc.constant({ who: 'time' }) },
  );
  const [seenMoves, seenRoutes] = [new Set(), new Set()];

  const walk = fc.asyncProperty(
    fc.array(fc.tuple(acts, fc.constantFrom('farmer', 'driver'), bodies), {
      minLength: 25,
      maxLength: 25,
    }),
    async (turns) => {
      const { people, job } = await cast();
      const model = new Map([[job.id, { price: priceIn(job), status: job.status }]]);
      for (const [act, subject, body] of turns) {
        const choices = ONWARD[model.get(job.id).status] ?? [['farmer', 'confirm-paid']];
        const [onwardWho, onwardStep] = choices[(act.onward ?? 0) % choices.length];
        const { who = onwardWho, route = STEP + onwardStep } = act;

        if (who === 'time') {
          await market.server.advance(10 * MINUTE);
        } else {
          const reply = await send(people[who], route, { job, subject: people[subject], body });
          seenRoutes.add(route);
          expect(reply.status, route).toBeLessThan(500);
          if (route === 'POST /bookings' && reply.status === 201) {
            expect(reply.body.total).toBe(TWO_ACRES.expectedTotal);
            model.set(reply.body.id, { price: priceIn(reply.body), status: 'searching' });
          }
          for (const shown of [reply.body].flat().filter((item) => model.has(item?.id))) {
            expect(priceIn(shown)).toEqual(model.get(shown.id).price);
          }
          if (route === 'POST /auth/sign-out') {
            people[who] = await market.server.signIn(null, { phone: people[who].user.phone });
          }
        }

        for (const row of await market.server.db
          .select()
          .from(bookings)
          .where(inArray(bookings.id, [...model.keys()]))) {
          const known = model.get(row.id);
          expect(priceIn(row)).toEqual(known.price);
          if (row.status === known.status) continue;
          const move = `${known.status} > ${row.status}`;
          expect(MOVES[move], `${move} by ${route}`).toContain(who);
          seenMoves.add(move);
          known.status = row.status;
        }
      }
    },
  );
  await fc.assert(walk, { seed: 5, numRuns: 50, endOnFailure: true });
  expect([...seenMoves].sort()).toEqual(Object.keys(MOVES).sort());
  expect([...seenRoutes].sort()).toEqual(routes);
}, 600_000);
