import * as Location from 'expo-location';
import { PATIENCE_MS } from './fix';
import { getFix, watchFixes } from './receiver';

jest.mock('expo-location', () => ({
  Accuracy: {},
  getLastKnownPositionAsync: jest.fn(async () => null),
  getCurrentPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('never takes an unknown accuracy for a good one', async () => {
  const coords = { longitude: 74, latitude: 18, accuracy: null };
  Location.getCurrentPositionAsync.mockResolvedValue({ coords });
  expect(await getFix()).toEqual({ position: [74, 18], accuracy: Infinity });
});

it('gives up on a fix that never comes', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const fix = getFix();
  await jest.advanceTimersByTimeAsync(PATIENCE_MS);
  expect(await fix).toBeNull();
});

it('stops a watch that was still starting', async () => {
  const remove = jest.fn();
  Location.watchPositionAsync.mockResolvedValue({ remove });
  watchFixes(jest.fn())();
  await jest.advanceTimersByTimeAsync(0);
  expect(remove).toHaveBeenCalled();
});
