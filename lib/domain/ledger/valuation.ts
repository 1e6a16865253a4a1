import { getGrossAmount } from '../instruments/derivatives';
import { sumBy, type Centavos } from '../money';
import type { Watch } from '../records';
import type { Ledger, Position } from './types';

export interface PositionValue {
  position: Position;
  lastPrice: Centavos | null;
  /** At `lastPrice`, or at cost without one. Negative for a short position. */
  marketValue: Centavos;
  /** Null without a `lastPrice`. */
  unrealizedResult: Centavos | null;
  /** `unrealizedResult` over the cost: 0.1 is 10%. Null without a `lastPrice` or a cost. */
  unrealizedReturn: number | null;
}

export interface PortfolioValue {
  /** The open positions, by ticker. */
  rows: readonly PositionValue[];
  investedAmount: Centavos;
  /** `investedAmount` plus `unrealizedResult`. */
  marketValue: Centavos;
  /** Null when no row has a last price. */
  unrealizedResult: Centavos | null;
  /** Over the cost of the rows that have a last price. */
  unrealizedReturn: number | null;
  unpricedCount: number;
}

export function valuePosition(position: Position, lastPrice: Centavos | null): PositionValue {
  const { ticker, investedAmount, quantity } = position;
  const marketValue =
    lastPrice === null ? investedAmount : getGrossAmount(ticker, lastPrice, quantity);
  const unrealizedResult = lastPrice === null ? null : marketValue - investedAmount;
  const unrealizedReturn = getReturn(unrealizedResult, Math.abs(investedAmount));
  return { position, lastPrice, marketValue, unrealizedResult, unrealizedReturn };
}

/** `watches` are those of the ledger's portfolio. */
export function valuePortfolio(ledger: Ledger, watches: readonly Watch[]): PortfolioValue {
  const lastPrices = new Map(watches.map((watch) => [watch.ticker, watch.lastPrice]));
  const rows = ledger.positions
    .filter((position) => position.quantity !== 0)
    .map((position) => valuePosition(position, lastPrices.get(position.ticker) ?? null));
  const pricedRows = rows.filter((row) => row.lastPrice !== null);

  const investedAmount = sumBy(rows, getCommittedAmount);
  const pricedCost = sumBy(pricedRows, (row) => Math.abs(getCommittedAmount(row)));
  const unrealizedResult =
    pricedRows.length === 0 ? null : sumBy(pricedRows, (row) => row.unrealizedResult ?? 0);
  return {
    rows,
    investedAmount,
    marketValue: investedAmount + (unrealizedResult ?? 0),
    unrealizedResult,
    unrealizedReturn: getReturn(unrealizedResult, pricedCost),
    unpricedCount: rows.length - pricedRows.length,
  };
}

/** A future's notional value is never paid, so only its result enters the totals. */
function getCommittedAmount({ position }: PositionValue): Centavos {
  return position.assetClass === 'future' ? 0 : position.investedAmount;
}

function getReturn(result: Centavos | null, cost: Centavos): number | null {
  return result === null || cost === 0 ? null : result / cost;
}
