import { install, run } from './workspace.mjs';

install();
run('turbo', 'run', 'typecheck', '--output-logs=errors-only');
run('oxfmt', '--check');
run('oxlint');
run('depcruise', 'apps/api/src', 'apps/mobile/app', 'apps/mobile/src', 'packages');
run('knip');
