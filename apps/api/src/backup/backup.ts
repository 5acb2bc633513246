import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { rename, rm, writeFile } from 'node:fs/promises';
import type { Socket } from 'node:net';
import { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import { SECOND } from '@farm/shared';
import type { Config } from '../config/config';
import { visitHolder } from '../config/data-folder';
import type { Db } from '../db/database';
import { embeddedFolder, withDatabase } from '../db/open-database';
import type { Log } from '../log';
import { OperatorError } from '../operator-error';
import { dump } from './dump';

/** Only the running server can read the embedded database, so `backup` asks it for the dump. */
export function answerBackup(visitor: Socket, db: Db, log: Log): void {
  // Requests wait for the dump, so a reader that stalls is dropped.
  visitor.setTimeout(10 * SECOND, () => visitor.destroy());
  visitor.once('data', () => {
    dump(db, visitor).catch((error: unknown) => log.error('backup failed', error));
  });
}

async function writeDump(config: Config, file: string): Promise<void> {
  const output = (): Writable => createWriteStream(file, { flush: true });
  const server = config.databaseUrl ? null : await visitHolder(config.dataDir);
  if (!server) return withDatabase(config, ({ db }) => dump(db, output()));
  server.write('backup');
  return pipeline(server, output());
}

/** Gzip ends with a checksum, so reading to the end proves that the file is whole. */
function checkWhole(file: string): Promise<void> {
  const nowhere = new Writable({ write: (_bytes, _encoding, done) => done() });
  return pipeline(createReadStream(file), createGunzip(), nowhere).catch(() => {
    throw new OperatorError(
      "The backup was cut short, and nothing was kept. See the server's log.",
    );
  });
}

/** `file` appears only when it is whole and on disk. */
export async function backUp(config: Config, file: string): Promise<void> {
  if (existsSync(file)) throw new OperatorError(`${file} already exists. Choose a new name.`);
  if (!config.databaseUrl && !existsSync(embeddedFolder(config.dataDir))) {
    throw new OperatorError(`DATA_DIR ${config.dataDir} holds no database.`);
  }
  const draft = `${file}.${process.pid}.partial`;
  await writeFile(draft, '', { mode: 0o600, flag: 'wx' }).catch((error: Error) => {
    throw new OperatorError(`${file} cannot be written: ${error.message}`);
  });
  try {
    await writeDump(config, draft);
    await checkWhole(draft);
    await rename(draft, file);
  } finally {
    await rm(draft, { force: true });
  }
}
