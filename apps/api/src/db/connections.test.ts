import { sql } from 'drizzle-orm';
import { afterAll, expect, it } from 'vitest';
import { createStorage } from '../../test/storage';
import { Config } from '../config/config';
import { openDatabase } from './open-database';

const storage = await createStorage();
const database = await openDatabase(new Config(storage.env));
const { db } = database;
afterAll(() => database.close().then(storage.remove));

const divide = async (on, by) => (await on.execute(sql`select 12 / ${by}::int as n`)).rows[0].n;

it('prepares a statement once, however often it runs', async () => {
  await db.transaction(async (tx) => {
    for (const by of [1, 2, 3]) expect(await divide(tx, by)).toBe(12 / by);
    const { rows } = await tx.execute(sql`
      select (generic_plans + custom_plans)::int as runs
      from pg_prepared_statements where statement like 'select 12 /%'`);
    expect(rows).toEqual([{ runs: 3 }]);
  });
});

it('gives each caller its own answer, among failures and rollbacks', async () => {
  const divisors = [1, 0, 2, 0, 0, 3, 4, 0, 6];
  const outcomes = await Promise.all(
    divisors.map((by, n) =>
      (n % 2 ? divide(db, by) : db.transaction((tx) => divide(tx, by))).catch(
        (error) => error.cause.code,
      ),
    ),
  );
  expect(outcomes).toEqual(divisors.map((by) => (by ? 12 / by : '22012')));
});

it('keeps other queries out of an open transaction', async () => {
  await db.execute(sql`create table notes (text text)`);
  let outside;
  const undone = db.transaction(async (tx) => {
    await tx.execute(sql`insert into notes values (${'undone'})`);
    outside = db.execute(sql`insert into notes values (${'kept'})`).execute();
    await divide(tx, 0);
  });
  await expect(undone).rejects.toThrow();
  await outside;
  expect((await db.execute(sql`select text from notes`)).rows).toEqual([{ text: 'kept' }]);
});
