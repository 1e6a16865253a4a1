import { DEFAULT_PORTFOLIO } from '@/lib/domain/recordSet';
import { DEFAULT_PORTFOLIO_ID, type Portfolio } from '@/lib/domain/records';
import { useAppSelector } from '@/lib/store/useAppSelector';

import { useRecords } from './useRecords';

/** Falls back to the default portfolio when the selected one was deleted. */
export function useSelectedPortfolio(): Portfolio {
  const portfolios = useRecords().portfolio;
  const selectedId = useAppSelector((state) => state.filters.selectedPortfolioId);
  return (
    portfolios.find(({ id }) => id === selectedId) ??
    portfolios.find(({ id }) => id === DEFAULT_PORTFOLIO_ID) ??
    DEFAULT_PORTFOLIO
  );
}
