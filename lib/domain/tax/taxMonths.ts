import { getMonthId, listMonthIds, type IsoDate, type MonthId } from '../dates';
import { compareStrings } from '../ordering';
import type { Ledger } from '../ledger/types';
import type { Centavos } from '../money';
import type { LossPool, RecordSet } from '../records';
import { calculateExemptGain, getExemption } from './exemption';
import { collectMonthActivity, createMonthActivity, type MonthActivity } from './monthActivity';
import { mapPools } from './pools';
import { calculateTaxMonth, getBalancesAfter, type Balances } from './taxMonth';
import type { TaxMonth } from './types';

interface History {
  records: RecordSet;
  activityByMonth: ReadonlyMap<MonthId, MonthActivity>;
  today: IsoDate;
}

/** Returns every month from the first trade or payment to the current month, oldest first. */
export function calculateTaxMonths(ledger: Ledger, records: RecordSet, today: IsoDate): TaxMonth[] {
  const activityByMonth = collectMonthActivity(ledger, records.note);
  const history = { records, activityByMonth, today };
  const countsDayTradeSales = records.taxpayer[0]?.countsDayTradeSales ?? false;
  const months = calculateMonthSequence(history, countsDayTradeSales);

  const dependsOnDayTradeSales = [...activityByMonth.values()].some(
    (activity) =>
      getExemption(activity, true).isWithinLimit !== getExemption(activity, false).isWithinLimit,
  );
  if (!dependsOnDayTradeSales) {
    return months;
  }
  const alternativeMonths = calculateMonthSequence(history, !countsDayTradeSales);
  return months.map((month, index) => {
    const alternativeTaxDue = alternativeMonths[index]?.taxDue ?? month.taxDue;
    return alternativeTaxDue === month.taxDue ? month : { ...month, alternativeTaxDue };
  });
}

export function getOpeningLosses(records: RecordSet): Record<LossPool, Centavos> {
  return mapPools((pool) => records.taxpayer[0]?.openingLosses[pool] ?? 0);
}

function calculateMonthSequence(history: History, countsDayTradeSales: boolean): TaxMonth[] {
  const { records, activityByMonth, today } = history;
  const confirmedByMonth = new Map(records.taxMonth.map((record) => [record.id, record]));
  const payments = [...records.payment].sort((first, second) =>
    compareStrings(first.paidAt, second.paidAt),
  );
  const getActivity = (id: MonthId) => activityByMonth.get(id) ?? createMonthActivity();
  const monthIds = listTaxMonthIds(history);
  const monthIdsWithinLimit = new Set(
    monthIds.filter((id) => getExemption(getActivity(id), countsDayTradeSales).isWithinLimit),
  );

  let balances: Balances = {
    losses: getOpeningLosses(records),
    withheldTax: 0,
    dayTradeWithheldTax: 0,
    belowMinimum: 0,
  };
  return monthIds.map((id) => {
    const activity = getActivity(id);
    const input = {
      id,
      activity,
      exemption: getExemption(activity, countsDayTradeSales),
      exemptGain: calculateExemptGain(id, activity.pools.swing.closedTrades, monthIdsWithinLimit),
      confirmed: confirmedByMonth.get(id),
      payments: payments.filter((payment) => payment.taxMonthId === id),
      today,
    };
    const month = calculateTaxMonth(input, balances);
    balances = getBalancesAfter(month);
    return month;
  });
}

/** A paid month is listed even after its trades are deleted, so that the payment stays visible. */
function listTaxMonthIds({ records, activityByMonth, today }: History): MonthId[] {
  const paidMonthIds = records.payment.map((payment) => payment.taxMonthId);
  const usedMonthIds = [...activityByMonth.keys(), ...paidMonthIds];
  if (usedMonthIds.length === 0) {
    return [];
  }
  const monthIds = [...usedMonthIds, getMonthId(today)];
  const firstMonthId = monthIds.reduce((first, id) => (id < first ? id : first));
  const lastMonthId = monthIds.reduce((last, id) => (id > last ? id : last));
  return listMonthIds(firstMonthId, lastMonthId);
}
