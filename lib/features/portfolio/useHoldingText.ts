import { useTranslation } from 'react-i18next';

import type { Holding } from '@/lib/domain/ledger/types';
import type { AssetClass } from '@/lib/domain/records';
import { useTradeTerms } from '@/lib/features/trades/useTradeTerms';
import { formatQuantity } from '@/lib/i18n/formatNumber';

const UNIT_NAMES = {
  stock: 'share',
  unit: 'unit',
  etf: 'fundShare',
  bdr: 'bdr',
  subscriptionRight: 'right',
  option: 'option',
  future: 'contract',
  otherFund: 'fundShare',
  fii: 'fundShare',
  fiagro: 'fundShare',
  fixedIncomeEtf: 'fundShare',
  infrastructureFund: 'fundShare',
} as const satisfies Record<AssetClass, string>;

/** Returns a function that formats a holding's quantity, in its class's unit, and average price. */
export function useHoldingText(): (holding: Holding) => string {
  const { t } = useTranslation('portfolio');
  const { formatPrice } = useTradeTerms();
  return ({ ticker, assetClass, quantity, averagePrice }) => {
    const unitName = assetClass === null ? 'unknown' : UNIT_NAMES[assetClass];
    return t('positions.holding', {
      quantity: formatQuantity(quantity),
      unit: t(`units.${unitName}`, { count: Math.abs(quantity) }),
      averagePrice: formatPrice(ticker, averagePrice),
    });
  };
}
