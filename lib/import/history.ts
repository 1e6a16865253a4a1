import type { IsoDate, Timestamp } from '@/lib/domain/dates';
import { compareStrings } from '@/lib/domain/ordering';
import type {
  CorporateAction,
  Income,
  Note,
  RecordDraft,
  RecordSet,
  Trade,
} from '@/lib/domain/records';
import { toTombstone } from '@/lib/domain/recordSet';
import { buildBulkDeletionDrafts } from '@/lib/domain/trades/tradeDeletion';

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
  return [...entries.values()].sort((first, second) =>
    compareStrings(second.importedAt, first.importedAt),
  );
}

/** A duplicate is saved only by the first import that has it, and later ones do not record it. */
export function hasLaterImport(records: RecordSet, { importId }: ImportEntry): boolean {
  return listImports(records).findIndex((entry) => entry.importId === importId) > 0;
}

/** Deletes the import's records and releases the manual trades that its notes replaced. */
export function buildUndoDrafts(records: RecordSet, importId: string): RecordDraft[] {
  const isImported = (record: ImportedRecord): boolean => record.importId === importId;
  const notes = records.note.filter(isImported);
  const noteIds = new Set<string | null>(notes.map((note) => note.id));
  // A line that was deleted and imported again has a later `importId` than its note.
  const trades = records.trade.filter((trade) => isImported(trade) || noteIds.has(trade.noteId));
  const otherRecords = [...records.corporateAction, ...records.income].filter(isImported);
  const releasedTrades = records.trade
    .filter((trade) => noteIds.has(trade.replacedByNoteId))
    .map((trade) => ({ ...trade, replacedByNoteId: null }));
  const keptNotes = records.note.filter((note) => !isImported(note));
  return [
    ...buildBulkDeletionDrafts({ ...records, note: keptNotes }, trades),
    ...[...notes, ...otherRecords].map(toTombstone),
    ...releasedTrades,
  ];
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
