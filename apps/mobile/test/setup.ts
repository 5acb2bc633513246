// Stand-ins for native modules. A test of an adapter replaces one with its own `jest.mock`.
import '@rnmapbox/maps/setup-jest';
import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';
import * as mockDevice from './device';
import { phone as mockPhone } from './phone';
import * as mockServer from './server';

configure({ asyncUtilTimeout: 15_000 });

globalThis.fetch = (input, init) =>
  mockPhone.hasNetwork
    ? mockServer.fake.fetch(input, init)
    : Promise.reject(new TypeError('Network request failed'));

jest.mock('socket.io-client', () => ({ io: mockServer.fakeIo }));

jest.mock('@/platform/server-url', () => ({ serverUrl: 'https://server.test' }));
jest.mock('@/platform/asset-text', () => ({
  readAssetText: async (path) => require('node:fs').readFileSync(path, 'utf8'),
}));

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: (listener) => {
    mockPhone.networkListeners.add(listener);
    listener({ isConnected: mockPhone.hasNetwork });
    return () => mockPhone.networkListeners.delete(listener);
  },
}));

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockPhone.keychain.get(key) ?? null,
  setItemAsync: async (key, value) => void mockPhone.keychain.set(key, value),
  deleteItemAsync: async (key) => void mockPhone.keychain.delete(key),
}));

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: mockPhone.locale }] }));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-font', () => ({ loadAsync: jest.fn(async () => undefined) }));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `test://${path}`,
  addEventListener: () => ({ remove() {} }),
  openURL: jest.fn(async () => true),
  openSettings: jest.fn(async () => undefined),
}));

jest.mock('expo-location', () => mockDevice.location);
jest.mock('expo-task-manager', () => mockDevice.taskManager);
jest.mock('expo-notifications', () => mockDevice.notifications);
jest.mock('expo-file-system', () => mockDevice.fileSystem);
jest.mock('expo-document-picker', () => mockDevice.documentPicker);
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn(async () => ({})) }));

jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: jest.fn(async () => []),
  speak: jest.fn(),
  stop: jest.fn(),
}));
