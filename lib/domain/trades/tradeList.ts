import type { Calculation } from '../calculation';
import { getMonthId, type MonthId } from '../dates';
import { normalizeTicker } from '../instruments/ticker';
import { getTradeEntry } from '../ledger/queries';
import type { TradeKind } from '../ledger/types';
import type { Centavos } from '../money';
import type { Trade } from '../records';

export interface TradeFilter {
  /** Typed text that a ticker must contain. */
  tickerText: string;
  /** A trade that is partly a day trade has both kinds. */
  kind: TradeKind | 'all';
}

export interface MonthItem {
  itemType: 'month';
  key: MonthId;
  tradeCount: number;
}

export interface TradeItem {
  itemType: 'trade';
  key: string;
  trade: Trade;
  dayTradeQuantity: number;
  /** Null when the trade closes nothing. */
  result: Centavos | null;
}

export type TradeListItem = MonthItem | TradeItem;

export interface TradeList {
  /** Newest first. Each month's item precedes its trades. */
  items: TradeListItem[];
  monthIndices: number[];
}

export function buildTradeList({ trades, ledger }: Calculation, filter: TradeFilter): TradeList {
  const tickerText = normalizeTicker(filter.tickerText);
  const list: TradeList = { items: [], monthIndices: [] };
  let month: MonthItem | undefined;

  for (const trade of trades.filter(({ ticker }) => ticker.includes(tickerText)).reverse()) {
    const { dayTradeQuantity = 0, result = null } = getTradeEntry(ledger, trade.id) ?? {};
    if (filter.kind === 'dayTrade' && dayTradeQuantity === 0) continue;
    if (filter.kind === 'swing' && dayTradeQuantity === trade.quantity) continue;

    const monthId = getMonthId(trade.date);
    if (month?.key !== monthId) {
      month = { itemType: 'month', key: monthId, tradeCount: 0 };
      list.monthIndices.push(list.items.length);
      list.items.push(month);
    }
    month.tradeCount += 1;
    list.items.push({ itemType: 'trade', key: trade.id, trade, dayTradeQuantity, result });
  }
  return list;
}
