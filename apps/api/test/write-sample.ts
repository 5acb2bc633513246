// `pnpm db:sample` stores a small database at the current version. Keep each release's file.
import { join } from 'node:path';
import { it } from 'vitest';
import { backUp } from '../src/backup/backup';
import { Config } from '../src/config/config';
import { knownVersions } from '../src/db/migrate';
import { book, kmAway, ok, openMarket, step } from './market';

const market = openMarket();

it('writes the sample', async () => {
  const { farmer, driver, job } = await market.jobAfter(['accept', 'arrive', 'start']);
  await ok(driver.post('/drivers/me/ping', { bookingId: job.id, ...kmAway(0) }));
  await ok(step(driver, job, 'complete', { paymentMethod: 'upi' }));
  await ok(farmer.post('/ratings', { bookingId: job.id, stars: 4, comment: 'अच्छा काम' }));
  await ok(step(farmer, job, 'report', { kind: 'asked_more_money' }));
  await ok(book(farmer));

  const name = `database-${(await knownVersions()).at(-1)}.backup`;
  await backUp(new Config(market.server.storage.env), join(import.meta.dirname, 'fixtures', name));
});
