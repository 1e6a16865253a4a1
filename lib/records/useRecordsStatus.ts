import { useCallback } from 'react';

import { useSessionManager } from '@/lib/auth/SessionManagerContext';
import type { AppState } from '@/lib/store/appStore';
import { useAppSelector } from '@/lib/store/useAppSelector';

export interface RecordsStatus {
  /** `firstSync`: the first download is running. `error`: the database did not open. */
  status: 'loading' | 'firstSync' | 'error' | 'ready';
  /** The app is usable, but no download has finished on this device, so records may be missing. */
  isIncomplete: boolean;
  /** Opens the database again after `error`; otherwise syncs. */
  retry(): void;
}

function selectIsNeverSynced({ sync }: AppState): boolean {
  return sync.lastSyncedAt === null && !sync.isDataDeletedRemotely;
}

export function selectRecordsStatus(state: AppState): RecordsStatus['status'] {
  if (state.session.databaseStatus !== 'ready') return state.session.databaseStatus;
  const canDownload = state.sync.isOnline && state.sync.errorCode === null;
  return selectIsNeverSynced(state) && canDownload ? 'firstSync' : 'ready';
}

export function useRecordsStatus(): RecordsStatus {
  const sessionManager = useSessionManager();
  const status = useAppSelector(selectRecordsStatus);
  const isNeverSynced = useAppSelector(selectIsNeverSynced);
  const retry = useCallback(() => {
    const userData = sessionManager.findUserData();
    void (userData ? userData.syncEngine.syncNow() : sessionManager.restoreSession());
  }, [sessionManager]);

  return { status, isIncomplete: status === 'ready' && isNeverSynced, retry };
}
