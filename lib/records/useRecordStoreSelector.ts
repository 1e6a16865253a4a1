import { useSyncExternalStore } from 'react';
import { useStore } from 'react-redux';

import { useSessionManager } from '@/lib/auth/SessionManagerContext';
import type { RecordStore } from '@/lib/db/recordStore';

/**
 * Reads from the open record store, or returns `fallback` when there is none. `select` must return
 * the same value while the store is unchanged. Redux is the one subscription needed, because the
 * sync status is dispatched after every write and the session after every change of user.
 */
export function useRecordStoreSelector<Value>(
  select: (store: RecordStore) => Value,
  fallback: Value,
): Value {
  const sessionManager = useSessionManager();
  const appStore = useStore();
  return useSyncExternalStore(appStore.subscribe, () => {
    const userData = sessionManager.findUserData();
    return userData ? select(userData.store) : fallback;
  });
}
