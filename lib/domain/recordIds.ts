import { parse as parseUuid, v4 as createUuidV4, v5 as createUuidV5 } from 'uuid';

import type { MonthId } from './dates';
import type { Note, RecordType } from './records';

export type KeyValue = string | number | null;

// Stored ids derive from this namespace and from the keys below. Changing either one would make a
// repeated import create duplicates.
const NAMESPACE = parseUuid('6f1c2b7e-4d0a-4b53-9a57-d4af3e170c15');

/** Two offline devices that record the same event compute the same id, so sync merges them. */
function getNaturalId(recordType: RecordType, keyValues: readonly unknown[]): string {
  return createUuidV5(JSON.stringify([recordType, ...keyValues]), NAMESPACE);
}

export function createRandomId(): string {
  return createUuidV4();
}

/** `lineKeys` identifies a note whose `noteNumber` is null and is ignored otherwise. */
export function getNoteId(
  note: Pick<Note, 'brokerId' | 'noteNumber' | 'tradeDate'>,
  lineKeys: readonly string[] = [],
): string {
  return getNaturalId('note', [note.brokerId, note.noteNumber ?? lineKeys, note.tradeDate]);
}

export function getNoteTradeId(noteId: string, lineIndex: number): string {
  return getNaturalId('trade', [noteId, lineIndex]);
}

/** `occurrenceIndex` counts the earlier rows of the same file that have identical `values`. */
export function getRowId(
  recordType: RecordType,
  values: readonly KeyValue[],
  occurrenceIndex: number,
): string {
  return getNaturalId(recordType, [values, occurrenceIndex]);
}

/** Returns a `getRowId` for one file that keeps the occurrence indexes itself. */
export function createRowIdGenerator(): (
  recordType: RecordType,
  values: readonly KeyValue[],
) => string {
  const occurrenceCounts = new Map<string, number>();
  return (recordType, values) => {
    const rowKey = JSON.stringify([recordType, values]);
    const occurrenceIndex = occurrenceCounts.get(rowKey) ?? 0;
    occurrenceCounts.set(rowKey, occurrenceIndex + 1);
    return getRowId(recordType, values, occurrenceIndex);
  };
}

export function getWatchId(portfolioId: string, ticker: string): string {
  return getNaturalId('watch', [portfolioId, ticker]);
}

export function getPaymentId(taxMonthId: MonthId, paymentIndex: number): string {
  return getNaturalId('payment', [taxMonthId, paymentIndex]);
}

/** `paymentIndex` counts the month's earlier payments, so a further DARF has its own id. */
export function getDarfId(taxMonthId: MonthId, paymentIndex: number): string {
  return getNaturalId('darf', [taxMonthId, paymentIndex]);
}
