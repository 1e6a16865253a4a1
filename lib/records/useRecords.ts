import { createContext, useContext } from 'react';

import { createRecordSet, DEFAULT_PORTFOLIO } from '@/lib/domain/recordSet';
import type { RecordSet } from '@/lib/domain/records';

import { useRecordStoreSelector } from './useRecordStoreSelector';

export const UNLOADED_RECORDS = createRecordSet([DEFAULT_PORTFOLIO]);

export const RetainedRecordsContext = createContext<RecordSet | null>(null);

/** Holds only the default portfolio until `useRecordsStatus` leaves `loading`. */
export function useRecords(): RecordSet {
  const retainedRecords = useContext(RetainedRecordsContext);
  return useRecordStoreSelector(
    (store) => retainedRecords ?? store.getSnapshot().records,
    UNLOADED_RECORDS,
  );
}
