import type { LngLat } from '@farm/shared';
import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const GLIDE_MS = 1000;

/** Follows a place smoothly. A new place during a glide is approached from wherever it has got to. */
export function useGlide([lng, lat]: LngLat): LngLat {
  const still = useReducedMotion();
  const [shown, setShown] = useState<LngLat>([lng, lat]);
  const reached = useRef(shown);

  useEffect(() => {
    const [fromLng, fromLat] = reached.current;
    if (still || (fromLng === lng && fromLat === lat)) return undefined;
    let began: number | undefined;
    let frame = requestAnimationFrame(function step(now) {
      began ??= now;
      const left = Math.max(0, 1 - (now - began) / GLIDE_MS) ** 2;
      reached.current = [lng + (fromLng - lng) * left, lat + (fromLat - lat) * left];
      setShown(reached.current);
      if (left > 0) frame = requestAnimationFrame(step);
    });
    return () => cancelAnimationFrame(frame);
  }, [lng, lat, still]);

  return still ? [lng, lat] : shown;
}
