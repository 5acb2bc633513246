import { districtOf } from '@farm/places/districts';

/** "Village, district". Empty once the farmer's data is erased. */
export function placeName({
  village,
  region,
}: {
  village: string | null;
  region: string | null;
}): string {
  return [village, region && districtOf(region)?.name].filter(Boolean).join(', ');
}
