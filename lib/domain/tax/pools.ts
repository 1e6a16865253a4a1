import { multiplyDivide, type Centavos } from '../money';
import type { LossPool } from '../records';
import type { MonthActivity } from './monthActivity';
import { POOL_RATES } from './rules';
import type { PoolMonth } from './types';

/** A pool's month before withheld tax is deducted. */
export type PoolTax = Omit<PoolMonth, 'withheld' | 'netTax'>;

export function mapPools<Value>(getValue: (pool: LossPool) => Value): Record<LossPool, Value> {
  return {
    swing: getValue('swing'),
    dayTrade: getValue('dayTrade'),
    realEstateFund: getValue('realEstateFund'),
  };
}

/** Losses stay in their pool and never expire (QA 709-711). An exempt gain consumes none. */
export function calculatePoolTax(
  pool: LossPool,
  activity: MonthActivity,
  lossIn: Centavos,
  exemptGain: Centavos,
): PoolTax {
  const closedTrades = activity.closedTrades[pool];
  const resultsByMarket = { spot: 0 - exemptGain, options: 0, futures: 0 };
  for (const { market, result } of closedTrades) {
    resultsByMarket[market] += result;
  }
  const taxableResult = resultsByMarket.spot + resultsByMarket.options + resultsByMarket.futures;
  const base = Math.max(0, taxableResult - lossIn);
  const { numerator, denominator } = POOL_RATES[pool];
  return {
    salesVolume: activity.salesVolume[pool],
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
