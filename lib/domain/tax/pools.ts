import type { ClosedTrade, Market } from '../ledger/types';
import { multiplyDivide, type Centavos } from '../money';
import type { LossPool } from '../records';
import { POOL_RATES } from './rules';
import type { PoolMonth } from './types';

/** What happened in one pool in one month. */
export interface PoolActivity {
  salesVolume: Centavos;
  resultsByMarket: Record<Market, Centavos>;
  closedTrades: ClosedTrade[];
}

/** A pool's month before withheld tax is deducted. */
export type PoolTax = Omit<PoolMonth, 'withheld' | 'netTax'>;

export function mapPools<Value>(getValue: (pool: LossPool) => Value): Record<LossPool, Value> {
  return {
    swing: getValue('swing'),
    dayTrade: getValue('dayTrade'),
    realEstateFund: getValue('realEstateFund'),
  };
}

export function createPoolActivity(): PoolActivity {
  return { salesVolume: 0, resultsByMarket: { spot: 0, options: 0, futures: 0 }, closedTrades: [] };
}

export function hasPoolActivity(pool: PoolTax): boolean {
  return pool.salesVolume > 0 || pool.closedTrades.length > 0;
}

/** Losses stay in their pool and never expire (QA 709-711). An exempt gain consumes none. */
export function calculatePoolTax(
  pool: LossPool,
  activity: PoolActivity,
  lossIn: Centavos,
  exemptGain: Centavos,
): PoolTax {
  const { salesVolume, closedTrades } = activity;
  const { spot, options, futures } = activity.resultsByMarket;
  const resultsByMarket = { spot: spot - exemptGain, options, futures };
  const taxableResult = resultsByMarket.spot + resultsByMarket.options + resultsByMarket.futures;
  const base = Math.max(0, taxableResult - lossIn);
  const { numerator, denominator } = POOL_RATES[pool];
  return {
    salesVolume,
    grossResult: taxableResult + exemptGain,
    taxableResult,
    resultsByMarket,
    lossIn,
    compensated: Math.min(lossIn, Math.max(0, taxableResult)),
    base,
    rate: numerator / denominator,
    tax: multiplyDivide(base, numerator, denominator),
    lossOut: Math.max(0, lossIn - taxableResult),
    closedTrades,
  };
}
