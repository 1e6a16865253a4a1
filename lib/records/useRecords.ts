import { createRecordSet, DEFAULT_PORTFOLIO } from '@/lib/domain/recordSet';
import type { RecordSet } from '@/lib/domain/records';

import { useRecordStoreSelector } from './useRecordStoreSelector';

export const UNLOADED_RECORDS = createRecordSet([DEFAULT_PORTFOLIO]);

/** Holds only the default portfolio until `useRecordsStatus` leaves `loading`. */
export function useRecords(): RecordSet {
  return useRecordStoreSelector((store) => store.getSnapshot().records, UNLOADED_RECORDS);
}
