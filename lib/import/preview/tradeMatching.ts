import { sumBy } from '@/lib/domain/money';
import type { RecordDraft, Trade } from '@/lib/domain/records';

type TradeDraft = RecordDraft<'trade'>;

/** Saved trades by `getPoolKey`. A match removes its trade, so each one matches once. */
export type TradePool = Map<string, Trade[]>;

function getPoolKey({ date, ticker, side }: TradeDraft): string {
  return `${date} ${ticker} ${side}`;
}

export function createTradePool(trades: readonly Trade[]): TradePool {
  const pool: TradePool = new Map();
  for (const trade of trades) {
    const key = getPoolKey(trade);
    const candidates = pool.get(key);
    if (candidates) candidates.push(trade);
    else pool.set(key, [trade]);
  }
  return pool;
}

/** Returns a trade of the same date, ticker and side, preferring the same broker to an unknown one. */
export function findRelatedTrade(
  pool: TradePool,
  draft: TradeDraft,
  isMatch: (trade: Trade) => boolean = () => true,
): Trade | undefined {
  const candidates = pool.get(getPoolKey(draft));
  const isBrokerUnknown = (trade: Trade): boolean =>
    trade.brokerId === null || draft.brokerId === null;
  return (
    candidates?.find((trade) => trade.brokerId === draft.brokerId && isMatch(trade)) ??
    candidates?.find((trade) => isBrokerUnknown(trade) && isMatch(trade))
  );
}

function takeTrade(
  pool: TradePool,
  draft: TradeDraft,
  isMatch: (trade: Trade) => boolean,
): Trade | undefined {
  const match = findRelatedTrade(pool, draft, isMatch);
  if (match === undefined) return undefined;
  const candidates = pool.get(getPoolKey(match));
  candidates?.splice(candidates.indexOf(match), 1);
  return match;
}

export function takeIdenticalTrade(pool: TradePool, draft: TradeDraft): Trade | undefined {
  return takeTrade(
    pool,
    draft,
    (trade) => trade.quantity === draft.quantity && trade.unitPrice === draft.unitPrice,
  );
}

/** A manual average price can be rounded either way. */
const AVERAGE_PRICE_TOLERANCE = 1;

/**
 * Removes and returns the manual trades that a note's `lines` list: identical ones first, then
 * those entered as one order that the note prints as several executions.
 */
export function takeManualTrades(pool: TradePool, lines: readonly TradeDraft[]): Trade[] {
  const matches: Trade[] = [];
  const unmatchedLines = new Map<string, [TradeDraft, ...TradeDraft[]]>();
  for (const line of lines) {
    const match = takeIdenticalTrade(pool, line);
    const key = getPoolKey(line);
    if (match) matches.push(match);
    else unmatchedLines.set(key, [line, ...(unmatchedLines.get(key) ?? [])]);
  }

  for (const executions of unmatchedLines.values()) {
    if (executions.length === 1) continue;
    const quantity = sumBy(executions, (line) => line.quantity);
    const averagePrice = sumBy(executions, (line) => line.quantity * line.unitPrice) / quantity;
    const match = takeTrade(
      pool,
      executions[0],
      (trade) =>
        trade.quantity === quantity &&
        Math.abs(trade.unitPrice - averagePrice) < AVERAGE_PRICE_TOLERANCE,
    );
    if (match) matches.push(match);
  }
  return matches;
}
