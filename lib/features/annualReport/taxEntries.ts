import { UNUSED_WITHHELD_TAX_CODE } from '@/lib/domain/annualReport/codes';
import type { AnnualReport } from '@/lib/domain/annualReport/types';
import type { Centavos } from '@/lib/domain/money';
import { LOSS_POOLS } from '@/lib/domain/records';

import type { ReportContext, ReportEntry } from './types';

const COMMON_POOLS = ['swing', 'dayTrade'] as const;
const MARKETS = ['spot', 'options', 'futures'] as const;

type LabelledAmount = [label: string, amount: Centavos];

/** The program's fields default to 0, so zero `amounts` are omitted, as is an all-zero entry. */
function createEntries(
  heading: Omit<ReportEntry, 'fields'>,
  amounts: readonly LabelledAmount[],
): ReportEntry[] {
  const fields = amounts
    .filter(([, amount]) => amount !== 0)
    .map(([label, amount]) => ({ kind: 'amount' as const, label, amount }));
  return fields.length > 0 ? [{ ...heading, fields }] : [];
}

function createOpeningLossEntries(
  key: string,
  losses: readonly LabelledAmount[],
  { t }: ReportContext,
): ReportEntry[] {
  const heading = { key, title: t('entries.openingLoss'), hint: t('entries.openingLossHint') };
  return createEntries(heading, losses);
}

function describeMonthTax(tax: Centavos, { t, format }: ReportContext): string | undefined {
  return tax > 0 ? t('entries.monthTax', { amount: format.formatMoney(tax) }) : undefined;
}

function getWithheldLabel(
  name: 'withheldTax' | 'dayTradeWithheldTax',
  month: { isWithheldTaxEstimated: boolean },
  { t }: ReportContext,
): string {
  const label = t(`fields.${name}`);
  return month.isWithheldTaxEstimated ? t('fields.estimated', { label }) : label;
}

export function listCommonMonthEntries(
  report: AnnualReport,
  context: ReportContext,
): ReportEntry[] {
  const { t, format } = context;
  const openingLosses = COMMON_POOLS.map((pool): LabelledAmount => [
    t(`pools.${pool}`),
    report.commonMonths[0]?.[pool].lossIn ?? 0,
  ]);
  const monthEntries = report.commonMonths.flatMap((month) => {
    const results = COMMON_POOLS.flatMap((pool) =>
      MARKETS.map((market): LabelledAmount => [
        `${t(`pools.${pool}`)} · ${t(`fields.${market}`)}`,
        month[pool].resultsByMarket[market],
      ]),
    );
    const heading = {
      key: `common ${month.monthId}`,
      title: format.formatMonthTitle(month.monthId),
      hint: describeMonthTax(month.swing.tax + month.dayTrade.tax, context),
    };
    return createEntries(heading, [
      ...results,
      [getWithheldLabel('dayTradeWithheldTax', month, context), month.dayTradeWithheldTax],
      [getWithheldLabel('withheldTax', month, context), month.withheldTax],
      [t('fields.taxPaid'), month.taxPaid],
    ]);
  });
  return [...createOpeningLossEntries('commonLoss', openingLosses, context), ...monthEntries];
}

export function listFundMonthEntries(report: AnnualReport, context: ReportContext): ReportEntry[] {
  const { t, format } = context;
  const openingLoss: LabelledAmount = [
    t('pools.realEstateFund'),
    report.realEstateFundMonths[0]?.realEstateFund.lossIn ?? 0,
  ];
  const monthEntries = report.realEstateFundMonths.flatMap((month) => {
    const heading = {
      key: `fund ${month.monthId}`,
      title: format.formatMonthTitle(month.monthId),
      hint: describeMonthTax(month.realEstateFund.tax, context),
    };
    return createEntries(heading, [
      [t('fields.fundResult'), month.realEstateFund.taxableResult],
      [getWithheldLabel('withheldTax', month, context), month.withheldTax],
      [t('fields.taxPaid'), month.taxPaid],
    ]);
  });
  return [...createOpeningLossEntries('fundLoss', [openingLoss], context), ...monthEntries];
}

export function listWithheldTaxEntries(report: AnnualReport, { t }: ReportContext): ReportEntry[] {
  const heading = {
    key: 'unusedWithheldTax',
    title: t('entries.unusedWithheldTax'),
    code: t('codes.code', { code: UNUSED_WITHHELD_TAX_CODE }),
  };
  return createEntries(heading, [[t('fields.amount'), report.unusedWithheldTax]]);
}

export function listBalanceEntries(report: AnnualReport, { t }: ReportContext): ReportEntry[] {
  const yearTax = { key: 'yearTax', title: t('entries.yearTax'), hint: t('entries.yearTaxHint') };
  const losses = {
    key: 'losses',
    title: t('entries.losses'),
    hint: t('entries.lossesHint', { nextYear: report.year + 1 }),
  };
  const refund = {
    key: 'unusedDayTradeWithheldTax',
    title: t('entries.unusedDayTradeWithheldTax'),
    hint: t('entries.unusedDayTradeWithheldTaxHint'),
  };
  return [
    ...createEntries(yearTax, [[t('fields.taxPaid'), report.taxPaid]]),
    ...createEntries(
      losses,
      LOSS_POOLS.map((pool) => [t(`pools.${pool}`), report.lossesToOffset[pool]]),
    ),
    ...createEntries(refund, [[t('fields.amount'), report.unusedDayTradeWithheldTax]]),
  ];
}
