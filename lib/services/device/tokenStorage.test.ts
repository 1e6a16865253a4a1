import { secureTokenStorage } from './tokenStorage';

const mockKeychain = new Map();
const mockAppStorage = new Map();

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key, value) => mockKeychain.set(key, value),
  deleteItemAsync: async (key) => mockKeychain.delete(key),
}));
jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: async (key) => mockAppStorage.get(key) ?? null,
  setItem: async (key, value) => mockAppStorage.set(key, value),
}));

beforeEach(() => secureTokenStorage.setToken('token'));

it('returns the stored token', async () => {
  expect(await secureTokenStorage.getToken()).toBe('token');
});

it('returns null after the token is deleted', async () => {
  await secureTokenStorage.deleteToken();

  expect(await secureTokenStorage.getToken()).toBeNull();
});

it('discards a token that the keychain kept through a reinstall', async () => {
  mockAppStorage.clear();

  expect(await secureTokenStorage.getToken()).toBeNull();
  expect(mockKeychain.size).toBe(0);
});
