import { getTradePortfolioId } from '../calculation';
import { DEFAULT_PORTFOLIO_ID, type RecordSet, type Trade } from '../records';
import type { PositionDetail } from './positionDetail';

/** Follows the position's latest trade, whose broker decides whether a sale is a day trade. */
export function getSaleOrigin(
  records: RecordSet,
  { position, history, portfolioIds }: PositionDetail,
): Pick<Trade, 'ticker' | 'portfolioId' | 'brokerId'> {
  const lastTrade = history.filter((entry) => entry.entryType === 'trade').pop()?.trade;
  const [firstPortfolioId = DEFAULT_PORTFOLIO_ID] = portfolioIds;
  return {
    ticker: position.ticker,
    portfolioId: lastTrade ? getTradePortfolioId(records, lastTrade) : firstPortfolioId,
    brokerId: lastTrade?.brokerId ?? null,
  };
}
