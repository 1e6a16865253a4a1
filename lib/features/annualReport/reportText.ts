import type { AnnualReport } from '@/lib/domain/annualReport/types';
import type { Calculation } from '@/lib/domain/calculation';
import { getYear } from '@/lib/domain/dates';

import type { ReportContext } from './types';

const LIMIT_NAMES = ['records', 'assets', 'income', 'foreignIncome', 'futures'] as const;

export interface ReportNotice {
  kind: 'open' | 'warnings' | 'outstanding';
  title: string;
  message: string;
}

export function listNotices(
  { year, isOpen, outstandingTax }: AnnualReport,
  { taxMonths }: Calculation,
  { t, format }: Pick<ReportContext, 't' | 'format'>,
): ReportNotice[] {
  // A warning in an earlier year can change this year's costs and losses.
  const hasWarnings = taxMonths.some(({ id, warnings }) => getYear(id) <= year && warnings.length);
  const kinds: ReportNotice['kind'][] = [];
  if (isOpen) kinds.push('open');
  if (hasWarnings) kinds.push('warnings');
  if (outstandingTax > 0) kinds.push('outstanding');

  const values = { year, amount: format.formatMoney(outstandingTax) };
  return kinds.map((kind) => ({
    kind,
    title: t(`notices.${kind}Title`, values),
    message: t(`notices.${kind}Message`, values),
  }));
}

export function describeProgram(
  { year, programYear }: AnnualReport,
  t: ReportContext['t'],
): string {
  const filingYear = year + 1;
  return t(filingYear === programYear ? 'program' : 'otherProgram', { programYear, filingYear });
}

export function listLimits(t: ReportContext['t']): string[] {
  return LIMIT_NAMES.map((name) => t(`limits.${name}`));
}
