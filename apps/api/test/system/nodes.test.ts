import { expect, it } from 'vitest';
import { eventually, runServer } from '../command';
import { book, kmAway, ok, PDF, read, refused, step } from '../market';
import { newPhone } from '../server';
import { marketOn, scratchFolder, startPostgres, startRedis } from './fixtures';

/** Two nodes that start, and so migrate, at the same moment. They share no folder. */
async function startCluster() {
  const [postgres, redis] = [await startPostgres(), await startRedis()];
  const node = async () =>
    runServer({
      DATA_DIR: await scratchFolder(),
      DATABASE_URL: postgres.url,
      REDIS_URL: redis.url,
    });
  const [a, b] = await Promise.all([node(), node()]);
  return { postgres, redis, a, b, market: await marketOn(b) };
}

const hears = (socket, name, event) =>
  eventually(() => expect(socket.received(name)).toContainEqual(expect.objectContaining(event)));

it('serves a farmer on one node and drivers on another', async () => {
  const { a, b, market } = await startCluster();
  const farmer = await a.signIn('farmer');
  const drivers = await Promise.all(Array.from({ length: 6 }, () => market.driver()));
  const farmerSocket = await farmer.connect();
  const sockets = await Promise.all(drivers.map((driver) => driver.connect()));

  const job = await ok(book(farmer));
  for (const socket of sockets) await hears(socket, 'request:new', { bookingId: job.id });

  const replies = await Promise.all(
    drivers.map(({ token }, at) => step((at % 2 ? a : b).withToken(token), job, 'accept')),
  );
  expect(replies.filter(({ body }) => body.code === 'already_taken')).toHaveLength(5);
  const won = replies.findIndex(({ status }) => status === 200);
  await hears(farmerSocket, 'booking:status', { status: 'accepted' });

  sockets[won].emit('ping', { bookingId: job.id, ...kmAway(3) });
  await hears(farmerSocket, 'driver:location', kmAway(3));
  for (const action of ['arrive', 'start']) await ok(step(drivers[won], job, action));
  await ok(step(drivers[won], job, 'progress', { progressPct: 40 }));
  await hears(farmerSocket, 'booking:progress', { progressPct: 40 });

  const licence = await a
    .withToken(market.verifier.token)
    .get(`/drivers/${drivers[0].user.id}/licence`);
  expect(licence.bytes).toEqual(PDF);

  await ok(b.withToken(farmer.token).post('/auth/sign-out'));
  await eventually(() => expect(farmerSocket.connected).toBe(false));
  expect(await farmer.get('/me')).toMatchObject(refused(401, 'signed_out'));
});

it('counts codes and requests across nodes', async () => {
  const { a, b } = await startCluster();
  const phone = newPhone();
  const asked = await Promise.all(
    [a, b, a, b, a, b, a, b].map((node) => node.withToken().post('/auth/otp/request', { phone })),
  );
  expect(asked.filter(({ status }) => status === 204)).toHaveLength(5);

  const onA = await a.signIn(null);
  const onB = b.withToken(onA.token);
  let allowed = 0;
  while (allowed < 1200 && (await (allowed % 2 ? onA : onB).get('/me')).status === 200) allowed++;
  // A node hears of the other's requests a moment late.
  expect(allowed).toBeGreaterThanOrEqual(600);
  expect(allowed).toBeLessThan(660);
});

it('outlives Redis stopping and PostgreSQL restarting in the middle of a job', async () => {
  const { postgres, redis, a, b, market } = await startCluster();
  const [farmer, driver] = [await a.signIn('farmer'), await market.driver()];
  const job = await ok(book(farmer));
  for (const action of ['accept', 'arrive', 'start']) await ok(step(driver, job, action));
  const [farmerSocket, driverSocket] = [await farmer.connect(), await driver.connect()];
  const progress = (progressPct) => step(driver, job, 'progress', { progressPct });

  await redis.stop();
  await ok(progress(20));
  expect((await read(farmer, job)).progressPct).toBe(20);

  // More calls than the pool has connections are under way when the database goes.
  const underWay = Promise.all(Array.from({ length: 60 }, () => progress(20)));
  await postgres.stop();
  for (const { status } of await underWay) expect([200, 503]).toContain(status);
  expect(await progress(40)).toMatchObject(refused(503, 'unavailable'));
  expect(await a.withToken().get('/health')).toMatchObject(refused(503, 'unavailable'));
  expect(await driverSocket.emitWithAck('ping', kmAway(1))).toMatchObject({ code: 'unavailable' });

  await postgres.start();
  await eventually(() => ok(progress(40)));
  expect((await eventually(() => read(farmer, job))).progressPct).toBe(40);

  await redis.start();
  await eventually(async () => {
    await driverSocket.emitWithAck('ping', { bookingId: job.id, ...kmAway(2) });
    expect(farmerSocket.received('driver:location')).not.toEqual([]);
  });
  await ok(step(driver, job, 'complete', { paymentMethod: 'upi' }));
  await hears(farmerSocket, 'booking:status', { status: 'completed' });

  await ok(b.withToken(farmer.token).post('/auth/sign-out'));
  await eventually(() => expect(farmerSocket.connected).toBe(false));
  expect([await a.process.stop(), await b.process.stop()]).toEqual([0, 0]);
});
