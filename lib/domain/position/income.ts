import { sumBy, type Centavos } from '../money';
import { compareStrings } from '../ordering';
import type { Income, IncomeType } from '../records';

export type IncomeTotals = Record<IncomeType | 'total', Centavos>;

export interface TickerIncome {
  /** Newest first. */
  incomes: Income[];
  totals: IncomeTotals;
}

export function getTickerIncome(allIncomes: readonly Income[], ticker: string): TickerIncome {
  const incomes = allIncomes
    .filter((income) => income.ticker === ticker)
    .sort((first, second) => compareStrings(second.date, first.date));
  const sumType = (incomeType: IncomeType): Centavos =>
    sumBy(incomes, (income) => (income.incomeType === incomeType ? income.amount : 0));
  const totals = {
    dividend: sumType('dividend'),
    interestOnEquity: sumType('interestOnEquity'),
    fundIncome: sumType('fundIncome'),
    total: sumBy(incomes, (income) => income.amount),
  };
  return { incomes, totals };
}
