import { toApiError, type ApiErrorCode } from '@/lib/api/apiError';
import type { RecordStore } from '@/lib/db/recordStore';
import { createSerialQueue } from '@/lib/db/serialQueue';
import type { RecordDraft, SyncRecord } from '@/lib/domain/records';
import type { Services } from '@/lib/services/types';

import { createBackoffTimer } from './backoffTimer';
import { maintainChangeSubscription } from './changeSubscription';
import { replicateRecords, type ReplicationContext } from './replication';
import {
  getSyncStatus,
  INITIAL_SYNC_ACTIVITY,
  type SyncActivity,
  type SyncStatus,
} from './syncStatus';

export type SessionErrorCode = 'unauthorized' | 'accountDeleted';

export interface SyncEngineOptions {
  services: Pick<Services, 'api' | 'clock' | 'connectivity' | 'errorReporter'>;
  store: RecordStore;
  token: string;
  /** Called after every change to the status or to the store. */
  onStatusChange(status: SyncStatus): void;
  onSessionError(code: SessionErrorCode): void;
}

export function isSessionErrorCode(code: ApiErrorCode): code is SessionErrorCode {
  return code === 'unauthorized' || code === 'accountDeleted';
}

/** Decides when one user's records are replicated. Runs never overlap. */
export class SyncEngine {
  private readonly enqueue = createSerialQueue();
  private readonly abortController = new AbortController();
  private readonly retryTimer = createBackoffTimer(() => this.requestSync());
  private readonly options: SyncEngineOptions;
  private readonly context: ReplicationContext;
  private activity = INITIAL_SYNC_ACTIVITY;
  private queuedRun: Promise<void> | null = null;
  private unsubscribeFunctions: (() => void)[] = [];
  private unsubscribeFromChanges: (() => void) | null = null;

  constructor(options: SyncEngineOptions) {
    const { services, store, token } = options;
    const authorization = { token, signal: this.abortController.signal };
    this.options = options;
    this.context = { api: services.api, clock: services.clock, store, authorization };
  }

  start(): void {
    this.publishStatus();
    this.unsubscribeFunctions = [
      this.context.store.subscribe(() => this.publishStatus()),
      this.options.services.connectivity.subscribe((isOnline) => this.setOnline(isOnline)),
    ];
  }

  /** Aborts the request in flight. Resolves when no run can access the store. */
  stop(): Promise<void> {
    this.abortController.abort();
    this.retryTimer.reset();
    this.unsubscribeFromChanges?.();
    for (const unsubscribe of this.unsubscribeFunctions) unsubscribe();
    return this.enqueue(() => Promise.resolve());
  }

  /** Resolves after a run that began after this call. A failure goes to the status's `errorCode`. */
  syncNow(): Promise<void> {
    this.queuedRun ??= this.enqueue(() => {
      this.queuedRun = null;
      return this.runSync();
    });
    return this.queuedRun;
  }

  /** Starts a run in the background, unless the device is offline. */
  requestSync(): void {
    if (this.activity.isOnline) void this.syncNow();
  }

  async saveRecords(drafts: readonly RecordDraft[]): Promise<void> {
    await this.context.store.saveRecords(drafts);
    this.requestSync();
  }

  async retryRecord(record: SyncRecord): Promise<void> {
    await this.context.store.setStatus([record], 'pending');
    await this.syncNow();
  }

  async discardRecord(record: SyncRecord): Promise<void> {
    await this.enqueue(() => this.context.store.discardRecord(record));
    await this.syncNow();
  }

  /** Deletes on the server first, so a failed request leaves the device's records intact. */
  deleteAllData(): Promise<void> {
    const { api, authorization, clock, store } = this.context;
    return this.enqueue(async () => {
      const { dataGeneration } = await api.deleteData(authorization);
      await store.clear({ dataGeneration, lastSyncedAt: clock.now().toISOString() });
    });
  }

  /** Accepts a deletion made on another device. Does nothing when there was none. */
  async clearDevice(): Promise<void> {
    const { store } = this.context;
    await this.enqueue(async () => {
      const { conflictingGeneration } = store.getSnapshot().syncState;
      if (conflictingGeneration === null) return;
      await store.clear({ dataGeneration: conflictingGeneration });
    });
    await this.syncNow();
  }

  private setOnline(isOnline: boolean): void {
    const { api, authorization } = this.context;
    this.updateActivity({ isOnline });
    this.retryTimer.reset();
    this.unsubscribeFromChanges?.();
    this.unsubscribeFromChanges = isOnline
      ? maintainChangeSubscription(api, authorization.token, () => this.requestSync())
      : null;
    this.requestSync();
  }

  private async runSync(): Promise<void> {
    if (this.abortController.signal.aborted) return;
    this.updateActivity({ isSyncing: true });
    try {
      await replicateRecords(this.context);
      this.retryTimer.reset();
      this.updateActivity({ isSyncing: false, errorCode: null });
    } catch (error) {
      this.handleFailure(toApiError(error).code);
    }
  }

  private handleFailure(errorCode: ApiErrorCode): void {
    if (this.abortController.signal.aborted) return;
    const isRepeatedError = errorCode === this.activity.errorCode;
    this.updateActivity({ isSyncing: false, errorCode });

    if (isSessionErrorCode(errorCode)) {
      this.options.onSessionError(errorCode);
      return;
    }
    if (errorCode !== 'network' && !isRepeatedError) {
      this.options.services.errorReporter.reportError({ area: 'sync', code: errorCode });
    }
    this.retryTimer.schedule();
  }

  private updateActivity(changes: Partial<SyncActivity>): void {
    this.activity = { ...this.activity, ...changes };
    this.publishStatus();
  }

  private publishStatus(): void {
    if (this.abortController.signal.aborted) return;
    this.options.onStatusChange(getSyncStatus(this.context.store, this.activity));
  }
}
