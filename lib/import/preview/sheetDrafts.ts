import { resolveBroker } from '@/lib/domain/brokers';
import type { IsoDate } from '@/lib/domain/dates';
import { getFutureExpiry, getOptionExpiry } from '@/lib/domain/instruments/derivatives';
import { createRowIdGenerator } from '@/lib/domain/recordIds';
import type { RecordDraft } from '@/lib/domain/records';
import type { SheetTradeRow } from '@/lib/import/sheets/types';

import { resolveExercise, resolveTicker, type SecurityContext } from './securities';
import type { TradeRow } from './tradeRows';

interface IdentifiedRow {
  row: SheetTradeRow;
  id: string;
  brokerId: string | null;
}

/** Hashing the ids is the preview's largest cost, and the preview is rebuilt on every answer. */
const identifiedRowsCache = new WeakMap<readonly SheetTradeRow[], IdentifiedRow[]>();

function assignRowIds(sheetRows: readonly SheetTradeRow[]): IdentifiedRow[] {
  const institutions = [...new Set(sheetRows.map(({ institution }) => institution))];
  const brokerIds = new Map(institutions.map((name) => [name, resolveBroker(name ?? '')?.id]));
  const createRowId = createRowIdGenerator();
  return sheetRows.map((row) => {
    const { date, ticker, side, quantity, unitPrice } = row;
    const brokerId = brokerIds.get(row.institution) ?? null;
    const id = createRowId('trade', [brokerId, date, ticker, side, quantity, unitPrice]);
    return { row, id, brokerId };
  });
}

/** Returns one row for each of `sheetRows`. Their `sequence` is not assigned yet. */
export function buildSheetRows(
  sheetRows: readonly SheetTradeRow[],
  context: SecurityContext,
): TradeRow[] {
  const identifiedRows = identifiedRowsCache.get(sheetRows) ?? assignRowIds(sheetRows);
  identifiedRowsCache.set(sheetRows, identifiedRows);

  return identifiedRows.map(({ row, id, brokerId }) => {
    const { date, side, quantity, unitPrice } = row;
    const security =
      row.market === 'exercise'
        ? resolveExercise(row.ticker, date, context)
        : resolveTicker(row.ticker, context);
    const draft: RecordDraft<'trade'> = {
      recordType: 'trade',
      id,
      deleted: false,
      portfolioId: context.portfolioId,
      source: 'b3sheet',
      noteId: null,
      importId: context.importId,
      replacedByNoteId: null,
      brokerId,
      date,
      sequence: 0,
      ticker: security.ticker ?? '',
      tradeType: security.exercisedTicker === null ? 'regular' : 'exercise',
      side,
      quantity,
      unitPrice,
      amount: row.amount,
      fees: 0,
      expiryDate: getExpiryDate(row),
      exercisedTicker: security.exercisedTicker,
      isMarkedDayTrade: false,
    };
    return { draft, security, securityText: row.ticker };
  });
}

function getExpiryDate({ market, ticker, date, expiryDate }: SheetTradeRow): IsoDate | null {
  if (market === 'option') return expiryDate ?? getOptionExpiry(ticker, date);
  return market === 'future' ? (expiryDate ?? getFutureExpiry(ticker)) : null;
}
