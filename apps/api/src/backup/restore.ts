import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { getTableName, sql } from 'drizzle-orm';
import split from 'split2';
import { secrets } from '../auth/secrets.table';
import type { Config } from '../config/config';
import type { Db } from '../db/database';
import { knownVersions, migrate, migrateTo, versionOf } from '../db/migrate';
import { withDatabase } from '../db/open-database';
import { OperatorError } from '../operator-error';
import { tablesOf, withoutForeignKeys, type Table } from './catalogue';
import { header, type Header } from './format';

const BATCH_CHARACTERS = 1_000_000;

function unreadable(file: string, cause: unknown): OperatorError {
  return new OperatorError(`${file} is not a whole backup, and nothing was restored. ${cause}`);
}

async function* linesOf(file: string): AsyncGenerator<string> {
  try {
    yield* pipeline(createReadStream(file), createGunzip(), split(), () => {});
  } catch (error) {
    throw unreadable(file, error);
  }
}

async function readHeader(file: string, line: string): Promise<Header> {
  let parsed: Header;
  try {
    parsed = header.parse(JSON.parse(line));
  } catch {
    throw unreadable(file, 'It has no header.');
  }
  if ((await knownVersions()).includes(parsed.schemaVersion)) return parsed;
  throw new OperatorError(
    `${file} was made by a release that this one does not know. Run the newest.`,
  );
}

/** A service that was started once and never used holds only its key, and counts as empty. */
async function assertEmpty(db: Db, { schemaVersion }: Header): Promise<void> {
  const refusal = new OperatorError(
    'This database is not empty, and nothing was restored. Use a new DATA_DIR or DATABASE_URL.',
  );
  if ((await versionOf(db)) > schemaVersion) throw refusal;
  for (const { name } of await tablesOf(db)) {
    if (name === getTableName(secrets)) continue;
    const { rows } = await db.execute(sql`select 1 from ${sql.identifier(name)} limit 1`);
    if (rows.length > 0) throw refusal;
  }
}

async function insert(tx: Db, { name, columns }: Table, rows: string[]): Promise<void> {
  const table = sql.identifier(name);
  await tx.execute(sql`
    insert into ${table} (${columns}) overriding system value select ${columns}
    from jsonb_populate_recordset(null::${table}, ${`[${rows.join()}]`}::text::jsonb)`);
}

async function loadRows(tx: Db, file: string, lines: AsyncIterable<string>): Promise<void> {
  const tables = new Map((await tablesOf(tx)).map((table) => [table.name, table]));
  let batch: { table: Table; rows: string[]; size: number } | undefined;
  for await (const line of lines) {
    const tab = line.indexOf('\t');
    const table = tables.get(line.slice(0, tab));
    if (!table) throw unreadable(file, 'It has a row for an unknown table.');
    if (batch?.table !== table || batch.size > BATCH_CHARACTERS) {
      if (batch) await insert(tx, batch.table, batch.rows);
      batch = { table, rows: [], size: 0 };
    }
    batch.rows.push(line.slice(tab + 1));
    batch.size += line.length;
  }
  if (batch) await insert(tx, batch.table, batch.rows);
}

/** Loads every row or none into an empty database of either kind, then brings it up to date. */
export async function restore(config: Config, file: string): Promise<void> {
  const lines = linesOf(file);
  const backup = await readHeader(file, (await lines.next()).value ?? '');

  await withDatabase(config, async (database) => {
    await assertEmpty(database.db, backup);
    await migrateTo(database, backup.schemaVersion);
    await database.db.transaction(async (tx) => {
      await tx.delete(secrets);
      await withoutForeignKeys(tx, () => loadRows(tx, file, lines));
      for (const [name, value] of Object.entries(backup.sequences)) {
        await tx.execute(
          sql`select setval(quote_ident(${name})::regclass, ${value}::text::bigint)`,
        );
      }
    });
    await migrate(database);
    await database.db.execute(sql`analyze`);
  });
}
