import type { DarfSlip } from '@/lib/domain/darf/slip';
import { formatCpf } from '@/lib/domain/darf/taxpayerIds';
import type { IsoDate } from '@/lib/domain/dates';
import { formatDate, formatMonthYear } from '@/lib/i18n/formatDate';
import { formatMoneyDigits } from '@/lib/i18n/formatNumber';
import { i18n } from '@/lib/i18n/i18n';

import type { TaxpayerIdentity } from './useTaxpayerIdentity';

/** Banks and Receita read the form, so it is Portuguese whatever the app's language. */
export const FORM_LANGUAGE = 'pt-BR';

/** `payBy` is valid until `date`. `payOn` has late charges, which are valid on `date` only. */
export interface SlipValidity {
  kind: 'payBy' | 'payOn' | 'paidOn';
  date: IsoDate;
}

export interface FormField {
  label: string;
  value: string;
}

/** The text of the standard form, shared by the PDF and the image. */
export interface DarfForm {
  title: string;
  documentName: string;
  /** Field 01. */
  taxpayer: FormField;
  /** Fields 02 to 10. */
  fields: FormField[];
  /** Field 11, which the bank fills in. */
  authenticationLabel: string;
  subject: string;
  validity: string;
  footer: string;
}

export function createDarfForm(
  slip: DarfSlip,
  { name, cpf, phone }: TaxpayerIdentity,
  validity: SlipValidity,
): DarfForm {
  const t = i18n.getFixedT(FORM_LANGUAGE, 'darf');
  return {
    title: t('title'),
    documentName: t('documentName'),
    taxpayer: { label: `01 ${t('form.name')}`, value: phone ? `${name}\n${phone}` : name },
    fields: [
      { label: `02 ${t('form.period')}`, value: formatDate(slip.period) },
      { label: `03 ${t('form.cpf')}`, value: formatCpf(cpf) },
      { label: `04 ${t('form.code')}`, value: slip.code },
      { label: `05 ${t('form.reference')}`, value: '' },
      { label: `06 ${t('form.dueDate')}`, value: formatDate(slip.dueDate) },
      { label: `07 ${t('form.principal')}`, value: formatMoneyDigits(slip.principal) },
      { label: `08 ${t('form.fine')}`, value: formatMoneyDigits(slip.fine) },
      { label: `09 ${t('form.interest')}`, value: formatMoneyDigits(slip.interest) },
      { label: `10 ${t('form.total')}`, value: formatMoneyDigits(slip.total) },
    ],
    authenticationLabel: `11 ${t('form.authentication')}`,
    subject: t('form.subject', { month: formatMonthYear(slip.taxMonthId, FORM_LANGUAGE) }),
    validity: t(`form.${validity.kind}`, { date: formatDate(validity.date) }),
    footer: t('form.footer'),
  };
}
