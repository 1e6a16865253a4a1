import type { ClosedTrade } from '../ledger/types';
import { multiplyDivide, sumBy, type Centavos } from '../money';
import { isInRange, type DateRange } from './dateRange';
import {
  calculateCorrelation,
  createEquityCurve,
  findLargestDrawdown,
  type Drawdown,
  type EquityCurve,
} from './equityCurve';

/** Fewer closed trades than this give no meaningful report. */
export const MIN_CLOSED_TRADE_COUNT = 2;

/**
 * Losses are negative. A result of 0 ends a streak and counts only in `tradeCount`.
 * A ratio is `Infinity` when there are wins and no losses. Null is an undefined value.
 */
export interface PerformanceMetrics {
  netResult: Centavos;
  tradeCount: number;
  winCount: number;
  lossCount: number;
  /** `winCount / tradeCount`. */
  winRate: number | null;
  totalWins: Centavos;
  totalLosses: Centavos;
  averageWin: Centavos | null;
  averageLoss: Centavos | null;
  largestWin: Centavos | null;
  largestLoss: Centavos | null;
  maxConsecutiveWins: number;
  maxConsecutiveLosses: number;
  profitFactor: number | null;
  payoff: number | null;
  /** Positive, or 0. */
  maxDrawdown: Centavos;
  recoveryFactor: number | null;
  correlation: number | null;
  rSquared: number | null;
}

export interface Performance<Closed> {
  /** `closedTrades[index]` leads to `equityCurve[index + 1]`. */
  closedTrades: readonly Closed[];
  equityCurve: EquityCurve;
  largestDrawdown: Drawdown | null;
  metrics: PerformanceMetrics;
}

/** `allClosedTrades` must be in date order. */
export function calculatePerformance<Closed extends Pick<ClosedTrade, 'date' | 'result'>>(
  allClosedTrades: readonly Closed[],
  range: DateRange,
): Performance<Closed> {
  const closedTrades = allClosedTrades.filter(({ date }) => isInRange(date, range));
  const results = closedTrades.map(({ result }) => result);
  const equityCurve = createEquityCurve(results);
  const largestDrawdown = findLargestDrawdown(equityCurve);
  const metrics = calculateMetrics(results, equityCurve, largestDrawdown?.amount ?? 0);
  return { closedTrades, equityCurve, largestDrawdown, metrics };
}

function calculateMetrics(
  results: readonly Centavos[],
  equityCurve: EquityCurve,
  maxDrawdown: Centavos,
): PerformanceMetrics {
  const wins = summarizeResults(results, (result) => result > 0);
  const losses = summarizeResults(results, (result) => result < 0);
  const netResult = wins.total + losses.total;
  const correlation = calculateCorrelation(equityCurve);
  const meanLoss = losses.count === 0 ? 0 : Math.abs(losses.total) / losses.count;
  return {
    netResult,
    tradeCount: results.length,
    winCount: wins.count,
    lossCount: losses.count,
    winRate: calculateRatio(wins.count, results.length),
    totalWins: wins.total,
    totalLosses: losses.total,
    averageWin: wins.average,
    averageLoss: losses.average,
    largestWin: wins.largest,
    largestLoss: losses.largest,
    maxConsecutiveWins: wins.longestStreak,
    maxConsecutiveLosses: losses.longestStreak,
    profitFactor: calculateRatio(wins.total, Math.abs(losses.total)),
    payoff: wins.count === 0 ? null : calculateRatio(wins.total / wins.count, meanLoss),
    maxDrawdown,
    recoveryFactor: calculateRatio(netResult, maxDrawdown),
    correlation,
    rSquared: correlation === null ? null : correlation ** 2,
  };
}

interface ResultSummary {
  count: number;
  total: Centavos;
  average: Centavos | null;
  largest: Centavos | null;
  longestStreak: number;
}

function summarizeResults(
  results: readonly Centavos[],
  isMatch: (result: Centavos) => boolean,
): ResultSummary {
  const matches = results.filter(isMatch);
  const count = matches.length;
  if (count === 0) return { count, total: 0, average: null, largest: null, longestStreak: 0 };

  const total = sumBy(matches, (result) => result);
  return {
    count,
    total,
    average: multiplyDivide(total, 1, count),
    largest: matches.reduce((left, right) => (Math.abs(right) > Math.abs(left) ? right : left)),
    longestStreak: countLongestStreak(results, isMatch),
  };
}

function countLongestStreak(
  results: readonly Centavos[],
  isMatch: (result: Centavos) => boolean,
): number {
  let longestStreak = 0;
  let streak = 0;
  for (const result of results) {
    streak = isMatch(result) ? streak + 1 : 0;
    longestStreak = Math.max(longestStreak, streak);
  }
  return longestStreak;
}

function calculateRatio(numerator: number, denominator: number): number | null {
  return numerator === 0 && denominator === 0 ? null : numerator / denominator;
}
