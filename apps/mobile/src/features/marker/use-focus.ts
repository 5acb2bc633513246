import type { Place } from '@farm/places';
import { metresBetween, type LngLat, type Unit } from '@farm/shared';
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

/** A village whose position is a guess is shown among its neighbours. */
const ROUGH_ZOOM = 10;
/** A phone this near such a guess is taken to be in that village. */
const ROUGH_METRES = 30_000;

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
  showVillage: (village: Place) => void;
  /** The village last asked for, if the list knows only roughly where it is. */
  roughVillage: string | null;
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
  const aroundVillage = ({ at, isApproximate }: Place): Focus =>
    around([at], isApproximate ? ROUGH_ZOOM : undefined);
  const [village, setVillage] = useState<Place | null>(marked.length > 0 ? null : home);
  const [opening] = useState(() => {
    if (marked.length > 0) return around(marked);
    return home ? aroundVillage(home) : ALL_INDIA;
  });
  const [focus, setFocus] = useState(opening);
  const [fix, setFix] = useState<Fix | null>(null);
  const [isLocating, setLocating] = useState(false);

  const showPhone = ({ position }: Fix): void => {
    setVillage(null);
    setFocus(around([position]));
  };
  const isElsewhere = ({ position }: Fix): boolean =>
    Boolean(
      home?.isChosen && !(home.isApproximate && metresBetween(position, home.at) < ROUGH_METRES),
    );

  const firstPermission = useEffectEvent(() =>
    // With somewhere to start from, no question interrupts the farmer.
    opening === ALL_INDIA ? askLocationPermission() : getLocationPermission(),
  );
  const onFirstFix = useEffectEvent((found: Fix | null) => {
    setFix(found);
    if (found && focus === opening && marked.length === 0 && !isElsewhere(found)) showPhone(found);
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
    showVillage: (picked) => {
      setVillage(picked);
      setFocus(aroundVillage(picked));
    },
    roughVillage: village?.isApproximate ? village.name : null,
    locate: async () => {
      setLocating(true);
      const found = (await askLocationPermission()) === 'granted' ? await getFix() : null;
      setLocating(false);
      setFix(found);
      if (found) showPhone(found);
      return found !== null;
    },
  };
}
