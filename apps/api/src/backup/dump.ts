import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { constants, createGzip } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { rowsOf, type Db } from '../db/database';
import { versionOf } from '../db/migrate';
import { OperatorError } from '../operator-error';
import { tablesOf } from './catalogue';
import { FORMAT, type Header } from './format';

async function headerOf(tx: Db): Promise<Header> {
  const schemaVersion = await versionOf(tx);
  if (schemaVersion === 0) throw new OperatorError('This database has never been used.');
  const sequences = rowsOf<{ name: string; value: string }>(
    await tx.execute(sql`
      select sequencename::text as name, last_value::text as value
      from pg_sequences where schemaname = 'public' and last_value is not null`),
  );
  return {
    format: FORMAT,
    schemaVersion,
    sequences: Object.fromEntries(sequences.map(({ name, value }) => [name, value])),
  };
}

async function* linesOf(tx: Db): AsyncGenerator<string> {
  yield `${JSON.stringify(await headerOf(tx))}\n`;
  for (const { name, columns, holdsFiles } of await tablesOf(tx)) {
    await tx.execute(sql`
      declare backup no scroll cursor for
      select to_jsonb(kept)::text as json from (select ${columns} from ${sql.identifier(name)}) kept`);
    const next = sql.raw(`fetch ${holdsFiles ? 2 : 1000} from backup`);
    for (;;) {
      const rows = rowsOf<{ json: string }>(await tx.execute(next));
      if (rows.length === 0) break;
      yield rows.map(({ json }) => `${name}\t${json}\n`).join('');
    }
    await tx.execute(sql`close backup`);
  }
}

/** Writes every table as it stood at one moment. */
export function dump(db: Db, output: Writable): Promise<void> {
  return db.transaction(
    (tx) => pipeline(linesOf(tx), createGzip({ level: constants.Z_BEST_SPEED }), output),
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
