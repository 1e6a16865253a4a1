import type { IsoDate } from '../dates';
import { toHolding } from './positionState';
import type { ActionEntry, Holding, Ledger, LedgerEntry, Position, TradeEntry } from './types';

interface LedgerIndex {
  entriesByTicker: Map<string, LedgerEntry[]>;
  entriesByTradeId: Map<string, TradeEntry>;
}

/** Built on first use, because a tax calculation needs no lookup. */
const ledgerIndexes = new WeakMap<Ledger, LedgerIndex>();

function getLedgerIndex(ledger: Ledger): LedgerIndex {
  const cachedIndex = ledgerIndexes.get(ledger);
  if (cachedIndex !== undefined) {
    return cachedIndex;
  }
  const index: LedgerIndex = { entriesByTicker: new Map(), entriesByTradeId: new Map() };
  for (const entry of ledger.entries) {
    const tickerEntries = index.entriesByTicker.get(entry.ticker) ?? [];
    tickerEntries.push(entry);
    index.entriesByTicker.set(entry.ticker, tickerEntries);
    if (entry.entryType === 'trade') {
      index.entriesByTradeId.set(entry.trade.id, entry);
    }
  }
  ledgerIndexes.set(ledger, index);
  return index;
}

/** Returns null for a trade that does not count. */
export function getTradeEntry(ledger: Ledger, tradeId: string): TradeEntry | null {
  return getLedgerIndex(ledger).entriesByTradeId.get(tradeId) ?? null;
}

/** Returns the entries of `ticker`, oldest first. */
export function getHistory(ledger: Ledger, ticker: string): readonly LedgerEntry[] {
  return getLedgerIndex(ledger).entriesByTicker.get(ticker) ?? [];
}

export function getPosition(ledger: Ledger, ticker: string): Position | null {
  return ledger.positions.find((position) => position.ticker === ticker) ?? null;
}

/** Returns the holding at the end of `date`. */
export function getHoldingAt(ledger: Ledger, ticker: string, date: IsoDate): Holding {
  return getLastHolding(ledger, ticker, (entry) => entry.date <= date);
}

/** Returns the holding at the start of `date`, before that day's corporate actions. */
export function getHoldingBefore(ledger: Ledger, ticker: string, date: IsoDate): Holding {
  return getLastHolding(ledger, ticker, (entry) => entry.date < date);
}

/** Returns the open holdings at the end of `date`, by ticker. */
export function getHoldingsAt(ledger: Ledger, date: IsoDate): Holding[] {
  return ledger.positions
    .map(({ ticker }) => getHoldingAt(ledger, ticker, date))
    .filter((holding) => holding.quantity !== 0);
}

/** Returns the bonus issues that gave exempt income, oldest first. */
export function getBonusEntries(ledger: Ledger): ActionEntry[] {
  return ledger.entries.filter(
    (entry): entry is ActionEntry =>
      entry.entryType === 'corporateAction' && entry.exemptIncome > 0,
  );
}

function getLastHolding(
  ledger: Ledger,
  ticker: string,
  isIncluded: (entry: LedgerEntry) => boolean,
): Holding {
  const history = getHistory(ledger, ticker);
  const lastEntry = history.filter(isIncluded).pop();
  if (lastEntry !== undefined) {
    return toHolding(lastEntry);
  }
  const assetClass = history[0]?.assetClass ?? null;
  return { ticker, assetClass, quantity: 0, investedAmount: 0, averagePrice: 0 };
}
