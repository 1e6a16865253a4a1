import { getTradePortfolioId } from '../calculation';
import type { LedgerEntry } from '../ledger/types';
import type { RecordDraft, RecordSet, Trade } from '../records';
import { toTombstone } from '../recordSet';
import { buildBulkDeletionDrafts } from '../trades/tradeDeletion';
import { buildLastPriceDraft } from './positionDrafts';

export type TradeDisposal =
  | { disposalType: 'keep' }
  | { disposalType: 'move'; targetPortfolioId: string }
  | { disposalType: 'delete' };

/** Includes the trades that do not count, which would count once the others are deleted. */
export function listPortfolioTrades(
  records: RecordSet,
  portfolioId: string,
  ticker: string,
): Trade[] {
  return records.trade.filter(
    (trade) => trade.ticker === ticker && getTradePortfolioId(records, trade) === portfolioId,
  );
}

/** Returns the ticker whose conversion or spin-off credited shares in `history`, if any. */
export function findSourceTicker(history: readonly LedgerEntry[]): string | null {
  for (const entry of history) {
    if (entry.entryType === 'corporateAction' && entry.action.ticker !== entry.ticker) {
      return entry.action.ticker;
    }
  }
  return null;
}

/** Returns the drafts that remove `ticker` from the portfolio. Its income is kept. */
export function buildRemovalDrafts(
  records: RecordSet,
  portfolioId: string,
  ticker: string,
  disposal: TradeDisposal,
): RecordDraft[] {
  const trades = listPortfolioTrades(records, portfolioId, ticker);
  const tickerWatches = records.watch.filter((watch) => watch.ticker === ticker);
  const ownWatches = tickerWatches.filter((watch) => watch.portfolioId === portfolioId);
  const watchTombstones = ownWatches.map(toTombstone);

  switch (disposal.disposalType) {
    case 'keep':
      return watchTombstones;
    case 'move': {
      const { targetPortfolioId } = disposal;
      const isWatchedInTarget = tickerWatches.some(
        (watch) => watch.portfolioId === targetPortfolioId,
      );
      const movedWatches = (isWatchedInTarget ? [] : ownWatches).map((watch) =>
        buildLastPriceDraft(targetPortfolioId, ticker, watch.lastPrice, watch.lastPriceAt),
      );
      const movedTrades = trades.map((trade) => ({ ...trade, portfolioId: targetPortfolioId }));
      return [...watchTombstones, ...movedWatches, ...movedTrades];
    }
    case 'delete': {
      const hasOtherShares =
        records.trade.filter((trade) => trade.ticker === ticker).length > trades.length ||
        records.corporateAction.some((action) => action.targetTicker === ticker);
      const orphanedActions = hasOtherShares
        ? []
        : records.corporateAction.filter((action) => action.ticker === ticker);
      return [
        ...watchTombstones,
        ...buildBulkDeletionDrafts(records, trades),
        ...orphanedActions.map(toTombstone),
      ];
    }
  }
}
