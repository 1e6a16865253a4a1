import type { TokenStorage } from '@/lib/services/types';

import type { FakeApi } from './fakeApi';

/** `setOnline` switches `api` and notifies the subscribers. */
export function createFakeConnectivity(api: FakeApi) {
  const listeners = new Set<(isOnline: boolean) => void>();
  return {
    subscribe(listener: (isOnline: boolean) => void) {
      listeners.add(listener);
      listener(!api.switches.isOffline);
      return () => void listeners.delete(listener);
    },
    setOnline(isOnline: boolean) {
      api.switches.isOffline = !isOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}

export function createMemoryTokenStorage(): TokenStorage {
  let storedToken: string | null = null;
  return {
    getToken: async () => storedToken,
    setToken: async (token) => void (storedToken = token),
    deleteToken: async () => void (storedToken = null),
  };
}
