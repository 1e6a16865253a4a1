import type { Centavos } from '../money';
import type { Performance, PerformanceMetrics } from './performance';

/** The metrics, and the intermediate values that their formulas use. */
export interface PerformanceFigures extends PerformanceMetrics {
  breakEvenCount: number;
  absoluteTotalLosses: Centavos;
  absoluteAverageLoss: Centavos | null;
  /** The ends of the largest drawdown; null when the curve never falls. */
  peakEquity: Centavos | null;
  troughEquity: Centavos | null;
  pointCount: number;
}

export function getPerformanceFigures({
  metrics,
  equityCurve,
  largestDrawdown,
}: Performance<unknown>): PerformanceFigures {
  return {
    ...metrics,
    breakEvenCount: metrics.tradeCount - metrics.winCount - metrics.lossCount,
    absoluteTotalLosses: Math.abs(metrics.totalLosses),
    absoluteAverageLoss: metrics.averageLoss === null ? null : Math.abs(metrics.averageLoss),
    peakEquity: largestDrawdown && (equityCurve[largestDrawdown.peakIndex] ?? null),
    troughEquity: largestDrawdown && (equityCurve[largestDrawdown.troughIndex] ?? null),
    pointCount: equityCurve.length,
  };
}
