// Throw-away PostgreSQL and Redis servers on loopback, for system tests, browser tests and benchmarks.
import { execFileSync, spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export interface Service {
  url: string;
  /** Ends it with no warning, as a crash would. */
  stop(): Promise<void>;
  /** Starts it again, on the same port and data. */
  start(): Promise<void>;
  remove(): Promise<void>;
}

interface Program {
  file: string;
  args: string[];
  options: SpawnOptions;
  ready: RegExp;
}

export const temporaryFolder = (): Promise<string> => mkdtemp(join(tmpdir(), 'fmr-test-'));

export async function freePort(): Promise<string> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return String(port);
}

/** Resolves once the program is ready, with the way to end it. */
function run({ file, args, options, ready }: Program): Promise<() => Promise<unknown>> {
  const child = spawn(file, args, { ...options, stdio: 'pipe' });
  const closed = once(child, 'close');
  const end = (): Promise<unknown> => {
    child.kill(options.killSignal);
    return closed;
  };
  return new Promise((resolve, reject) => {
    let output = '';
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (text: string) => {
        output = output.slice(-8000) + text;
        if (ready.test(output)) resolve(end);
      });
    }
    closed.then(() => reject(new Error(`${file} ended:\n${output}`)), reject);
  });
}

async function startService(url: string, folder: string, program: Program): Promise<Service> {
  let end = await run(program);
  return {
    url,
    stop: async () => void (await end()),
    start: async () => void (end = await run(program)),
    async remove() {
      await end();
      await rm(folder, { recursive: true, force: true });
    },
  };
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
  return startService(`postgres://postgres@127.0.0.1:${port}/postgres`, folder, {
    file: join(programs, 'postgres'),
    args: ['-D', folder, '-h', '127.0.0.1', '-p', port, '-k', folder],
    options: { ...options, killSignal: 'SIGQUIT' },
    ready: /ready to accept/,
  });
}

/** It needs `redis-server` on PATH. */
export async function startRedis(): Promise<Service> {
  const [folder, port] = [await temporaryFolder(), await freePort()];
  return startService(`redis://127.0.0.1:${port}`, folder, {
    file: 'redis-server',
    args: ['--bind', '127.0.0.1', '--port', port, '--save', '', '--dir', folder],
    options: { killSignal: 'SIGKILL' },
    ready: /Ready to accept/,
  });
}
