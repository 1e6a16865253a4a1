import { getPaymentId } from '../recordIds';
import type { Payment, RecordDraft } from '../records';
import type { TaxMonth } from '../tax/types';

export type PaymentDetails = Pick<Payment, 'paidAt' | 'fine' | 'interest'>;

/** Returns a payment of the month's `outstandingAmount`: its first one, or a further one. */
export function createPayment(month: TaxMonth, details: PaymentDetails): RecordDraft<'payment'> {
  return {
    recordType: 'payment',
    id: getUnusedPaymentId(month),
    deleted: false,
    taxMonthId: month.id,
    principal: month.outstandingAmount,
    ...details,
  };
}

/** For a month that was paid on time before its trades were imported. */
export function createPaymentOnDueDate(month: TaxMonth): RecordDraft<'payment'> {
  return createPayment(month, { paidAt: month.dueDate, fine: 0, interest: 0 });
}

export function getPaymentTotal(payment: Pick<Payment, 'principal' | 'fine' | 'interest'>): number {
  return payment.principal + payment.fine + payment.interest;
}

/** The payment count is not a safe index: undoing an earlier payment leaves a gap. */
function getUnusedPaymentId(month: TaxMonth): string {
  const usedIds = new Set(month.payments.map((payment) => payment.id));
  let paymentIndex = 0;
  while (usedIds.has(getPaymentId(month.id, paymentIndex))) paymentIndex += 1;
  return getPaymentId(month.id, paymentIndex);
}
