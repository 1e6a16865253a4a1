import { sumBy, type Centavos } from '@/lib/domain/money';

import { NoteError } from './NoteError';
import { listSignedValues, type SignedAmount } from './printedValues';

/** Brokers round each fee and its subtotal separately. */
const FEE_ROUNDING_TOLERANCE: Centavos = 5;

export interface PrintedTotals {
  /** Credits minus debits of the note's lines. */
  netOperations: Centavos;
  netAmount: SignedAmount;
  feeItems: readonly Centavos[];
  /** The values that the printed subtotals can add up to as charges; empty without subtotals. */
  subtotalCharges: readonly Centavos[];
  /** The broker's own subtotal, which is the only one that can include a withheld tax. */
  lastSubtotal: Centavos;
  withheldTax: Centavos;
  dayTradeWithheldTax: Centavos;
}

interface ReconciledFees {
  fees: Centavos;
  netAmount: Centavos;
}

/**
 * Determines the fees from three printed sources: the fee rows, the subtotals and the net amount.
 * Two of them must agree, so that one wrong figure cannot become a wrong fee. Each withheld tax
 * can be inside or outside the net amount, and only this arithmetic determines which.
 */
export function reconcileFees(totals: PrintedTotals): ReconciledFees {
  const { netOperations, feeItems, subtotalCharges, withheldTax, dayTradeWithheldTax } = totals;
  const itemizedFees = sumBy(feeItems, (fee) => fee);
  const taxDeductions = [0, withheldTax, dayTradeWithheldTax, withheldTax + dayTradeWithheldTax];
  const getDifference = ({ fees }: ReconciledFees) => Math.abs(fees - itemizedFees);
  const matchesSubtotals = (fees: Centavos) =>
    taxDeductions.some((deduction) => subtotalCharges.includes(fees + deduction));

  const [derived] = listSignedValues(totals.netAmount)
    .flatMap((netAmount) => {
      const charges = netOperations - netAmount;
      const maxDeduction = subtotalCharges.includes(charges) ? totals.lastSubtotal : charges;
      return taxDeductions
        .filter((deduction) => deduction <= maxDeduction)
        .map((deduction) => ({ fees: charges - deduction, netAmount }));
    })
    .filter(({ fees }) => fees >= 0)
    .sort((first, second) => getDifference(first) - getDifference(second));

  if (derived) {
    if (derived.fees === itemizedFees) return derived;

    const isRoundingDifference = getDifference(derived) <= FEE_ROUNDING_TOLERANCE;
    // An ISS that is already part of the brokerage fee is printed but not charged.
    const isUnchargedRow = feeItems.includes(itemizedFees - derived.fees);
    if ((isRoundingDifference || isUnchargedRow) && matchesSubtotals(derived.fees)) return derived;
    if (isRoundingDifference && itemizedFees >= 0 && matchesSubtotals(itemizedFees)) {
      return { fees: itemizedFees, netAmount: derived.netAmount };
    }
  }
  throw new NoteError(
    'totalsMismatch',
    `Net operations ${netOperations} less fees ${itemizedFees} is not the net amount ${totals.netAmount.magnitude}`,
  );
}
