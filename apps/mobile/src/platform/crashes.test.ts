import { TurboModuleRegistry } from 'react-native';
import { reportCrash, watchCrashes } from './crashes';

const mockRecord = jest.fn();
const mockLoaded = jest.fn();

jest.mock('@react-native-firebase/crashlytics', () => {
  mockLoaded();
  return {
    recordError: mockRecord,
    getCrashlytics: () => {
      globalThis.ErrorUtils.setGlobalHandler(() => undefined);
      return 'instance';
    },
  };
});

function buildWith(...modules) {
  jest.clearAllMocks();
  jest
    .spyOn(TurboModuleRegistry, 'get')
    .mockImplementation((name) => (modules.includes(name) ? {} : null));
}

const personal = () => new TypeError('Ramesh, 9876543210\n  at Yavat');

function expectNothingPersonal(error) {
  expect(error.name).toBe('TypeError');
  expect(error.stack).toContain('crashes.test');
  expect(`${error.message} ${error.stack}`).not.toMatch(/Ramesh|9876543210|Yavat/);
}

test('a build without Firebase never loads the library', () => {
  buildWith();
  reportCrash(personal());
  expect(mockLoaded).not.toHaveBeenCalled();
});

test('a report has the kind and place of an error, and not its message', () => {
  buildWith('NativeRNFBTurboCrashlytics');
  const handler = ErrorUtils.getGlobalHandler();
  reportCrash(personal());
  expect(mockRecord.mock.lastCall[0]).toBe('instance');
  expectNothingPersonal(mockRecord.mock.lastCall[1]);
  expect(ErrorUtils.getGlobalHandler()).toBe(handler);
});

test('a fatal error in a release loses its message before the native crash', () => {
  const crash = jest.fn();
  ErrorUtils.setGlobalHandler(crash);
  jest.replaceProperty(globalThis, '__DEV__', false);
  watchCrashes();
  jest.replaceProperty(globalThis, '__DEV__', true);
  ErrorUtils.getGlobalHandler()(personal(), true);
  expectNothingPersonal(crash.mock.lastCall[0]);
  expect(crash.mock.lastCall[1]).toBe(true);
});
