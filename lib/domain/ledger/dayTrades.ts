import { consumeFill, type Fill } from './fill';
import { addClosedTrade, type LedgerState } from './ledgerState';

/**
 * Matches a day's regular `fills` of the same ticker and broker, first with first (QA 705).
 * `fills` are sorted by broker.
 */
export function matchDayTrades(state: LedgerState, fills: readonly Fill[]): void {
  let startIndex = 0;
  fills.forEach(({ trade }, index) => {
    const isLastOfBroker =
      index === fills.length - 1 || fills[index + 1]?.trade.brokerId !== trade.brokerId;
    if (isLastOfBroker) {
      matchBrokerFills(state, fills.slice(startIndex, index + 1));
      startIndex = index + 1;
    }
  });
}

/** The trades that a note marks as day trades are matched first. */
function matchBrokerFills(state: LedgerState, fills: readonly Fill[]): void {
  for (const isMarked of [true, false]) {
    for (const fill of fills) {
      if (fill.trade.isMarkedDayTrade === isMarked) {
        matchOrEnqueueFill(fill);
      }
    }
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
        shortLots: null,
      });
    }
  }
}

/** Matches `fill` with its position's unmatched fills of the other side, and queues what remains. */
function matchOrEnqueueFill(fill: Fill): void {
  const { position, trade } = fill;
  const queue = position.unmatchedFills;
  if (queue === null) {
    position.unmatchedFills = [fill];
    return;
  }
  while (fill.remainingQuantity > 0) {
    const queuedFill = queue.at(0);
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
