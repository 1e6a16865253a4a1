import { consumeFill, type Fill } from './fill';
import { addClosedTrade, type LedgerState } from './ledgerState';

/** The regular trades of one ticker, day and broker. */
interface MatchGroup {
  brokerId: string | null;
  purchases: Fill[];
  sales: Fill[];
}

/** Matches a day's regular `fills` of the same ticker and broker, first with first (QA 705). */
export function matchDayTrades(state: LedgerState, fills: readonly Fill[]): void {
  for (const { purchases, sales } of groupFills(fills)) {
    if (purchases.length > 0 && sales.length > 0) {
      matchInOrder(moveMarkedFirst(purchases), moveMarkedFirst(sales));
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

/** `fills` are sorted by broker, so a ticker's group ends when its broker changes. */
function groupFills(fills: readonly Fill[]): MatchGroup[] {
  const groups: MatchGroup[] = [];
  const lastGroupByTicker = new Map<string, MatchGroup>();
  for (const fill of fills) {
    const { ticker, brokerId, side } = fill.trade;
    let group = lastGroupByTicker.get(ticker);
    if (group === undefined || group.brokerId !== brokerId) {
      group = { brokerId, purchases: [], sales: [] };
      groups.push(group);
      lastGroupByTicker.set(ticker, group);
    }
    (side === 'buy' ? group.purchases : group.sales).push(fill);
  }
  return groups;
}

function moveMarkedFirst(fills: readonly Fill[]): readonly Fill[] {
  const markedFills = fills.filter((fill) => fill.trade.isMarkedDayTrade);
  if (markedFills.length === 0) {
    return fills;
  }
  return markedFills.concat(fills.filter((fill) => !fill.trade.isMarkedDayTrade));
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
