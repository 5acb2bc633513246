import type { Config } from '../config/config';
import type { Database } from './database';

/** Opens and migrates it. Only the driver in use is loaded. */
export async function openDatabase({ databaseUrl, dataDir }: Config): Promise<Database> {
  return databaseUrl
    ? (await import('./postgres')).PostgresDatabase.open(databaseUrl)
    : (await import('./embedded')).EmbeddedDatabase.open(dataDir);
}
