import type { LngLat } from '@farm/shared';
import { memo, useMemo, type ReactNode } from 'react';
import { usePlacesInView } from '@/places';
import {
  MapCanvas,
  MapLabel,
  pixelOffset,
  spacedOut,
  useViewport,
  visibleBounds,
  type MapCanvasProps,
} from '@/ui/map';
import { useMapToken } from './use-map-token';

/** Further out, names would say little and would read much of the place list. */
const NAMES_FROM_ZOOM = 9.5;
const MOST_NAMES = 30;
const NAME_ROOM: [width: number, height: number] = [128, 48];

interface VillageMapProps extends Omit<MapCanvasProps, 'token'> {
  /** A name that one of these would half cover is left out. */
  pinsAt?: readonly LngLat[];
}

const VillageNames = memo(function VillageNames({
  top,
  bottom,
  pinsAt = [],
}: Pick<VillageMapProps, 'pinsAt'> & { top: number; bottom: number }): ReactNode {
  const viewport = useViewport();
  const bounds = useMemo(
    () => (viewport.zoom >= NAMES_FROM_ZOOM ? visibleBounds(viewport) : null),
    [viewport],
  );
  const villages = usePlacesInView(bounds, MOST_NAMES).map(({ name, at }) => ({
    name,
    position: at,
  }));
  const isUncovered = ({ position }: { position: LngLat }): boolean => {
    const y = pixelOffset(viewport.centre, position, viewport.zoom)[1] + viewport.height / 2;
    const isUnderPin = pinsAt.some((pin) => {
      const [across, down] = pixelOffset(pin, position, viewport.zoom);
      return Math.abs(across) < NAME_ROOM[0] / 2 && Math.abs(down) < NAME_ROOM[1] / 2;
    });
    return y > top && y < viewport.height - bottom && !isUnderPin;
  };
  return spacedOut(villages.filter(isUncovered), viewport, NAME_ROOM).map(({ name, position }) => (
    <MapLabel key={`${name} ${position.join()}`} position={position} text={name} quiet />
  ));
});

/** The map with its imagery and the names of the villages in view. */
export function VillageMap({ children, pinsAt, ...props }: VillageMapProps): ReactNode {
  return (
    <MapCanvas {...props} token={useMapToken()}>
      <VillageNames top={props.insets.top} bottom={props.insets.bottom} pinsAt={pinsAt} />
      {children}
    </MapCanvas>
  );
}
