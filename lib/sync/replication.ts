import { ApiError, toApiError } from '@/lib/api/apiError';
import { MAX_PUSH_RECORD_COUNT, type Api, type Authorization } from '@/lib/api/types';
import type { RecordStore } from '@/lib/db/recordStore';
import type { SyncRecord } from '@/lib/domain/records';
import type { Clock } from '@/lib/services/types';

export interface ReplicationContext {
  api: Api;
  authorization: Authorization;
  clock: Clock;
  store: RecordStore;
}

/** When the server refuses some of `batch`, the others stay pending for the next batch. */
async function pushBatch(
  { api, authorization, store }: ReplicationContext,
  batch: readonly SyncRecord[],
  dataGeneration: number,
): Promise<void> {
  try {
    await api.push(authorization, batch, dataGeneration);
  } catch (error) {
    const refusals = toApiError(error).invalidRecords.flatMap(({ index, field }) => {
      const record = batch[index];
      return record ? { record, field } : [];
    });
    if (refusals.length === 0) throw error;
    await store.saveRefusals(refusals);
    return;
  }
  await store.setStatus(batch, 'synced');
}

export async function pushPendingRecords(context: ReplicationContext): Promise<void> {
  const { dataGeneration, conflictingGeneration } = context.store.getSnapshot().syncState;
  if (dataGeneration === null || conflictingGeneration !== null) return;

  let batch = context.store.listPendingRecords(MAX_PUSH_RECORD_COUNT);
  while (batch.length > 0) {
    await pushBatch(context, batch, dataGeneration);
    batch = context.store.listPendingRecords(MAX_PUSH_RECORD_COUNT);
  }
}

export async function pullRecords({
  api,
  authorization,
  clock,
  store,
}: ReplicationContext): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    const { dataGeneration, nextSince, lastSyncedAt } = store.getSnapshot().syncState;
    const page = await api.pull(authorization, nextSince);
    if (page.dataGeneration !== dataGeneration) {
      await store.handleGenerationChange(page.dataGeneration);
      if (store.getSnapshot().syncState.conflictingGeneration !== null) return;
      continue;
    }
    hasMore = page.hasMore;
    await store.applyPulledRecords(page.records, {
      nextSince: page.nextSince,
      lastSyncedAt: hasMore ? lastSyncedAt : clock.now().toISOString(),
    });
  }
}

/** Pushes every pending record, then pulls to the last page. Safe to interrupt at any point. */
export async function replicateRecords(context: ReplicationContext): Promise<void> {
  try {
    await pushPendingRecords(context);
  } catch (error) {
    // The pull returns the server's new generation and records the conflict.
    const isStaleGeneration = error instanceof ApiError && error.code === 'staleGeneration';
    if (!isStaleGeneration) throw error;
  }
  await pullRecords(context);
}
