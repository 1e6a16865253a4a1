import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Provider as ReduxProvider } from 'react-redux';
import { persistStore } from 'redux-persist';
import { PersistGate } from 'redux-persist/integration/react';

import { SessionManager } from '@/lib/auth/sessionManager';
import { SessionManagerContext } from '@/lib/auth/SessionManagerContext';
import { useServices } from '@/lib/services/ServicesContext';
import type { Services } from '@/lib/services/types';
import { createAppStore } from '@/lib/store/appStore';
import type { Settings } from '@/lib/store/settingsSlice';

import { TodayProvider } from './TodayProvider';
import { useForegroundEffect } from './useForegroundEffect';

interface DataProviderProps {
  /** Replaces the defaults. Settings that the user has saved override both. */
  initialSettings?: Partial<Settings>;
  children: ReactNode;
}

function createDataLayer(services: Services, initialSettings?: Partial<Settings>) {
  const appStore = createAppStore(AsyncStorage, initialSettings);
  // Offline, a mutation fails at once instead of pausing. Its variables can hold a password, so
  // the cache drops it as soon as no screen observes it.
  const queryClient = new QueryClient({
    defaultOptions: { mutations: { networkMode: 'always', gcTime: 0 } },
  });
  return {
    appStore,
    queryClient,
    persistor: persistStore(appStore),
    sessionManager: new SessionManager(services, appStore, queryClient),
  };
}

interface SessionProviderProps {
  sessionManager: SessionManager;
  children: ReactNode;
}

function SessionProvider({ sessionManager, children }: SessionProviderProps): ReactElement {
  useEffect(() => {
    void sessionManager.restoreSession();
    return () => void sessionManager.close();
  }, [sessionManager]);

  useForegroundEffect(
    useCallback(() => sessionManager.findUserData()?.syncEngine.requestSync(), [sessionManager]),
  );

  return <SessionManagerContext value={sessionManager}>{children}</SessionManagerContext>;
}

/** Provides the settings, the session and the user's records. Renders once settings are read. */
export function DataProvider({ initialSettings, children }: DataProviderProps): ReactElement {
  const services = useServices();
  const [{ appStore, persistor, queryClient, sessionManager }] = useState(() =>
    createDataLayer(services, initialSettings),
  );

  return (
    <ReduxProvider store={appStore}>
      <PersistGate persistor={persistor}>
        <QueryClientProvider client={queryClient}>
          <SessionProvider sessionManager={sessionManager}>
            <TodayProvider>{children}</TodayProvider>
          </SessionProvider>
        </QueryClientProvider>
      </PersistGate>
    </ReduxProvider>
  );
}
