import { useTranslation } from 'react-i18next';

import { usePortfolioName } from '@/lib/features/shell/usePortfolioName';
import { useRecords } from '@/lib/records/useRecords';

/** Names the portfolio `portfolioId`, or all portfolios when it is null. */
export function usePortfolioLabel(portfolioId: string | null): string {
  const { t } = useTranslation('position');
  const getPortfolioName = usePortfolioName();
  const portfolio = useRecords().portfolio.find(({ id }) => id === portfolioId);
  return portfolio ? getPortfolioName(portfolio) : t('allPortfolios');
}
