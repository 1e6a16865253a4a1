import { number, object, string, ValidationError } from 'yup';

import { isValidDate } from '@/lib/domain/dates';
import {
  BROKER_ID_PATTERN,
  MAX_AMOUNT,
  MAX_QUANTITY,
  TICKER_PATTERN,
} from '@/lib/domain/recordLimits';
import { SIDES, TRADE_TYPES } from '@/lib/domain/records';
import type { TradeDefaults } from '@/lib/features/shell/routes';

const amountSchema = number().integer().min(0).max(MAX_AMOUNT);

const tradeDefaultsSchema = object({
  ticker: string().matches(TICKER_PATTERN),
  portfolioId: string(),
  tradeType: string().oneOf(TRADE_TYPES),
  side: string().oneOf(SIDES),
  quantity: number().integer().min(0).max(MAX_QUANTITY),
  unitPrice: amountSchema,
  fees: amountSchema,
  date: string().test((date) => date === undefined || isValidDate(date)),
  exercisedTicker: string().matches(TICKER_PATTERN),
  brokerId: string().matches(BROKER_ID_PATTERN),
});

/** Returns null when any of `params` is invalid, since a link can carry any text. */
export function parseTradeDefaults(params: unknown): TradeDefaults | null {
  try {
    return tradeDefaultsSchema.validateSync(params, { stripUnknown: true });
  } catch (error) {
    if (ValidationError.isError(error)) return null;
    throw error;
  }
}
