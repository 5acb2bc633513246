import { readdirSync } from 'node:fs';
import { readFile, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { book, ok, openMarket, PDF, read } from '../../test/market';
import { startTestServer } from '../../test/server';
import { temporaryFolder } from '../../test/services';
import { createStorage } from '../../test/storage';
import { Config } from '../config/config';
import { backUp } from './backup';
import { restore } from './restore';

const FIXTURES = join(import.meta.dirname, '../../test/fixtures');
const folder = await temporaryFolder();
afterAll(() => rm(folder, { recursive: true }));
const market = openMarket();

const linesOf = async (file) =>
  gunzipSync(await readFile(file))
    .toString()
    .split('\n')
    .sort();

async function emptyStorage() {
  const storage = await createStorage();
  onTestFinished(storage.remove);
  return storage;
}

async function serverOn(storage) {
  const server = await startTestServer({ storage, clock: market.server.clock });
  onTestFinished(server.close);
  return server;
}

it('restores every row of a running service, or none', async () => {
  const note = 'tab\tline\n"quote" \\ \u2028 शेत 🌾';
  const { farmer, job } = await market.jobAfter(['accept'], { note });
  const source = new Config(market.server.storage.env);
  const [file, cut, copy] = ['whole', 'cut', 'copy'].map((name) => join(folder, name));
  await backUp(source, file);
  expect((await stat(file)).mode & 0o777).toBe(0o600);
  await expect(backUp(source, file)).rejects.toThrow('already exists');

  const storage = await emptyStorage();
  const target = new Config(storage.env);
  await writeFile(cut, (await readFile(file)).subarray(0, -20));
  await expect(restore(target, cut)).rejects.toThrow('not a whole backup');
  await expect(restore(target, import.meta.filename)).rejects.toThrow('not a whole backup');
  await restore(target, file);
  await expect(restore(target, file)).rejects.toThrow('not empty');
  await backUp(target, copy);
  expect(await linesOf(copy)).toEqual(await linesOf(file));

  const restored = (await serverOn(storage)).withToken(farmer.token);
  expect(await read(restored, job)).toEqual(await read(farmer, job));
  expect((await book(restored)).status).toBe(201);
});

it("opens each release's stored database", async () => {
  const samples = readdirSync(FIXTURES).filter((name) => name.endsWith('.backup'));
  expect(samples).not.toEqual([]);
  for (const name of samples) {
    const storage = await emptyStorage();
    await restore(new Config(storage.env), join(FIXTURES, name));
    const verifier = await (await serverOn(storage)).signIn('verifier');
    const done = (await ok(verifier.get('/bookings'))).find(({ status }) => status === 'completed');
    expect(done).toMatchObject({
      total: 2000,
      paymentMethod: 'upi',
      rating: { stars: 4, comment: 'अच्छा काम' },
    });
    expect((await verifier.get(`/drivers/${done.driverId}/licence`)).bytes).toEqual(PDF);
  }
});
