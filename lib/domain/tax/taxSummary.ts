import { getMonthId, getYear, type IsoDate } from '../dates';
import { sumBy } from '../money';
import type { RecordSet } from '../records';
import { getBalancesAfter } from './taxMonth';
import { getOpeningLosses } from './taxMonths';
import type { TaxMonth, TaxSummary, TaxYear } from './types';

/** `months` are oldest first. */
export function summarizeTax(
  months: readonly TaxMonth[],
  records: RecordSet,
  today: IsoDate,
): TaxSummary {
  const owedMonths = months.filter((month) => month.outstandingAmount > 0);
  const lastMonth = months[months.length - 1];
  const currentMonthId = getMonthId(today);
  return {
    amountToPay: sumBy(owedMonths, (month) => month.outstandingAmount),
    overdueAmount: sumBy(owedMonths, (month) => (month.isOverdue ? month.outstandingAmount : 0)),
    owedMonths,
    currentMonth: months.find((month) => month.id === currentMonthId) ?? null,
    lossesToOffset: lastMonth ? getBalancesAfter(lastMonth).losses : getOpeningLosses(records),
    years: groupByYear([...months].reverse()),
  };
}

function groupByYear(months: readonly TaxMonth[]): TaxYear[] {
  const monthsByYear = new Map<number, TaxMonth[]>();
  for (const month of months) {
    const year = getYear(month.id);
    monthsByYear.set(year, [...(monthsByYear.get(year) ?? []), month]);
  }
  return [...monthsByYear].map(([year, yearMonths]) => ({
    year,
    taxDue: sumBy(yearMonths, (month) => month.taxDue),
    months: yearMonths,
  }));
}
