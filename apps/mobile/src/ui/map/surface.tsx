import type { LngLat } from '@farm/shared';
import { space } from '@farm/shared/tokens';
import type * as Mapbox from '@rnmapbox/maps';
import {
  useEffect,
  useMemo,
  useRef,
  useState,
  type ComponentProps,
  type ComponentRef,
  type ReactNode,
} from 'react';
import { StyleSheet } from 'react-native';
import { MAX_ZOOM, MIN_ZOOM } from './camera';
import { GROUND_STYLE, layersOf, sourcesOf } from './style';
import type { AnchorProps, SurfaceProps } from './surface-props';

/** Required on first use, which keeps the library out of the app's start. */
function mapbox(): typeof Mapbox {
  return require('@rnmapbox/maps') as typeof Mapbox;
}

let startedWith: string | null = null;

/** Mapbox crashes if a map is mounted before it has a token. */
async function startMapbox(token: string | null): Promise<void> {
  if (!token) throw new Error('This build has no MAPBOX_TOKEN.');
  // Only once: on Android, turning telemetry off builds a whole hidden map that is never destroyed.
  if (token === startedWith) return;
  await mapbox().setAccessToken(token);
  mapbox().setTelemetryEnabled(false);
  startedWith = token;
}

const GROUND_JSON = JSON.stringify(GROUND_STYLE);

/** Waiting for a second tap would delay every corner. */
const GESTURES = { doubleTapToZoomInEnabled: false, quickZoomEnabled: false };

const LOGO_WIDTH = 92;

export function Surface(props: SurfaceProps): ReactNode {
  const { token, camera, travelMs, grid, shapes, footer, interactive, onFail } = props;
  const [started, setStarted] = useState(false);
  useEffect(() => {
    startMapbox(token).then(() => setStarted(true), onFail);
  }, [token, onFail]);

  const layers = useMemo(() => layersOf(token), [token]);
  const json = useMemo(
    () => ({ layers, sources: sourcesOf(token, grid, shapes) }),
    [layers, token, grid, shapes],
  );
  const stop = useMemo(
    () => ({ centerCoordinate: camera.centre, zoomLevel: camera.zoom }),
    [camera],
  );
  // A command and not a prop, since an unchanged prop would not bring back a map that was panned.
  const mover = useRef<ComponentRef<typeof Mapbox.Camera>>(null);
  useEffect(() => {
    mover.current?.setCamera({ ...stop, animationMode: 'easeTo', animationDuration: travelMs });
  }, [stop, travelMs]);
  if (!started) return null;

  const { MapView, Camera, Style } = mapbox();
  const bottom = footer + space.xs;
  return (
    <MapView
      testID="map"
      style={StyleSheet.absoluteFill}
      styleJSON={GROUND_JSON}
      projection="mercator"
      // A surface view ignores rounded corners and screen transitions.
      surfaceView={false}
      scrollEnabled={interactive}
      zoomEnabled={interactive}
      rotateEnabled={false}
      pitchEnabled={false}
      gestureSettings={GESTURES}
      scaleBarEnabled={false}
      logoPosition={{ bottom, right: space.sm }}
      attributionPosition={{ bottom, right: space.sm + LOGO_WIDTH }}
      onPress={({ geometry }) => props.onPress(geometry.coordinates as LngLat)}
      onCameraChanged={({ properties: { center, zoom } }) =>
        props.onMove({ centre: center as LngLat, zoom })
      }
    >
      <Camera ref={mover} defaultSettings={stop} minZoomLevel={MIN_ZOOM} maxZoomLevel={MAX_ZOOM} />
      <Style json={json as ComponentProps<typeof Style>['json']} />
      {props.children}
    </MapView>
  );
}

export function Anchor({ position, touchable = false, children }: AnchorProps): ReactNode {
  const { MarkerView } = mapbox();
  return (
    <MarkerView
      coordinate={position}
      allowOverlap
      pointerEvents={touchable ? 'auto' : 'none'}
      stopGesturePropagation={touchable}
    >
      {children}
    </MarkerView>
  );
}
