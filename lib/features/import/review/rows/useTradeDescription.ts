import { useTranslation } from 'react-i18next';

import type { Trade } from '@/lib/domain/records';
import { useTradeTerms } from '@/lib/features/trades/useTradeTerms';
import { formatQuantity } from '@/lib/i18n/formatNumber';
import { joinFacts } from '@/lib/i18n/joinFacts';

type TradeTerms = Pick<Trade, 'side' | 'quantity' | 'unitPrice'> & { ticker: string | null };

/** Returns a function that gives `Compra · 100 × R$ 31,42`. */
export function useTradeDescription(): (trade: TradeTerms) => string {
  const { t } = useTranslation();
  const { formatPrice } = useTradeTerms();
  return ({ ticker, side, quantity, unitPrice }) =>
    joinFacts(
      t(`sides.${side}`),
      `${formatQuantity(quantity)} × ${formatPrice(ticker ?? '', unitPrice)}`,
    );
}
