import type { IsoDate } from '../dates';
import type { Instrument } from '../records';
import { findListedTickers, getDefaultAssetClass, isListedTicker } from './assetClass';
import { isFutureTicker, isOptionTicker } from './derivatives';
import {
  getImpliedSuffix,
  getTradingNameKey,
  listTradingNameKeys,
  splitSecurityWords,
} from './securityText';
import { getTickerRoot, getTickerSuffix, normalizeTicker } from './ticker';
import { selectCandidates, type LastSeenByTicker } from './tradingNameCandidates';

/** To store the user's answer, add `tradingNameKey` to that ticker's `Instrument.tradingNames`. */
export type TickerResolution =
  | { status: 'resolved'; ticker: string }
  | { status: 'ambiguous'; tradingNameKey: string; candidates: string[] }
  | { status: 'unknown'; tradingNameKey: string };

export interface TickerResolver {
  /** Resolves the security text of a spot, option or future line. */
  resolveSecurity(securityText: string, tradeDate: IsoDate): TickerResolution;
  /** Resolves the stock that an exercise line, such as `PETRA300E PN`, buys or sells. */
  resolveExercisedStock(securityText: string): TickerResolution;
}

type TradingNameTable = Readonly<Record<string, LastSeenByTicker>>;

/** Stricter than a valid ticker, so that words of a name (`SP500`, `MAR29`) do not match. */
const UNLISTED_TICKER_PATTERN = /^[A-Z][A-Z0-9]{2}[A-Z]([1-9]|1[0-5]|3[1-59])B?$/;

/** Some notes omit it from the trading name. */
const REAL_ESTATE_FUND_PREFIX = 'FII';

/** Loads the bundled trading names on first use. The user's `instruments` take precedence. */
export async function loadTickerResolver(
  instruments: readonly Instrument[],
): Promise<TickerResolver> {
  const { LAST_SEEN_BY_TRADING_NAME } = await import('./tradingNames.generated');
  return {
    resolveSecurity: (securityText, tradeDate) =>
      createResolution(
        securityText,
        findSecurityTickers(securityText, tradeDate, instruments, LAST_SEEN_BY_TRADING_NAME),
      ),
    resolveExercisedStock: (securityText) =>
      createResolution(securityText, findExercisedStocks(securityText, instruments)),
  };
}

/** Returns the option that an exercise line prints, without the trailing `E`, or null. */
export function getExercisedOptionTicker(securityText: string): string | null {
  const codes = splitSecurityWords(securityText).map((word) => word.replace(/E$/, ''));
  return codes.find(isOptionTicker) ?? null;
}

function createResolution(securityText: string, candidates: string[]): TickerResolution {
  const [ticker] = candidates;
  if (ticker !== undefined && candidates.length === 1) return { status: 'resolved', ticker };
  const tradingNameKey = getTradingNameKey(securityText);
  if (ticker === undefined) return { status: 'unknown', tradingNameKey };
  return { status: 'ambiguous', tradingNameKey, candidates };
}

function findSecurityTickers(
  securityText: string,
  tradeDate: IsoDate,
  instruments: readonly Instrument[],
  table: TradingNameTable,
): string[] {
  const words = splitSecurityWords(securityText).map(normalizeTicker);
  const listedTicker = words.find(isListedTicker);
  if (listedTicker) return [listedTicker];

  const printedKeys = listTradingNameKeys(securityText);
  const keys = [...printedKeys, ...printedKeys.map((key) => REAL_ESTATE_FUND_PREFIX + key)];
  const answeredTickers = findAnsweredTickers(keys, instruments);
  if (answeredTickers.length > 0) return answeredTickers;

  const lastSeenByTicker = keys.map((key) => table[key]).find((entry) => entry !== undefined);
  if (lastSeenByTicker) return selectCandidates(lastSeenByTicker, tradeDate);

  // This comes last because a trading name can have a ticker's format: `FIVE9 INC` is F2IV34.
  const joinedWords = words.join('');
  if (isFutureTicker(joinedWords)) return [joinedWords];
  const impliedSuffix = getImpliedSuffix(securityText);
  return [...new Set(words.filter((word) => isUnlistedTicker(word, impliedSuffix)))];
}

function isUnlistedTicker(word: string, impliedSuffix: string | null): boolean {
  if (isOptionTicker(word) || isFutureTicker(word)) return true;
  const hasImpliedSuffix = impliedSuffix === null || impliedSuffix === getTickerSuffix(word);
  return UNLISTED_TICKER_PATTERN.test(word) && hasImpliedSuffix;
}

function findAnsweredTickers(
  keys: readonly string[],
  instruments: readonly Instrument[],
): string[] {
  return instruments
    .filter(({ tradingNames }) => tradingNames.some((name) => keys.includes(name)))
    .map(({ id }) => id);
}

function findExercisedStocks(securityText: string, instruments: readonly Instrument[]): string[] {
  const answeredTickers = findAnsweredTickers(listTradingNameKeys(securityText), instruments);
  const optionTicker = getExercisedOptionTicker(securityText);
  if (answeredTickers.length > 0 || optionTicker === null) return answeredTickers;

  const root = getTickerRoot(optionTicker);
  const impliedSuffix = getImpliedSuffix(securityText);
  if (impliedSuffix !== null) return [root + impliedSuffix];
  return findListedTickers(root).filter(
    (ticker) => getDefaultAssetClass(ticker) !== 'subscriptionRight',
  );
}
