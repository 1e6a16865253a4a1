import type { ApiErrorCode } from '@/lib/api/apiError';
import type { RecordStore } from '@/lib/db/recordStore';
import type { Refusal } from '@/lib/db/repository';
import type { RecordStatus } from '@/lib/db/schema';
import type { Timestamp } from '@/lib/domain/dates';
import type { RecordReference } from '@/lib/domain/recordSet';

export interface SyncFailure extends Refusal {
  /** `refused`: the server found it invalid. `dataDeleted`: another device deleted all data. */
  reason: 'refused' | 'dataDeleted';
}

export interface SyncActivity {
  isOnline: boolean;
  isSyncing: boolean;
  /** Why the last run failed. Null once a run succeeds. */
  errorCode: ApiErrorCode | null;
}

export interface SyncStatus extends SyncActivity {
  pendingCount: number;
  failures: SyncFailure[];
  lastSyncedAt: Timestamp | null;
  isDataDeletedRemotely: boolean;
}

export const INITIAL_SYNC_ACTIVITY: SyncActivity = {
  isOnline: true,
  isSyncing: false,
  errorCode: null,
};

function isDataDeletedRemotely(store: RecordStore): boolean {
  return store.getSnapshot().syncState.conflictingGeneration !== null;
}

function listFailures(store: RecordStore): SyncFailure[] {
  if (!isDataDeletedRemotely(store)) {
    return store.listRefusals().map((refusal) => ({ ...refusal, reason: 'refused' }));
  }
  const refusedRecords = store.listRefusals().map(({ record }) => record);
  const unsentRecords = [...refusedRecords, ...store.listPendingRecords()];
  return unsentRecords.map((record) => ({ record, field: null, reason: 'dataDeleted' }));
}

export function getSyncStatus(store: RecordStore, activity: SyncActivity): SyncStatus {
  const { pendingCount, syncState } = store.getSnapshot();
  return {
    ...activity,
    pendingCount: isDataDeletedRemotely(store) ? 0 : pendingCount,
    failures: listFailures(store),
    lastSyncedAt: syncState.lastSyncedAt,
    isDataDeletedRemotely: isDataDeletedRemotely(store),
  };
}

export function getRecordSyncStatus(store: RecordStore, record: RecordReference): RecordStatus {
  const status = store.getRecordStatus(record);
  return status === 'pending' && isDataDeletedRemotely(store) ? 'failed' : status;
}
