import AsyncStorage from '@react-native-async-storage/async-storage';
import { createSlice } from '@reduxjs/toolkit';
import { screen } from '@testing-library/react-native';
import { selectUnsentSteps } from '@/features/session';
import { restoreSession } from '@/features/session/lifecycle';
import { flushSavedState, personLeft, registerSlice, restoreSavedState, store } from '.';
import { phone, renderApp, restartApp } from '../../test/app';
import driverSample from './fixtures/driver-1.json';
import farmerSample from './fixtures/farmer-1.json';
import { MIGRATIONS } from './migrations';
import { lifetimes } from './slices';

const disk = async (name) => JSON.parse(await AsyncStorage.getItem(`state:${name}`));

function putOnDisk(entries) {
  return AsyncStorage.multiSet(
    Object.entries(entries).map(([key, entry]) => [key, JSON.stringify(entry)]),
  );
}

// The samples are what released apps wrote. Never edit one: add a migration, and a new sample.
describe('a stored sample opens with no network', () => {
  async function openSample(sample, at) {
    await flushSavedState();
    await putOnDisk(sample);
    phone.keychain.set('session-token', 'stored');
    phone.hasNetwork = false;
    await restoreSession();
    await renderApp({ at });
  }

  test("a farmer's: home, the draft with its price, and a slip", async () => {
    await openSample(farmerSample, '/farmer');
    await screen.findByText('Yavat, Pune');
    await restartApp('/quote');
    await screen.findAllByText('₹1,950');
    await screen.findByText(/Canal field/);
    await restartApp(`/slip/${farmerSample['state:bookings'].state[0].id}`);
    await screen.findAllByText('₹2,600');
  });

  test("a driver's: the job with its unsent steps, and a half-changed form", async () => {
    await openSample(driverSample, `/job/${driverSample['state:bookings'].state[0].id}`);
    await screen.findAllByText(/40%/);
    expect(selectUnsentSteps(store.getState())).toBe(3);
    await restartApp('/onboarding');
    await screen.findByDisplayValue('MH 42 CD 5678');
  });

  test('every saved slice is in a sample', () => {
    const sampled = Object.keys({ ...farmerSample, ...driverSample });
    const saved = [...lifetimes.keys()].filter((name) => !name.startsWith('test'));
    expect(sampled).toEqual(expect.arrayContaining(saved.map((name) => `state:${name}`)));
  });
});

function registerCounter(name) {
  const slice = createSlice({ name, initialState: 0, reducers: { add: (count) => count + 1 } });
  const select = registerSlice(slice, { saved: 'session' });
  return { add: () => store.dispatch(slice.actions.add()), count: () => select(store.getState()) };
}

async function restoreFrom(name, entry) {
  await flushSavedState();
  await putOnDisk({ [`state:${name}`]: entry });
  await restoreSavedState();
}

test('a slice whose code loads late still finds its saved state', async () => {
  await restoreFrom('testLate', { version: 1, lifetime: 'session', state: 5 });
  const counter = registerCounter('testLate');
  expect(counter.count()).toBe(5);
  counter.add();
  await flushSavedState();
  expect((await disk('testLate')).state).toBe(6);
});

test('a slice whose code never loaded is still wiped at sign-out', async () => {
  await restoreFrom('testUnloaded', { version: 1, lifetime: 'person', state: 'personal' });
  store.dispatch(personLeft());
  await flushSavedState();
  expect(await disk('testUnloaded')).toBeNull();
});

test('an older entry goes through the migrations that it has not had', async () => {
  MIGRATIONS.testOld = [(count) => count + 100, (count) => count * 2];
  const counter = registerCounter('testOld');
  await restoreFrom('testOld', { version: 2, lifetime: 'session', state: 4 });
  expect(counter.count()).toBe(8);
  counter.add();
  await flushSavedState();
  expect(await disk('testOld')).toMatchObject({ version: 3, state: 9 });
});

test.each([['damaged'], [null], [{ version: 99, lifetime: 'session', state: 4 }]])(
  'an entry that cannot be read (%j) is dropped',
  async (entry) => {
    const counter = registerCounter('testBad');
    await restoreFrom('testBad', entry);
    expect(counter.count()).toBe(0);
  },
);

test('a flush rejects when the disk is full, and the next one writes what was missed', async () => {
  const counter = registerCounter('testFull');
  await flushSavedState();
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('database or disk is full'));
  counter.add();
  await expect(flushSavedState()).rejects.toThrow('full');
  await flushSavedState();
  expect((await disk('testFull')).state).toBe(1);
});
