import { build } from './workspace.mjs';

const given = process.argv.slice(2);
const namesCommand = given.some((word) => !word.startsWith('-'));

build();
// The command runs in this process, so that a signal to npm reaches the server.
process.argv.splice(2, 0, ...(namesCommand ? [] : ['demo']));
process.chdir(process.env.INIT_CWD ?? '.');
await import('../apps/api/dist/cli.js');
