import type { AssetClass, Side } from '../records';
import { getOptionType } from './derivatives';
import { getTickerRoot, getTickerSuffix } from './ticker';

/** The class numbers of a subscription right and of the security that it subscribes. */
const COMMON_SUFFIXES = { right: '1', security: '3' };
const PREFERRED_SUFFIXES = { right: '2', security: '4' };
const FUND_SUFFIXES = { right: '12', security: '11' };
const SUFFIX_PAIRS = [COMMON_SUFFIXES, PREFERRED_SUFFIXES, FUND_SUFFIXES];

export function isExercisableClass(assetClass: AssetClass | null): boolean {
  return assetClass === 'option' || assetClass === 'subscriptionRight';
}

/**
 * The holder of a call or right and the writer of a put buy the asset; the other two sell it.
 * `quantity` is negative for a writer.
 */
export function getExerciseSide({ ticker, quantity }: { ticker: string; quantity: number }): Side {
  const isHolder = quantity > 0;
  const isPut = getOptionType(ticker) === 'put';
  return isHolder === isPut ? 'sell' : 'buy';
}

/** Returns the conventional ticker of a right on `ticker`. Every preferred class shares one. */
export function getRightTicker(ticker: string): string {
  const suffix = getTickerSuffix(ticker);
  const { right } = SUFFIX_PAIRS.find(({ security }) => security === suffix) ?? PREFERRED_SUFFIXES;
  return getTickerRoot(ticker) + right;
}

/** Returns null when the class number of `rightTicker` implies no security. */
export function getSubscribedTicker(rightTicker: string): string | null {
  const suffix = getTickerSuffix(rightTicker);
  const suffixes = SUFFIX_PAIRS.find(({ right }) => right === suffix);
  return suffixes ? getTickerRoot(rightTicker) + suffixes.security : null;
}
