import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanupAsync, renderAsync } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { store as routerStore } from 'expo-router/build/global-state/router-store';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { Toast } from 'toastify-react-native';
import { api } from '@/api';
import { languageChosen } from '@/features/language/language-slice';
import { restoreSession, signIn, startSession } from '@/features/session/lifecycle';
import { showLanguage } from '@/i18n';
import { flushSavedState, store } from '@/store';
import { AppFrame } from '@/ui';
import { phone, resetPhone } from './phone';
import { fake, replaceFake } from './server';

export { phone } from './phone';
export { fake, replaceFake } from './server';

async function closeApp() {
  // A toast's timer would outlive the test.
  await act(async () => Toast.hide());
  await cleanupAsync();
  store.dispatch(api.util.resetApiState());
  await flushSavedState();
}

beforeEach(async () => {
  resetPhone();
  replaceFake();
  await startSession();
  await flushSavedState();
  await AsyncStorage.clear();
  await restoreSession();
});

afterEach(closeApp);

/** Signs a person of the fake API in on this phone, before any screen is drawn. */
export async function signInAs(person, language = 'en') {
  store.dispatch(languageChosen(language));
  await showLanguage(language);
  // The store freezes what it holds, and the fake API goes on changing its own copy.
  await store.dispatch(signIn(JSON.parse(JSON.stringify(person))));
}

/** Draws the whole app, with its real routes and services, at a path. */
export async function renderApp({ as, at = '/', language } = {}) {
  if (as) await signInAs(as, language);
  await renderAsync(<ExpoRoot context={getMockContext('./app')} location={at} />);
}

/** Draws one part with the store and the toasts, but no routes, socket or services. */
export async function renderPart(part, { as, language } = {}) {
  if (as) await signInAs(as, language);
  else if (language) await showLanguage(language);
  const wrapper = ({ children }) => (
    <Provider store={store}>
      <SafeAreaProvider>
        <AppFrame trouble={null}>{children}</AppFrame>
      </SafeAreaProvider>
    </Provider>
  );
  await renderAsync(part, { wrapper });
}

/** Kills the app and opens it again, with only what it had saved. */
export async function restartApp(at = '/') {
  await closeApp();
  await restoreSession();
  await renderApp({ at });
}

/** Airplane mode. For a server that is down, use `fake.setReachable`. */
export async function setNetwork(hasNetwork) {
  await act(async () => {
    phone.hasNetwork = hasNetwork;
    for (const listener of phone.networkListeners) listener({ isConnected: hasNetwork });
    fake.setReachable(hasNetwork);
  });
}

export function currentPath() {
  return routerStore.getRouteInfo().pathname;
}
