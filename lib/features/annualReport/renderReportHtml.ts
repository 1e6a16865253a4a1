import type { AnnualReport } from '@/lib/domain/annualReport/types';
import type { Calculation } from '@/lib/domain/calculation';
import { formatCpf } from '@/lib/domain/darf/taxpayerIds';
import { createElement, renderDocument, type HtmlElement } from '@/lib/features/sharing/html';
import { capitalizeText, formatDate, formatMonthYear } from '@/lib/i18n/formatDate';
import { formatMoney } from '@/lib/i18n/formatNumber';
import { i18n } from '@/lib/i18n/i18n';
import { joinFacts } from '@/lib/i18n/joinFacts';
import type { Language } from '@/lib/i18n/language';

import { listReportSections } from './reportSections';
import { describeProgram, listLimits, listNotices } from './reportText';
import type { ReportContext, ReportEntry, ReportField, ReportSection } from './types';

type Translate = ReportContext['t'];

function getFieldText(field: ReportField, t: Translate): string {
  if (field.kind === 'missing') return t('questions.missing');
  return field.kind === 'amount' ? formatMoney(field.amount) : field.text;
}

function createField(field: ReportField, t: Translate): HtmlElement {
  return createElement(
    'div',
    `field ${field.kind}`,
    createElement('p', 'label muted', field.label),
    createElement('p', field.kind === 'amount' ? 'strong' : '', getFieldText(field, t)),
  );
}

function createEntry({ title, code, hint, fields }: ReportEntry, t: Translate): HtmlElement {
  const heading = createElement(
    'div',
    'entry-heading',
    createElement('p', 'strong', title),
    createElement('p', 'muted', joinFacts(hint, code)),
  );
  const fieldElements = fields.map((field) => createField(field, t));
  return createElement('div', 'entry', heading, createElement('div', 'fields', ...fieldElements));
}

function createSection({ title, note, entries }: ReportSection, t: Translate): HtmlElement {
  return createElement(
    'div',
    '',
    createElement('h2', '', title),
    createElement('p', 'note muted', note),
    entries.length === 0 ? createElement('p', '', t('emptySection')) : null,
    ...entries.map((entry) => createEntry(entry, t)),
  );
}

function createHeading(report: AnnualReport, calculation: Calculation, t: Translate): HtmlElement {
  const [taxpayer] = calculation.records.taxpayer;
  const { year } = report;
  const years = joinFacts(t('yearTitle', { year }), t('subtitle', { filingYear: year + 1 }));
  const issuedOn = t('issuedOn', { date: formatDate(calculation.today) });
  return createElement(
    'div',
    '',
    createElement('h1', '', t('documentTitle')),
    createElement('p', 'strong', years),
    taxpayer?.name && taxpayer.cpf
      ? createElement('p', '', t('taxpayer', { name: taxpayer.name, cpf: formatCpf(taxpayer.cpf) }))
      : null,
    createElement('p', 'muted', `${issuedOn} ${describeProgram(report, t)}`),
  );
}

/** The document shows every amount, also while the app hides them. */
export function renderReportHtml(
  report: AnnualReport,
  calculation: Calculation,
  language: Language,
): string {
  const t = i18n.getFixedT(language, 'annualReport');
  const formatMonthTitle = (month: string): string =>
    capitalizeText(formatMonthYear(month, language));
  const context = { t, format: { formatMoney, formatMonthTitle } };
  const notices = listNotices(report, calculation, context);
  const sections = listReportSections(report, calculation.records.instrument, context);

  const body = createElement(
    'div',
    'report',
    createHeading(report, calculation, t),
    ...notices.map(({ title, message }) => createElement('p', 'notice', `${title}. ${message}`)),
    ...sections.map((section) => createSection(section, t)),
    createElement('h2', '', t('limits.title')),
    createElement('ul', '', ...listLimits(t).map((limit) => createElement('li', '', limit))),
  );
  return renderDocument(t('documentTitle'), language, body);
}
