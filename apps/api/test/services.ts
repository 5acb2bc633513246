// Throw-away PostgreSQL and Redis servers on loopback, for system tests, browser tests and benchmarks.
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startProgram, type Program } from './program';

export interface Service {
  url: string;
  /** Ends it with no warning, as a crash would. */
  stop(): Promise<void>;
  /** Starts it again, on the same port and data. */
  start(): Promise<void>;
  remove(): Promise<void>;
}

export const temporaryFolder = (): Promise<string> => mkdtemp(join(tmpdir(), 'fmr-test-'));

export async function freePort(): Promise<string> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return String(port);
}

async function startService(
  url: string,
  folder: string,
  ready: RegExp,
  run: () => Program,
): Promise<Service> {
  let program: Program;
  const service: Service = {
    url,
    stop: async () => void (await program.stop()),
    async start() {
      program = run();
      await program.printed(ready);
    },
    async remove() {
      await program.stop();
      await rm(folder, { recursive: true, force: true });
    },
  };
  await service.start();
  return service;
}

function outputOf(file: string, ...args: string[]): string {
  return execFileSync(file, args, { encoding: 'utf8' }).trim();
}

function postgresPrograms(): string {
  try {
    return process.env.TEST_POSTGRES_BIN || outputOf('pg_config', '--bindir');
  } catch {
    throw new Error('It needs PostgreSQL with PostGIS: pg_config on PATH, or TEST_POSTGRES_BIN.');
  }
}

/** PostgreSQL refuses to run as root. */
async function handToPostgres(folder: string): Promise<{ uid?: number; gid?: number }> {
  if (process.getuid?.() !== 0) return {};
  const idOf = (flag: string): number => Number(outputOf('id', flag, 'postgres'));
  const user = { uid: idOf('-u'), gid: idOf('-g') };
  await chown(folder, user.uid, user.gid);
  return user;
}

/** With its default settings, so every commit is synced to disk. */
export async function startPostgres(): Promise<Service> {
  const programs = postgresPrograms();
  const [folder, port] = [await temporaryFolder(), await freePort()];
  const options = { ...(await handToPostgres(folder)), cwd: folder, env: { LC_ALL: 'C' } };
  const setUp = ['-D', folder, '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-sync'];
  execFileSync(join(programs, 'initdb'), setUp, options);
  const url = `postgres://postgres@127.0.0.1:${port}/postgres`;
  const listen = ['-D', folder, '-h', '127.0.0.1', '-p', port, '-k', folder];
  return startService(url, folder, /ready to accept/, () =>
    startProgram(join(programs, 'postgres'), listen, { ...options, killSignal: 'SIGQUIT' }),
  );
}

/** It needs `redis-server` on PATH. */
export async function startRedis(): Promise<Service> {
  const [folder, port] = [await temporaryFolder(), await freePort()];
  const listen = ['--bind', '127.0.0.1', '--port', port, '--save', '', '--dir', folder];
  return startService(`redis://127.0.0.1:${port}`, folder, /Ready to accept/, () =>
    startProgram('redis-server', listen, { killSignal: 'SIGKILL' }),
  );
}
