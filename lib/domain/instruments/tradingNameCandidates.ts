import type { IsoDate } from '../dates';
import { compareStrings } from '../ordering';
import { getTickerRoot, getTickerSuffix } from './ticker';

/** The last date on which each ticker was seen under one trading name. */
export type LastSeenByTicker = Readonly<Record<string, IsoDate>>;

/** B3 prefixes the suffix with 5 when a class starts to trade by the lot: GOLL4 became GOLL54. */
const LOT_QUOTATION_PREFIX = /^5(?=\d)/;

/**
 * Returns the tickers that a trading name may have meant on `tradeDate`.
 * Tickers with different roots succeed each other, so the first one to be retired applies.
 * Classes of one root can trade together, and the table has no listing date to separate them.
 */
export function selectCandidates(lastSeenByTicker: LastSeenByTicker, tradeDate: IsoDate): string[] {
  const listings = Object.entries(lastSeenByTicker)
    .map(([ticker, lastSeen]) => ({ ticker, lastSeen }))
    .sort((first, second) => compareStrings(first.lastSeen, second.lastSeen));
  const activeListings = listings.filter(({ lastSeen }) => lastSeen >= tradeDate);
  const bestListing = activeListings[0] ?? listings[listings.length - 1];
  if (!bestListing) return [];

  return (activeListings.length > 0 ? activeListings : listings)
    .filter(
      ({ ticker, lastSeen }) =>
        lastSeen === bestListing.lastSeen || isOtherClassOfRoot(ticker, bestListing.ticker),
    )
    .map(({ ticker }) => ticker)
    .sort();
}

function isOtherClassOfRoot(ticker: string, otherTicker: string): boolean {
  return (
    getTickerRoot(ticker) === getTickerRoot(otherTicker) &&
    getClassNumber(ticker) !== getClassNumber(otherTicker)
  );
}

function getClassNumber(ticker: string): string | undefined {
  return getTickerSuffix(ticker)?.replace(LOT_QUOTATION_PREFIX, '');
}
