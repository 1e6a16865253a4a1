import type { Timestamp } from '../dates';
import { buildLastPriceDraft } from '../position/positionDrafts';
import { createRandomId } from '../recordIds';
import type { Portfolio, RecordDraft, RecordSet, Watch } from '../records';
import { toTombstone } from '../recordSet';
import { buildBulkDeletionDrafts } from '../trades/tradeDeletion';

export function buildPortfolioDraft(name: string, now: Timestamp): RecordDraft<'portfolio'> {
  return {
    recordType: 'portfolio',
    id: createRandomId(),
    deleted: false,
    name,
    isDefault: false,
    createdAt: now,
  };
}

/**
 * Deletes `portfolio` and moves its trades and watches to `targetPortfolioId`, or deletes them too
 * when that is null.
 */
export function buildPortfolioDeletionDrafts(
  records: RecordSet,
  portfolio: Portfolio,
  targetPortfolioId: string | null,
): RecordDraft[] {
  if (portfolio.isDefault) throw new Error(`Cannot delete the default portfolio ${portfolio.id}`);

  const trades = records.trade.filter(({ portfolioId }) => portfolioId === portfolio.id);
  const watches = records.watch.filter(({ portfolioId }) => portfolioId === portfolio.id);
  if (targetPortfolioId === null) {
    return [
      ...buildBulkDeletionDrafts(records, trades),
      ...[...watches, portfolio].map(toTombstone),
    ];
  }
  return [
    ...trades.map((trade) => ({ ...trade, portfolioId: targetPortfolioId })),
    ...buildMovedWatchDrafts(records, watches, targetPortfolioId),
    ...[...watches, portfolio].map(toTombstone),
  ];
}

/** A ticker that both portfolios watch keeps the more recent last price. */
function buildMovedWatchDrafts(
  records: RecordSet,
  watches: readonly Watch[],
  targetPortfolioId: string,
): RecordDraft[] {
  const targetWatches = records.watch.filter((watch) => watch.portfolioId === targetPortfolioId);
  const targetWatchesByTicker = new Map(targetWatches.map((watch) => [watch.ticker, watch]));
  return watches
    .filter(({ ticker, lastPriceAt }) => {
      const targetWatch = targetWatchesByTicker.get(ticker);
      return !targetWatch || (lastPriceAt ?? '') > (targetWatch.lastPriceAt ?? '');
    })
    .map(({ ticker, lastPrice, lastPriceAt }) =>
      buildLastPriceDraft(targetPortfolioId, ticker, lastPrice, lastPriceAt),
    );
}
