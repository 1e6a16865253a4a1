import type { Timestamp } from '../dates';
import { getDarfId } from '../recordIds';
import type { Darf, RecordDraft } from '../records';
import type { TaxMonth } from '../tax/types';
import type { DarfSlip } from './slip';

type OwedMonth = Pick<TaxMonth, 'id' | 'payments'>;

/** Returns the last slip that was issued for the month's next payment. */
export function findIssuedDarf(darfs: readonly Darf[], month: OwedMonth): Darf | null {
  const darfId = getDarfId(month.id, month.payments.length);
  return darfs.find(({ id }) => id === darfId) ?? null;
}

/** The draft replaces an earlier slip for the same payment. Null when `slip` is already stored. */
export function buildDarfDraft(
  darfs: readonly Darf[],
  month: OwedMonth,
  slip: DarfSlip,
  createdAt: Timestamp,
): RecordDraft<'darf'> | null {
  const issuedDarf = findIssuedDarf(darfs, month);
  const isStored =
    issuedDarf?.principal === slip.principal &&
    issuedDarf.fine === slip.fine &&
    issuedDarf.interest === slip.interest;
  if (isStored) return null;

  const id = getDarfId(month.id, month.payments.length);
  return { recordType: 'darf', id, deleted: false, createdAt, ...slip };
}
