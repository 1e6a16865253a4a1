import { getDueDate } from '../calendar';
import { getMonthId, type IsoDate, type MonthId } from '../dates';
import { sumBy, type Centavos } from '../money';
import { LOSS_POOLS, type LossPool, type Payment, type TaxMonthRecord } from '../records';
import type { MonthActivity } from './monthActivity';
import { calculatePoolTax, hasPoolActivity, mapPools } from './pools';
import { DAY_TRADE_WITHHOLDING_POOLS, SALES_WITHHOLDING_POOLS } from './rules';
import { getTaxStatus, settleTax } from './settlement';
import type { Exemption, TaxMonth } from './types';
import { deductWithheldTax, getDayTradeWithholding, getSalesWithholding } from './withheldTax';

/** What one month passes to the next. */
export interface Balances {
  losses: Record<LossPool, Centavos>;
  withheldTax: Centavos;
  dayTradeWithheldTax: Centavos;
  belowMinimum: Centavos;
}

interface MonthInput {
  id: MonthId;
  activity: MonthActivity;
  exemption: Exemption;
  exemptGain: Centavos;
  confirmed: TaxMonthRecord | undefined;
  payments: readonly Payment[];
  today: IsoDate;
}

export function calculateTaxMonth(input: MonthInput, balances: Balances): TaxMonth {
  const { id, activity, exemption, exemptGain, confirmed, payments, today } = input;
  const poolTaxes = mapPools((pool) =>
    calculatePoolTax(
      pool,
      activity.pools[pool],
      balances.losses[pool],
      pool === 'swing' ? exemptGain : 0,
    ),
  );
  const dayTradeWithheldTax = deductWithheldTax(
    getDayTradeWithholding(activity, confirmed?.dayTradeWithheldTax ?? null),
    balances.dayTradeWithheldTax,
    DAY_TRADE_WITHHOLDING_POOLS,
    mapPools((pool) => poolTaxes[pool].tax),
  );
  const withheldTax = deductWithheldTax(
    getSalesWithholding(activity, confirmed?.withheldTax ?? null),
    balances.withheldTax,
    SALES_WITHHOLDING_POOLS,
    mapPools((pool) => poolTaxes[pool].tax - dayTradeWithheldTax.usedByPool[pool]),
  );
  const pools = mapPools((pool) => {
    const withheld = dayTradeWithheldTax.usedByPool[pool] + withheldTax.usedByPool[pool];
    return { withheld, netTax: poolTaxes[pool].tax - withheld, ...poolTaxes[pool] };
  });

  const totalTax = sumBy(LOSS_POOLS, (pool) => pools[pool].netTax) + balances.belowMinimum;
  const settlement = settleTax(totalTax, payments);
  const dueDate = getDueDate(id);
  const month = {
    id,
    isOpen: id >= getMonthId(today),
    hasActivity: LOSS_POOLS.some((pool) => hasPoolActivity(pools[pool])),
    dueDate,
    ...pools,
    exemption,
    exemptGain,
    withheldTax,
    dayTradeWithheldTax,
    carriedBelowMinIn: balances.belowMinimum,
    totalTax,
    ...settlement,
    alternativeTaxDue: null,
    payments,
    isOverdue: settlement.outstandingAmount > 0 && today > dueDate,
    warnings: activity.warnings,
  };
  return { status: getTaxStatus(month), ...month };
}

/** Withheld tax does not carry into January (QA 714, 715); the other balances do. */
export function getBalancesAfter(month: TaxMonth): Balances {
  const isDecember = month.id.endsWith('-12');
  return {
    losses: mapPools((pool) => month[pool].lossOut),
    withheldTax: isDecember ? 0 : month.withheldTax.balanceOut,
    dayTradeWithheldTax: isDecember ? 0 : month.dayTradeWithheldTax.balanceOut,
    belowMinimum: month.carriedBelowMin,
  };
}
