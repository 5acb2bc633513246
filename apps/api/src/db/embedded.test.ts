import { fsyncSync } from 'node:fs';
import { sql } from 'drizzle-orm';
import { afterAll, expect, it, vi } from 'vitest';
import { createStorage } from '../../test/storage';
import { Config } from '../config/config';
import { Log } from '../log';
import { migrate } from './migrate';
import { openDatabase } from './open-database';

vi.mock('node:fs', async (original) => {
  const fs = await original();
  return { ...fs, fsyncSync: vi.fn(fs.fsyncSync) };
});

const storage = await createStorage(null);
const database = await openDatabase(new Config(storage.env));
const { db } = database;
afterAll(() => database.close().then(storage.remove));

it('syncs each commit to disk', async () => {
  await db.execute(sql`create table notes (text text unique)`);
  for (const text of ['one', 'two', 'three']) {
    vi.mocked(fsyncSync).mockClear();
    await db.execute(sql`insert into notes values (${text})`);
    expect(fsyncSync).toHaveBeenCalled();
  }
});

it('vacuums, since PGlite has no autovacuum', async () => {
  await database.maintain();
  const { rows } = await db.execute(sql`select reltuples from pg_class where relname = 'notes'`);
  expect(rows).toEqual([{ reltuples: 3 }]);
});

it("logs a failed query without the query's values", async () => {
  const lines = [];
  const log = new Log('error', { write: (line) => lines.push(line) });
  await db
    .execute(sql`select ${'phone 9876543210\n    at home'}::text::uuid`)
    .catch((error) => log.error('failed', error));
  expect(JSON.parse(lines[0]).error.code).toBe('22P02');
  expect(lines[0]).not.toMatch(/9876543210|at home/);
});

it('refuses a database that a later release has upgraded', async () => {
  await migrate(database);
  await db.execute(
    sql`insert into drizzle.__drizzle_migrations (hash, created_at) values ('', 9e12)`,
  );
  await expect(migrate(database)).rejects.toThrow('does not know');
});
