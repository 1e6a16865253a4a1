import {
  applyRecords,
  createRecordSet,
  DEFAULT_PORTFOLIO,
  getRecordKey,
  type RecordReference,
} from '@/lib/domain/recordSet';
import type { RecordSet, SyncRecord } from '@/lib/domain/records';

import type { Refusal, StoredData } from './repository';
import type { RecordStatus, WriteStatus } from './schema';

/** The contents of the records table in memory, plus the seeded default portfolio. */
export class RecordCache {
  private readonly recordsByKey = new Map<string, SyncRecord>();
  private readonly pendingByKey = new Map<string, SyncRecord>();
  private readonly refusalsByKey = new Map<string, Refusal>();
  private recordSet: RecordSet;

  constructor(storedData?: StoredData) {
    this.indexRecords([DEFAULT_PORTFOLIO], 'synced');
    if (storedData) {
      this.indexRecords(storedData.syncedRecords, 'synced');
      this.indexRecords(storedData.pendingRecords, 'pending');
      this.setRefusals(storedData.refusals);
    }
    this.recordSet = createRecordSet([...this.recordsByKey.values()]);
  }

  getRecordSet(): RecordSet {
    return this.recordSet;
  }

  /** True when there is no record or tombstone besides the seeded default portfolio. */
  isEmpty(): boolean {
    return this.recordsByKey.size === 1 && this.findRecord(DEFAULT_PORTFOLIO) === DEFAULT_PORTFOLIO;
  }

  /** Finds tombstones too. */
  findRecord(reference: RecordReference): SyncRecord | undefined {
    return this.recordsByKey.get(getRecordKey(reference));
  }

  getStatus(reference: RecordReference): RecordStatus {
    const key = getRecordKey(reference);
    if (this.refusalsByKey.has(key)) return 'failed';
    return this.pendingByKey.has(key) ? 'pending' : 'synced';
  }

  getPendingCount(): number {
    return this.pendingByKey.size;
  }

  listPendingRecords(maxCount = Infinity): SyncRecord[] {
    const records: SyncRecord[] = [];
    for (const record of this.pendingByKey.values()) {
      if (records.length >= maxCount) break;
      records.push(record);
    }
    return records;
  }

  listRefusals(): Refusal[] {
    return [...this.refusalsByKey.values()];
  }

  setRefusals(refusals: readonly Refusal[]): void {
    for (const refusal of refusals) {
      const key = getRecordKey(refusal.record);
      this.recordsByKey.set(key, refusal.record);
      this.pendingByKey.delete(key);
      this.refusalsByKey.set(key, refusal);
    }
  }

  /** A change of `status` alone keeps the record set's identity, so nothing is recalculated. */
  setRecords(records: readonly SyncRecord[], status: WriteStatus): void {
    const changedRecords = records.filter((record) => this.findRecord(record) !== record);
    this.indexRecords(records, status);
    this.recordSet = applyRecords(this.recordSet, changedRecords);
  }

  removeRecord(record: SyncRecord): void {
    const key = getRecordKey(record);
    if (key === getRecordKey(DEFAULT_PORTFOLIO)) {
      this.setRecords([DEFAULT_PORTFOLIO], 'synced');
      return;
    }
    this.setRecords([{ ...record, deleted: true }], 'synced');
    this.recordsByKey.delete(key);
  }

  private indexRecords(records: readonly SyncRecord[], status: WriteStatus): void {
    for (const record of records) {
      const key = getRecordKey(record);
      this.recordsByKey.set(key, record);
      if (status === 'pending') this.pendingByKey.set(key, record);
      else this.pendingByKey.delete(key);
      this.refusalsByKey.delete(key);
    }
  }
}
