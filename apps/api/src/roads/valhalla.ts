import { join } from 'node:path';
import template from './valhalla-config.json';

export const VALHALLA_PACKAGE = '@valhallajs/valhallajs';

export function roadsFolder(dataDir: string): string {
  return join(dataDir, 'roads');
}

/** Valhalla's own generator needs Python, so its defaults are kept here, less what routing ignores. */
export function valhallaConfig(tileFolder: string): string {
  return JSON.stringify({ ...template, mjolnir: { ...template.mjolnir, tile_dir: tileFolder } });
}
