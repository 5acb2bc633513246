import {
  Accuracy,
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  watchPositionAsync,
} from 'expo-location';
import { Linking } from 'react-native';
import { fixOf, PATIENCE_MS, RECENT_MS, type Fix } from './fix';

async function readFix(): Promise<Fix> {
  const recent = await getLastKnownPositionAsync({ maxAge: RECENT_MS });
  return fixOf(recent ?? (await getCurrentPositionAsync({ accuracy: Accuracy.High })));
}

/** Where the phone is, or null when location is off or nothing comes in time. Needs permission. */
export function getFix(): Promise<Fix | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), PATIENCE_MS);
    void readFix()
      .catch(() => null)
      .then(resolve)
      .finally(() => clearTimeout(timer));
  });
}

/** Reports the best fix about once a second, and null when it is lost. Returns how to stop. */
export function watchFixes(onFix: (fix: Fix | null) => void): () => void {
  const watching = watchPositionAsync(
    // A distance filter would hide an improving fix from someone standing still.
    { accuracy: Accuracy.BestForNavigation, timeInterval: 1000, distanceInterval: 0 },
    (reading) => onFix(fixOf(reading)),
    () => onFix(null),
  ).catch(() => onFix(null));
  return () => void watching.then((subscription) => subscription?.remove());
}

/** Null in a browser, which lets no page open its settings. */
export const openLocationSettings: (() => void) | null = () => void Linking.openSettings();
