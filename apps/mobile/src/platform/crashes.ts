import { TurboModuleRegistry } from 'react-native';

/** Only an error's kind and where it happened. Its message may quote a name, a number or a place. */
function withoutMessage(thrown: unknown): Error {
  const { name, message, stack = '' } = thrown instanceof Error ? thrown : new Error();
  const frames = stack
    .replace(message, '')
    .split('\n')
    .filter((line) => /^\s+at /.test(line));
  return Object.assign(new Error(name), { name, stack: [name, ...frames].join('\n') });
}

/** Crashlytics reports a fatal error natively, with its message, so that is removed first. */
export function watchCrashes(): void {
  if (__DEV__) return;
  const next = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => next(withoutMessage(error), isFatal));
}

/** Reports an error that the app survived. It does nothing in a build without Firebase. */
export function reportCrash(error: Error): void {
  // The library throws on import without its native module, and Metro makes that fatal even in a `try`.
  if (!TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')) return;
  const ownHandler = ErrorUtils.getGlobalHandler();
  try {
    const firebase: typeof import('@react-native-firebase/crashlytics') = require('@react-native-firebase/crashlytics');
    firebase.recordError(firebase.getCrashlytics(), withoutMessage(error));
  } catch {
    // Reporting must never be a second failure.
  } finally {
    // The library puts in a handler of its own, which would send messages.
    ErrorUtils.setGlobalHandler(ownHandler);
  }
}
