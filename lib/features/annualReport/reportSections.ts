import type { AnnualReport } from '@/lib/domain/annualReport/types';
import { createAssetClassResolver } from '@/lib/domain/instruments/assetClass';
import type { Instrument } from '@/lib/domain/records';

import {
  listAssetEntries,
  listDebtEntries,
  listExemptEntries,
  listIncomeEntries,
} from './companyEntries';
import {
  listBalanceEntries,
  listCommonMonthEntries,
  listFundMonthEntries,
  listWithheldTaxEntries,
} from './taxEntries';
import type { ReportContext, ReportEntry, ReportSection } from './types';

/** An empty section is omitted when `isOptional`, and otherwise shows an empty state. */
const SECTION_LAYOUT = [
  { name: 'assets', tab: 'holdings', isOptional: false },
  { name: 'debts', tab: 'holdings', isOptional: true },
  { name: 'exemptIncome', tab: 'income', isOptional: false },
  { name: 'exclusiveIncome', tab: 'income', isOptional: false },
  { name: 'commonMonths', tab: 'months', isOptional: false },
  { name: 'fundMonths', tab: 'months', isOptional: true },
  { name: 'withheldTax', tab: 'tax', isOptional: false },
  { name: 'balances', tab: 'tax', isOptional: true },
] as const;

type SectionName = (typeof SECTION_LAYOUT)[number]['name'];

export function listReportSections(
  report: AnnualReport,
  instruments: readonly Instrument[],
  { t, format }: Pick<ReportContext, 't' | 'format'>,
): ReportSection[] {
  const tickersWithCnpj = new Set(instruments.filter(({ cnpj }) => cnpj).map(({ id }) => id));
  const context: ReportContext = {
    t,
    format,
    getAssetClass: createAssetClassResolver(instruments),
    hasTypedCnpj: (ticker) => tickersWithCnpj.has(ticker),
  };
  const { interestOnEquity } = report.exclusiveIncome;
  const entries: Record<SectionName, ReportEntry[]> = {
    assets: listAssetEntries(report, context),
    debts: listDebtEntries(report, context),
    exemptIncome: listExemptEntries(report, context),
    exclusiveIncome: listIncomeEntries('interestOnEquity', interestOnEquity, context),
    commonMonths: listCommonMonthEntries(report, context),
    fundMonths: listFundMonthEntries(report, context),
    withheldTax: listWithheldTaxEntries(report, context),
    balances: listBalanceEntries(report, context),
  };

  return SECTION_LAYOUT.filter(
    ({ name, isOptional }) => !isOptional || entries[name].length > 0,
  ).map(({ name, tab }) => ({
    tab,
    title: t(`sections.${name}.title`),
    note: t(`sections.${name}.note`),
    entries: entries[name],
  }));
}
