import type { LngLat } from '@farm/shared';

export interface Fix {
  position: LngLat;
  /** The true place is probably within this many metres. Infinite when the phone does not say. */
  accuracy: number;
}

interface Reading {
  coords: { longitude: number; latitude: number; accuracy: number | null };
}

export function fixOf({ coords }: Reading): Fix {
  return { position: [coords.longitude, coords.latitude], accuracy: coords.accuracy ?? Infinity };
}

/** A remembered position younger than this still counts as where the person is. */
export const RECENT_MS = 30_000;

/** How long a single fix is waited for. */
export const PATIENCE_MS = 15_000;
