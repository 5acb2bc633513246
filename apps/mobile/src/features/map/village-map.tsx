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

const VillageNames = memo(function VillageNames({
  top,
  bottom,
}: {
  top: number;
  bottom: number;
}): ReactNode {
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
    return y > top && y < viewport.height - bottom;
  };
  return spacedOut(villages.filter(isUncovered), viewport, [128, 48]).map(({ name, position }) => (
    <MapLabel key={`${name} ${position.join()}`} position={position} text={name} quiet />
  ));
});

/** The map with its imagery and the names of the villages in view. */
export function VillageMap({ children, ...props }: Omit<MapCanvasProps, 'token'>): ReactNode {
  return (
    <MapCanvas {...props} token={useMapToken()}>
      <VillageNames top={props.insets.top} bottom={props.insets.bottom} />
      {children}
    </MapCanvas>
  );
}
