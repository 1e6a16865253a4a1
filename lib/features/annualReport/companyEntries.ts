import { EXEMPT_INCOME_CODES } from '@/lib/domain/annualReport/codes';
import type {
  AnnualReport,
  HoldingLine,
  IncomeSection,
  PayerLine,
} from '@/lib/domain/annualReport/types';
import { formatCnpj } from '@/lib/domain/darf/taxpayerIds';
import { formatDate } from '@/lib/i18n/formatDate';

import type { ReportContext, ReportEntry, ReportField, ReportQuestion } from './types';

type IncomeName = keyof (AnnualReport['exemptIncome'] & AnnualReport['exclusiveIncome']);

export function formatYearEnd(year: number): string {
  return formatDate(`${year}-12-31`);
}

function createCnpjField(cnpj: string | null, { t }: ReportContext): ReportField {
  const label = t('fields.cnpj');
  if (cnpj === null) return { kind: 'missing', label };
  return { kind: 'text', label, text: formatCnpj(cnpj), pasteText: cnpj };
}

/** The class comes first, because the record that stores a CNPJ requires one. */
function findQuestion(
  ticker: string,
  cnpj: string | null,
  { getAssetClass, hasTypedCnpj }: ReportContext,
): ReportQuestion | undefined {
  if (getAssetClass(ticker) === null) return { kind: 'assetClass', ticker };
  if (cnpj === null) return { kind: 'cnpj', ticker };
  return hasTypedCnpj(ticker) ? { kind: 'editCnpj', ticker } : undefined;
}

function listHoldingFields(line: HoldingLine, year: number, { t }: ReportContext): ReportField[] {
  const getCostLabel = (closingYear: number): string =>
    t('fields.costOn', { date: formatYearEnd(closingYear) });
  return [
    { kind: 'description', label: t('fields.description'), text: line.description },
    { kind: 'amount', label: getCostLabel(year - 1), amount: line.previousCost },
    { kind: 'amount', label: getCostLabel(year), amount: line.cost },
  ];
}

export function listAssetEntries(report: AnnualReport, context: ReportContext): ReportEntry[] {
  const { t } = context;
  return report.assets.map((line) => ({
    key: `asset ${line.ticker}`,
    title: line.ticker,
    code: line.code ? t('codes.asset', { group: line.group, code: line.code }) : t('codes.unknown'),
    fields: [
      { kind: 'text', label: t('fields.ticker'), text: line.ticker, pasteText: line.ticker },
      createCnpjField(line.cnpj, context),
      ...listHoldingFields(line, report.year, context),
    ],
    question: findQuestion(line.ticker, line.cnpj, context),
  }));
}

export function listDebtEntries(report: AnnualReport, context: ReportContext): ReportEntry[] {
  return report.debts.map((line) => ({
    key: `debt ${line.ticker}`,
    title: line.ticker,
    code: context.t('codes.code', { code: line.code }),
    fields: listHoldingFields(line, report.year, context),
  }));
}

function listPayerFields(payer: PayerLine, context: ReportContext): ReportField[] {
  const { t } = context;
  const nameFields: ReportField[] = payer.companyName
    ? [{ kind: 'name', label: t('fields.payer'), text: payer.companyName }]
    : [];
  return [
    createCnpjField(payer.cnpj, context),
    ...nameFields,
    { kind: 'amount', label: t('fields.amount'), amount: payer.amount },
  ];
}

export function listIncomeEntries(
  name: IncomeName,
  { code, payers }: IncomeSection,
  context: ReportContext,
): ReportEntry[] {
  const { t } = context;
  return payers.map((payer) => {
    const [firstTicker] = payer.tickers;
    return {
      key: `${name} ${firstTicker}`,
      title: payer.tickers.join(', '),
      code: t('codes.code', { code }),
      hint: t(`incomeTypes.${name}`),
      fields: listPayerFields(payer, context),
      question: firstTicker ? findQuestion(firstTicker, payer.cnpj, context) : undefined,
    };
  });
}

/** In the order of the program's codes. */
export function listExemptEntries(report: AnnualReport, context: ReportContext): ReportEntry[] {
  const { t } = context;
  const { dividends, bonusShares, fundIncome } = report.exemptIncome;
  const exemptGainEntry: ReportEntry = {
    key: 'exemptGain',
    title: t('incomeTypes.exemptGain'),
    code: t('codes.code', { code: EXEMPT_INCOME_CODES.exemptGain }),
    hint: t('exemptGainHint'),
    fields: [{ kind: 'amount', label: t('fields.amount'), amount: report.exemptGain }],
  };
  return [
    ...listIncomeEntries('dividends', dividends, context),
    ...listIncomeEntries('bonusShares', bonusShares, context),
    ...(report.exemptGain > 0 ? [exemptGainEntry] : []),
    ...listIncomeEntries('fundIncome', fundIncome, context),
  ];
}
