import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { runServer } from '../command';
import { allIndiaRows, CSV, sheetOf } from '../rate-sheets';
import { startTestServer } from '../server';
import { embeddedStorage, startPostgres } from './fixtures';

const STALLING_PRICE = 777;

/** Holds an import at its last state, with nearly all of its rows written, until the kill comes. */
async function stallNearTheEnd(env) {
  const server = await startTestServer({ storage: { env } });
  await server.db.execute(sql`
    create function stall() returns trigger language plpgsql
    as $$ begin perform pg_sleep(20); return new; end $$`);
  await server.db.execute(sql`
    create trigger stall before insert on rates for each row
    when (new.region = 'west-bengal/nadia' and new.machine_type = 'jcb'
      and new.price_per_unit = ${sql.raw(String(STALLING_PRICE))})
    execute function stall()`);
  await server.close();
}

it.each(['PGlite', 'PostgreSQL'])('a kill leaves all of an import or none, on %s', async (name) => {
  const env = await embeddedStorage();
  if (name === 'PostgreSQL') env.DATABASE_URL = (await startPostgres()).url;
  await stallNearTheEnd(env);
  const server = await runServer(env);
  const verifier = await server.signIn('verifier');
  const send = (price, query = '') =>
    verifier.post(`/rates/import${query}`, sheetOf(allIndiaRows(price)), CSV);
  const killAndStart = async () => {
    await server.process.stop('SIGKILL');
    await server.start();
  };
  const countAt = async (price) => (await send(price, '?dryRun=true')).body.unchanged;
  const all = allIndiaRows(900).length;

  expect((await send(900)).body.added).toBe(all);
  await killAndStart();
  expect(await countAt(900)).toBe(all);

  const cutShort = send(STALLING_PRICE).catch(() => 'no reply');
  await sleep(5000);
  await killAndStart();
  expect(await cutShort).toBe('no reply');
  expect(await countAt(900)).toBe(all);

  expect((await send(950)).body.changed).toBe(all);
});
