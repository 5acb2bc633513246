import { build } from './workspace.mjs';

// npm passes a signal to its shell, which dies without passing it on.
const shell = process.ppid;
const watch = setInterval(() => {
  if (process.ppid === shell) return;
  clearInterval(watch);
  process.kill(process.pid, 'SIGTERM');
}, 200).unref();

build();

const namesCommand = process.argv.slice(2).some((word) => !word.startsWith('-'));
if (!namesCommand) process.argv.splice(2, 0, 'demo');
// Paths are taken from where npm was run.
process.chdir(process.env.INIT_CWD ?? '.');
await import('../apps/api/dist/cli.js');
