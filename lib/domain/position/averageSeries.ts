import type { IsoDate } from '../dates';
import type { AveragePrice, LedgerEntry } from '../ledger/types';
import type { Trade } from '../records';

export interface AverageStep {
  date: IsoDate;
  quantity: number;
  /** While `quantity` is 0: the previous average or, before any, the trade's price. */
  averagePrice: AveragePrice;
  trade: Trade | null;
}

/** Returns one step for each entry of `history` that applied, and one for `today` if still open. */
export function buildAverageSeries(history: readonly LedgerEntry[], today: IsoDate): AverageStep[] {
  const steps: AverageStep[] = [];
  let heldAverage: AveragePrice | null = null;
  for (const entry of history) {
    if (entry.entryType === 'corporateAction' && entry.refusal !== null) continue;
    const { date, quantity } = entry;
    const trade = entry.entryType === 'trade' ? entry.trade : null;
    if (quantity !== 0) heldAverage = entry.averagePrice;
    steps.push({ date, quantity, averagePrice: heldAverage ?? trade?.unitPrice ?? 0, trade });
  }

  const lastStep = steps[steps.length - 1];
  if (lastStep !== undefined && lastStep.quantity !== 0 && lastStep.date < today) {
    steps.push({ ...lastStep, date: today, trade: null });
  }
  return steps;
}
