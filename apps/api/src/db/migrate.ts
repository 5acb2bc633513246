import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { OperatorError } from '../operator-error';
import { PATHS } from '../paths';

export interface MigrationTarget {
  /** Runs one or more statements, and gives the last one's rows. */
  run(statements: string): Promise<Record<string, unknown>[]>;
  applyMigrations(config: { migrationsFolder: string }): Promise<void>;
}

const config = { migrationsFolder: PATHS.migrations };

/** The database's version is the time stamp of its newest migration. */
export function schemaVersion(): number {
  return readMigrationFiles(config).at(-1)?.folderMillis ?? 0;
}

/** Applies the generated migrations, then the triggers, which Drizzle cannot describe. */
export async function migrate(target: MigrationTarget): Promise<void> {
  await target.run('create extension if not exists postgis');
  await target.applyMigrations(config);

  const [newest] = await target.run('select max(created_at) from drizzle.__drizzle_migrations');
  if (Number(newest?.max) > schemaVersion()) {
    throw new OperatorError('The database was upgraded by a newer release. Run that release.');
  }

  const guards = (await readdir(PATHS.guards)).filter((name) => name.endsWith('.sql')).sort();
  for (const name of guards) await target.run(await readFile(join(PATHS.guards, name), 'utf8'));
}
