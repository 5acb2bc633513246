import { createHash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, readdir, realpath, rm, symlink } from 'node:fs/promises';
import { connect, createServer, type Server } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { OperatorError } from '../operator-error';

type Release = () => Promise<void>;

async function listenAt(path: string): Promise<Server> {
  const server = createServer((socket) => socket.destroy()).listen(path);
  await once(server, 'listening');
  return server.unref();
}

function isHeld(path: string): Promise<boolean> {
  return new Promise((resolve) => {
    const socket = connect(path, () => resolve(Boolean(socket.destroy())));
    socket.on('error', ({ code }: NodeJS.ErrnoException) =>
      resolve(code !== 'ECONNREFUSED' && code !== 'ENOENT'),
    );
  });
}

/**
 * A holder listens on a socket of its own in the folder, and only then looks for others, so two
 * can never both win. The kernel ends the listening when a process dies, so no lock goes stale.
 */
async function lockWithSocket(dataDir: string): Promise<Release | null> {
  const folder = join(dataDir, 'lock');
  const mine = randomBytes(6).toString('hex');
  // A socket's path may have only about 100 bytes.
  const shortcut = join(tmpdir(), `fmr-${mine}`);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  await symlink(folder, shortcut);
  try {
    const server = await listenAt(join(shortcut, mine));
    const release: Release = async () => {
      server.close();
      await rm(join(folder, mine), { force: true });
    };
    for (const other of (await readdir(folder)).filter((name) => name !== mine)) {
      if (await isHeld(join(shortcut, other))) return await release().then(() => null);
      await rm(join(folder, other), { force: true });
    }
    return release;
  } finally {
    await rm(shortcut);
  }
}

/** On Windows, a named pipe has one owner and ends with it. */
async function lockWithPipe(dataDir: string): Promise<Release | null> {
  const name = createHash('sha256')
    .update(await realpath(dataDir))
    .digest('hex');
  const server = await listenAt(`\\\\.\\pipe\\fmr-${name}`).catch(() => null);
  return server && (async () => void server.close());
}

/** Creates the folder for its owner alone, and keeps every other process out of it. */
export async function lockDataFolder(dataDir: string): Promise<Release> {
  const lock = process.platform === 'win32' ? lockWithPipe : lockWithSocket;
  const release = await mkdir(dataDir, { recursive: true, mode: 0o700 })
    .then(() => lock(dataDir))
    .catch((error: Error) => {
      throw new OperatorError(`DATA_DIR ${dataDir} cannot be used: ${error.message}`);
    });
  if (!release) throw new OperatorError(`DATA_DIR ${dataDir} is in use by another process.`);
  return release;
}
