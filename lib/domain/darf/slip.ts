import { getDueDate } from '../calendar';
import { getLastDayOfMonth, type MonthId } from '../dates';
import type { Darf } from '../records';

/** Receita's code for an individual's net gains on the exchange. */
export const DARF_REVENUE_CODE = '6015';

/** Only Receita's systems may issue a slip with a barcode or a Pix code. */
export const SICALC_URL = 'https://sicalc.receita.fazenda.gov.br/sicalc/principal';

export type DarfAmounts = Pick<Darf, 'principal' | 'fine' | 'interest'>;

export type DarfSlip = DarfAmounts &
  Pick<Darf, 'taxMonthId' | 'code' | 'period' | 'dueDate' | 'total'>;

export function createDarfSlip(
  taxMonthId: MonthId,
  { principal, fine, interest }: DarfAmounts,
): DarfSlip {
  return {
    taxMonthId,
    code: DARF_REVENUE_CODE,
    period: getLastDayOfMonth(taxMonthId),
    dueDate: getDueDate(taxMonthId),
    principal,
    fine,
    interest,
    total: principal + fine + interest,
  };
}
