import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { ServicesProvider } from './services/ServicesContext';
import type { Services } from './services/types';

void SplashScreen.preventAutoHideAsync();

const routeContext = require.context('../app');

export function Root({ services }: { services: Services }): ReactElement {
  return (
    <ServicesProvider services={services}>
      <ExpoRoot context={routeContext} />
    </ServicesProvider>
  );
}
