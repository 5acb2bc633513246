import { createHash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, readdir, realpath, rm, symlink } from 'node:fs/promises';
import { connect, createServer, type Server, type Socket } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { OperatorError } from '../operator-error';

export interface FolderLock {
  /** Hears from commands that the folder's owner runs while this process holds it. */
  onVisit(visit: (socket: Socket) => void): void;
  release(): Promise<void>;
}

const IS_WINDOWS = process.platform === 'win32';

async function listenAt(path: string): Promise<Server> {
  const server = createServer((socket) => socket.on('error', () => {}).unref()).listen(path);
  await once(server, 'listening');
  return server.unref();
}

/** Null when the socket's process is gone. */
async function reach(path: string): Promise<Socket | null> {
  const socket = connect(path);
  try {
    await once(socket, 'connect');
    return socket;
  } catch (error) {
    if (['ECONNREFUSED', 'ENOENT'].includes(Object(error).code)) return null;
    throw error;
  }
}

/** A socket's path may have only about 100 bytes, so the lock folder is used through a short link. */
async function inLockFolder<Result>(
  dataDir: string,
  work: (folder: string) => Promise<Result>,
): Promise<Result> {
  const link = join(tmpdir(), `fmr-${randomBytes(6).toString('hex')}`);
  await mkdir(join(dataDir, 'lock'), { recursive: true, mode: 0o700 });
  await symlink(join(dataDir, 'lock'), link);
  return work(link).finally(() => rm(link));
}

/**
 * A holder listens on a socket of its own in the folder, and only then looks for others, so two
 * can never both win. The kernel ends the listening when a process dies, so no lock goes stale.
 */
function lockWithSocket(dataDir: string): Promise<FolderLock | null> {
  return inLockFolder(dataDir, async (folder) => {
    const mine = randomBytes(6).toString('hex');
    const server = await listenAt(join(folder, mine));
    const lock: FolderLock = {
      onVisit: (visit) => server.on('connection', visit),
      async release() {
        server.close();
        await rm(join(dataDir, 'lock', mine), { force: true });
      },
    };
    for (const other of (await readdir(folder)).filter((name) => name !== mine)) {
      const isHeld = await reach(join(folder, other)).then(
        (holder) => holder?.destroy(),
        () => true,
      );
      if (isHeld) return lock.release().then(() => null);
      await rm(join(folder, other), { force: true });
    }
    return lock;
  });
}

/** A named pipe has one owner and ends with it. Any user can open one, so it takes no visits. */
async function lockWithPipe(dataDir: string): Promise<FolderLock | null> {
  await mkdir(dataDir, { recursive: true });
  const name = createHash('sha256')
    .update(await realpath(dataDir))
    .digest('hex');
  const server = await listenAt(`\\\\.\\pipe\\fmr-${name}`).catch(() => null);
  return server && { onVisit: () => {}, release: async () => void server.close() };
}

/** Creates the folder for its owner alone, and keeps every other process out of it. */
export async function lockDataFolder(dataDir: string): Promise<FolderLock> {
  const lock = await (IS_WINDOWS ? lockWithPipe : lockWithSocket)(dataDir).catch((error: Error) => {
    throw new OperatorError(`DATA_DIR ${dataDir} cannot be used: ${error.message}`);
  });
  if (!lock) throw new OperatorError(`DATA_DIR ${dataDir} is in use by another process.`);
  return lock;
}

/** A connection to the process that holds the folder, if there is one. */
export async function visitHolder(dataDir: string): Promise<Socket | null> {
  if (IS_WINDOWS) return null;
  return inLockFolder(dataDir, async (folder) => {
    for (const name of await readdir(folder)) {
      const holder = await reach(join(folder, name));
      if (holder) return holder;
    }
    return null;
  });
}
