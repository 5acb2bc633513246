import type { LngLat } from '@farm/shared';
import { Platform } from 'react-native';
import { openLink } from './open-link';

/** Opens the dialler with an Indian number filled in. False when the device has none. */
export function dial(phone: string): Promise<boolean> {
  return openLink(`tel:+91${phone}`);
}

/** Opens the person's own maps app at a place. False when the device has none. */
export function navigateTo([lng, lat]: LngLat): Promise<boolean> {
  const place = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  return openLink(
    Platform.select({
      android: `geo:${place}?q=${place}`,
      ios: `https://maps.apple.com/?daddr=${place}&dirflg=d`,
      default: `https://www.openstreetmap.org/directions?to=${place}`,
    }),
  );
}
