import type { PerformanceFigures } from '@/lib/domain/performance/figures';

export type FigureId = keyof PerformanceFigures;

/** `result` is money with its sign and colour. */
export type FigureFormat = 'result' | 'money' | 'count' | 'ratio' | 'percent';

export const FIGURE_FORMATS: Record<FigureId, FigureFormat> = {
  netResult: 'result',
  totalWins: 'result',
  totalLosses: 'result',
  averageWin: 'result',
  averageLoss: 'result',
  largestWin: 'result',
  largestLoss: 'result',
  absoluteTotalLosses: 'money',
  absoluteAverageLoss: 'money',
  maxDrawdown: 'money',
  peakEquity: 'money',
  troughEquity: 'money',
  tradeCount: 'count',
  winCount: 'count',
  lossCount: 'count',
  breakEvenCount: 'count',
  pointCount: 'count',
  maxConsecutiveWins: 'count',
  maxConsecutiveLosses: 'count',
  profitFactor: 'ratio',
  payoff: 'ratio',
  recoveryFactor: 'ratio',
  correlation: 'ratio',
  rSquared: 'ratio',
  winRate: 'percent',
};

export interface MetricFormula {
  operands: readonly FigureId[];
  /** Absent when `operands` only give the metric its context. */
  operator?: '+' | '−' | '×' | '÷';
}

export const METRIC_FORMULAS = {
  netResult: { operands: ['totalWins', 'absoluteTotalLosses'], operator: '−' },
  tradeCount: { operands: ['winCount', 'lossCount', 'breakEvenCount'], operator: '+' },
  winRate: { operands: ['winCount', 'tradeCount'], operator: '÷' },
  averageWin: { operands: ['totalWins', 'winCount'], operator: '÷' },
  averageLoss: { operands: ['totalLosses', 'lossCount'], operator: '÷' },
  largestWin: { operands: ['totalWins', 'averageWin'] },
  largestLoss: { operands: ['totalLosses', 'averageLoss'] },
  maxConsecutiveWins: { operands: ['winCount'] },
  maxConsecutiveLosses: { operands: ['lossCount'] },
  profitFactor: { operands: ['totalWins', 'absoluteTotalLosses'], operator: '÷' },
  payoff: { operands: ['averageWin', 'absoluteAverageLoss'], operator: '÷' },
  maxDrawdown: { operands: ['peakEquity', 'troughEquity'], operator: '−' },
  recoveryFactor: { operands: ['netResult', 'maxDrawdown'], operator: '÷' },
  rSquared: { operands: ['correlation', 'correlation'], operator: '×' },
  correlation: { operands: ['pointCount'] },
} satisfies Partial<Record<FigureId, MetricFormula>>;

export type MetricId = keyof typeof METRIC_FORMULAS;

interface MetricGroup {
  id: 'results' | 'risk' | 'consistency';
  metricIds: readonly MetricId[];
}

export const METRIC_GROUPS: readonly MetricGroup[] = [
  {
    id: 'results',
    metricIds: [
      'netResult',
      'tradeCount',
      'averageWin',
      'averageLoss',
      'largestWin',
      'largestLoss',
      'maxConsecutiveWins',
      'maxConsecutiveLosses',
    ],
  },
  { id: 'risk', metricIds: ['profitFactor', 'payoff', 'maxDrawdown', 'recoveryFactor'] },
  { id: 'consistency', metricIds: ['rSquared', 'correlation'] },
];
