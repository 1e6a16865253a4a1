import { type Centavos, multiplyDivide } from '../money';
import type { Trade } from '../records';

/** The part of a trade that is not matched yet. */
interface Balance {
  trade: Trade;
  quantity: number;
  amount: Centavos;
}

interface MatchGroup {
  noteLines: Balance[];
  sheetRows: Balance[];
}

type MatchRule = (row: Trade, line: Trade) => boolean;

/** One source can list executions and the other whole orders, so each rule is less strict. */
const MATCH_RULES: readonly MatchRule[] = [
  (row, line) => row.unitPrice === line.unitPrice && row.quantity === line.quantity,
  (row, line) => row.unitPrice === line.unitPrice,
  () => true,
];

/**
 * Subtracts note trades from the spreadsheet rows of the same broker, date, ticker and side.
 * Maps each covered row to its uncovered remainder, or to `null` when nothing remains.
 */
export function subtractNoteTrades(trades: readonly Trade[]): Map<Trade, Trade | null> {
  const remainders = new Map<Trade, Trade | null>();
  for (const group of groupTrades(trades)) {
    for (const rule of MATCH_RULES) matchBalances(group, rule);
    for (const row of group.sheetRows) {
      if (row.quantity < row.trade.quantity) remainders.set(row.trade, createRemainder(row));
    }
  }
  return remainders;
}

function groupTrades(trades: readonly Trade[]): Iterable<MatchGroup> {
  const groups = new Map<string, MatchGroup>();
  for (const trade of trades) {
    if (trade.source === 'manual') continue;
    const key = `${trade.date} ${trade.ticker} ${trade.side}`;
    const group = groups.get(key) ?? { noteLines: [], sheetRows: [] };
    groups.set(key, group);
    const balances = trade.source === 'pdf' ? group.noteLines : group.sheetRows;
    balances.push({ trade, quantity: trade.quantity, amount: trade.amount });
  }
  return groups.values();
}

function matchBalances({ noteLines, sheetRows }: MatchGroup, rule: MatchRule): void {
  for (const row of sheetRows) {
    for (const line of noteLines) {
      if (row.quantity === 0) break;
      if (line.quantity === 0 || !rule(row.trade, line.trade)) continue;
      const isSameBroker =
        row.trade.brokerId === null || row.trade.brokerId === line.trade.brokerId;
      if (isSameBroker) subtractLine(row, line);
    }
  }
}

function subtractLine(row: Balance, line: Balance): void {
  const quantity = Math.min(row.quantity, line.quantity);
  const amount = multiplyDivide(line.amount, quantity, line.quantity);
  row.quantity -= quantity;
  row.amount -= amount;
  line.quantity -= quantity;
  line.amount -= amount;
}

function createRemainder({ trade, quantity, amount }: Balance): Trade | null {
  if (quantity === 0) return null;
  const proportionalAmount = multiplyDivide(trade.amount, quantity, trade.quantity);
  const fees = multiplyDivide(trade.fees, quantity, trade.quantity);
  // The difference of the amounts keeps the day's total equal to the spreadsheet's.
  if (amount <= 0 || amount === proportionalAmount) {
    return { ...trade, quantity, amount: proportionalAmount, fees };
  }
  const unitPrice = Math.round((trade.unitPrice * amount) / proportionalAmount);
  return { ...trade, quantity, amount, unitPrice, fees };
}
