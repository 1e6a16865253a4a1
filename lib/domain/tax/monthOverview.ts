import type { ClosedTrade } from '../ledger/types';
import { type Centavos, multiplyDivide, sumBy } from '../money';
import { compareStrings } from '../ordering';
import { LOSS_POOLS, type LossPool } from '../records';
import { hasPoolActivity } from './pools';
import { POOL_RATES } from './rules';
import type { PoolMonth, TaxMonth } from './types';

export type MonthOutcome =
  'payable' | 'belowMinimum' | 'carriedOnly' | 'coveredByWithheld' | 'noTax';

/** A month's figures summed over its pools. `gain` leaves out the exempt gain. */
export interface MonthOverview {
  gain: Centavos;
  gainPools: LossPool[];
  loss: Centavos;
  lossPools: LossPool[];
  compensated: Centavos;
  /** The distinct rates that produced some tax, lowest first. */
  rates: number[];
  tax: Centavos;
  withheld: Centavos;
  isWithheldEstimated: boolean;
  outcome: MonthOutcome;
}

export function getMonthOverview(month: TaxMonth): MonthOverview {
  const pools = LOSS_POOLS.map((pool) => month[pool]);
  const tax = sumBy(pools, (pool) => pool.tax);
  const rates = new Set(pools.filter((pool) => pool.tax > 0).map((pool) => pool.rate));
  return {
    gain: sumBy(pools, (pool) => Math.max(0, pool.taxableResult)),
    gainPools: LOSS_POOLS.filter((pool) => month[pool].taxableResult > 0),
    loss: sumBy(pools, getNewLoss),
    lossPools: LOSS_POOLS.filter((pool) => month[pool].taxableResult < 0),
    compensated: sumBy(pools, (pool) => pool.compensated),
    rates: [...rates].sort((first, second) => first - second),
    tax,
    withheld: sumBy(pools, (pool) => pool.withheld),
    isWithheldEstimated: LOSS_POOLS.some((pool) => deductsEstimate(month, pool)),
    outcome: getOutcome(month, tax),
  };
}

function getOutcome(month: TaxMonth, grossTax: Centavos): MonthOutcome {
  if (month.taxDue > 0) return 'payable';
  if (month.totalTax > month.carriedBelowMinIn) return 'belowMinimum';
  if (month.totalTax > 0) return 'carriedOnly';
  return grossTax > 0 ? 'coveredByWithheld' : 'noTax';
}

/** The loss that the month adds to the pool, as a positive number. */
export function getNewLoss(pool: PoolMonth): Centavos {
  return Math.max(0, -pool.taxableResult);
}

/** The tax that offsetting `loss` against future gains of `pool` would save. */
export function getTaxSaving(pool: LossPool, loss: Centavos): Centavos {
  const { numerator, denominator } = POOL_RATES[pool];
  return multiplyDivide(loss, numerator, denominator);
}

export function hasEstimatedWithheldTax(month: TaxMonth): boolean {
  return month.withheldTax.estimatedAmount + month.dayTradeWithheldTax.estimatedAmount > 0;
}

/** Whether the withheld tax deducted from `pool` can include an estimate. */
export function deductsEstimate(month: TaxMonth, pool: LossPool): boolean {
  return [month.withheldTax, month.dayTradeWithheldTax].some(
    ({ estimatedAmount, usedByPool }) => estimatedAmount > 0 && usedByPool[pool] > 0,
  );
}

/** Swing and day trade are always shown; real estate funds only with activity or a loss. */
export function listShownPools(month: TaxMonth): LossPool[] {
  return LOSS_POOLS.filter(
    (pool) => pool !== 'realEstateFund' || hasPoolActivity(month[pool]) || month[pool].lossIn > 0,
  );
}

/** Returns the closed trades of `pools`, by date. */
export function listClosedTrades(month: TaxMonth, pools: readonly LossPool[]): ClosedTrade[] {
  return pools
    .flatMap((pool) => month[pool].closedTrades)
    .sort((first, second) => compareStrings(first.date, second.date));
}
