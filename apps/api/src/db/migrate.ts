import { cp, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { OperatorError } from '../operator-error';
import { PATHS } from '../paths';
import { rowsOf, type Database, type Db, type MigrationSession } from './database';

const JOURNAL = 'meta/_journal.json';

interface Journal {
  entries: { when: number }[];
}

async function readJournal(): Promise<Journal> {
  return JSON.parse(await readFile(join(PATHS.migrations, JOURNAL), 'utf8'));
}

/** Every version that this release knows, the oldest first. */
export async function knownVersions(): Promise<number[]> {
  return (await readJournal()).entries.map(({ when }) => when);
}

/** A database's version is the time stamp of its newest migration, and 0 before the first. */
export async function versionOf(db: Db): Promise<number> {
  const [log] = rowsOf<{ name: string | null }>(
    await db.execute(sql`select to_regclass('drizzle.__drizzle_migrations')::text as name`),
  );
  if (!log?.name) return 0;
  const [newest] = rowsOf<{ version: string | null }>(
    await db.execute(
      sql`select max(created_at)::text as version from drizzle.__drizzle_migrations`,
    ),
  );
  return Number(newest?.version);
}

async function addPostgis(session: MigrationSession): Promise<void> {
  await session.runScript('create extension if not exists postgis').catch((error: Error) => {
    throw new OperatorError(`DATABASE_URL needs the PostGIS extension: ${error.message}`);
  });
}

/** Applies the generated migrations, then the triggers, which Drizzle cannot describe. */
export async function migrate(database: Database): Promise<void> {
  const known = await knownVersions();
  const guards = (await readdir(PATHS.guards)).filter((name) => name.endsWith('.sql')).sort();
  await database.alone(async (session) => {
    if (![0, ...known].includes(await versionOf(database.db))) {
      throw new OperatorError(
        'The database was set up by a release that this one does not know. Run the newest.',
      );
    }
    await addPostgis(session);
    await session.applyMigrations(PATHS.migrations);
    for (const name of guards)
      await session.runScript(await readFile(join(PATHS.guards, name), 'utf8'));
  });
}

/** Stops at an earlier version, so that an earlier release's backup fits the tables. */
export async function migrateTo(database: Database, version: number): Promise<void> {
  const journal = await readJournal();
  const entries = journal.entries.filter(({ when }) => when <= version);
  const folder = await mkdtemp(join(tmpdir(), 'fmr-migrations-'));
  try {
    await cp(PATHS.migrations, folder, { recursive: true });
    await writeFile(join(folder, JOURNAL), JSON.stringify({ ...journal, entries }));
    await database.alone(async (session) => {
      await addPostgis(session);
      await session.applyMigrations(folder);
    });
  } finally {
    await rm(folder, { recursive: true });
  }
}
