// Drives the phone's map through the events that Mapbox's native view would send.
import { fireEventAsync, screen } from '@testing-library/react-native';

// Mapbox sends its commands to a native view's handle, which the test renderer does not have.
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererProxy'),
  findNodeHandle: () => 1,
}));

const LAYOUT = { nativeEvent: { layout: { x: 0, y: 0, width: 360, height: 720 } } };

/** Mapbox's view draws its children only after it has been given a size. */
export async function layOutMap() {
  await fireEventAsync(await screen.findByTestId('map-canvas'), 'layout', LAYOUT);
  await fireEventAsync(await screen.findByTestId('map'), 'layout', LAYOUT);
}

export function nativeViews(name) {
  return screen.UNSAFE_root.findAll(({ type }) => type === name);
}

export async function tapMap(coordinates) {
  const payload = JSON.stringify({ type: 'Feature', geometry: { type: 'Point', coordinates } });
  await fireEventAsync(screen.getByTestId('map'), 'press', { nativeEvent: { payload } });
}

/** The geometry that the native map has been given, of one kind. */
export function shapesDrawn(kind) {
  const source = nativeViews('RNMBXShapeSource').find(({ props }) => props.id === 'shapes');
  return JSON.parse(source.props.shape)
    .features.filter(({ properties }) => properties.kind === kind)
    .map(({ geometry }) => geometry.coordinates);
}
