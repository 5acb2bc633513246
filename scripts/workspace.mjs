// Plain JavaScript, because it runs before anything is installed.
import { spawnSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { delimiter, join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('..', import.meta.url));

/** @type {{ packageManager: string }} */
const { packageManager } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));

const { PLACES_CSV } = process.env;

const settings = {
  PATH: [join(root, 'tools/node_modules/.bin'), process.env.PATH].join(delimiter),
  // Turborepo sees a setting's value, but not the file that it names.
  PLACES_CSV_CHANGED:
    PLACES_CSV && String(statSync(resolve(root, PLACES_CSV), { throwIfNoEntry: false })?.mtimeMs),
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  TURBO_TELEMETRY_DISABLED: '1',
  TURBO_NO_UPDATE_NOTIFIER: '1',
  TURBO_GLOBAL_WARNING_DISABLED: '1',
};

/**
 * Runs a command at the root, with the pinned pnpm and the workspace tools on PATH.
 * A failure ends this process with the same status.
 * @param {string[]} command
 */
export function run(...command) {
  const { status } = spawnSync(
    'npx',
    ['--yes', '--prefer-offline', `--package=${packageManager}`, '--', ...command],
    {
      cwd: root,
      env: { ...process.env, ...settings },
      stdio: 'inherit',
      shell: process.platform === 'win32',
    },
  );
  if (status !== 0) process.exit(status ?? 1);
}

export function install() {
  run('pnpm', 'install', '--frozen-lockfile', '--prod=false', '--config.confirmModulesPurge=false');
}

/**
 * Installs and builds. Whatever is up to date is skipped.
 * @param {string} [only] One package, in place of the server and the web app.
 */
export function build(only) {
  console.log('Installing and building. The first run takes a few minutes.');
  install();
  const filters = (only ? [only] : ['@farm/api', '@farm/mobile']).map((name) => `--filter=${name}`);
  run('turbo', 'run', 'build', ...filters, '--output-logs=new-only');
}
