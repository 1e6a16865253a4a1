import type { Calculation } from '../calculation';
import { getYear } from '../dates';
import { createAssetClassResolver } from '../instruments/assetClass';
import { loadCompanyResolver, type CompanyResolver } from '../instruments/companies';
import { getBonusEntries } from '../ledger/queries';
import { sumBy } from '../money';
import type { IncomeType, LossPool } from '../records';
import { EXEMPT_INCOME_CODES, INTEREST_ON_EQUITY_CODE, PROGRAM_YEAR } from './codes';
import { listAssetLines, listDebtLines } from './holdingLines';
import { createIncomeSection } from './incomeSection';
import { createMonthlyGrids } from './monthlyGrids';
import type { AnnualReport, IncomeSection } from './types';

/** Returns the years from the first trade or income to today, newest first. */
export function listReportYears({ trades, records, today }: Calculation): number[] {
  const currentYear = getYear(today);
  const firstYear = [...trades.slice(0, 1), ...records.income].reduce(
    (earliestYear, { date }) => Math.min(earliestYear, getYear(date)),
    currentYear,
  );
  return Array.from({ length: currentYear - firstYear + 1 }, (_, index) => currentYear - index);
}

/** Asynchronous because the bundled companies load on first use. */
export async function loadAnnualReport(
  calculation: Calculation,
  year: number,
): Promise<AnnualReport> {
  const { ledger, records, today } = calculation;
  const getCompany = await loadCompanyResolver(records.instrument);
  const assets = listAssetLines(ledger, year, getCompany);
  const taxMonths = calculation.taxMonths.filter(({ id }) => getYear(id) === year);
  const lastMonth = taxMonths[taxMonths.length - 1];
  const getLossOut = (pool: LossPool): number => lastMonth?.[pool].lossOut ?? 0;

  return {
    year,
    programYear: PROGRAM_YEAR,
    isOpen: year >= getYear(today),
    assets,
    debts: listDebtLines(ledger, year, getCompany),
    assetTotals: {
      previousCost: sumBy(assets, (asset) => asset.previousCost),
      cost: sumBy(assets, (asset) => asset.cost),
    },
    exemptGain: sumBy(taxMonths, (month) => month.exemptGain),
    ...createIncomeSections(calculation, year, getCompany),
    ...createMonthlyGrids(calculation.taxMonths, year),
    taxPaid: sumBy(taxMonths, (month) => month.paidPrincipal),
    outstandingTax: sumBy(taxMonths, (month) => month.outstandingAmount),
    lossesToOffset: {
      swing: getLossOut('swing'),
      dayTrade: getLossOut('dayTrade'),
      realEstateFund: getLossOut('realEstateFund'),
    },
    unusedWithheldTax: lastMonth?.withheldTax.balanceOut ?? 0,
    unusedDayTradeWithheldTax: lastMonth?.dayTradeWithheldTax.balanceOut ?? 0,
  };
}

function createIncomeSections(
  { ledger, records }: Calculation,
  year: number,
  getCompany: CompanyResolver,
): Pick<AnnualReport, 'exemptIncome' | 'exclusiveIncome'> {
  const getAssetClass = createAssetClassResolver(records.instrument);
  // A BDR's income is from abroad, so it is neither exempt nor taxed at source.
  const incomes = records.income.filter(
    ({ date, ticker }) => getYear(date) === year && getAssetClass(ticker) !== 'bdr',
  );
  const createSection = (code: string, incomeType: IncomeType): IncomeSection => {
    const receipts = incomes.filter((income) => income.incomeType === incomeType);
    return createIncomeSection(code, receipts, getCompany);
  };
  const bonuses = getBonusEntries(ledger)
    .filter(({ date }) => getYear(date) === year)
    .map(({ ticker, exemptIncome }) => ({ ticker, amount: exemptIncome }));

  return {
    exemptIncome: {
      dividends: createSection(EXEMPT_INCOME_CODES.dividends, 'dividend'),
      bonusShares: createIncomeSection(EXEMPT_INCOME_CODES.bonusShares, bonuses, getCompany),
      fundIncome: createSection(EXEMPT_INCOME_CODES.fundIncome, 'fundIncome'),
    },
    exclusiveIncome: {
      interestOnEquity: createSection(INTEREST_ON_EQUITY_CODE, 'interestOnEquity'),
    },
  };
}
