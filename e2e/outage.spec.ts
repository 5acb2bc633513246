import { startPostgres, startRedis } from '../apps/api/test/services';
import { expect, SAMPLE_PLACE, test as base } from './support';
import { startSeedableServer } from './support/server';

const test = base.extend({
  // Playwright reads a fixture's needs from its first parameter.
  // oxlint-disable-next-line no-empty-pattern
  services: async ({}, provide) => {
    const [postgres, redis] = await Promise.all([startPostgres(), startRedis()]);
    await provide({ postgres, redis });
    await Promise.all([postgres.remove(), redis.remove()]);
  },
  serverEnv: ({ services: { postgres, redis } }, provide) =>
    provide({ DATABASE_URL: postgres.url, REDIS_URL: redis.url, LOG_LEVEL: 'silent' }),
  otherNode: async ({ serverEnv }, provide) => {
    const node = await startSeedableServer(serverEnv);
    await provide(node);
    await node.close();
  },
});

/** Longer than the farmer's slow poll. */
const CATCH_UP = { timeout: 60_000 };

test('both screens catch up after Redis stops and PostgreSQL restarts mid-job', async ({
  services: { postgres, redis },
  server,
  otherNode,
  open,
}) => {
  test.slow();
  await server.addRates();
  const [farmer, driver] = [await server.addFarmer(), await server.addDriver({ at: SAMPLE_PLACE })];
  const { id } = await server.book(farmer, 'sprayer');
  for (const action of ['accept', 'arrive']) await driver.api(`POST /bookings/${id}/${action}`);
  const farmers = await open(farmer, { path: `/booking/${id}` });
  const drivers = await open(driver, { path: `/job/${id}`, node: otherNode });
  const tap = (name) => drivers.getByRole('button', { name }).last().click();
  await expect(farmers.getByTestId('fixed-price')).toHaveText('₹800');

  await redis.stop();
  await tap(/^Start/);
  await expect(farmers.getByText('of 2.0 acres sprayed')).toBeVisible(CATCH_UP);

  await postgres.stop();
  const refused = drivers.waitForResponse(/\/complete$/);
  await tap(/^Complete/);
  await drivers.getByRole('radio', { name: 'UPI' }).click();
  await drivers.getByRole('dialog').getByRole('button', { name: /₹800/ }).click();
  expect((await refused).status()).toBe(503);
  await expect(drivers.getByText(/^Not sent yet/)).toBeVisible();
  await farmers.waitForResponse((reply) => reply.status() === 503, CATCH_UP);
  await expect(farmers.getByTestId('fixed-price')).toHaveText('₹800');

  await postgres.start();
  await redis.start();
  await expect(farmers.getByText('The driver recorded: UPI')).toBeVisible(CATCH_UP);
  await expect(drivers.getByText(/^Not sent yet/)).toBeHidden();
});
