import { parseRecord } from '@/lib/domain/recordSchema';
import type { RecordReference } from '@/lib/domain/recordSet';
import type { RecordDraft, RecordSet, SyncRecord } from '@/lib/domain/records';
import type { Clock } from '@/lib/services/types';

import type { SqlExecutor } from './executor';
import { getNextUpdatedAt, resolvePulledRecord } from './lastWriteWins';
import { RecordCache } from './recordCache';
import { openRepository, type Refusal, type Repository, type StoredData } from './repository';
import { INITIAL_SYNC_STATE, type RecordStatus, type SyncState, type WriteStatus } from './schema';
import { createSerialQueue } from './serialQueue';

export interface StoreSnapshot {
  records: RecordSet;
  pendingCount: number;
  syncState: SyncState;
}

/**
 * One user's records. Writes run one at a time; each commits to SQLite, then updates the copy in
 * memory and notifies subscribers. A write that rejects changes neither.
 */
export class RecordStore {
  private readonly enqueue = createSerialQueue();
  private readonly listeners = new Set<() => void>();
  private readonly repository: Repository;
  private readonly clock: Clock;
  private cache: RecordCache;
  private syncState: SyncState;

  constructor(repository: Repository, storedData: StoredData, clock: Clock) {
    this.repository = repository;
    this.clock = clock;
    this.cache = new RecordCache(storedData);
    this.syncState = storedData.syncState;
  }

  getSnapshot(): StoreSnapshot {
    return {
      records: this.cache.getRecordSet(),
      pendingCount: this.cache.getPendingCount(),
      syncState: this.syncState,
    };
  }

  getRecordStatus(reference: RecordReference): RecordStatus {
    return this.cache.getStatus(reference);
  }

  listPendingRecords(maxCount?: number): SyncRecord[] {
    return this.cache.listPendingRecords(maxCount);
  }

  listRefusals(): Refusal[] {
    return this.cache.listRefusals();
  }

  /** Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Rejects with `InvalidRecordError` when any draft is invalid. */
  saveRecords(drafts: readonly RecordDraft[]): Promise<void> {
    return this.enqueue(() => {
      const now = this.clock.now().toISOString();
      const records = drafts.map((draft) =>
        parseRecord({ ...draft, updatedAt: getNextUpdatedAt(now, this.cache.findRecord(draft)) }),
      );
      return this.commitChanges(records, 'pending');
    });
  }

  /** Saves the cursor in the page's own transaction, so a crash can skip no record. */
  applyPulledRecords(records: readonly SyncRecord[], changes: Partial<SyncState>): Promise<void> {
    return this.enqueue(() => {
      const winningRecords = records
        .map((record) => resolvePulledRecord(record, this.cache.findRecord(record)))
        .filter((record) => record !== null);
      return this.commitChanges(winningRecords, 'synced', changes);
    });
  }

  /** Skips each of `versions` that was edited since it was read, so the edit stays pending. */
  setStatus(versions: readonly SyncRecord[], status: WriteStatus): Promise<void> {
    return this.enqueue(() => {
      const currentRecords = versions.flatMap((version) => this.findUnedited(version) ?? []);
      return this.commitChanges(currentRecords, status);
    });
  }

  /** Marks the records as failed. Like `setStatus`, it skips those edited since they were read. */
  saveRefusals(refusals: readonly Refusal[]): Promise<void> {
    return this.enqueue(async () => {
      const currentRefusals = refusals.filter(({ record }) => this.findUnedited(record));
      await this.repository.writeRefusals(currentRefusals);
      this.cache.setRefusals(currentRefusals);
      this.publishState(this.syncState);
    });
  }

  updateSyncState(changes: Partial<SyncState>): Promise<void> {
    return this.enqueue(() => this.commitChanges([], 'synced', changes));
  }

  /** An empty store has nothing to export or to restore, so it adopts `dataGeneration`. */
  handleGenerationChange(dataGeneration: number): Promise<void> {
    return this.enqueue(() => {
      const changes = this.cache.isEmpty()
        ? { ...INITIAL_SYNC_STATE, dataGeneration }
        : { conflictingGeneration: dataGeneration };
      return this.commitChanges([], 'synced', changes);
    });
  }

  /** Drops an unsent version and rewinds the cursor, so the next pull fetches the server's. */
  discardRecord(version: SyncRecord): Promise<void> {
    return this.enqueue(async () => {
      if (!this.findUnedited(version) || this.cache.getStatus(version) === 'synced') return;
      const syncState = { ...this.syncState, nextSince: null };
      await this.repository.removeRecord(version, syncState);
      this.cache.removeRecord(version);
      this.publishState(syncState);
    });
  }

  /** Removes every record without tombstones and starts again from `initialState`. */
  clear(initialState: Partial<SyncState>): Promise<void> {
    return this.enqueue(async () => {
      const syncState = { ...INITIAL_SYNC_STATE, ...initialState };
      await this.repository.removeAllRecords(syncState);
      this.cache = new RecordCache();
      this.publishState(syncState);
    });
  }

  /** Waits for the writes already queued. */
  close(): Promise<void> {
    return this.enqueue(() => this.repository.close());
  }

  private findUnedited(version: SyncRecord): SyncRecord | undefined {
    const current = this.cache.findRecord(version);
    return current?.updatedAt === version.updatedAt ? current : undefined;
  }

  private async commitChanges(
    records: readonly SyncRecord[],
    status: WriteStatus,
    changes: Partial<SyncState> = {},
  ): Promise<void> {
    const syncState = { ...this.syncState, ...changes };
    await this.repository.writeRecords(records, status, syncState);
    this.cache.setRecords(records, status);
    this.publishState(syncState);
  }

  private publishState(syncState: SyncState): void {
    this.syncState = syncState;
    for (const listener of this.listeners) listener();
  }
}

/** Migrates and loads the database. Takes ownership of `executor` and closes it on failure. */
export async function openRecordStore(executor: SqlExecutor, clock: Clock): Promise<RecordStore> {
  const repository = await openRepository(executor);
  try {
    return new RecordStore(repository, await repository.readAll(), clock);
  } catch (error) {
    await repository.close();
    throw error;
  }
}
