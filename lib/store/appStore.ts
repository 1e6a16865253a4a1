import {
  combineReducers,
  configureStore,
  type EnhancedStore,
  type Reducer,
} from '@reduxjs/toolkit';
import { persistReducer, type Storage } from 'redux-persist';

import type { SyncStatus } from '@/lib/sync/syncStatus';

import { filtersSlice, type Filters } from './filtersSlice';
import { sessionSlice, type SessionState } from './sessionSlice';
import { DEFAULT_SETTINGS, settingsSlice, type Settings } from './settingsSlice';
import { syncSlice } from './syncSlice';

export interface AppState {
  session: SessionState;
  settings: Settings;
  filters: Filters;
  sync: SyncStatus;
}

export type AppStore = EnhancedStore<AppState>;

/** Disables redux-persist's read timeout, after which it would overwrite the stored state. */
const NO_TIMEOUT = 0;

/** Values in `storage` override `initialSettings` once `persistStore` has read them. */
export function createAppStore(storage: Storage, initialSettings?: Partial<Settings>): AppStore {
  function persistSlice<State>(
    slice: { name: string; reducer: Reducer<State> },
    whitelist?: (keyof State & string)[],
  ): Reducer<State> {
    const config = { key: slice.name, storage, whitelist, timeout: NO_TIMEOUT };
    return persistReducer(config, slice.reducer) as Reducer<State>;
  }

  return configureStore({
    reducer: combineReducers({
      session: sessionSlice.reducer,
      settings: persistSlice(settingsSlice),
      filters: persistSlice(filtersSlice, ['selectedPortfolioId', 'positionSort']),
      sync: persistSlice(syncSlice, ['pendingCount']),
    }),
    preloadedState: { settings: { ...DEFAULT_SETTINGS, ...initialSettings } },
    // redux-persist's actions carry functions, and Immer already freezes the slices' state.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ serializableCheck: false, immutableCheck: false }),
  });
}
