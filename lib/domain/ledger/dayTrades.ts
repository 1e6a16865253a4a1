import type { Side } from '../records';
import { consumeFill, type Fill } from './fill';
import { addClosedTrade, type LedgerState } from './ledgerState';

/** Matches a day's regular `fills` of the same ticker and broker, first with first (QA 705). */
export function matchDayTrades(state: LedgerState, fills: readonly Fill[]): void {
  for (const group of groupFills(fills)) {
    if (group.length > 1) {
      matchInOrder(listMarkedFirst(group, 'buy'), listMarkedFirst(group, 'sell'));
    }
  }
  for (const { trade, position, dayTradeClosedQuantity, dayTradeResult } of fills) {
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

/** Groups by ticker and broker. `fills` are sorted by broker, so a new broker ends the group. */
function groupFills(fills: readonly Fill[]): Fill[][] {
  const groups: Fill[][] = [];
  const lastGroupByTicker = new Map<string, Fill[]>();
  for (const fill of fills) {
    const { ticker, brokerId } = fill.trade;
    const group = lastGroupByTicker.get(ticker);
    if (group !== undefined && group[0]?.trade.brokerId === brokerId) {
      group.push(fill);
    } else {
      const newGroup = [fill];
      groups.push(newGroup);
      lastGroupByTicker.set(ticker, newGroup);
    }
  }
  return groups;
}

function listMarkedFirst(group: readonly Fill[], side: Side): readonly Fill[] {
  const fills = group.filter((fill) => fill.trade.side === side);
  if (!fills.some(isMarked)) {
    return fills;
  }
  return [...fills.filter(isMarked), ...fills.filter((fill) => !isMarked(fill))];
}

function isMarked(fill: Fill): boolean {
  return fill.trade.isMarkedDayTrade;
}

function matchInOrder(purchases: readonly Fill[], sales: readonly Fill[]): void {
  let saleIndex = 0;
  for (const purchase of purchases) {
    while (purchase.remainingQuantity > 0) {
      const sale = sales[saleIndex];
      if (sale === undefined) {
        return;
      }
      matchPair(purchase, sale);
      if (sale.remainingQuantity === 0) {
        saleIndex += 1;
      }
    }
  }
}

function matchPair(purchase: Fill, sale: Fill): void {
  const quantity = Math.min(purchase.remainingQuantity, sale.remainingQuantity);
  const closingFill = sale.index > purchase.index ? sale : purchase;
  closingFill.dayTradeResult += consumeFill(sale, quantity) - consumeFill(purchase, quantity);
  closingFill.dayTradeClosedQuantity += quantity;
  purchase.dayTradeQuantity += quantity;
  sale.dayTradeQuantity += quantity;
}
