import { getMonthId, type IsoDate, type MonthId } from '../dates';
import { getMarket } from '../ledger/positionState';
import type { ActionEntry, ClosedTrade, Ledger, LedgerWarning, TradeEntry } from '../ledger/types';
import type { Centavos } from '../money';
import type { AssetClass, LossPool, Note, Trade } from '../records';
import { createPoolActivity, mapPools, type PoolActivity } from './pools';
import { getLossPool } from './rules';

interface DailyBrokerAmount {
  date: IsoDate;
  brokerId: string | null;
  amount: Centavos;
}

/** What happened in one month, before any rule that depends on another month. */
export interface MonthActivity {
  pools: Record<LossPool, PoolActivity>;
  swingStockSales: Centavos;
  dayTradeStockSales: Centavos;
  /** Spot sales that are not day trades and have no note to state their withheld tax. */
  salesWithoutNote: DailyBrokerAmount[];
  /** Day-trade results that have no note to state their withheld tax. */
  dayTradeResultsWithoutNote: DailyBrokerAmount[];
  notes: Note[];
  warnings: LedgerWarning[];
}

/** The ledger is in date order, so most lookups repeat the last date. */
interface ActivityIndex {
  byMonth: Map<MonthId, MonthActivity>;
  lastDate: IsoDate | null;
  last: MonthActivity;
}

export function createMonthActivity(): MonthActivity {
  return {
    pools: mapPools(createPoolActivity),
    swingStockSales: 0,
    dayTradeStockSales: 0,
    salesWithoutNote: [],
    dayTradeResultsWithoutNote: [],
    notes: [],
    warnings: [],
  };
}

export function addAmount<Key>(amounts: Map<Key, Centavos>, key: Key, amount: Centavos): void {
  amounts.set(key, (amounts.get(key) ?? 0) + amount);
}

export function collectMonthActivity(
  ledger: Ledger,
  notes: readonly Note[],
): Map<MonthId, MonthActivity> {
  const index: ActivityIndex = { byMonth: new Map(), lastDate: null, last: createMonthActivity() };
  collectSales(index, ledger.entries);
  collectResults(index, ledger.closedTrades);
  for (const note of notes) {
    ensureActivity(index, note.tradeDate).notes.push(note);
  }
  for (const warning of ledger.warnings) {
    // A warning about an action that precedes every trade must not open a tax month.
    index.byMonth.get(getMonthId(warning.date))?.warnings.push(warning);
  }
  return index.byMonth;
}

function collectSales(index: ActivityIndex, entries: Ledger['entries']): void {
  for (const entry of entries) {
    if (entry.entryType === 'trade') {
      addTradeSales(ensureActivity(index, entry.date), entry);
    } else if (entry.entryType === 'corporateAction' && entry.result !== null) {
      addFractionSale(ensureActivity(index, entry.date), entry);
    }
  }
}

function collectResults(index: ActivityIndex, closedTrades: readonly ClosedTrade[]): void {
  for (const closedTrade of closedTrades) {
    addResult(ensureActivity(index, closedTrade.date), closedTrade);
  }
}

function ensureActivity(index: ActivityIndex, date: IsoDate): MonthActivity {
  if (date !== index.lastDate) {
    const monthId = getMonthId(date);
    index.lastDate = date;
    index.last = index.byMonth.get(monthId) ?? createMonthActivity();
    index.byMonth.set(monthId, index.last);
  }
  return index.last;
}

function addTradeSales(activity: MonthActivity, entry: TradeEntry): void {
  const { trade, assetClass, dayTradeAmount } = entry;
  if (trade.side === 'buy' || trade.tradeType === 'openingBalance') {
    return;
  }
  const dayTradePool = getLossPool(assetClass, 'dayTrade');
  if (dayTradePool === null) {
    return;
  }
  const swingAmount = trade.amount - dayTradeAmount;
  addSwingSale(activity, assetClass, swingAmount);
  activity.pools[dayTradePool].salesVolume += dayTradeAmount;
  if (assetClass === 'stock') {
    activity.dayTradeStockSales += dayTradeAmount;
  }
  if (trade.source !== 'pdf' && getMarket(assetClass) === 'spot') {
    addBrokerAmount(activity.salesWithoutNote, trade, swingAmount);
  }
}

function addFractionSale(activity: MonthActivity, { action, assetClass }: ActionEntry): void {
  addSwingSale(activity, assetClass, action.amount ?? 0);
}

function addSwingSale(
  activity: MonthActivity,
  assetClass: AssetClass | null,
  amount: Centavos,
): void {
  const pool = getLossPool(assetClass, 'swing');
  if (pool !== null) {
    activity.pools[pool].salesVolume += amount;
  }
  if (assetClass === 'stock') {
    activity.swingStockSales += amount;
  }
}

function addResult(activity: MonthActivity, closedTrade: ClosedTrade): void {
  const { pool, market, kind, trade, result } = closedTrade;
  if (pool === null) {
    return;
  }
  const poolActivity = activity.pools[pool];
  poolActivity.resultsByMarket[market] += result;
  poolActivity.closedTrades.push(closedTrade);
  if (kind === 'dayTrade' && trade !== null && trade.source !== 'pdf') {
    addBrokerAmount(activity.dayTradeResultsWithoutNote, trade, result);
  }
}

/** Extends the last of `totals`, since a day's regular trades are in broker order. */
function addBrokerAmount(totals: DailyBrokerAmount[], trade: Trade, amount: Centavos): void {
  const { date, brokerId } = trade;
  const lastTotal = totals.at(-1);
  if (lastTotal?.date === date && lastTotal.brokerId === brokerId) {
    lastTotal.amount += amount;
  } else {
    totals.push({ date, brokerId, amount });
  }
}
