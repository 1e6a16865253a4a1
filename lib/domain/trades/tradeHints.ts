import type { IsoDate } from '../dates';
import { findListedTickers, getDefaultAssetClass } from '../instruments/assetClass';
import { getOptionExpiry, getOptionType, isOptionTicker } from '../instruments/derivatives';
import { getExerciseSide, isExercisableClass } from '../instruments/exercise';
import { getTickerRoot, isValidTicker } from '../instruments/ticker';
import { getHoldingBefore } from '../ledger/queries';
import type { Ledger } from '../ledger/types';
import type { RecordDraft, Side, Trade } from '../records';

export type ExerciseDirection = 'callBuy' | 'callSell' | 'putBuy' | 'putSell' | 'subscription';

const EXERCISE_DIRECTIONS = {
  call: { buy: 'callBuy', sell: 'callSell' },
  put: { buy: 'putBuy', sell: 'putSell' },
} as const;

/** `side` is that of the trade in the underlying asset. Returns null for an impossible pair. */
export function getExerciseDirection(
  exercisedTicker: string,
  side: Side,
): ExerciseDirection | null {
  const optionType = getOptionType(exercisedTicker);
  if (optionType) return EXERCISE_DIRECTIONS[optionType][side];
  const isRight = getDefaultAssetClass(exercisedTicker) === 'subscriptionRight';
  return isRight && side === 'buy' ? 'subscription' : null;
}

/** Returns the side that the option position before `date` implies; null without a position. */
export function findExpectedExerciseSide(
  ledger: Ledger,
  optionTicker: string,
  date: IsoDate,
): Side | null {
  const holding = getHoldingBefore(ledger, optionTicker, date);
  return isOptionTicker(optionTicker) && holding.quantity !== 0 ? getExerciseSide(holding) : null;
}

/** Returns the options and rights that the user has traded, latest first. */
export function listExercisableTickers({ entries }: Ledger): string[] {
  const exercisableEntries = entries.filter(({ assetClass }) => isExercisableClass(assetClass));
  return [...new Set(exercisableEntries.map(({ ticker }) => ticker).reverse())];
}

/** Returns the listed spot tickers of the issuer of `exercisedTicker`. */
export function listUnderlyingTickers(exercisedTicker: string): string[] {
  if (!isValidTicker(exercisedTicker)) return [];
  return findListedTickers(getTickerRoot(exercisedTicker)).filter(
    (ticker) => !isExercisableClass(getDefaultAssetClass(ticker)),
  );
}

/** Returns the expiry that an earlier trade of the series states, else the one that `ticker` implies. */
export function getSeriesExpiry(
  trades: readonly Trade[],
  ticker: string,
  date: IsoDate,
): IsoDate | null {
  const statedExpiry = trades
    .filter((trade) => trade.ticker === ticker && trade.date <= date && trade.expiryDate !== null)
    .pop()?.expiryDate;
  return statedExpiry && statedExpiry >= date ? statedExpiry : getOptionExpiry(ticker, date);
}

/** Returns the broker that `draft` would have to name to match an opposite trade of its day. */
export function findDayTradeBrokerId(
  trades: readonly Trade[],
  draft: RecordDraft<'trade'>,
): string | null {
  if (draft.tradeType !== 'regular' || draft.brokerId !== null) return null;
  const oppositeTrade = trades.find(
    (trade) =>
      trade.date === draft.date &&
      trade.ticker === draft.ticker &&
      trade.side !== draft.side &&
      trade.tradeType === 'regular' &&
      trade.brokerId !== null &&
      trade.id !== draft.id,
  );
  return oppositeTrade?.brokerId ?? null;
}

/** Returns the date of the ticker's first regular trade or exercise, if it precedes `draft`. */
export function findEarlierTradeDate(
  trades: readonly Trade[],
  draft: RecordDraft<'trade'>,
): IsoDate | null {
  const firstTrade = trades.find(
    (trade) =>
      trade.ticker === draft.ticker &&
      trade.tradeType !== 'openingBalance' &&
      trade.id !== draft.id,
  );
  return firstTrade && firstTrade.date < draft.date ? firstTrade.date : null;
}
