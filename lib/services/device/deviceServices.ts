import { createHttpApi } from '@/lib/api/httpApi';
import { createExpoDatabaseService } from '@/lib/db/expoSqlite';

import type { ErrorReporter, Services } from '../types';
import { systemClock } from './clock';
import { createNetInfoConnectivity } from './connectivity';
import { documentFilePicker } from './filePicker';
import { systemFileSharing } from './fileSharing';
import { createLocalNotifications } from './notifications';
import { secureTokenStorage } from './tokenStorage';

export function createDeviceServices(apiUrl: string, errorReporter: ErrorReporter): Services {
  return {
    api: createHttpApi(apiUrl),
    clock: systemClock,
    connectivity: createNetInfoConnectivity(),
    database: createExpoDatabaseService(),
    errorReporter,
    filePicker: documentFilePicker,
    fileSharing: systemFileSharing,
    notifications: createLocalNotifications(),
    tokenStorage: secureTokenStorage,
  };
}
