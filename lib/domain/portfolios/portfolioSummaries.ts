import { getTradePortfolioId, type Calculation } from '../calculation';
import { compareStrings } from '../ordering';
import type { Portfolio } from '../records';

export interface PortfolioSummary {
  portfolio: Portfolio;
  tradeCount: number;
  watchCount: number;
}

/** Returns the default portfolio first, then the others in order of creation. */
export function summarizePortfolios({ records, trades }: Calculation): PortfolioSummary[] {
  const tradeCounts = new Map<string, number>();
  for (const trade of trades) {
    const portfolioId = getTradePortfolioId(records, trade);
    tradeCounts.set(portfolioId, (tradeCounts.get(portfolioId) ?? 0) + 1);
  }
  return [...records.portfolio].sort(comparePortfolios).map((portfolio) => ({
    portfolio,
    tradeCount: tradeCounts.get(portfolio.id) ?? 0,
    watchCount: records.watch.filter(({ portfolioId }) => portfolioId === portfolio.id).length,
  }));
}

function comparePortfolios(first: Portfolio, second: Portfolio): number {
  return (
    Number(second.isDefault) - Number(first.isDefault) ||
    compareStrings(first.createdAt, second.createdAt)
  );
}
