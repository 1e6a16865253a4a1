import { useTranslation } from 'react-i18next';

import { useFormat } from '@/lib/components/useFormat';
import { isSupportedFuture } from '@/lib/domain/instruments/derivatives';
import { CENTAVOS_PER_REAL } from '@/lib/domain/money';
import type { Trade } from '@/lib/domain/records';
import { formatNumber, formatQuantity } from '@/lib/i18n/formatNumber';

type TradeTerms = Pick<Trade, 'ticker' | 'tradeType' | 'quantity' | 'unitPrice' | 'amount'>;

interface TradeTermsFormatters {
  /** `price` is in centavos, or in hundredths of a point for a future. */
  formatPrice: (ticker: string, price: number) => string;
  /** `100 × R$ 31,42` */
  formatTerms: (trade: TradeTerms) => string;
}

export function useTradeTerms(): TradeTermsFormatters {
  const { t } = useTranslation('trades');
  const { formatAveragePrice } = useFormat();

  function formatPrice(ticker: string, price: number): string {
    if (!isSupportedFuture(ticker)) return formatAveragePrice(price);
    return t('points', { points: formatNumber(price / CENTAVOS_PER_REAL, { maxDecimals: 2 }) });
  }

  function formatTerms({ ticker, tradeType, quantity, unitPrice, amount }: TradeTerms): string {
    const isAverage = tradeType === 'openingBalance' && !isSupportedFuture(ticker);
    const price = isAverage ? amount / quantity : unitPrice;
    return `${formatQuantity(quantity)} × ${formatPrice(ticker, price)}`;
  }

  return { formatPrice, formatTerms };
}
