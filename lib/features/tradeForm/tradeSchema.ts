import type { TFunction } from 'i18next';
import { mixed, number, object, string, type AnyObjectSchema, type Schema } from 'yup';

import type { IsoDate } from '@/lib/domain/dates';
import type { AssetClassResolver } from '@/lib/domain/instruments/assetClass';
import {
  isFutureTicker,
  isOptionTicker,
  isUnsupportedFuture,
} from '@/lib/domain/instruments/derivatives';
import { isExercisableClass } from '@/lib/domain/instruments/exercise';
import { isValidTicker } from '@/lib/domain/instruments/ticker';
import { DECIMAL_PATTERN, MAX_AMOUNT, MAX_QUANTITY } from '@/lib/domain/recordLimits';
import type { Trade } from '@/lib/domain/records';
import { formatMoney, formatQuantity } from '@/lib/i18n/formatNumber';
import { parseDecimal } from '@/lib/i18n/parseInput';

import { getPriceFieldName, getPricing, type TradeFormValues } from './formValues';
import { createTickerSchema } from './tickerSchema';

/** Trading platforms name the current contract this way, which would be read as a stock. */
const CONTINUOUS_FUTURE_PATTERN = /^(WIN|IND|WDO|DOL|CCM|BGI)FUT$/;

export interface TradeSchemaContext {
  t: TFunction<['tradeForm', 'common']>;
  today: IsoDate;
  storedTrade: Trade | null;
  getAssetClass: AssetClassResolver;
}

export function isAssetClassUnknown(ticker: string, getAssetClass: AssetClassResolver): boolean {
  return isValidTicker(ticker) && getAssetClass(ticker) === null;
}

/** The rules depend on the type and the ticker in `values`, so build a schema for each check. */
export function createTradeSchema(
  values: TradeFormValues,
  context: TradeSchemaContext,
): AnyObjectSchema {
  const { t, today, getAssetClass } = context;
  const { ticker, date } = values;
  const isAssetClassMissing =
    isAssetClassUnknown(ticker, getAssetClass) && values.assetClasses[ticker] === undefined;
  const isExpiryValid = !isOptionTicker(ticker) || (values.expiryDates[ticker] ?? date) >= date;

  return object({
    ticker: createTradedTickerSchema(values, context),
    exercisedTicker:
      values.tradeType === 'exercise' ? createExercisedTickerSchema(values, context) : mixed(),
    assetClasses: mixed().test('class', t('errors.assetClassRequired'), () => !isAssetClassMissing),
    quantity: number()
      .required(t('errors.quantityRequired'))
      .min(1, t('errors.quantityRequired'))
      .max(MAX_QUANTITY, t('errors.maximum', { maximum: formatQuantity(MAX_QUANTITY) })),
    [getPriceFieldName(values)]: createPriceSchema(values, context),
    fees: number()
      .nullable()
      .max(MAX_AMOUNT, t('errors.maximum', { maximum: formatMoney(MAX_AMOUNT) })),
    date: string().test('past', t('errors.futureDate'), () => date <= today),
    expiryDates: mixed().test('expiry', t('errors.expiryBeforeDate'), () => isExpiryValid),
  });
}

function createTradedTickerSchema(
  { ticker, tradeType }: TradeFormValues,
  { t }: TradeSchemaContext,
): Schema {
  const isDerivative = isOptionTicker(ticker) || isFutureTicker(ticker);
  return createTickerSchema()
    .test('supported', t('errors.unsupportedFuture'), () => !isUnsupportedFuture(ticker))
    .test('dated', t('errors.futureWithoutExpiry'), () => !CONTINUOUS_FUTURE_PATTERN.test(ticker))
    .test(
      'underlying',
      t('errors.underlyingIsDerivative'),
      () => tradeType !== 'exercise' || !isDerivative,
    );
}

function createExercisedTickerSchema(
  { ticker, exercisedTicker, side }: TradeFormValues,
  { t, getAssetClass, storedTrade }: TradeSchemaContext,
): Schema {
  const assetClass = isValidTicker(exercisedTicker) ? getAssetClass(exercisedTicker) : null;
  const isUnchanged = exercisedTicker === storedTrade?.exercisedTicker;
  const isExercisable =
    isUnchanged || (isExercisableClass(assetClass) && exercisedTicker !== ticker);
  return string()
    .test('exercisable', t('errors.notExercisable'), () => isExercisable)
    .test(
      'side',
      t('errors.subscriptionSide'),
      () => assetClass !== 'subscriptionRight' || side === 'buy',
    );
}

function createPriceSchema(values: TradeFormValues, context: TradeSchemaContext): Schema {
  const { t, storedTrade } = context;
  const { amount = 0, unitPrice = 0 } = getPricing(values, storedTrade) ?? {};
  return createPriceFormatSchema(values, context).test(
    'amount',
    t('errors.amountMaximum', { maximum: formatMoney(MAX_AMOUNT) }),
    () => amount <= MAX_AMOUNT && unitPrice <= MAX_AMOUNT,
  );
}

function createPriceFormatSchema(
  values: TradeFormValues,
  { t, storedTrade }: TradeSchemaContext,
): Schema {
  switch (getPriceFieldName(values)) {
    case 'averagePrice':
      return string().test('decimal', t('errors.averagePriceRequired'), (text = '') =>
        DECIMAL_PATTERN.test(parseDecimal(text) ?? ''),
      );
    case 'totalCost':
      return number().required(t('errors.totalCostRequired'));
    case 'unitPrice': {
      // An imported price below half a centavo is stored as 0, with an exact amount.
      const isImportedAsZero = storedTrade?.unitPrice === 0 && storedTrade.source !== 'manual';
      return number()
        .required(t('errors.priceRequired'))
        .min(isImportedAsZero ? 0 : 1, t('errors.priceRequired'));
    }
  }
}
