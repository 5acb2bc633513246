import { pack } from '../src/build/pack';
import { openIndex } from '../src/index';

export function listed(name, [lng, lat], rest = {}) {
  const defaults = { localName: '', subdistrict: '', population: 0, approximate: false };
  return { name, lng, lat, region: 'maharashtra/pune', ...defaults, ...rest };
}

/** Packs places into tiny tiles, so that every lookup crosses tile edges. */
export async function indexOf(places, placesPerTile = 3) {
  const files = pack(places, false, placesPerTile);
  const reads = [];
  const index = await openIndex(async (name) => {
    reads.push(name);
    return files.get(name);
  });
  return { ...index, reads };
}
