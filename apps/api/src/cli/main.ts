#!/usr/bin/env node
import { parseArgs } from 'node:util';
import { OperatorError } from '../operator-error';
import { VERSION } from '../version';
import { HELP } from './help';

const OPTIONS = {
  help: { type: 'boolean', short: 'h' },
  version: { type: 'boolean', short: 'v' },
  'no-simulated-drivers': { type: 'boolean' },
  demo: { type: 'boolean' },
} as const;

type Flag = keyof typeof OPTIONS;

interface Command {
  takesFile?: boolean;
  flags?: Flag[];
  run(file: string, flags: Partial<Record<Flag, boolean>>): Promise<void>;
}

/** Each command loads only what it needs, so that `--help` answers at once. */
const COMMANDS = new Map<string, Command>([
  [
    'demo',
    {
      flags: ['no-simulated-drivers'],
      run: async (_file, flags) => (await import('./demo')).demo(!flags['no-simulated-drivers']),
    },
  ],
  ['serve', { run: async () => (await import('./serve')).serve() }],
  ['backup', { takesFile: true, run: async (file) => (await import('./backups')).backUpTo(file) }],
  [
    'restore',
    { takesFile: true, run: async (file) => (await import('./backups')).restoreFrom(file) },
  ],
  [
    'roads',
    {
      takesFile: true,
      flags: ['demo'],
      run: async (file, flags) => (await import('./roads')).roads(file, flags.demo === true),
    },
  ],
]);

function misuse(problem: string): OperatorError {
  return new OperatorError(`${problem}\nSee farm-machine-rental --help.`);
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: OPTIONS,
    allowPositionals: true,
    strict: false,
  });
  const [name, ...files] = positionals;
  if (values.version) return console.log(VERSION);
  if (values.help || process.argv.length === 2) return console.log(HELP);

  const command = COMMANDS.get(name ?? '');
  if (!command) throw misuse(`Unknown command: ${name ?? process.argv[2]}`);
  const flags: Partial<Record<Flag, boolean>> = {};
  for (const [given, value] of Object.entries(values)) {
    const flag = command.flags?.find((known) => known === given);
    if (!flag) throw misuse(`${name} has no option --${given}.`);
    if (value !== true) throw misuse(`--${given} takes no value.`);
    flags[flag] = true;
  }
  if (files.length !== (command.takesFile ? 1 : 0)) {
    throw misuse(`${name} takes ${command.takesFile ? 'one file' : 'no arguments'}.`);
  }
  await command.run(files[0] ?? '', flags);
}

/** Node's own report of an error could print a query's values, so it goes through the log. */
async function fail(error: unknown): Promise<never> {
  if (error instanceof OperatorError) console.error(error.message);
  else new (await import('../log')).Log('error').error('the command failed', error);
  process.exit(1);
}

// The data folder holds licences and keys.
process.umask(0o077);
process.on('uncaughtException', (error) => void fail(error));

await main().catch(fail);
process.exit(0);
