import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createDeviceServices } from '@/lib/services/device/deviceServices';
import type { Services } from '@/lib/services/types';

import { DEFAULT_API_PORT } from '../apiAddress';
import { browserConnectivity } from './browserConnectivity';
import { browserFilePicker } from './browserFilePicker';
import { browserFileSharing } from './browserFileSharing';
import { browserTokenStorage } from './browserTokenStorage';
import { createMemoryNotifications } from './memoryNotifications';
import { noopErrorReporter } from './noopErrorReporter';

/** The API runs on the machine that serves the bundle, which for a phone is not `localhost`. */
function getApiUrl(): string {
  const hostname = Constants.expoConfig?.hostUri?.split(':')[0] ?? '127.0.0.1';
  const port = process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT;
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${hostname}:${port}`;
}

export function createDevServices(): Services {
  const deviceServices = createDeviceServices(getApiUrl(), noopErrorReporter);
  if (Platform.OS !== 'web') return deviceServices;

  return {
    ...deviceServices,
    connectivity: browserConnectivity,
    filePicker: browserFilePicker,
    fileSharing: browserFileSharing,
    notifications: createMemoryNotifications(),
    tokenStorage: browserTokenStorage,
  };
}
