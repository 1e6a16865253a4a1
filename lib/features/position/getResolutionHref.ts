import type { Href } from 'expo-router';

import { getTradePortfolioId, type Calculation } from '@/lib/domain/calculation';
import { getPosition, getTradeEntry } from '@/lib/domain/ledger/queries';
import type { LedgerWarning } from '@/lib/domain/ledger/types';
import {
  getCorporateActionHref,
  getEditTradeHref,
  getNewTradeHref,
} from '@/lib/features/shell/routes';

/** Returns the form that resolves `warning`; null when no form does. */
export function getResolutionHref(
  { ledger, records }: Calculation,
  warning: LedgerWarning,
): Href | null {
  const { ticker, date, recordId } = warning;
  const trade = getTradeEntry(ledger, recordId)?.trade;
  const portfolioId = trade && getTradePortfolioId(records, trade);

  switch (warning.code) {
    case 'shortPosition':
      return getNewTradeHref({
        ticker,
        portfolioId,
        tradeType: 'openingBalance',
        side: 'buy',
        quantity: warning.quantity,
        date: warning.shortSince,
      });
    case 'futurePastExpiry': {
      const openQuantity = getPosition(ledger, ticker)?.quantity ?? 0;
      const side = openQuantity > 0 ? 'sell' : 'buy';
      return getNewTradeHref({ ticker, portfolioId, side, quantity: Math.abs(openQuantity), date });
    }
    case 'exerciseWithoutPosition':
      // The warning names the underlying asset when the exercise names no option.
      return trade?.exercisedTicker === ticker
        ? getNewTradeHref({ ticker, portfolioId, date })
        : getEditTradeHref(recordId);
    case 'actionRefused':
      return getCorporateActionHref({ id: recordId });
    case 'saleBeforeRates':
      return trade ? getEditTradeHref(recordId) : null;
    case 'unknownAssetClass':
      return null;
  }
}
