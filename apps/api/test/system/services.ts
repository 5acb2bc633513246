import { execFileSync } from 'node:child_process';
import { chown, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { freePort, launch } from '../command';
import { Market } from '../market';
import { createStorage, temporaryFolder } from '../storage';

const read = (file: string, ...args: string[]) =>
  execFileSync(file, args, { encoding: 'utf8' }).trim();

/** PostgreSQL refuses to run as root. */
const postgresUser = () =>
  process.getuid() === 0
    ? { uid: Number(read('id', '-u', 'postgres')), gid: Number(read('id', '-g', 'postgres')) }
    : {};

export async function scratchFolder() {
  const folder = await temporaryFolder();
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

export async function embeddedStorage() {
  const storage = await createStorage(null);
  onTestFinished(storage.remove);
  return storage.env;
}

export async function marketOn(server) {
  const market = Object.assign(new Market(), { server, verifier: await server.signIn('verifier') });
  await market.setRate('rotavator', 1000);
  return market;
}

async function stoppable(
  url: string,
  ready: RegExp,
  stopSignal,
  run: () => ReturnType<typeof launch>,
) {
  let process;
  const service = {
    url,
    async start() {
      process = run();
      onTestFinished(async () => void (await service.stop()));
      await process.printed(ready);
    },
    stop: () => process.stop(stopSignal),
  };
  await service.start();
  return service;
}

/** A PostgreSQL server for one test. It needs `pg_config` on PATH, or TEST_POSTGRES_BIN. */
export async function startPostgres() {
  const bin = process.env.TEST_POSTGRES_BIN || read('pg_config', '--bindir');
  const [folder, port, user] = [await scratchFolder(), await freePort(), postgresUser()];
  if (user.uid) await chown(folder, user.uid, user.gid);
  const options = { ...user, cwd: folder, env: { LC_ALL: 'C' } };
  const setUp = ['-D', folder, '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-sync'];
  execFileSync(join(bin, 'initdb'), setUp, options);
  return stoppable(
    `postgres://postgres@127.0.0.1:${port}/postgres`,
    /ready to accept/,
    'SIGQUIT',
    () =>
      launch(
        join(bin, 'postgres'),
        ['-D', folder, '-h', '127.0.0.1', '-p', port, '-k', folder],
        options,
      ),
  );
}

/** A Redis server for one test. It needs `redis-server` on PATH. */
export async function startRedis() {
  const [folder, port] = [await scratchFolder(), await freePort()];
  return stoppable(`redis://127.0.0.1:${port}`, /Ready to accept/, 'SIGKILL', () =>
    launch('redis-server', ['--bind', '127.0.0.1', '--port', port, '--save', '', '--dir', folder]),
  );
}
