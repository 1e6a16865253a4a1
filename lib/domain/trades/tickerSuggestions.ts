import { findListedTickers, isListedTicker } from '../instruments/assetClass';
import type { RecordSet } from '../records';

const MAX_SUGGESTION_COUNT = 6;
/** A shorter prefix matches too much of the bundled table to be useful. */
const MIN_LISTED_PREFIX_LENGTH = 3;

/** Returns the user's traded tickers, latest first, then the watched ones. */
export function listOwnTickers({ trade, watch }: Pick<RecordSet, 'trade' | 'watch'>): string[] {
  const tradedTickers = trade.map(({ ticker }) => ticker).reverse();
  return [...new Set([...tradedTickers, ...watch.map(({ ticker }) => ticker)])];
}

/** Returns completions of `prefix`, `ownTickers` first, or none once it is a known ticker. */
export function suggestTickers(prefix: string, ownTickers: readonly string[]): string[] {
  if (ownTickers.includes(prefix) || isListedTicker(prefix)) return [];
  const ownMatches = ownTickers.filter((ticker) => ticker.startsWith(prefix));
  const listedMatches = prefix.length >= MIN_LISTED_PREFIX_LENGTH ? findListedTickers(prefix) : [];
  return [...new Set([...ownMatches, ...listedMatches])].slice(0, MAX_SUGGESTION_COUNT);
}
