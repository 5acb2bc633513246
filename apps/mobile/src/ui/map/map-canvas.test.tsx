import { placeAway } from '@farm/shared';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { DriverPin, MapCanvas, PinButton } from '.';
import { renderPart } from '../../../test/app';
import { layOutMap, nativeViews, shapesDrawn, tapMap } from '../../../test/map';
import { shifted } from './camera';

const HERE = [74.4, 18.9];
const FIELD = [0, 90, 180, 270].map((bearing) => placeAway(HERE, bearing, 60));
const FOCUS = { places: [HERE], zoom: 17 };
const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const { RNMBXModule, RNMBXCameraModule } = NativeModules;

const map = (props) => (
  <MapCanvas token="pk.test" focus={FOCUS} insets={INSETS} shapes={{ field: FIELD }} {...props} />
);

async function show(props) {
  await renderPart(map(props), { language: 'en' });
  await layOutMap();
}

const markerPlaces = () => nativeViews('RNMBXMarkerView').map(({ props }) => props.coordinate);

const travels = () =>
  RNMBXCameraModule.updateCameraStop.mock.calls.map(([, { centerCoordinate, zoom }]) => ({
    centre: JSON.parse(centerCoordinate).geometry.coordinates.map((part) => +part.toFixed(6)),
    zoom,
  }));

beforeEach(() => jest.clearAllMocks());

it('starts Mapbox once, with the token, no telemetry and a style that needs no network', async () => {
  await show({ token: 'pk.first' });
  await screen.unmountAsync();
  await show({ token: 'pk.first' });
  expect(RNMBXModule.setAccessToken.mock.calls).toEqual([['pk.first']]);
  expect(RNMBXModule.setTelemetryEnabled.mock.calls).toEqual([[false]]);
  const { styleURL, logoEnabled, attributionEnabled } = screen.getByTestId('map').props;
  expect(JSON.parse(styleURL)).toMatchObject({ version: 8, sources: {} });
  expect([logoEnabled, attributionEnabled]).toEqual([true, true]);
});

it('lays the imagery over the grid and under the field', async () => {
  await show();
  const layers = screen.UNSAFE_root.findAll(({ type }) => /^RNMBX\w+Layer$/.test(type));
  expect(layers.map(({ props }) => props.id).slice(0, 3)).toEqual(['grid', 'imagery', 'field']);
  expect(nativeViews('RNMBXRasterSource')[0].props.tileUrlTemplates[0]).toContain('pk.test');
  expect(screen.getByTestId('map-scale', { includeHiddenElements: true })).toHaveTextContent(
    '50 m',
  );
});

it('mounts no Mapbox view without a token, and says that the map did not load', async () => {
  await renderPart(map({ token: null }), { language: 'en' });
  const layout = { width: 360, height: 720 };
  await fireEventAsync(screen.getByTestId('map-canvas'), 'layout', { nativeEvent: { layout } });
  expect(await screen.findByText('The map did not load.')).toBeOnTheScreen();
  expect(screen.queryByTestId('map')).toBeNull();
});

it('draws a closed field, and in place of its fill the edges that are wrong', async () => {
  await show();
  expect(shapesDrawn('field')).toEqual([[[...FIELD, FIELD[0]]]]);
  await screen.rerenderAsync(map({ shapes: { field: FIELD, faults: [FIELD.slice(0, 2)] } }));
  expect(shapesDrawn('field')).toEqual([]);
  expect(shapesDrawn('fault')).toEqual([FIELD.slice(0, 2)]);
});

it('reports taps, and takes no gestures when nothing listens', async () => {
  const onPress = jest.fn();
  await show({ onPress });
  await tapMap(HERE);
  expect(onPress).toHaveBeenCalledWith(HERE);
  await screen.rerenderAsync(map());
  expect(screen.getByTestId('map').props).toMatchObject({
    scrollEnabled: false,
    zoomEnabled: false,
  });
});

it('moves for each new focus, even on the same place, and not for controls that grow', async () => {
  await show();
  expect(nativeViews('RNMBXCamera')[0].props.defaultStop.zoom).toBe(17);
  await screen.rerenderAsync(map({ insets: { ...INSETS, bottom: 300 } }));
  expect(travels()).toEqual([]);
  await screen.rerenderAsync(map({ focus: { places: [[75, 19]], zoom: 12 } }));
  await screen.rerenderAsync(map({ focus: { places: [[75, 19]], zoom: 12 } }));
  const there = { centre: [75, 19], zoom: 12 };
  expect(travels()).toEqual([there, there]);
});

it('keeps a drag on a pin from the map, and turns it into a place', async () => {
  const onDrag = jest.fn();
  const pin = (
    <PinButton position={HERE} sign="1" label="Corner 1" onPress={jest.fn()} onDrag={onDrag} />
  );
  await show({ children: pin });
  expect(nativeViews('RNMBXMarkerView')[0].props.stopGesturePropagation).toBe(true);

  const grip = nativeViews('View').find(({ props }) => props.onMoveShouldSetResponderCapture).props;
  const finger = (pageX, pageY) => ({ nativeEvent: { pageX, pageY } });
  grip.onStartShouldSetResponderCapture(finger(100, 100));
  expect(grip.onMoveShouldSetResponderCapture(finger(103, 102))).toBe(false);
  expect(grip.onMoveShouldSetResponderCapture(finger(120, 100))).toBe(true);
  grip.onResponderMove(finger(140, 70));
  grip.onResponderRelease();
  expect(onDrag).toHaveBeenLastCalledWith(shifted(HERE, [40, -30], 17), true);
});

it('glides the driver to a new place', async () => {
  const there = placeAway(HERE, 90, 50);
  await show({ children: <DriverPin position={HERE} /> });
  await screen.rerenderAsync(map({ children: <DriverPin position={there} /> }));
  expect(markerPlaces()).not.toEqual([there]);
  await waitFor(() => expect(markerPlaces()).toEqual([there]));
});
