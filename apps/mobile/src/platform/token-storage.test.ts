import { readToken, writeToken } from './token-storage';

const mockKeystore = new Map();

// The library's own JavaScript runs, with its checks of keys and values.
jest.unmock('expo-secure-store');
jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock',
  getValueWithKeyAsync: async (key) => mockKeystore.get(key)?.value ?? null,
  setValueWithKeyAsync: async (value, key, options) => mockKeystore.set(key, { value, options }),
  deleteValueWithKeyAsync: async (key) => mockKeystore.delete(key),
}));

test('the token is kept where a locked phone can read it, until it is removed', async () => {
  expect(await readToken()).toBeNull();
  await writeToken('a.b.c');
  expect(await readToken()).toBe('a.b.c');
  expect([...mockKeystore.values()]).toEqual([
    { value: 'a.b.c', options: { keychainAccessible: 'after first unlock' } },
  ]);
  await writeToken(null);
  expect(mockKeystore.size).toBe(0);
});
