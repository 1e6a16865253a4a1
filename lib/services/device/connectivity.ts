import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../types';

export function createNetInfoConnectivity(): Connectivity {
  // The default reachability probe calls a third-party host. A sync run is the probe that matters.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
