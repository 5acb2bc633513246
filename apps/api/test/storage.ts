import { randomBytes } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { Client } from 'pg';
import { copyEmptyDatabase } from './empty-database';
import { temporaryFolder } from './services';

async function administer(url: string, statement: string) {
  const client = new Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty data folder and database: on the given PostgreSQL server, or embedded for null. */
export async function createStorage(postgresUrl = process.env.TEST_DATABASE_URL || null) {
  const env: { DATA_DIR: string; DATABASE_URL?: string } = { DATA_DIR: await temporaryFolder() };
  const name = `test_${randomBytes(6).toString('hex')}`;
  if (postgresUrl) {
    await administer(postgresUrl, `create database ${name}`);
    env.DATABASE_URL = Object.assign(new URL(postgresUrl), { pathname: name }).href;
  } else {
    await copyEmptyDatabase(env.DATA_DIR);
  }
  return {
    env,
    async remove() {
      await rm(env.DATA_DIR, { recursive: true, force: true });
      if (postgresUrl) await administer(postgresUrl, `drop database ${name} with (force)`);
    },
  };
}
