// expo-location's web build accepts a fix of any age, and drops a watch whose id differs from the
// browser's, so the browser is asked directly.
import { fixOf, PATIENCE_MS, RECENT_MS, type Fix } from './fix';

export function getFix(): Promise<Fix | null> {
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      (reading) => resolve(fixOf(reading)),
      () => resolve(null),
      { enableHighAccuracy: true, maximumAge: RECENT_MS, timeout: PATIENCE_MS },
    );
  });
}

export function watchFixes(onFix: (fix: Fix | null) => void): () => void {
  const id = navigator.geolocation.watchPosition(
    (reading) => onFix(fixOf(reading)),
    () => onFix(null),
    { enableHighAccuracy: true },
  );
  return () => navigator.geolocation.clearWatch(id);
}

export const openLocationSettings: (() => void) | null = null;
