import type { Timestamp } from '../dates';
import { getGrossAmount } from '../instruments/derivatives';
import { compareTickers } from '../instruments/ticker';
import type { Holding } from '../ledger/types';
import { sumBy, type Centavos } from '../money';
import type { Watch } from '../records';

export const POSITION_SORT_KEYS = ['value', 'result', 'ticker'] as const;

export type PositionSortKey = (typeof POSITION_SORT_KEYS)[number];

export interface Valuation {
  /**
   * At the last price, or at cost without one. Negative for a short position. A future is worth
   * only its unrealized result, since its notional amount is never paid.
   */
  marketValue: Centavos;
  /** Null without a last price. */
  unrealizedResult: Centavos | null;
  /** 0.1 is +10% of the cost. Null without a last price or a cost. */
  unrealizedReturn: number | null;
}

export interface ValuedPosition extends Holding, Valuation {
  lastPrice: Centavos | null;
  lastPriceAt: Timestamp | null;
}

/** `unrealizedResult` and `unrealizedReturn` cover only the positions that have a last price. */
export interface PortfolioTotal extends Valuation {
  /** Leaves out futures, as does the cost that `unrealizedReturn` is relative to. */
  investedAmount: Centavos;
  unpricedCount: number;
}

export interface AllocationSlice {
  /** Null for the slice that groups the smaller positions. */
  ticker: string | null;
  value: Centavos;
  /** The slices' shares add up to 1. */
  share: number;
}

export interface PortfolioValuation {
  /** The open positions. */
  rows: ValuedPosition[];
  total: PortfolioTotal;
  allocation: AllocationSlice[];
  /** The watches without an open position, by ticker. */
  watches: Watch[];
}

const NAMED_SLICE_COUNT = 4;

export function valuePosition(holding: Holding, lastPrice: Centavos | null): Valuation {
  const { ticker, quantity, investedAmount } = holding;
  if (lastPrice === null) {
    return { marketValue: getCapital(holding), unrealizedResult: null, unrealizedReturn: null };
  }
  const unrealizedResult = getGrossAmount(ticker, lastPrice, quantity) - investedAmount;
  const unrealizedReturn = calculateReturn(unrealizedResult, Math.abs(investedAmount));
  return {
    marketValue: getCapital(holding) + unrealizedResult,
    unrealizedResult,
    unrealizedReturn,
  };
}

/** `positions` and `watches` must belong to one portfolio. */
export function valuePortfolio(
  positions: readonly Holding[],
  watches: readonly Watch[],
): PortfolioValuation {
  const watchesByTicker = new Map(watches.map((watch) => [watch.ticker, watch]));
  const rows = positions
    .filter(({ quantity }) => quantity !== 0)
    .map((position) => createRow(position, watchesByTicker.get(position.ticker)));
  const heldTickers = new Set(rows.map(({ ticker }) => ticker));
  return {
    rows,
    total: calculateTotal(rows),
    allocation: calculateAllocation(rows),
    watches: watches.filter(({ ticker }) => !heldTickers.has(ticker)).sort(compareTickers),
  };
}

/** Value and result sort in descending order; rows without a result come last. */
export function sortPositionRows(
  rows: readonly ValuedPosition[],
  sortKey: PositionSortKey,
): ValuedPosition[] {
  const getRank = (row: ValuedPosition): number => {
    if (sortKey === 'value') return Math.abs(row.marketValue);
    if (sortKey === 'result') return row.unrealizedResult ?? Number.MIN_SAFE_INTEGER;
    return 0;
  };
  return [...rows].sort(
    (left, right) => getRank(right) - getRank(left) || compareTickers(left, right),
  );
}

/** Returns the money that was paid for `holding`, which is none for a future. */
function getCapital({ assetClass, investedAmount }: Holding): Centavos {
  return assetClass === 'future' ? 0 : investedAmount;
}

function createRow(position: Holding, watch: Watch | undefined): ValuedPosition {
  const lastPrice = watch?.lastPrice ?? null;
  const lastPriceAt = watch?.lastPriceAt ?? null;
  return { ...position, ...valuePosition(position, lastPrice), lastPrice, lastPriceAt };
}

function calculateTotal(rows: readonly ValuedPosition[]): PortfolioTotal {
  const pricedRows = rows.filter(({ lastPrice }) => lastPrice !== null);
  const unrealizedResult = sumBy(pricedRows, (row) => row.unrealizedResult ?? 0);
  const pricedCost = sumBy(pricedRows, (row) => Math.abs(getCapital(row)));
  return {
    marketValue: sumBy(rows, (row) => row.marketValue),
    investedAmount: sumBy(rows, getCapital),
    unrealizedResult: pricedRows.length > 0 ? unrealizedResult : null,
    unrealizedReturn: calculateReturn(unrealizedResult, pricedCost),
    unpricedCount: rows.length - pricedRows.length,
  };
}

/** Short positions are debts and futures hold no capital, so neither takes a share. */
function calculateAllocation(rows: readonly ValuedPosition[]): AllocationSlice[] {
  const longRows = sortPositionRows(rows, 'value').filter(
    ({ assetClass, marketValue }) => assetClass !== 'future' && marketValue > 0,
  );
  const totalValue = sumBy(longRows, (row) => row.marketValue);
  const createSlice = (ticker: string | null, value: Centavos): AllocationSlice => ({
    ticker,
    value,
    share: value / totalValue,
  });
  const namedSlices = longRows
    .slice(0, NAMED_SLICE_COUNT)
    .map((row) => createSlice(row.ticker, row.marketValue));
  const otherValue = totalValue - sumBy(namedSlices, (slice) => slice.value);
  return otherValue > 0 ? [...namedSlices, createSlice(null, otherValue)] : namedSlices;
}

function calculateReturn(result: Centavos, cost: Centavos): number | null {
  return cost === 0 ? null : result / cost;
}
