import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { book, kmAway, ok, openMarket, requestIds } from '../../test/market';

const market = openMarket();

it('still matches once the planner knows that drivers and bookings are in different places', async () => {
  const drivers = [await market.driver(2), await market.driver(2), await market.driver(2)];
  const farmer = await market.farmer();
  const jobs = [await ok(book(farmer)), await ok(book(farmer))];
  await market.server.db.execute(sql`analyze bookings, presence`);

  jobs.push(await ok(book(farmer)));
  await ok(drivers[0].post('/drivers/me/online', { online: true, ...kmAway(3) }));
  expect(await requestIds(drivers[0])).toEqual(jobs.map(({ id }) => id).reverse());
  const { lat, lng } = kmAway(500);
  expect((await ok(farmer.get(`/drivers/nearby?lat=${lat}&lng=${lng}`))).rotavator).toBe(0);
});
