import type { LngLat, Unit } from '@farm/shared';
import { useEffect, useEffectEvent, useState } from 'react';
import { useHomePlace } from '@/features/draft';
import {
  askLocationPermission,
  getFix,
  getLocationPermission,
  type Fix,
} from '@/platform/location';
import { FIELD_ZOOM, type Focus } from '@/ui/map';

/** A field, a yard, and the few kilometres of a usual trip. */
const WORKING_ZOOM: Record<Unit, number> = { acre: FIELD_ZOOM, hour: FIELD_ZOOM - 1, km: 12 };

const ALL_INDIA: Focus = {
  places: [
    [69, 8],
    [97, 35],
  ],
  zoom: 4,
};

interface Framing {
  focus: Focus;
  /** Where the phone was last found. */
  fix: Fix | null;
  isLocating: boolean;
  show: (places: readonly LngLat[], zoom?: number) => void;
  /** Goes to the phone's position, and tells whether there was one. */
  locate: () => Promise<boolean>;
}

/**
 * Opens on what is already marked, else on the farmer's village, and moves to the phone's position
 * when that arrives, unless the farmer has begun or chose the village by name.
 */
export function useFocus(unit: Unit, marked: readonly LngLat[]): Framing {
  const home = useHomePlace();
  const around = (places: readonly LngLat[], zoom = WORKING_ZOOM[unit]): Focus => ({
    places,
    zoom,
  });
  const [opening] = useState(() => {
    if (marked.length > 0) return around(marked);
    return home ? around([home.at]) : ALL_INDIA;
  });
  const [focus, setFocus] = useState(opening);
  const [fix, setFix] = useState<Fix | null>(null);
  const [isLocating, setLocating] = useState(false);

  const firstPermission = useEffectEvent(() =>
    // With somewhere to start from, no question interrupts the farmer.
    opening === ALL_INDIA ? askLocationPermission() : getLocationPermission(),
  );
  const onFirstFix = useEffectEvent((found: Fix | null) => {
    setFix(found);
    const isFree = focus === opening && marked.length === 0 && !home?.isChosen;
    if (found && isFree) setFocus(around([found.position]));
  });
  useEffect(() => {
    void firstPermission().then(async (answer) => {
      if (answer === 'granted') onFirstFix(await getFix());
    });
  }, []);

  return {
    focus,
    fix,
    isLocating,
    show: (places, zoom) => setFocus(around(places, zoom)),
    locate: async () => {
      setLocating(true);
      const found = (await askLocationPermission()) === 'granted' ? await getFix() : null;
      setLocating(false);
      setFix(found);
      if (found) setFocus(around([found.position]));
      return found !== null;
    },
  };
}
