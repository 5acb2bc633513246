import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { placeAway, type LngLat } from '@farm/shared';

/** Writes an OpenStreetMap file with one road: 2 km north from `start`, then 2 km east. */
export async function writeBentRoad(folder: string, start: LngLat) {
  const bend = placeAway(start, 0, 2000);
  const end = placeAway(bend, 90, 2000);
  const file = join(folder, 'bent.osm');
  const nodes = [start, bend, end].map(
    ([lng, lat], index) =>
      `<node id="${index + 1}" lat="${lat.toFixed(7)}" lon="${lng.toFixed(7)}"/>`,
  );
  const way =
    '<way id="1"><nd ref="1"/><nd ref="2"/><nd ref="3"/><tag k="highway" v="tertiary"/></way>';
  await writeFile(file, `<?xml version="1.0"?><osm version="0.6">${nodes.join('')}${way}</osm>`);
  return { file, start, bend, end };
}
