import { applyRateTruncated, type Centavos, sumBy } from '../money';
import type { LossPool } from '../records';
import { addAmount, type MonthActivity } from './monthActivity';
import {
  DAY_TRADE_WITHHOLDING_RATE,
  SALES_WITHHOLDING_RATE,
  SALES_WITHHOLDING_WAIVER_LIMIT,
} from './rules';
import type { WithheldTaxMonth, WithheldTaxSource } from './types';

type BrokerAmounts = Map<string | null, Centavos>;

/** What was withheld in one month. */
export type Withholding = Pick<WithheldTaxMonth, 'source' | 'amount' | 'estimatedAmount'>;

/** The 0.005%. A broker's notes and estimate are waived together when they are small (QA 706). */
export function getSalesWithholding(
  activity: MonthActivity,
  confirmedAmount: Centavos | null,
): Withholding {
  const salesByBroker: BrokerAmounts = new Map();
  for (const { brokerId, amount } of activity.salesWithoutNote) {
    addAmount(salesByBroker, brokerId, amount);
  }
  const estimates: BrokerAmounts = new Map();
  for (const [brokerId, sales] of salesByBroker) {
    estimates.set(brokerId, applyRateTruncated(sales, SALES_WITHHOLDING_RATE));
  }
  const totals: BrokerAmounts = new Map(estimates);
  for (const note of activity.notes) {
    addAmount(totals, note.brokerId, note.withheldTax);
  }
  const unwaived = [...totals].filter(([, total]) => total > SALES_WITHHOLDING_WAIVER_LIMIT);
  const amount = sumBy(unwaived, ([, total]) => total);
  const estimatedAmount = sumBy(unwaived, ([brokerId]) => estimates.get(brokerId) ?? 0);
  return createWithholding(amount - estimatedAmount, estimatedAmount, confirmedAmount);
}

/** The 1%, which has no waiver. */
export function getDayTradeWithholding(
  activity: MonthActivity,
  confirmedAmount: Centavos | null,
): Withholding {
  const estimatedAmount = sumBy(activity.dayTradeResultsWithoutNote, ({ amount }) =>
    applyRateTruncated(Math.max(0, amount), DAY_TRADE_WITHHOLDING_RATE),
  );
  const noteAmount = sumBy(activity.notes, (note) => note.dayTradeWithheldTax);
  return createWithholding(noteAmount, estimatedAmount, confirmedAmount);
}

/**
 * Deducts `withholding` and `balanceIn` from `taxByPool`, in the order of `pools`. The estimate is
 * used first and never carries, so a wrong one cannot lower a later month's tax.
 */
export function deductWithheldTax(
  withholding: Withholding,
  balanceIn: Centavos,
  pools: readonly LossPool[],
  taxByPool: Record<LossPool, Centavos>,
): WithheldTaxMonth {
  const availableAmount = withholding.amount + balanceIn;
  const usedByPool = { swing: 0, dayTrade: 0, realEstateFund: 0 };
  let used = 0;
  for (const pool of pools) {
    usedByPool[pool] = Math.min(taxByPool[pool], availableAmount - used);
    used += usedByPool[pool];
  }
  const balanceOut = availableAmount - Math.max(used, withholding.estimatedAmount);
  return { balanceIn, used, usedByPool, balanceOut, ...withholding };
}

function createWithholding(
  noteAmount: Centavos,
  estimatedAmount: Centavos,
  confirmedAmount: Centavos | null,
): Withholding {
  if (confirmedAmount !== null) {
    return { source: 'confirmed', amount: confirmedAmount, estimatedAmount: 0 };
  }
  const source = getSource(noteAmount, estimatedAmount);
  return { source, amount: noteAmount + estimatedAmount, estimatedAmount };
}

function getSource(noteAmount: Centavos, estimatedAmount: Centavos): WithheldTaxSource {
  if (estimatedAmount > 0) {
    return noteAmount > 0 ? 'noteAndEstimate' : 'estimate';
  }
  return noteAmount > 0 ? 'note' : 'none';
}
