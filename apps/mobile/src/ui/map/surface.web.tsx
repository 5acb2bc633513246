import type * as MapLibre from 'maplibre-gl';
import { version } from 'maplibre-gl/package.json';
import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type CSSProperties,
  type ReactNode,
} from 'react';
import { MAX_ZOOM, MIN_ZOOM } from './camera';
import { ImageryCredit } from './imagery-credit';
import { GROUND_STYLE, IMAGERY_LAYER, imageryOf, layersOf, sourcesOf } from './style';
import type { AnchorProps, SurfaceProps } from './surface-props';

/** metro.config.js copies the library here, beside the worker that it looks for. */
const LIBRARY = `${__DEV__ ? '' : (process.env.EXPO_BASE_URL ?? '')}/generated/maplibre-${version}/maplibre-gl.mjs`;

let failedLoads = 0;

async function loadLibrary(): Promise<typeof MapLibre> {
  // A browser remembers a failed import, so each retry needs a new address.
  const address = failedLoads > 0 ? `${LIBRARY}?retry=${failedLoads}` : LIBRARY;
  try {
    return (await import(/* @metro-ignore */ address)) as typeof MapLibre;
  } catch (error) {
    failedLoads += 1;
    throw error;
  }
}

function createMap(
  library: typeof MapLibre,
  container: HTMLElement,
  { token, camera, grid, shapes, interactive }: SurfaceProps,
): MapLibre.Map {
  const map = new library.Map({
    container,
    style: {
      ...GROUND_STYLE,
      sources: sourcesOf(token, grid, shapes),
      layers: [...GROUND_STYLE.layers, ...layersOf(token)],
    },
    center: camera.centre,
    zoom: camera.zoom,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    maxPitch: 0,
    interactive,
    dragRotate: false,
    doubleClickZoom: false,
    renderWorldCopies: false,
    attributionControl: false,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  // These few rules are all that is needed of MapLibre's style sheet.
  const { style } = map.getCanvas();
  Object.assign(style, { position: 'absolute', outline: 'none' });
  if (interactive) Object.assign(style, { touchAction: 'none', cursor: 'crosshair' });
  return map;
}

const MapContext = createContext<MapLibre.Map | null>(null);

export function Surface(props: SurfaceProps): ReactNode {
  const { token, camera, travelMs, grid, shapes } = props;
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibre.Map | null>(null);
  const latest = useEffectEvent(() => props);

  useEffect(() => {
    let created: MapLibre.Map | undefined;
    let gone = false;
    const open = (library: typeof MapLibre): void => {
      if (gone || !container.current) return;
      const opened = createMap(library, container.current, latest());
      created = opened;
      opened.on('click', ({ lngLat }) => latest().onPress(lngLat.toArray()));
      opened.on('move', () =>
        latest().onMove({ centre: opened.getCenter().toArray(), zoom: opened.getZoom() }),
      );
      opened.on('style.load', () => setMap(opened));
      // Browser tests read what is drawn through this.
      Object.assign(container.current, { map: opened });
    };
    loadLibrary()
      .then(open)
      .catch(() => latest().onFail());
    return () => {
      gone = true;
      created?.remove();
    };
  }, []);

  useEffect(() => {
    map?.easeTo({ center: camera.centre, zoom: camera.zoom, duration: travelMs });
  }, [map, camera, travelMs]);
  useEffect(() => void map?.getSource<MapLibre.GeoJSONSource>('grid')?.setData(grid), [map, grid]);
  useEffect(
    () => void map?.getSource<MapLibre.GeoJSONSource>('shapes')?.setData(shapes),
    [map, shapes],
  );
  // The token comes from the server, possibly after the map has opened.
  useEffect(() => {
    if (!map || !token || map.getSource('imagery')) return;
    map.addSource('imagery', imageryOf(token)).addLayer(IMAGERY_LAYER, 'field');
  }, [map, token]);

  return (
    <>
      <div ref={container} data-testid="map" style={FILL} />
      <div style={OVERLAY}>{map && <MapContext value={map}>{props.children}</MapContext>}</div>
      {token && <ImageryCredit bottom={props.footer} />}
    </>
  );
}

export function Anchor({ position, touchable = false, children }: AnchorProps): ReactNode {
  const map = use(MapContext);
  const element = useRef<HTMLDivElement>(null);
  const [lng, lat] = position;

  useLayoutEffect(() => {
    if (!map) return undefined;
    const place = (): void => {
      const { x, y } = map.project([lng, lat]);
      const transform = `translate(${x}px, ${y}px) translate(-50%, -50%)`;
      element.current?.style.setProperty('transform', transform);
    };
    place();
    return map.on('move', place).unsubscribe;
  }, [map, lng, lat]);

  return (
    <div ref={element} style={touchable ? TOUCHABLE : ANCHORED}>
      {children}
    </div>
  );
}

const FILL: CSSProperties = { position: 'absolute', inset: 0, overflow: 'clip' };
const OVERLAY: CSSProperties = { ...FILL, pointerEvents: 'none', userSelect: 'none' };
const ANCHORED: CSSProperties = { position: 'absolute', display: 'flex', width: 'max-content' };
const TOUCHABLE: CSSProperties = {
  ...ANCHORED,
  pointerEvents: 'auto',
  touchAction: 'none',
  zIndex: 1,
};
