import { nativeFileStore } from './nativeFileStore';
import { nativeSecureStore } from './nativeSecureStore';

const mockKeychain = new Map();

jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getValueWithKeyAsync: async (key) => mockKeychain.get(key)?.value ?? null,
  setValueWithKeyAsync: async (value, key, options) => mockKeychain.set(key, { value, options }),
  deleteValueWithKeyAsync: async (key) => mockKeychain.delete(key),
}));

jest.mock('./nativeFileStore', () => ({
  nativeFileStore: jest.requireActual('@test/adapters/memoryFileStore').createMemoryFileStore(),
}));

beforeEach(() => mockKeychain.clear());

it('returns the value that was stored under a key', async () => {
  await nativeSecureStore.setItem('session', 'token');

  expect(await nativeSecureStore.getItem('session')).toBe('token');
});

it('returns null after the key is removed', async () => {
  await nativeSecureStore.setItem('session', 'token');

  await nativeSecureStore.removeItem('session');

  expect(await nativeSecureStore.getItem('session')).toBeNull();
});

it('ignores a value that an earlier installation left in the Keychain', async () => {
  await nativeSecureStore.setItem('session', 'token');

  await nativeFileStore.remove('secure-store');

  expect(await nativeSecureStore.getItem('session')).toBeNull();
});

it('stores a value that is readable while locked and stays on this device', async () => {
  await nativeSecureStore.setItem('session', 'token');

  expect(mockKeychain.get('session').options).toEqual({ keychainAccessible: 1 });
});
