import type { IsoDate } from '../dates';
import { getRightTicker, isExercisableClass } from '../instruments/exercise';
import { getTickerRoot } from '../instruments/ticker';
import type { RecordDraft, Trade } from '../records';
import type { LedgerEntry, Position } from '../ledger/types';

/** The latest run of an option or right, from its opening trade until now or its expiry. */
export interface ExpiringSeries {
  ticker: string;
  /** Open now, or closed by the expiry. Negative when written. */
  quantity: number;
  startDate: IsoDate;
  lastEntryDate: IsoDate;
  /** Null for a right with no stated expiry. */
  expiryDate: IsoDate | null;
  isExpired: boolean;
}

/** Returns null for any other class, and for a series that a trade or an exercise closed. */
export function findExpiringSeries(
  position: Position,
  history: readonly LedgerEntry[],
): ExpiringSeries | null {
  if (!isExercisableClass(position.assetClass)) return null;
  const finalEntry = history[history.length - 1];
  const isExpired = finalEntry?.entryType === 'expiry';
  const entries = isExpired ? history.slice(0, -1) : history;
  const startIndex = entries.map(({ quantity }) => quantity).lastIndexOf(0) + 1;
  const firstEntry = entries[startIndex];
  const lastEntry = entries[entries.length - 1];
  if (firstEntry === undefined || lastEntry === undefined) return null;

  return {
    ticker: position.ticker,
    quantity: lastEntry.quantity,
    startDate: firstEntry.date,
    lastEntryDate: lastEntry.date,
    expiryDate: isExpired ? finalEntry.date : position.expiryDate,
    isExpired,
  };
}

/** Earlier series keep their expiry, because an option's ticker repeats across years. */
export function buildExpiryDrafts(
  trades: readonly Trade[],
  series: ExpiringSeries,
  expiryDate: IsoDate,
): RecordDraft<'trade'>[] {
  return trades
    .filter(({ ticker, date }) => ticker === series.ticker && date >= series.startDate)
    .filter(({ date }) => date <= expiryDate)
    .map((trade) => ({ ...trade, expiryDate }));
}

/** Returns the issuer's only spot ticker in `positions`; null when there is none or several. */
export function findUnderlyingTicker(
  positions: readonly Position[],
  ticker: string,
): string | null {
  const [candidate, ...others] = listIssuerPositions(positions, ticker).filter(
    ({ assetClass }) => !isExercisableClass(assetClass),
  );
  return others.length === 0 ? (candidate?.ticker ?? null) : null;
}

/** Returns the issuer's right that is held or, failing that, the conventional ticker. */
export function findRightTicker(positions: readonly Position[], ticker: string): string {
  const heldRight = listIssuerPositions(positions, ticker).find(
    ({ assetClass, quantity }) => assetClass === 'subscriptionRight' && quantity > 0,
  );
  return heldRight?.ticker ?? getRightTicker(ticker);
}

function listIssuerPositions(positions: readonly Position[], ticker: string): Position[] {
  return positions.filter((position) => getTickerRoot(position.ticker) === getTickerRoot(ticker));
}
