import type { RecordDraft, Trade } from '@/lib/domain/records';
import { createSequenceAllocator } from '@/lib/domain/trades/sequence';
import type { ParsedTradesSheet } from '@/lib/import/sheets/types';

import { type FilePlan, isBlocked, setQuestions } from './filePlan';
import type { SecurityContext } from './securities';
import { buildSheetRows } from './sheetDrafts';
import { isWithinRecordLimits } from './tradeLimits';
import { createTradePool, takeIdenticalTrade } from './tradeMatching';
import { toTradePreview, type TradeRow } from './tradeRows';

/** Fills in the plan of one spreadsheet of trades and returns its drafts. */
export function planSheet(
  plan: FilePlan,
  sheet: ParsedTradesSheet,
  context: SecurityContext,
): RecordDraft[] {
  const rows = buildSheetRows(sheet.trades, context);
  const invalidRow = sheet.trades[rows.findIndex(({ draft }) => !isWithinRecordLimits(draft))];
  if (invalidRow) {
    plan.preview.failures.push({ code: 'invalidCell', row: invalidRow.rowNumber });
    return [];
  }

  const newRows = new Set(selectNewRows(rows, context.records.trade));
  setQuestions(
    plan,
    [...newRows].flatMap(({ security }) => security.questions),
  );
  const statusIfUnsaved = isBlocked(plan) ? 'blocked' : 'new';
  plan.preview.skippedRows = sheet.skippedRows;
  plan.preview.sheetTrades = rows.map((row) =>
    toTradePreview(row, newRows.has(row) ? statusIfUnsaved : 'duplicate'),
  );
  if (isBlocked(plan)) return [];

  const allocateSequence = createSequenceAllocator(context.records.trade);
  return [...newRows].map(({ draft }) => ({ ...draft, sequence: allocateSequence(draft.date) }));
}

/** Matches by id first, so that a saved row which the user has since edited is still a duplicate. */
function selectNewRows(rows: readonly TradeRow[], savedTrades: readonly Trade[]): TradeRow[] {
  const savedIds = new Set(savedTrades.map(({ id }) => id));
  const rowIds = new Set(rows.map(({ draft }) => draft.id));
  const pool = createTradePool(
    savedTrades.filter(({ id, source }) => source !== 'pdf' && !rowIds.has(id)),
  );
  return rows.filter(({ draft }) => !savedIds.has(draft.id) && !takeIdenticalTrade(pool, draft));
}
