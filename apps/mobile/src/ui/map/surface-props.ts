import type { LngLat } from '@farm/shared';
import type { GeoJSON } from 'geojson';
import type { ReactElement, ReactNode } from 'react';
import type { Camera } from './camera';

/** All that the app asks of a map library. The rest of the map is written once, above this. */
export interface SurfaceProps {
  token: string | null;
  /** The map starts here, and travels to each new value. The person may move it in between. */
  camera: Camera;
  travelMs: number;
  grid: GeoJSON;
  shapes: GeoJSON;
  /** How much of the foot is covered. The credits must show above it. */
  footer: number;
  interactive: boolean;
  onPress: (place: LngLat) => void;
  onMove: (camera: Camera) => void;
  onFail: () => void;
  children: ReactNode;
}

/** Holds a view centred on a place. */
export interface AnchorProps {
  position: LngLat;
  /** Otherwise touches pass through to the map. */
  touchable?: boolean;
  children: ReactElement;
}
