import { createMemoryNotifications } from '@/dev/services/memoryNotifications';
import type { IsoDate } from '@/lib/domain/dates';
import type { PickedFile, Services } from '@/lib/services/types';

import { createFakeApi } from './fakeApi';
import { createSqlJsDatabaseService } from './sqlJsDatabase';

export const TEST_TODAY = '2027-01-10';

export type TestServices = ReturnType<typeof createTestServices>;

export function createTestServices(today: IsoDate = TEST_TODAY) {
  const api = createFakeApi();
  const connectivityListeners = new Set<(isOnline: boolean) => void>();
  let token: string | null = null;

  const services = {
    api,
    clock: { now: () => new Date(`${today}T15:00:00.000Z`) },
    connectivity: {
      subscribe(listener: (isOnline: boolean) => void) {
        connectivityListeners.add(listener);
        listener(!api.switches.isOffline);
        return () => void connectivityListeners.delete(listener);
      },
    },
    database: createSqlJsDatabaseService(),
    errorReporter: { reportError: jest.fn() },
    filePicker: { pickFiles: jest.fn(async (): Promise<PickedFile[]> => []) },
    fileSharing: { shareJson: jest.fn(), sharePdf: jest.fn(), shareImage: jest.fn() },
    notifications: createMemoryNotifications(),
    tokenStorage: {
      getToken: async () => token,
      setToken: async (newToken: string) => void (token = newToken),
      deleteToken: async () => void (token = null),
    },
  } satisfies Services;

  function setOnline(isOnline: boolean) {
    api.switches.isOffline = !isOnline;
    connectivityListeners.forEach((listener) => listener(isOnline));
  }

  return { ...services, setOnline };
}
