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
  const changedRecords = exportedRecords.filter((record) => {
    const liveRecord = liveRecords.get(getRecordKey(record));
    return liveRecord ? record.updatedAt > liveRecord.updatedAt : !record.deleted;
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

function countTrades(records: readonly SyncRecord[]): number {
  return records.filter((record) => record.recordType === 'trade').length;
}
