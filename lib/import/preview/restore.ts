import type { RecordSet, SyncRecord } from '@/lib/domain/records';
import { getRecordKey, listRecords } from '@/lib/domain/recordSet';

import type { RestorePreview } from './types';

export interface RestorePlan {
  changedRecords: SyncRecord[];
  restore: RestorePreview;
  newTradeCount: number;
  duplicateTradeCount: number;
}

/** Takes each exported record that is missing or deleted here; a live one follows the later write. */
export function planRestore(
  exportedRecords: readonly SyncRecord[],
  records: RecordSet,
): RestorePlan {
  const liveRecords = new Map(listRecords(records).map((record) => [getRecordKey(record), record]));
  // Deleting a note's trades can clear its withheld tax, so the note is restored with them.
  const restoredNoteIds = new Set(
    exportedRecords.flatMap((record) =>
      record.recordType === 'trade' && !record.deleted && !liveRecords.has(getRecordKey(record))
        ? [record.noteId]
        : [],
    ),
  );
  const changedRecords = exportedRecords.filter((record) => {
    const liveRecord = liveRecords.get(getRecordKey(record));
    if (!liveRecord) return !record.deleted;
    if (record.updatedAt > liveRecord.updatedAt) return true;
    return restoredNoteIds.has(record.id) && hasMoreWithheldTax(record, liveRecord);
  });
  const restoredRecords = changedRecords.filter((record) => !record.deleted);
  const exportedLiveRecords = exportedRecords.filter((record) => !record.deleted);
  const newTradeCount = countTrades(restoredRecords);

  return {
    changedRecords,
    restore: {
      restoredRecordCount: restoredRecords.length,
      unchangedRecordCount: exportedLiveRecords.length - restoredRecords.length,
      deletedRecordCount: changedRecords.length - restoredRecords.length,
    },
    newTradeCount,
    duplicateTradeCount: countTrades(exportedLiveRecords) - newTradeCount,
  };
}

function hasMoreWithheldTax(record: SyncRecord, liveRecord: SyncRecord): boolean {
  if (record.recordType !== 'note' || liveRecord.recordType !== 'note' || record.deleted)
    return false;
  return (
    record.withheldTax > liveRecord.withheldTax ||
    record.dayTradeWithheldTax > liveRecord.dayTradeWithheldTax
  );
}

function countTrades(records: readonly SyncRecord[]): number {
  return records.filter((record) => record.recordType === 'trade').length;
}
