import { useState } from 'react';

import { calculateLateCharges, type LateCharges } from '@/lib/domain/darf/lateCharges';
import type { IsoDate } from '@/lib/domain/dates';
import type { Centavos } from '@/lib/domain/money';
import type { TaxMonth } from '@/lib/domain/tax/types';
import { useToday } from '@/lib/records/useToday';

export interface ChargeAmounts {
  fine: Centavos | null;
  interest: Centavos | null;
}

export interface EditableLateCharges {
  chosenDate: IsoDate;
  calculated: LateCharges;
  /** The calculated amounts with the user's edits applied. Null is unknown, never zero. */
  amounts: ChargeAmounts;
  chooseDate(date: IsoDate): void;
  editAmounts(changes: Partial<ChargeAmounts>): void;
  discardEdits(): void;
}

interface ChargeEdits {
  /** The principal and the payment date for which `amounts` were typed. */
  basis: string;
  amounts: Partial<ChargeAmounts>;
}

/** Edits are discarded when the payment date or the principal changes, which invalidates them. */
export function useLateCharges({ outstandingAmount, dueDate }: TaxMonth): EditableLateCharges {
  const today = useToday();
  const [requestedDate, chooseDate] = useState(today);
  const [edits, setEdits] = useState<ChargeEdits | null>(null);

  const chosenDate = requestedDate < today ? today : requestedDate;
  const calculated = calculateLateCharges(outstandingAmount, dueDate, chosenDate);
  const basis = `${outstandingAmount} ${calculated.paymentDate}`;
  const editedAmounts = edits?.basis === basis ? edits.amounts : {};

  return {
    chosenDate,
    calculated,
    amounts: { fine: calculated.fine, interest: calculated.interest, ...editedAmounts },
    chooseDate,
    editAmounts: (changes) => setEdits({ basis, amounts: { ...editedAmounts, ...changes } }),
    discardEdits: () => setEdits(null),
  };
}
