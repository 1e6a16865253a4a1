import { compareStrings } from './ordering';
import {
  DEFAULT_PORTFOLIO_ID,
  type Portfolio,
  type RecordDraft,
  type RecordSet,
  type RecordType,
  type SyncRecord,
  type Trade,
} from './records';

export type RecordReference = Pick<SyncRecord, 'recordType' | 'id'>;

const EPOCH = '1970-01-01T00:00:00.000Z';

/** Seeded on every device. Its `updatedAt` loses to any write, so a rename is never undone. */
export const DEFAULT_PORTFOLIO: Portfolio = {
  recordType: 'portfolio',
  id: DEFAULT_PORTFOLIO_ID,
  updatedAt: EPOCH,
  deleted: false,
  name: 'Main',
  isDefault: true,
  createdAt: EPOCH,
};

const EMPTY_RECORD_SET: RecordSet = {
  portfolio: [],
  watch: [],
  note: [],
  trade: [],
  taxMonth: [],
  payment: [],
  darf: [],
  taxpayer: [],
  instrument: [],
  corporateAction: [],
  income: [],
};

/** True while the user has not named the default portfolio, so a screen can translate its name. */
export function isSeededPortfolio(portfolio: Portfolio): boolean {
  return portfolio.id === DEFAULT_PORTFOLIO_ID && portfolio.updatedAt === EPOCH;
}

/** An `id` is unique only within its `recordType`. */
export function getRecordKey({ recordType, id }: RecordReference): string {
  return `${recordType}:${id}`;
}

export function toTombstone(record: SyncRecord): RecordDraft {
  return { ...record, deleted: true };
}

/** For calculations on unsaved data. None reads `updatedAt`, which the record store assigns. */
export function toUnsavedRecord<Draft extends RecordDraft>(
  draft: Draft,
): Draft & Pick<SyncRecord, 'updatedAt'> {
  return { ...draft, updatedAt: EPOCH };
}

export function compareTrades(first: Trade, second: Trade): number {
  if (first.date !== second.date) return first.date < second.date ? -1 : 1;
  return (
    compareStrings(first.brokerId ?? '', second.brokerId ?? '') ||
    first.sequence - second.sequence ||
    compareStrings(first.id, second.id)
  );
}

/** Orders the other types by `id`, so that every device lists the same records in the same order. */
function compareRecords(first: SyncRecord, second: SyncRecord): number {
  if (first.recordType === 'trade' && second.recordType === 'trade') {
    return compareTrades(first, second);
  }
  return compareStrings(first.id, second.id);
}

function mergeSorted(first: readonly SyncRecord[], second: readonly SyncRecord[]): SyncRecord[] {
  const merged: SyncRecord[] = [];
  let secondIndex = 0;
  for (const record of first) {
    let next = second[secondIndex];
    while (next && compareRecords(next, record) < 0) {
      merged.push(next);
      secondIndex += 1;
      next = second[secondIndex];
    }
    merged.push(record);
  }
  return merged.concat(second.slice(secondIndex));
}

function groupByType(records: readonly SyncRecord[]): Map<RecordType, Map<string, SyncRecord>> {
  const recordsByType = new Map<RecordType, Map<string, SyncRecord>>();
  for (const record of records) {
    const recordsById = recordsByType.get(record.recordType);
    if (recordsById) recordsById.set(record.id, record);
    else recordsByType.set(record.recordType, new Map([[record.id, record]]));
  }
  return recordsByType;
}

/**
 * Adds, replaces or (for a tombstone) removes each of `changedRecords`. The arrays of the other
 * types keep their identity, so values memoised on them stay valid.
 */
export function applyRecords(
  recordSet: RecordSet,
  changedRecords: readonly SyncRecord[],
): RecordSet {
  if (changedRecords.length === 0) return recordSet;

  const updatedSet: Record<RecordType, readonly SyncRecord[]> = { ...recordSet };
  for (const [recordType, changedById] of groupByType(changedRecords)) {
    const unchanged = updatedSet[recordType].filter((record) => !changedById.has(record.id));
    const added = [...changedById.values()].filter((record) => !record.deleted);
    updatedSet[recordType] = mergeSorted(unchanged, added.sort(compareRecords));
  }
  return updatedSet as RecordSet;
}

/** Returns `recordSet` as it would be after saving `drafts`. */
export function applyDrafts(recordSet: RecordSet, drafts: readonly RecordDraft[]): RecordSet {
  return applyRecords(recordSet, drafts.map(toUnsavedRecord));
}

export function createRecordSet(records: readonly SyncRecord[]): RecordSet {
  return applyRecords(EMPTY_RECORD_SET, records);
}

export function listRecords(recordSet: RecordSet): SyncRecord[] {
  return Object.values(recordSet).flat();
}
