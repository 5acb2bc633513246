import { type Located, openIndex, type PlaceIndex } from '@farm/places';
import assets from '@farm/places/assets';
import type { LngLat } from '@farm/shared';
import { readAssetText } from '@/platform/asset-text';

let opened: Promise<PlaceIndex> | undefined;

async function readPlaceFile(name: string): Promise<string> {
  const asset = assets[name];
  if (!asset) throw new Error(`The village list has no file ${name}`);
  return readAssetText(asset());
}

/** The village list. On a phone it is part of the app, so it needs no signal. */
export function placeIndex(): Promise<PlaceIndex> {
  opened ??= openIndex(readPlaceFile).catch((error: unknown) => {
    opened = undefined;
    throw error;
  });
  return opened;
}

/** The nearest place and the possible districts, or null where there is no service. */
export async function locatePlace(at: LngLat): Promise<Located | null> {
  return (await placeIndex()).locate(at);
}
