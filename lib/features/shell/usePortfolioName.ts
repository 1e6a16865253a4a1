import { useTranslation } from 'react-i18next';

import { isSeededPortfolio } from '@/lib/domain/recordSet';
import type { Portfolio } from '@/lib/domain/records';

/** Returns a function that names a portfolio. The default one is translated until it is renamed. */
export function usePortfolioName(): (portfolio: Portfolio) => string {
  const { t } = useTranslation();
  return (portfolio) => (isSeededPortfolio(portfolio) ? t('defaultPortfolioName') : portfolio.name);
}
