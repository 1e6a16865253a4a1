import { calculateFigures, getTaxMonth } from '@/lib/domain/calculation';
import type { SyncRecord } from '@/lib/domain/records';

import { buildRecordSet } from './builders';

const DEFAULT_TODAY = '2026-12-15';

export function calculateRecords(records: readonly SyncRecord[], today = DEFAULT_TODAY) {
  return calculateFigures(buildRecordSet(records), today);
}

export function calculateLedger(records: readonly SyncRecord[], today = DEFAULT_TODAY) {
  return calculateRecords(records, today).ledger;
}

/** Returns the results of the closed trades, in ledger order. */
export function calculateResults(records: readonly SyncRecord[], today = DEFAULT_TODAY) {
  return calculateLedger(records, today).closedTrades.map((closedTrade) => closedTrade.result);
}

export function calculateMonth(
  records: readonly SyncRecord[],
  monthId: string,
  today = DEFAULT_TODAY,
) {
  const month = getTaxMonth(calculateRecords(records, today), monthId);
  if (month === null) {
    throw new Error(`The records have no tax month ${monthId} as of ${today}`);
  }
  return month;
}
