import { multiplyDivide } from '../money';
import type { RecordDraft, RecordSet, Trade } from '../records';
import { applyDrafts } from '../recordSet';
import { subtractNoteTrades } from './noteCoverage';

/**
 * A note's trade hides the spreadsheet rows that repeat it. Returns those rows without the quantity
 * that `draft`, an edit or a tombstone of that trade, would uncover and so count again.
 */
export function buildCoveredRowDrafts(
  records: RecordSet,
  draft: RecordDraft<'trade'>,
): RecordDraft<'trade'>[] {
  const storedTrade = records.trade.find(({ id }) => id === draft.id);
  if (storedTrade?.source !== 'pdf') return [];

  const getRemainders = ({ trade: trades }: RecordSet) =>
    subtractNoteTrades(trades.filter(({ date }) => date === storedTrade.date));
  const remaindersAfter = getRemainders(applyDrafts(records, [draft]));

  return [...getRemainders(records)].flatMap(([row, remainderBefore]) => {
    const remainderAfter = remaindersAfter.has(row) ? remaindersAfter.get(row) : row;
    const uncoveredQuantity = (remainderAfter?.quantity ?? 0) - (remainderBefore?.quantity ?? 0);
    return uncoveredQuantity > 0 ? [reduceRow(row, uncoveredQuantity)] : [];
  });
}

function reduceRow(row: Trade, removedQuantity: number): RecordDraft<'trade'> {
  const quantity = row.quantity - removedQuantity;
  if (quantity === 0) return { ...row, deleted: true };
  const amount = multiplyDivide(row.amount, quantity, row.quantity);
  const fees = multiplyDivide(row.fees, quantity, row.quantity);
  return { ...row, quantity, amount, fees };
}
