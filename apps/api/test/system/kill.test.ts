import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { command, eventually, runServer } from '../command';
import { book, kmAway, ok, step } from '../market';
import { marketOn, embeddedStorage, scratchFolder, startPostgres } from './fixtures';

const KILLS = 20;
const PAIRS = 4;

const STORAGE = {
  'the embedded database': embeddedStorage,
  PostgreSQL: async () => ({
    DATA_DIR: await scratchFolder(),
    DATABASE_URL: (await startPostgres()).url,
  }),
};

const COURSE = ['searching', 'accepted', 'arrived', 'in_progress', 'completed'];

/** A farmer and a driver who do one job after another, and repeat any call that got no answer. */
class Pair {
  jobs = [];
  answers = 0;

  constructor(
    readonly farmer,
    readonly driver,
    readonly run: { isOver: boolean },
  ) {}

  async insist(call, alreadyDone?: string) {
    for (let tries = 0; ; tries++) {
      const reply = await call().catch(() => null);
      if (reply && reply.status !== 429) {
        if (tries === 0 || reply.body.code !== alreadyDone) await ok(reply);
        this.answers++;
        return reply.body;
      }
      await sleep(50);
    }
  }

  /** Whatever was acknowledged is still there, before anything later could hide its loss. */
  async expectKept(job) {
    const kept = await this.insist(() => this.farmer.get(`/bookings/${job.id}`));
    expect(kept.version).toBeGreaterThanOrEqual(job.version);
    expect(COURSE.indexOf(kept.status)).toBeGreaterThanOrEqual(COURSE.indexOf(job.status));
    expect(kept.progressPct).toBeGreaterThanOrEqual(job.progressPct);
  }

  async work() {
    const { farmer, driver } = this;
    while (!this.run.isOver) {
      const key = randomUUID();
      let job = await this.insist(() => book(farmer, {}, key));
      // As a ping would, this offers a booking whose first offers a kill cut off.
      await this.insist(() => driver.post('/drivers/me/online', { online: true, ...kmAway(2) }));
      for (const action of ['accept', 'arrive', 'start', 'progress', 'complete']) {
        await this.expectKept(job);
        job = await this.insist(() =>
          step(driver, job, action, { progressPct: 50, paymentMethod: 'upi' }),
        );
      }
      await this.insist(
        () => farmer.post('/ratings', { bookingId: job.id, stars: 4 }),
        'already_rated',
      );
      this.jobs.push(job.id);
    }
  }

  async expectEachJobOnce() {
    const listed = [];
    for (let before = ''; ; before = `&before=${listed.at(-1).id}`) {
      const page = await this.insist(() => this.farmer.get(`/bookings?limit=100${before}`));
      if (page.length === 0) break;
      listed.push(...page);
    }
    expect(listed.map(({ id }) => id).sort()).toEqual(this.jobs.toSorted());
    for (const job of listed)
      expect(job).toMatchObject({ status: 'completed', rating: { stars: 4 } });
    const me = await this.insist(() => this.driver.get('/me'));
    expect(me.driver).toMatchObject({ ratingCount: this.jobs.length, ratingAvg: 4 });
  }
}

it.each(Object.keys(STORAGE))('loses and doubles nothing through 20 kills, on %s', async (name) => {
  const env = await STORAGE[name]();
  const server = await runServer(env);
  const second = command(['serve'], { ...env, PORT: '0' });
  expect([await second.exited, second.output]).toEqual([1, expect.stringContaining('in use')]);

  const market = await marketOn(server);
  const run = { isOver: false };
  const pairs = [];
  while (pairs.length < PAIRS)
    pairs.push(new Pair(await market.farmer(), await market.driver(), run));
  const answers = () => pairs.reduce((sum, pair) => sum + pair.answers, 0);

  const working = Promise.all(pairs.map((pair) => pair.work()));
  for (const more of fc.sample(fc.integer({ min: 10, max: 60 }), { seed: 8, numRuns: KILLS })) {
    const goal = answers() + more;
    await Promise.race([working, eventually(() => expect(answers()).toBeGreaterThan(goal))]);
    await server.process.stop('SIGKILL');
    await server.start();
  }
  run.isOver = true;
  await working;
  for (const pair of pairs) await pair.expectEachJobOnce();
});
