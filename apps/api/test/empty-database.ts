import { existsSync } from 'node:fs';
import { cp } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';

const { dependencies } = createRequire(import.meta.url)('../package.json');

/** Making an embedded database takes seconds, so tests copy this one. */
const TEMPLATE = join(
  import.meta.dirname,
  `../node_modules/.cache/pglite-${dependencies['@electric-sql/pglite']}`,
);

async function makeTemplate() {
  if (existsSync(TEMPLATE)) return;
  const { createEmbedded } = await import('../src/db/embedded');
  await createEmbedded(TEMPLATE);
}

export async function copyEmptyDatabase(dataDir: string) {
  await makeTemplate();
  await cp(TEMPLATE, join(dataDir, 'database'), { recursive: true });
}

export async function setup() {
  if (!process.env.TEST_DATABASE_URL) await makeTemplate();
}
