import { execFile } from 'node:child_process';
import { access, mkdir, mkdtemp, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { roadsFolder, VALHALLA_PACKAGE, valhallaConfig } from './valhalla';

function valhallaCommand(): string {
  try {
    const entry = createRequire(import.meta.url).resolve(VALHALLA_PACKAGE);
    return join(dirname(entry), 'bin', 'valhalla-cli.js');
  } catch (cause) {
    throw new Error(
      `Road routes need Valhalla. Install it beside this package: npm install ${VALHALLA_PACKAGE}@3.9.2`,
      { cause },
    );
  }
}

async function buildTiles(command: string, file: string, tiles: string): Promise<void> {
  const config = `${tiles}.json`;
  await writeFile(config, valhallaConfig(tiles));
  await promisify(execFile)(process.execPath, [command, 'build_tiles', '-c', config, file]);
  // The command reports success even when its builder was killed by a signal.
  const built = await readdir(tiles, { recursive: true });
  if (!built.some((name) => name.endsWith('.gph')) || built.some((name) => name.endsWith('.bin'))) {
    throw new Error('Valhalla left no finished tiles');
  }
}

/**
 * Builds routing tiles in `dataDir` from an OpenStreetMap extract (`.osm.pbf` or `.osm`). The server
 * uses them from its next start. A failed import leaves the earlier roads as they were.
 */
export async function importRoads(file: string, dataDir: string): Promise<void> {
  const command = valhallaCommand();
  await access(file).catch((cause: unknown) => {
    throw new Error(`There is no file at ${file}`, { cause });
  });
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const scratch = await mkdtemp(join(resolve(dataDir), 'roads-import-'));
  try {
    const tiles = join(scratch, 'tiles');
    await buildTiles(command, resolve(file), tiles).catch((cause: unknown) => {
      throw new Error(`No roads could be read from ${file}. Is it an OpenStreetMap extract?`, {
        cause,
      });
    });
    await rm(roadsFolder(dataDir), { recursive: true, force: true });
    await rename(tiles, roadsFolder(dataDir));
  } finally {
    await rm(scratch, { recursive: true, force: true });
  }
}
