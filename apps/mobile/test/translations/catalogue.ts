import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

export const ROOT = join(__dirname, '../../../..');
const LOCALES = join(ROOT, 'packages/shared/src/locales');

export const folders = readdirSync(LOCALES);

function flatten(value, key) {
  if (typeof value === 'string') return [[key, value]];
  return Object.entries(value).flatMap(([name, inner]) => flatten(inner, `${key}.${name}`));
}

/** Every text of a language, by its full key. */
export function textsOf(language) {
  const folder = join(LOCALES, language);
  return new Map(
    readdirSync(folder).flatMap((file) =>
      flatten(JSON.parse(readFileSync(join(folder, file), 'utf8')), file.replace('.json', '')),
    ),
  );
}

/** The product's own code under these folders, without its tests. */
export function sourcesIn(...paths) {
  return paths
    .flatMap((path) => readdirSync(join(ROOT, path), { recursive: true }).map((f) => join(path, f)))
    .filter((file) => /\.tsx?$/.test(file) && !/\.test\.|\.d\.ts$|generated|\/test\//.test(file))
    .map((file) => ({ file, text: readFileSync(join(ROOT, file), 'utf8') }));
}
