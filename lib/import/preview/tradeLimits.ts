import { MAX_AMOUNT, MAX_DATE, MAX_QUANTITY, MIN_DATE } from '@/lib/domain/recordLimits';
import type { RecordDraft } from '@/lib/domain/records';

/** The record store refuses a whole transaction for one such trade, and with it the other files. */
export function isWithinRecordLimits(trade: RecordDraft<'trade'>): boolean {
  const dates = [trade.date, trade.expiryDate ?? trade.date];
  return (
    trade.quantity <= MAX_QUANTITY &&
    Math.max(trade.amount, trade.unitPrice, trade.fees) <= MAX_AMOUNT &&
    dates.every((date) => date >= MIN_DATE && date <= MAX_DATE)
  );
}
