// npm runs this before packing, and when installing from a git URL.
import { build } from './workspace.mjs';

// pnpm runs it too, from inside the build.
if (!/pnpm[^/\\]*$/.test(process.env.npm_execpath ?? '')) {
  // These flags were meant for the outer npm, not for the tools that the build runs.
  for (const flag of ['global', 'location', 'dry_run', 'json'])
    delete process.env[`npm_config_${flag}`];
  build();
}
