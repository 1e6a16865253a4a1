import type { IsoDate, Timestamp } from '@/lib/domain/dates';
import type {
  CorporateAction,
  Income,
  Note,
  RecordDraft,
  RecordSet,
  Trade,
} from '@/lib/domain/records';
import { toTombstone } from '@/lib/domain/recordSet';

import { getImportTime } from './importId';

type ImportedRecord = Note | Trade | CorporateAction | Income;

export interface ImportEntry {
  importId: string;
  importedAt: Timestamp;
  noteCount: number;
  tradeCount: number;
  corporateActionCount: number;
  incomeCount: number;
  brokerIds: string[];
  /** The range of the imported records' own dates. */
  firstDate: IsoDate;
  lastDate: IsoDate;
}

/** Returns every import that still has a live record, newest first. */
export function listImports(records: RecordSet): ImportEntry[] {
  const entries = new Map<string, ImportEntry>();
  for (const record of listImportableRecords(records)) {
    if (record.importId === null) continue;
    const entry = entries.get(record.importId) ?? createEntry(record.importId, record);
    entries.set(record.importId, entry);
    addRecord(entry, record);
  }
  return [...entries.values()].sort(
    (first, second) => Date.parse(second.importedAt) - Date.parse(first.importedAt),
  );
}

/** Deletes the import's records and releases the typed trades that its notes replaced. */
export function buildUndoDrafts(records: RecordSet, importId: string): RecordDraft[] {
  const importedRecords = listImportableRecords(records).filter(
    (record) => record.importId === importId,
  );
  const noteIds = new Set(
    records.note.filter((note) => note.importId === importId).map((note) => note.id),
  );
  const releasedTrades = records.trade
    .filter((trade) => trade.replacedByNoteId !== null && noteIds.has(trade.replacedByNoteId))
    .map((trade) => ({ ...trade, replacedByNoteId: null }));
  return [...importedRecords.map(toTombstone), ...releasedTrades];
}

function listImportableRecords(records: RecordSet): ImportedRecord[] {
  return [...records.note, ...records.trade, ...records.corporateAction, ...records.income];
}

function getRecordDate(record: ImportedRecord): IsoDate {
  return record.recordType === 'note' ? record.tradeDate : record.date;
}

function createEntry(importId: string, record: ImportedRecord): ImportEntry {
  return {
    importId,
    importedAt: getImportTime(importId) ?? record.updatedAt,
    noteCount: 0,
    tradeCount: 0,
    corporateActionCount: 0,
    incomeCount: 0,
    brokerIds: [],
    firstDate: getRecordDate(record),
    lastDate: getRecordDate(record),
  };
}

function addRecord(entry: ImportEntry, record: ImportedRecord): void {
  entry[`${record.recordType}Count`] += 1;
  const date = getRecordDate(record);
  if (date < entry.firstDate) entry.firstDate = date;
  if (date > entry.lastDate) entry.lastDate = date;
  const brokerId = 'brokerId' in record ? record.brokerId : null;
  if (brokerId !== null && !entry.brokerIds.includes(brokerId)) entry.brokerIds.push(brokerId);
}
