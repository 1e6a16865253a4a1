import { createMemoryNotifications } from '@/dev/services/memoryNotifications';
import type { IsoDate } from '@/lib/domain/dates';
import type { PickedFile, Services } from '@/lib/services/types';

import { createFakeApi } from './fakeApi';
import { createFakeConnectivity, createMemoryTokenStorage } from './fakeDeviceServices';
import { createSqlJsDatabaseService } from './sqlJsDatabase';

const TEST_TODAY = '2027-01-10';

export type TestServices = ReturnType<typeof createTestServices>;

export function createTestServices(today: IsoDate = TEST_TODAY) {
  const api = createFakeApi();
  const connectivity = createFakeConnectivity(api);

  const services = {
    api,
    clock: { now: () => new Date(`${today}T15:00:00.000Z`) },
    connectivity,
    database: createSqlJsDatabaseService(),
    errorReporter: { reportError: jest.fn() },
    filePicker: { pickFiles: jest.fn(async (): Promise<PickedFile[]> => []) },
    fileSharing: { shareJson: jest.fn(), sharePdf: jest.fn(), shareImage: jest.fn() },
    notifications: createMemoryNotifications(),
    tokenStorage: createMemoryTokenStorage(),
  } satisfies Services;

  return { ...services, setOnline: connectivity.setOnline };
}
