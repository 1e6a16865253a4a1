import type { RecordStatus } from '@/lib/db/schema';
import type { RecordReference } from '@/lib/domain/recordSet';
import { useRecordStoreSelector } from '@/lib/records/useRecordStoreSelector';
import { useAppSelector } from '@/lib/store/useAppSelector';

import { getRecordSyncStatus, type SyncStatus } from './syncStatus';

export function useSyncStatus(): SyncStatus {
  return useAppSelector((state) => state.sync);
}

export function useIsOnline(): boolean {
  return useAppSelector((state) => state.sync.isOnline);
}

export function useHasSyncProblem(): boolean {
  return useAppSelector(({ sync }) => sync.failures.length > 0 || sync.isDataDeletedRemotely);
}

/** Renders again only when this record's status changes, so each list row can call it. */
export function useRecordSyncStatus(record: RecordReference): RecordStatus {
  return useRecordStoreSelector((store) => getRecordSyncStatus(store, record), 'synced');
}
