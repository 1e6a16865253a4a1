import type { Note, Trade } from '../records';
import { subtractNoteTrades } from './noteCoverage';

/**
 * Returns the trades that enter the figures, in their input order. It leaves out manual trades
 * whose replacing note exists, and spreadsheet rows as far as note trades cover them.
 * `trades` must be sorted by date.
 */
export function selectCountedTrades(
  trades: readonly Trade[],
  notes: readonly Pick<Note, 'id'>[],
): readonly Trade[] {
  const noteIds = new Set(notes.map((note) => note.id));
  const remainders = new Map<Trade, Trade | null>();
  const mixedDates = new Set<string>();
  let lastNoteDate = '';
  let lastSheetDate = '';

  for (const trade of trades) {
    if (trade.source === 'manual') {
      const isReplaced = trade.replacedByNoteId !== null && noteIds.has(trade.replacedByNoteId);
      if (isReplaced) remainders.set(trade, null);
      continue;
    }
    if (trade.source === 'pdf') lastNoteDate = trade.date;
    else lastSheetDate = trade.date;
    if (lastNoteDate === lastSheetDate) mixedDates.add(trade.date);
  }

  if (mixedDates.size > 0) {
    const mixedTrades = trades.filter((trade) => mixedDates.has(trade.date));
    for (const [row, remainder] of subtractNoteTrades(mixedTrades)) remainders.set(row, remainder);
  }
  return remainders.size === 0 ? trades : applyRemainders(trades, remainders);
}

function applyRemainders(
  trades: readonly Trade[],
  remainders: ReadonlyMap<Trade, Trade | null>,
): Trade[] {
  const countedTrades: Trade[] = [];
  for (const trade of trades) {
    const remainder = remainders.get(trade);
    if (remainder !== null) countedTrades.push(remainder ?? trade);
  }
  return countedTrades;
}
