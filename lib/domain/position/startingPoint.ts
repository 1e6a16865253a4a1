import { addDays, type IsoDate } from '../dates';
import { getPosition } from '../ledger/queries';
import type { Ledger, LedgerWarning } from '../ledger/types';
import { listPositionWarnings } from './positionWarnings';
import type { Trade } from '../records';

/** Returns the date to propose for a new opening balance. `trades` must be sorted by date. */
export function suggestOpeningDate(trades: readonly Trade[]): IsoDate | undefined {
  const [firstTrade] = trades;
  if (!firstTrade) return undefined;
  return firstTrade.tradeType === 'openingBalance' ? firstTrade.date : addDays(firstTrade.date, -1);
}

/** Returns the warning about `ticker` while the consolidated `ledger` is short in that spot asset. */
export function findMissingPurchase(ledger: Ledger, ticker: string): LedgerWarning | null {
  const quantity = getPosition(ledger, ticker)?.quantity ?? 0;
  if (quantity >= 0) return null;
  return listPositionWarnings(ledger, ticker).find(({ code }) => code === 'shortPosition') ?? null;
}
