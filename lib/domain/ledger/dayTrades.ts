import { compareStrings } from '../ordering';
import { consumeFill, type Fill } from './fill';
import { addClosedTrade, type LedgerState } from './ledgerState';

/**
 * Matches a day's regular `fills` of the same ticker and broker, first with first (QA 705).
 * `fills` are sorted by broker.
 */
export function matchDayTrades(state: LedgerState, fills: readonly Fill[]): void {
  for (const fill of sortMarkedFirst(fills)) {
    matchOrEnqueueFill(fill);
  }
  for (const { trade, position, dayTradeClosedQuantity, dayTradeResult } of fills) {
    position.unmatchedFills = null;
    if (dayTradeClosedQuantity > 0) {
      addClosedTrade(state, position, {
        date: trade.date,
        kind: 'dayTrade',
        quantity: dayTradeClosedQuantity,
        result: dayTradeResult,
        trade,
        shortSaleResults: null,
      });
    }
  }
}

/** Within each broker, the trades that a note marks as day trades are matched first. */
function sortMarkedFirst(fills: readonly Fill[]): readonly Fill[] {
  if (!fills.some((fill) => fill.trade.isMarkedDayTrade)) {
    return fills;
  }
  return [...fills].sort(
    ({ trade: first }, { trade: second }) =>
      compareStrings(first.brokerId ?? '', second.brokerId ?? '') ||
      Number(second.isMarkedDayTrade) - Number(first.isMarkedDayTrade),
  );
}

/** Matches `fill` with its position's unmatched fills of the other side, and queues what remains. */
function matchOrEnqueueFill(fill: Fill): void {
  const { position, trade } = fill;
  const queue = position.unmatchedFills;
  if (queue === null || queue[0]?.trade.brokerId !== trade.brokerId) {
    position.unmatchedFills = [fill];
    return;
  }
  while (fill.remainingQuantity > 0) {
    const queuedFill: Fill | undefined = queue[0];
    if (queuedFill === undefined || queuedFill.trade.side === trade.side) {
      queue.push(fill);
      return;
    }
    matchPair(queuedFill, fill);
    if (queuedFill.remainingQuantity === 0) {
      queue.shift();
    }
  }
}

function matchPair(first: Fill, second: Fill): void {
  const purchase = first.trade.side === 'buy' ? first : second;
  const sale = purchase === first ? second : first;
  const quantity = Math.min(purchase.remainingQuantity, sale.remainingQuantity);
  const closingFill = sale.index > purchase.index ? sale : purchase;
  closingFill.dayTradeResult += consumeFill(sale, quantity) - consumeFill(purchase, quantity);
  closingFill.dayTradeClosedQuantity += quantity;
  purchase.dayTradeQuantity += quantity;
  sale.dayTradeQuantity += quantity;
}
