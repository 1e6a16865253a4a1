import { useTranslation } from 'react-i18next';

import { useFormat } from '@/lib/components/useFormat';
import type { Trade } from '@/lib/domain/records';
import { formatQuantity } from '@/lib/i18n/formatNumber';

import { joinFacts } from '../../factText';

type TradeTerms = Pick<Trade, 'side' | 'quantity' | 'unitPrice'>;

/** Returns a function that gives `Compra · 100 × R$ 31,42`. */
export function useTradeDescription(): (trade: TradeTerms) => string {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  return ({ side, quantity, unitPrice }) =>
    joinFacts(t(`sides.${side}`), `${formatQuantity(quantity)} × ${formatMoney(unitPrice)}`);
}
