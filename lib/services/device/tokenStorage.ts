import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from '../types';

const TOKEN_KEY = 'sessionToken';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The iOS keychain outlives an uninstall and AsyncStorage does not, so this key detects one. */
const INSTALLATION_KEY = 'hasStoredToken';

function deleteToken(): Promise<void> {
  return SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS);
}

export const secureTokenStorage: TokenStorage = {
  async getToken() {
    const hasStoredToken = (await AsyncStorage.getItem(INSTALLATION_KEY)) !== null;
    if (hasStoredToken) return SecureStore.getItemAsync(TOKEN_KEY, OPTIONS);
    await deleteToken();
    return null;
  },

  async setToken(token) {
    await SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS);
    await AsyncStorage.setItem(INSTALLATION_KEY, 'true');
  },

  deleteToken,
};
