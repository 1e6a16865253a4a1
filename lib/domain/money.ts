/** An amount of Brazilian reais as an integer number of centavos. */
export type Centavos = number;

export const CENTAVOS_PER_REAL = 100;

/** An exact rate or decimal as a quotient of two integers. */
export interface Ratio {
  numerator: number;
  denominator: number;
}

const DECIMAL_PATTERN = /^(\d{1,20})(?:\.(\d{1,20}))?$/;

/** Returns `value * numerator / denominator` for integers, rounding a half away from zero. */
export function multiplyDivide(value: number, numerator: number, denominator: number): number {
  // Truncating twice the quotient keeps the half as its lowest bit.
  const doubledQuotient = multiplyDivideTruncated(2 * value, numerator, denominator);
  return doubledQuotient - Math.trunc(doubledQuotient / 2);
}

/** Returns `value * numerator / denominator` for integers, rounding toward zero. */
export function multiplyDivideTruncated(
  value: number,
  numerator: number,
  denominator: number,
): number {
  const product = value * numerator;
  if (Number.isSafeInteger(product)) {
    // Adding 0 turns -0 into 0, which would otherwise be formatted with a minus sign.
    return Math.trunc(product / denominator) + 0;
  }
  return Number((BigInt(value) * BigInt(numerator)) / BigInt(denominator));
}

export function applyRateTruncated(amount: Centavos, { numerator, denominator }: Ratio): Centavos {
  return multiplyDivideTruncated(amount, numerator, denominator);
}

function multiplyModulo(value: number, factor: number, modulus: number): number {
  const product = value * factor;
  return Number.isSafeInteger(product)
    ? product % modulus
    : Number((BigInt(value) * BigInt(factor)) % BigInt(modulus));
}

/**
 * Splits `total` in proportion to the non-negative integer `weights`, so that the parts add up to
 * it. Equal remainders favour the lower index. If every weight is zero, the split is even.
 */
export function allocateByLargestRemainder(total: number, weights: readonly number[]): number[] {
  if (weights.length === 1) {
    return [total];
  }
  const effectiveWeights = weights.some((weight) => weight > 0) ? weights : weights.map(() => 1);
  const weightSum = sumBy(effectiveWeights, (weight) => weight);
  const shares = effectiveWeights.map((weight) => ({
    part: multiplyDivideTruncated(total, weight, weightSum),
    remainder: multiplyModulo(Math.abs(total), weight, weightSum),
  }));
  const unallocatedUnits = Math.abs(total - sumBy(shares, (share) => share.part));
  const sharesByRemainder = [...shares].sort((left, right) => right.remainder - left.remainder);
  for (const share of sharesByRemainder.slice(0, unallocatedUnits)) {
    share.part += Math.sign(total);
  }
  return shares.map((share) => share.part);
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Parses a non-negative decimal with a dot separator. Returns null for any other `text`. */
export function parseDecimal(text: string): Ratio | null {
  const match = DECIMAL_PATTERN.exec(text);
  if (match === null) {
    return null;
  }
  const [, integerDigits = '', fractionDigits = ''] = match;
  return {
    numerator: Number(integerDigits + fractionDigits),
    denominator: 10 ** fractionDigits.length,
  };
}

/** For display only: the quotient is not exact. */
export function getRatioValue({ numerator, denominator }: Ratio): number {
  return numerator / denominator;
}
