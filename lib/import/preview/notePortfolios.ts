import type { RecordDraft, Trade } from '@/lib/domain/records';

import { createTradePool, findRelatedTrade, takeIdenticalTrade } from './tradeMatching';

/**
 * Gives each of a note's `lines` the portfolio of the trade that it replaces. Otherwise a purchase
 * would move to the import's portfolio and leave its sale as a short position.
 */
export function inheritPortfolios(
  lines: readonly RecordDraft<'trade'>[],
  replacedTrades: readonly Trade[],
): RecordDraft<'trade'>[] {
  const dates = new Set(lines.map(({ date }) => date));
  const candidates = replacedTrades.filter(({ date }) => dates.has(date));
  const unmatchedPool = createTradePool(candidates);
  const fullPool = createTradePool(candidates);
  return lines.map((line) => {
    const trade = takeIdenticalTrade(unmatchedPool, line) ?? findRelatedTrade(fullPool, line);
    return trade ? { ...line, portfolioId: trade.portfolioId } : line;
  });
}
