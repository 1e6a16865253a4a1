import { getFuturePointValue, getGrossAmount } from '../instruments/derivatives';
import { CENTAVOS_PER_REAL, multiplyDivide, parseDecimal, type Centavos } from '../money';
import type { DecimalString, RecordDraft, Trade } from '../records';
import { getNextSequence } from './sequence';

export type TradePricing = Pick<Trade, 'quantity' | 'unitPrice' | 'amount'>;

/** The fields that a user enters. The others record where a trade came from. */
export type TradeInput = TradePricing &
  Pick<
    Trade,
    | 'portfolioId'
    | 'brokerId'
    | 'date'
    | 'ticker'
    | 'tradeType'
    | 'side'
    | 'fees'
    | 'expiryDate'
    | 'exercisedTicker'
  >;

/** Edits the trade `id` if `trades` has it, keeping its provenance and sequence. */
export function buildTradeDraft(
  trades: readonly Trade[],
  id: string,
  input: TradeInput,
): RecordDraft<'trade'> {
  const storedTrade = trades.find((trade) => trade.id === id);
  if (storedTrade) return { ...storedTrade, ...input };
  return {
    recordType: 'trade',
    id,
    deleted: false,
    source: 'manual',
    noteId: null,
    importId: null,
    replacedByNoteId: null,
    sequence: getNextSequence(trades, input.date),
    isMarkedDayTrade: false,
    ...input,
  };
}

/** Keeps the `amount` of `storedTrade` while its factors are equal: a note's price can have six decimals. */
export function getPricingFromUnitPrice(
  { ticker, quantity, unitPrice }: Pick<Trade, 'ticker' | 'quantity' | 'unitPrice'>,
  storedTrade: Trade | null,
): TradePricing {
  const isUnchanged =
    storedTrade?.quantity === quantity &&
    storedTrade.unitPrice === unitPrice &&
    getFuturePointValue(storedTrade.ticker) === getFuturePointValue(ticker);
  const amount = isUnchanged ? storedTrade.amount : getGrossAmount(ticker, unitPrice, quantity);
  return { quantity, unitPrice, amount };
}

export function getPricingFromTotalCost(quantity: number, totalCost: Centavos): TradePricing {
  return { quantity, unitPrice: multiplyDivide(totalCost, 1, quantity), amount: totalCost };
}

/** `averagePrice` is in reais. Only the total is rounded. Returns null for an invalid decimal. */
export function getPricingFromAveragePrice(
  quantity: number,
  averagePrice: DecimalString,
): TradePricing | null {
  const ratio = parseDecimal(averagePrice);
  if (ratio === null) return null;
  const { numerator, denominator } = ratio;
  const totalCost = multiplyDivide(quantity * CENTAVOS_PER_REAL, numerator, denominator);
  return getPricingFromTotalCost(quantity, totalCost);
}

/** Returns what a purchase costs or a sale yields, after `fees`. */
export function getNetAmount({
  side,
  amount,
  fees,
}: Pick<Trade, 'side' | 'amount' | 'fees'>): Centavos {
  return side === 'buy' ? amount + fees : amount - fees;
}
