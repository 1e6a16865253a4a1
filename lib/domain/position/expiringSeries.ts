import type { IsoDate } from '../dates';
import { getOptionType } from '../instruments/derivatives';
import { getTickerRoot, getTickerSuffix } from '../instruments/ticker';
import type { AssetClass, RecordDraft, Side, Trade } from '../records';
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

const DERIVED_CLASSES: readonly (AssetClass | null)[] = ['option', 'subscriptionRight'];

/** The class number of a subscription right, by that of its asset. */
const RIGHT_SUFFIXES: Readonly<Record<string, string>> = { 3: '1', 11: '12' };
const PREFERRED_RIGHT_SUFFIX = '2';

/** Returns null for any other class, and for a series that a trade or an exercise closed. */
export function findExpiringSeries(
  position: Position,
  history: readonly LedgerEntry[],
): ExpiringSeries | null {
  if (!DERIVED_CLASSES.includes(position.assetClass)) return null;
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

/** The holder of a call or right and the writer of a put buy the asset; the other two sell it. */
export function getExerciseSide({ ticker, quantity }: ExpiringSeries): Side {
  const isHolder = quantity > 0;
  const isPut = getOptionType(ticker) === 'put';
  return isHolder === isPut ? 'sell' : 'buy';
}

/** Returns the issuer's only spot ticker in `positions`; null when there is none or several. */
export function findUnderlyingTicker(
  positions: readonly Position[],
  ticker: string,
): string | null {
  const [candidate, ...others] = listIssuerPositions(positions, ticker).filter(
    ({ assetClass }) => !DERIVED_CLASSES.includes(assetClass),
  );
  return others.length === 0 ? (candidate?.ticker ?? null) : null;
}

/** Returns the issuer's right that is held or, failing that, the conventional ticker. */
export function findRightTicker(positions: readonly Position[], ticker: string): string {
  const heldRight = listIssuerPositions(positions, ticker).find(
    ({ assetClass, quantity }) => assetClass === 'subscriptionRight' && quantity > 0,
  );
  const suffix = RIGHT_SUFFIXES[getTickerSuffix(ticker) ?? ''] ?? PREFERRED_RIGHT_SUFFIX;
  return heldRight?.ticker ?? getTickerRoot(ticker) + suffix;
}

function listIssuerPositions(positions: readonly Position[], ticker: string): Position[] {
  return positions.filter((position) => getTickerRoot(position.ticker) === getTickerRoot(ticker));
}
