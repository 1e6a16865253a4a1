import type { IsoDate } from '@/lib/domain/dates';
import { isSupportedFuture } from '@/lib/domain/instruments/derivatives';
import { CENTAVOS_PER_REAL, type Centavos } from '@/lib/domain/money';
import type { AssetClass, Side, Trade, TradeType } from '@/lib/domain/records';
import {
  getPricingFromAveragePrice,
  getPricingFromTotalCost,
  getPricingFromUnitPrice,
  type TradeInput,
  type TradePricing,
} from '@/lib/domain/trades/tradeDrafts';
import type { TradeDefaults } from '@/lib/features/shell/routes';
import { formatNumber } from '@/lib/i18n/formatNumber';
import { parseDecimal } from '@/lib/i18n/parseInput';

export type CostField = 'averagePrice' | 'totalCost';
export type PriceFieldName = CostField | 'unitPrice';

export interface TradeFormValues {
  tradeType: TradeType;
  side: Side;
  ticker: string;
  exercisedTicker: string;
  quantity: number | null;
  unitPrice: Centavos | null;
  /** The field that holds an opening balance's cost. */
  costField: CostField;
  /** Typed text, in reais. */
  averagePrice: string;
  totalCost: Centavos | null;
  fees: Centavos | null;
  date: IsoDate;
  portfolioId: string;
  brokerId: string | null;
  /** By ticker, like `expiryDates`, so that an answer never applies to another ticker. */
  assetClasses: Partial<Record<string, AssetClass>>;
  expiryDates: Partial<Record<string, IsoDate>>;
}

export function getNewTradeValues(
  defaults: TradeDefaults & Pick<Trade, 'date' | 'portfolioId'>,
): TradeFormValues {
  return {
    tradeType: defaults.tradeType ?? 'regular',
    side: defaults.side ?? 'buy',
    ticker: defaults.ticker ?? '',
    exercisedTicker: defaults.exercisedTicker ?? '',
    quantity: defaults.quantity ?? null,
    unitPrice: defaults.unitPrice ?? null,
    costField: 'averagePrice',
    averagePrice: '',
    totalCost: null,
    fees: defaults.fees || null,
    date: defaults.date,
    portfolioId: defaults.portfolioId,
    brokerId: defaults.brokerId ?? null,
    assetClasses: {},
    expiryDates: {},
  };
}

export function getStoredTradeValues(trade: Trade): TradeFormValues {
  const { ticker, quantity, unitPrice, amount, expiryDate } = trade;
  const averagePrice = amount / quantity / CENTAVOS_PER_REAL;
  const averagePriceText = formatNumber(averagePrice, { minDecimals: 2, maxDecimals: 4 });
  const isAverageExact = parseAveragePricing(quantity, averagePriceText)?.amount === amount;
  return {
    tradeType: trade.tradeType,
    side: trade.side,
    ticker,
    exercisedTicker: trade.exercisedTicker ?? '',
    quantity,
    unitPrice,
    costField: isAverageExact ? 'averagePrice' : 'totalCost',
    averagePrice: averagePriceText,
    totalCost: amount,
    fees: trade.fees || null,
    date: trade.date,
    portfolioId: trade.portfolioId,
    brokerId: trade.brokerId,
    assetClasses: {},
    expiryDates: expiryDate === null ? {} : { [ticker]: expiryDate },
  };
}

export function getPriceFieldName({
  tradeType,
  ticker,
  costField,
}: TradeFormValues): PriceFieldName {
  const isFuture = isSupportedFuture(ticker);
  return tradeType === 'openingBalance' && !isFuture ? costField : 'unitPrice';
}

/** Returns null until `values` has a quantity and a price. */
export function getPricing(
  values: TradeFormValues,
  storedTrade: Trade | null,
): TradePricing | null {
  const { ticker, quantity, unitPrice, totalCost } = values;
  if (!quantity) return null;
  switch (getPriceFieldName(values)) {
    case 'averagePrice':
      return parseAveragePricing(quantity, values.averagePrice);
    case 'totalCost':
      return totalCost === null ? null : getPricingFromTotalCost(quantity, totalCost);
    case 'unitPrice':
      if (unitPrice === null) return null;
      return getPricingFromUnitPrice({ ticker, quantity, unitPrice }, storedTrade);
  }
}

export function toTradeInput(values: TradeFormValues, pricing: TradePricing): TradeInput {
  const { portfolioId, brokerId, date, ticker, tradeType, side } = values;
  return {
    portfolioId,
    brokerId,
    date,
    ticker,
    tradeType,
    side,
    ...pricing,
    fees: values.fees ?? 0,
    expiryDate: values.expiryDates[ticker] ?? null,
    exercisedTicker: tradeType === 'exercise' ? values.exercisedTicker : null,
  };
}

function parseAveragePricing(quantity: number, text: string): TradePricing | null {
  const averagePrice = parseDecimal(text);
  return averagePrice === null ? null : getPricingFromAveragePrice(quantity, averagePrice);
}
