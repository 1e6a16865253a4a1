import { useMemo } from 'react';

import { getPortfolioLedger } from '@/lib/domain/calculation';
import {
  type PortfolioTotal,
  type PortfolioValuation,
  type PositionSortKey,
  sortPositionRows,
  type ValuedPosition,
  valuePortfolio,
} from '@/lib/domain/portfolios/valuation';
import type { Portfolio, Watch } from '@/lib/domain/records';
import { useCalculation } from '@/lib/records/useCalculation';
import { useSelectedPortfolio } from '@/lib/records/useSelectedPortfolio';
import { useFilter } from '@/lib/store/useFilters';

export type PortfolioItem = { key: string } & (
  | { itemType: 'position'; row: ValuedPosition }
  | { itemType: 'total'; total: PortfolioTotal }
  | { itemType: 'watchHeading' }
  | { itemType: 'watch'; watch: Watch }
);

export interface PortfolioView {
  portfolio: Portfolio;
  valuation: PortfolioValuation;
  hasTrades: boolean;
  /** The rows of the virtualized list. */
  items: PortfolioItem[];
}

function listItems(valuation: PortfolioValuation, sortKey: PositionSortKey): PortfolioItem[] {
  const { rows, total, watches } = valuation;
  const items: PortfolioItem[] = [];
  for (const row of sortPositionRows(rows, sortKey)) {
    items.push({ itemType: 'position', key: row.ticker, row });
  }
  if (rows.length > 0) items.push({ itemType: 'total', key: 'total', total });
  if (watches.length > 0) items.push({ itemType: 'watchHeading', key: 'watchHeading' });
  for (const watch of watches) items.push({ itemType: 'watch', key: watch.id, watch });
  return items;
}

export function usePortfolioView(): PortfolioView {
  const calculation = useCalculation();
  const portfolio = useSelectedPortfolio();
  const positionSort = useFilter('positionSort');

  return useMemo(() => {
    const ledger = getPortfolioLedger(calculation, portfolio.id);
    const watches = calculation.records.watch.filter((watch) => watch.portfolioId === portfolio.id);
    const valuation = valuePortfolio(ledger.positions, watches);
    const hasTrades = ledger.entries.some(({ entryType }) => entryType === 'trade');
    return { portfolio, valuation, hasTrades, items: listItems(valuation, positionSort) };
  }, [calculation, portfolio, positionSort]);
}
