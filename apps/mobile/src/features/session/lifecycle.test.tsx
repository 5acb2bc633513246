import AsyncStorage from '@react-native-async-storage/async-storage';
import { createSlice } from '@reduxjs/toolkit';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { resumed } from '@/api';
import { flushSavedState, registerSlice, store } from '@/store';
import { holdSignOut, refreshUser, signOut } from '.';
import { currentPath, fake, phone, renderApp, restartApp, signInAs } from '../../../test/app';

const selectors = [undefined, 'session', 'person', 'device'].map((saved) =>
  registerSlice(
    createSlice({
      name: `kept-${saved}`,
      initialState: null,
      reducers: {},
      extraReducers: (on) => on.addCase('test/fill', () => saved ?? 'unsaved'),
    }),
    { saved },
  ),
);
const kept = () => selectors.flatMap((select) => select(store.getState()) ?? []);

async function loseSession() {
  const farmer = fake.addUser('farmer');
  await signInAs(farmer);
  store.dispatch({ type: 'test/fill' });
  await fake.as(farmer, 'POST /auth/sign-out');
  await store.dispatch(refreshUser());
  return farmer;
}

test("a lost session keeps the person's unsent work for them, through a restart", async () => {
  const farmer = await loseSession();
  await restartApp();
  await screen.findByText('Sign in again.');
  expect(phone.keychain.size).toBe(0);
  expect(kept()).toEqual(['person', 'device']);

  await screen.unmountAsync();
  await signInAs({ ...farmer, token: 'another' });
  expect(kept()).toEqual(['person', 'device']);
});

test('the next person gets none of it', async () => {
  await loseSession();
  await signInAs(fake.addUser('driver'));
  expect(kept()).toEqual(['device']);
});

test('a session that ends after a deletion request leaves nothing of the person', async () => {
  const farmer = fake.addUser('farmer');
  await fake.as(farmer, 'POST /me/deletion');
  await signInAs(farmer);
  store.dispatch({ type: 'test/fill' });
  await fake.as(farmer, 'POST /auth/sign-out');
  await store.dispatch(refreshUser());
  expect(kept()).toEqual(['device']);
});

test('signing out with no server still leaves nothing of the person', async () => {
  const farmer = fake.addUser('farmer');
  await signInAs(farmer);
  store.dispatch({ type: 'test/fill' });
  fake.setReachable(false);
  await store.dispatch(signOut());
  const disk = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(disk).not.toContain(farmer.user.id);
  expect(phone.keychain.size).toBe(0);
  expect(kept()).toEqual(['device']);
});

test('signing out warns of unsent job steps', async () => {
  await renderApp({ as: fake.addUser('farmer'), at: '/farmer/settings' });
  holdSignOut(() => 2);
  await fireEventAsync.press(await screen.findByRole('button', { name: 'Sign out' }));
  expect(screen.getByText(/2 job steps are not sent yet/)).toBeVisible();
});

test('a launch with no server goes home without waiting for it', async () => {
  await signInAs(fake.addUser('farmer'));
  fake.setReachable(false);
  await restartApp();
  await screen.findByText('Cannot reach the server');
  expect(currentPath()).toBe('/farmer');
});

test('a role changed on another phone is followed on coming back to the app', async () => {
  const farmer = fake.addUser('farmer');
  await renderApp({ as: farmer, at: '/farmer/settings' });
  await screen.findByText('Test farmer');
  await act(async () => store.dispatch({ type: 'test/fill' }));
  await fake.as(farmer, 'PATCH /me', '', { role: 'driver' });
  await act(async () => store.dispatch(resumed()));
  await waitFor(() => expect(currentPath()).toBe('/onboarding'));
  expect(kept()).toEqual(['person', 'device']);
});

test('a token left in the keychain by an earlier install is dropped', async () => {
  await signInAs(fake.addUser('farmer'));
  await flushSavedState();
  await AsyncStorage.clear();
  await restartApp();
  await waitFor(() => expect(currentPath()).toBe('/language'));
  expect(phone.keychain.size).toBe(0);
});
