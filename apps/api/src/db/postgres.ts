import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@farm/shared';
import { Client, Pool, type ClientConfig } from 'pg';
import { OperatorError } from '../operator-error';
import { dbOver, migrationSession, type Lend } from './connections';
import { Database, type Db, type Listener, type MigrationSession } from './database';
import { isOutage } from './outage';

const POOL_SIZE = 16;

/** A lost connection also fails the query that uses it. An unheard event would end the process. */
function ignoreLoss(): void {}

function lendFrom(pool: Pool): Lend {
  return async (work) => {
    const client = await pool.connect();
    let isLost = false;
    try {
      return await work(client);
    } catch (error) {
      isLost = isOutage(error);
      throw error;
    } finally {
      client.release(isLost);
    }
  };
}

export class PostgresDatabase extends Database {
  readonly db: Db;
  private readonly pool: Pool;
  private readonly closing = new AbortController();

  private constructor(private readonly connection: ClientConfig) {
    super();
    this.pool = new Pool({ ...connection, max: POOL_SIZE, idleTimeoutMillis: 300 * SECOND })
      .on('error', ignoreLoss)
      .on('connect', (client) => client.on('error', ignoreLoss));
    this.db = dbOver(lendFrom(this.pool));
  }

  static async open(url: string): Promise<Database> {
    const connection = {
      connectionString: url,
      connectionTimeoutMillis: 5 * SECOND,
      // PostGIS functions look costly to the planner, which would then compile short queries.
      options: '-c jit=off',
      keepAlive: true,
      keepAliveInitialDelayMillis: 10 * SECOND,
    };
    const database = new PostgresDatabase(connection);
    await database.pool.query('select 1').catch((error: NodeJS.ErrnoException) => {
      throw new OperatorError(`DATABASE_URL cannot be used: ${error.message || error.code}`);
    });
    return database;
  }

  async alone(work: (session: MigrationSession) => Promise<void>): Promise<void> {
    const client = await this.pool.connect();
    try {
      await client.query(`select pg_advisory_lock(hashtext('migrations'))`);
      await work(migrationSession(client));
    } finally {
      // Ending the connection ends the lock.
      client.release(true);
    }
  }

  listen(channel: string, listener: Listener): Promise<void> {
    return new Promise((onTried) => void this.keepListening(channel, listener, onTried));
  }

  private async keepListening(
    channel: string,
    listener: Listener,
    onTried: () => void,
  ): Promise<void> {
    const { signal } = this.closing;
    while (!signal.aborted) {
      const client = new Client(this.connection).on('error', ignoreLoss);
      const end = (): void => void client.end();
      const ended = new Promise((resolve) => client.once('end', resolve));
      client.on('notification', ({ payload }) => listener.onMessage(payload ?? ''));
      signal.addEventListener('abort', end);
      try {
        await client.connect();
        await client.query(`listen ${client.escapeIdentifier(channel)}`);
        listener.onListening(true);
        onTried();
        await ended;
      } catch {
        onTried();
        end();
      }
      signal.removeEventListener('abort', end);
      listener.onListening(false);
      await sleep(SECOND, undefined, { ref: false });
    }
  }

  async maintain(): Promise<void> {}

  close(): Promise<void> {
    this.closing.abort();
    return this.pool.end();
  }
}
