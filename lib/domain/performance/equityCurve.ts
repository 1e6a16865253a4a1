import { sumBy, type Centavos } from '../money';

/** The cumulative result: index 0 is the starting 0, and index N follows the Nth closed trade. */
export type EquityCurve = readonly Centavos[];

export interface Drawdown {
  /** Positive. */
  amount: Centavos;
  peakIndex: number;
  troughIndex: number;
}

export function createEquityCurve(results: readonly Centavos[]): EquityCurve {
  const curve = [0];
  let equity = 0;
  for (const result of results) {
    equity += result;
    curve.push(equity);
  }
  return curve;
}

/** Returns the first of the largest peak-to-trough falls, or null when `curve` never falls. */
export function findLargestDrawdown(curve: EquityCurve): Drawdown | null {
  let largestDrawdown: Drawdown | null = null;
  let peak = 0;
  let peakIndex = 0;
  for (const [index, equity] of curve.entries()) {
    if (equity >= peak) {
      peak = equity;
      peakIndex = index;
    } else if (largestDrawdown === null || peak - equity > largestDrawdown.amount) {
      largestDrawdown = { amount: peak - equity, peakIndex, troughIndex: index };
    }
  }
  return largestDrawdown;
}

/** Returns Pearson's r between index and equity, or null for a flat `curve`. */
export function calculateCorrelation(curve: EquityCurve): number | null {
  const meanIndex = (curve.length - 1) / 2;
  const meanEquity = sumBy(curve, (equity) => equity) / curve.length;
  let crossProductSum = 0;
  let indexSquareSum = 0;
  let equitySquareSum = 0;
  curve.forEach((equity, index) => {
    crossProductSum += (index - meanIndex) * (equity - meanEquity);
    indexSquareSum += (index - meanIndex) ** 2;
    equitySquareSum += (equity - meanEquity) ** 2;
  });
  if (equitySquareSum === 0) return null;
  return crossProductSum / Math.sqrt(indexSquareSum * equitySquareSum);
}
