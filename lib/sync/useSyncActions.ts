import { useMemo } from 'react';

import { useSessionManager } from '@/lib/auth/SessionManagerContext';

import type { SyncEngine } from './syncEngine';

export type SyncActions = Pick<
  SyncEngine,
  'syncNow' | 'retryRecord' | 'discardRecord' | 'clearDevice'
>;

/** The actions do nothing while no database is open. */
export function useSyncActions(): SyncActions {
  const sessionManager = useSessionManager();
  return useMemo(() => {
    const findSyncEngine = () => sessionManager.findUserData()?.syncEngine;
    return {
      syncNow: async () => findSyncEngine()?.syncNow(),
      retryRecord: async (record) => findSyncEngine()?.retryRecord(record),
      discardRecord: async (record) => findSyncEngine()?.discardRecord(record),
      clearDevice: async () => findSyncEngine()?.clearDevice(),
    };
  }, [sessionManager]);
}
