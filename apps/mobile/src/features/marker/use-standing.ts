import type { LngLat } from '@farm/shared';
import { useEffect, useEffectEvent, useState } from 'react';
import { watchFixes, type Fix } from '@/platform/location';

/** A fix this good is taken at once. A cheap phone reaches it in an open field. */
const GOOD_METRES = 10;

/** Up to this, the farmer may choose not to wait for better. */
const USABLE_METRES = 30;

export interface Standing {
  /** The latest fix since the farmer last asked. */
  fix: Fix | null;
  waiting: boolean;
  start: () => void;
  cancel: () => void;
  /** Takes the present fix as it is. Null while it is too poor for that. */
  settle: (() => void) | null;
}

/**
 * Marks where the farmer stands, waiting out a poor fix. After the first use the receiver stays
 * on while the screen is in front, so that it is warm at the next corner.
 */
export function useStanding(inFront: boolean, onPlace: (place: LngLat) => void): Standing {
  const [asked, setAsked] = useState(0);
  const [waiting, setWaiting] = useState(false);
  const [fix, setFix] = useState<Fix | null>(null);

  const take = ({ position }: Fix): void => {
    setWaiting(false);
    onPlace(position);
  };
  const onFix = useEffectEvent((next: Fix | null) => {
    setFix(next);
    if (waiting && next && next.accuracy <= GOOD_METRES) take(next);
  });

  // Each request starts a new watch, so a fix from the previous corner is never used.
  useEffect(
    () => (asked > 0 && inFront ? watchFixes((next) => onFix(next)) : undefined),
    [asked, inFront],
  );

  return {
    fix,
    waiting,
    start: () => {
      setFix(null);
      setWaiting(true);
      setAsked((count) => count + 1);
    },
    cancel: () => setWaiting(false),
    settle: fix && fix.accuracy <= USABLE_METRES ? () => take(fix) : null,
  };
}
