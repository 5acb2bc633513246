import type { ReactNode } from 'react';
import { MapCanvas, type MapCanvasProps } from '@/ui/map';
import { useMapToken } from './use-map-token';

/** The map with its imagery. */
export function VillageMap(props: Omit<MapCanvasProps, 'token'>): ReactNode {
  return <MapCanvas {...props} token={useMapToken()} />;
}
