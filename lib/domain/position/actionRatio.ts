import { parseDecimal } from '../money';
import { MAX_RATIO_TERM } from '../recordLimits';
import type { DecimalString } from '../records';

export interface ActionRatio {
  ratioFrom: number;
  ratioTo: number;
}

function getGreatestCommonDivisor(first: number, second: number): number {
  return second === 0 ? first : getGreatestCommonDivisor(second, first % second);
}

/** `from` and `to` must be positive integers. */
export function reduceRatio(from: number, to: number): ActionRatio {
  const divisor = getGreatestCommonDivisor(from, to);
  return { ratioFrom: from / divisor, ratioTo: to / divisor };
}

/** Returns null unless both terms are positive and their exact ratio fits `MAX_RATIO_TERM`. */
export function parseActionRatio(from: DecimalString, to: DecimalString): ActionRatio | null {
  const fromTerm = parseDecimal(from);
  const toTerm = parseDecimal(to);
  if (fromTerm === null || toTerm === null) return null;

  const scale = Math.max(fromTerm.denominator, toTerm.denominator);
  const scaledFrom = fromTerm.numerator * (scale / fromTerm.denominator);
  const scaledTo = toTerm.numerator * (scale / toTerm.denominator);
  if (![scaledFrom, scaledTo].every((term) => Number.isSafeInteger(term) && term > 0)) return null;

  const ratio = reduceRatio(scaledFrom, scaledTo);
  return Math.max(ratio.ratioFrom, ratio.ratioTo) <= MAX_RATIO_TERM ? ratio : null;
}
