import './check.mjs';
import { run } from './workspace.mjs';

run('turbo', 'run', 'test', '--concurrency=1', '--log-prefix=none');
