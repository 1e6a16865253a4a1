import { sumBy, type Centavos } from '../money';
import type { Payment } from '../records';
import { MINIMUM_DARF_AMOUNT } from './rules';
import type { TaxMonth, TaxStatus } from './types';

type Settlement = Pick<
  TaxMonth,
  'taxDue' | 'carriedBelowMin' | 'paidPrincipal' | 'difference' | 'outstandingAmount' | 'excessPaid'
>;

/** Compares `totalTax` with the principals paid. An unpaid amount below the minimum is carried. */
export function settleTax(totalTax: Centavos, payments: readonly Payment[]): Settlement {
  const paidPrincipal = sumBy(payments, (payment) => payment.principal);
  const unpaidAmount = Math.max(0, totalTax - paidPrincipal);
  const outstandingAmount = getPayableAmount(unpaidAmount);
  return {
    taxDue: getPayableAmount(totalTax),
    carriedBelowMin: unpaidAmount - outstandingAmount,
    paidPrincipal,
    difference: payments.length === 0 ? 0 : totalTax - paidPrincipal,
    outstandingAmount,
    excessPaid: Math.max(0, paidPrincipal - totalTax),
  };
}

function getPayableAmount(amount: Centavos): Centavos {
  return amount < MINIMUM_DARF_AMOUNT ? 0 : amount;
}

export function getTaxStatus(month: Omit<TaxMonth, 'status'>): TaxStatus {
  if (month.payments.length > 0) {
    return 'paid';
  }
  if (month.outstandingAmount > 0) {
    return month.isOverdue ? 'overdue' : 'due';
  }
  if (month.carriedBelowMin > 0) {
    return 'belowMinimum';
  }
  const { stockSales, isWithinLimit } = month.exemption;
  return month.exemptGain > 0 || (stockSales > 0 && isWithinLimit) ? 'exempt' : 'noTax';
}
