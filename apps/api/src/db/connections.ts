import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { Client, QueryConfig } from 'pg';
import type { Db, MigrationSession } from './database';

/** Gives `work` a connection that nothing else uses meanwhile. */
export type Lend = <Result>(work: (client: Client) => Promise<Result>) => Promise<Result>;

type Run = (query: QueryConfig, values?: unknown[]) => Promise<unknown>;

/** Far more than the server has. Any beyond are parsed each time, so memory stays bounded. */
const MAX_STATEMENTS = 1000;

const names = new Map<string, string>();

/** A named statement is parsed once on each connection, and its plan is kept where that pays. */
function named(query: QueryConfig, values: unknown[] = []): QueryConfig {
  if (query.name || values.length === 0) return query;
  if (!names.has(query.text) && names.size < MAX_STATEMENTS)
    names.set(query.text, `s${names.size}`);
  return { ...query, name: names.get(query.text) };
}

function drizzleOver(run: Run): Db {
  const query: Run = (config, values) => run(named(config, values), values);
  return drizzle({ client: { query } as Client, casing: 'snake_case' });
}

/**
 * Each query, or whole transaction, borrows a connection. Drizzle's own pooling never returns one
 * whose `begin` failed, so outages would empty the pool.
 */
export function dbOver(lend: Lend): Db {
  const byClient = new WeakMap<Client, Db>();
  const db = drizzleOver((query, values) => lend((client) => client.query(query, values)));
  db.transaction = (work, config) =>
    lend((client) => {
      const own = byClient.get(client) ?? drizzleOver(client.query.bind(client));
      byClient.set(client, own);
      return own.transaction(work, config);
    });
  return db;
}

export function migrationSession(client: Client): MigrationSession {
  return {
    runScript: (statements) => client.query(statements),
    applyMigrations: (migrationsFolder) => migrate(drizzle(client), { migrationsFolder }),
  };
}
