import { once } from 'node:events';
import { readdir, stat } from 'node:fs/promises';
import { request } from 'node:https';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { expect, it } from 'vitest';
import { VERSION } from '../../src/version';
import { clientOf } from '../client';
import { command, eventually, runServer } from '../command';
import { book, kmAway, ok, read, step } from '../market';
import { freePort } from '../services';
import { marketOn, embeddedStorage, scratchFolder, startPostgres } from './fixtures';

async function outcome(args: string[], env = {}) {
  const run = command(args, { DATA_DIR: await scratchFolder(), PORT: '0', ...env });
  return { code: await run.exited, output: run.output };
}

const failure = (words: string) => ({ code: 1, output: expect.stringContaining(words) });

it('explains itself, and names what is wrong', async () => {
  expect(await outcome(['--version'])).toEqual({ code: 0, output: `${VERSION}\n` });
  expect(await outcome(['--help'])).toEqual({ code: 0, output: expect.stringContaining('serve') });
  expect(await outcome(['sreve'])).toEqual(failure('Unknown command: sreve'));
  expect(await outcome(['serve', '--fast'])).toEqual(failure('no option --fast'));
  expect(await outcome(['backup'])).toEqual(failure('takes one file'));
  expect(await outcome(['roads', 'missing.pbf'])).toEqual(failure('missing.pbf'));
  expect(await outcome(['serve'], { PORT: 'eighty' })).toEqual(failure('PORT'));
  expect(await outcome(['serve'], { TLS_CERT: 'a', TLS_KEY: 'b' })).toEqual(failure('TLS_CERT'));

  const closed = `127.0.0.1:${await freePort()}`;
  const DATABASE_URL = `postgres://farm:hunter2@${closed}/farm`;
  const unreachable = await outcome(['serve'], { DATABASE_URL });
  expect(unreachable).toEqual(failure('DATABASE_URL'));
  expect(unreachable.output).not.toContain('hunter2');
  expect(await outcome(['serve'], { DATABASE_URL, REDIS_URL: `redis://${closed}` })).toEqual(
    failure('REDIS_URL'),
  );
});

it('keeps its files, logs and metrics private, and finishes a request at SIGTERM', async () => {
  const DATA_DIR = join(await scratchFolder(), 'data');
  const METRICS_PORT = await freePort();
  const server = await runServer({ DATA_DIR, METRICS_PORT, LOG_LEVEL: 'debug' });
  const market = await marketOn(server);
  const { farmer, driver } = await market.jobAfter(['accept']);
  const { lat, lng } = kmAway(1);
  const nearby = await farmer.get(`/drivers/nearby?lat=${lat}&lng=${lng}`);
  const socket = await driver.connect();

  expect((await market.verifier.get('/metrics')).status).toBe(404);
  const metrics = await clientOf({ ...server, url: `https://127.0.0.1:${METRICS_PORT}` }).get(
    '/metrics',
  );
  expect(metrics.body).toContain('route="/bookings/:id/accept",status="200"');
  expect(metrics.body).toContain('sockets_connected 1');

  const slow = request(`${server.url}/me`, {
    method: 'PATCH',
    ca: server.certificate,
    headers: {
      authorization: `Bearer ${farmer.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(slow, 'continue');
  const exited = server.process.stop('SIGTERM');
  await eventually(() => expect(socket.connected).toBe(false));
  const [reply] = await once(slow.end('{"name":"Sent slowly"}'), 'response');
  expect(JSON.parse(await text(reply)).name).toBe('Sent slowly');
  expect(await exited).toBe(0);

  const lines = server.process.output
    .trim()
    .split('\n')
    .filter((line) => !line.startsWith('sign-in code'));
  expect(lines.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({
      requestId: nearby.headers['x-request-id'],
      route: '/drivers/nearby',
    }),
  );
  for (const secret of [
    farmer.user.phone,
    farmer.token,
    'Test driver',
    'Sent slowly',
    String(lat),
  ]) {
    expect(lines.join()).not.toContain(secret);
  }
  for (const name of ['', ...(await readdir(DATA_DIR))]) {
    expect((await stat(join(DATA_DIR, name))).mode & 0o077, name).toBe(0);
  }
});

it('moves a running service from the embedded database to PostgreSQL', async () => {
  const embedded = await embeddedStorage();
  const before = await runServer(embedded);
  const { farmer, driver, job } = await (await marketOn(before)).jobAfter(['accept', 'arrive']);
  const file = join(await scratchFolder(), 'farm.backup');
  expect((await outcome(['backup', file], embedded)).code).toBe(0);

  const postgres = { DATA_DIR: await scratchFolder(), DATABASE_URL: (await startPostgres()).url };
  expect((await outcome(['restore', file], postgres)).code).toBe(0);
  const after = await runServer(postgres);
  const [movedFarmer, movedDriver] = [farmer, driver].map(({ token }) => after.withToken(token));
  expect(await read(movedFarmer, job)).toEqual(await read(farmer, job));
  expect((await ok(step(movedDriver, job, 'start'))).status).toBe('in_progress');
  expect((await book(movedFarmer)).status).toBe(201);
});

it('runs a demo in which a simulated driver finishes a job, even across a kill', async () => {
  const demo = await runServer({ DATA_DIR: await scratchFolder() }, ['demo']);
  const [, phone] = await demo.process.printed(/farmer +(\d{10})/);
  const [, pendingPhone] = await demo.process.printed(/pending driver +(\d{10})/);
  expect((await demo.signIn(null, { phone: pendingPhone })).user.driver.verifyStatus).toBe(
    'pending',
  );

  const farmer = await demo.signIn(null, { phone });
  const job = await ok(book(farmer, { expectedTotal: 2600 }));
  const socket = await farmer.connect();
  await eventually(() => expect(socket.received('driver:location').length).toBeGreaterThan(1));
  const taken = await read(farmer, job);
  expect(taken.driver.name).toMatch(/^Simulated/);
  expect(Date.parse(taken.acceptedAt) - Date.parse(taken.createdAt)).toBeGreaterThanOrEqual(15_000);

  await demo.process.stop('SIGKILL');
  await demo.start();
  const again = await farmer.connect();
  await eventually(() => expect(again.received('booking:status').at(-1)?.status).toBe('completed'));
  expect(await demo.process.stop('SIGINT')).toBe(0);
  expect(demo.process.output).not.toContain('"error"');
});
