import { readFileSync } from 'node:fs';
import { PATHS } from './paths';

const manifest: { version: string } = JSON.parse(readFileSync(PATHS.manifest, 'utf8'));

export const VERSION = manifest.version;
