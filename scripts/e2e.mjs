import { build, run } from './workspace.mjs';

build();
run('pnpm', '--filter=@farm/e2e', 'e2e', ...process.argv.slice(2));
