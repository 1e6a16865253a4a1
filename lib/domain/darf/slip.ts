import { getDueDate } from '../calendar';
import { getLastDayOfMonth, type MonthId } from '../dates';
import type { Centavos } from '../money';
import { MAX_AMOUNT } from '../recordLimits';
import type { Darf } from '../records';

/** Receita's code for an individual's net gains on the exchange. */
const DARF_REVENUE_CODE = '6015';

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

/** A slip whose late charges may be unknown. Its `total` is then null too. */
export type DisplayedSlip = Omit<DarfSlip, 'fine' | 'interest' | 'total'> &
  Record<'fine' | 'interest' | 'total', Centavos | null>;

export function createDisplayedSlip(
  taxMonthId: MonthId,
  { principal, fine, interest }: Pick<DisplayedSlip, 'principal' | 'fine' | 'interest'>,
): DisplayedSlip {
  const slip = createDarfSlip(taxMonthId, { principal, fine: fine ?? 0, interest: interest ?? 0 });
  return fine === null || interest === null ? { ...slip, fine, interest, total: null } : slip;
}

/** A slip can be issued once its total is known and fits in a record. */
export function isIssuable(slip: DisplayedSlip): slip is DarfSlip {
  return slip.total !== null && slip.total <= MAX_AMOUNT;
}
