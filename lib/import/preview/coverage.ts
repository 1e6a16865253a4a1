import type { Trade } from '@/lib/domain/records';
import { subtractNoteTrades } from '@/lib/domain/trades/noteCoverage';

import type { TradePreview } from './types';

/** The quantity that still counts, by the id of each spreadsheet row that a note covers. */
export type RemainingQuantities = ReadonlyMap<string, number>;

export function getRemainingQuantities(trades: readonly Trade[]): RemainingQuantities {
  const noteDates = new Set(
    trades.filter(({ source }) => source === 'pdf').map(({ date }) => date),
  );
  const remainders = subtractNoteTrades(trades.filter(({ date }) => noteDates.has(date)));
  return new Map([...remainders].map(([row, remainder]) => [row.id, remainder?.quantity ?? 0]));
}

export function markCoveredRow(row: TradePreview, quantities: RemainingQuantities): TradePreview {
  const remainingQuantity = quantities.get(row.key);
  if (row.status !== 'new' || remainingQuantity === undefined) return row;
  if (remainingQuantity === 0) return { ...row, status: 'coveredByNote' };
  return { ...row, status: 'partlyCovered', remainingQuantity };
}

/** Counts the `savedTrades` that count for less after the import than before it. */
export function countSupersededRows(
  savedTrades: readonly Trade[],
  quantitiesAfter: RemainingQuantities,
): number {
  if (quantitiesAfter.size === 0) return 0;
  const quantitiesBefore = getRemainingQuantities(savedTrades);
  return savedTrades.filter(
    ({ id, quantity }) =>
      (quantitiesAfter.get(id) ?? quantity) < (quantitiesBefore.get(id) ?? quantity),
  ).length;
}
