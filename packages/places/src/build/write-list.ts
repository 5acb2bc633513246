import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { buildList } from './build-list';
import { ListError } from './listed-place';

const PACKAGE = fileURLToPath(new URL('../..', import.meta.url));

/** Changes with the list, this package's code, or the pinned versions of the starter data. */
function fingerprintOf(csvPath: string | undefined): string {
  const sources = readdirSync(join(PACKAGE, 'src'), { recursive: true, encoding: 'utf8' })
    .filter((name) => /\.(ts|json)$/.test(name))
    .sort()
    .map((name) => join(PACKAGE, 'src', name));
  const hash = createHash('sha256').update(csvPath ? 'own' : 'starter');
  for (const path of [join(PACKAGE, 'package.json'), ...sources, ...(csvPath ? [csvPath] : [])]) {
    hash.update(readFileSync(path));
  }
  return hash.digest('hex');
}

/** Metro bundles only the assets that some module requires by name. */
function assetsModule(names: string[]): string {
  const lines = names.map((name) => `  '${name}': () => require('./${name}'),\n`);
  return `module.exports = {\n${lines.join('')}};\n`;
}

/** Builds the list into a folder, and gives the number of places, or null if it was up to date. */
export function writeList(folder: string, csvPath?: string): number | null {
  if (csvPath && !existsSync(csvPath)) throw new ListError('There is no such file.');
  const stamp = join(folder, 'fingerprint');
  const fingerprint = fingerprintOf(csvPath);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) return null;

  const { places, files } = buildList(csvPath);
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });
  for (const [name, text] of files) writeFileSync(join(folder, name), text);
  writeFileSync(join(folder, 'assets.cjs'), assetsModule([...files.keys()]));
  writeFileSync(stamp, fingerprint);
  return places.length;
}
