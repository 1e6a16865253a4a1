import type { TFunction } from 'i18next';

import type { ClosedTrade } from '@/lib/domain/ledger/types';
import type { Centavos } from '@/lib/domain/money';
import type { Performance } from '@/lib/domain/performance/performance';
import { formatDate } from '@/lib/i18n/formatDate';

import type { MetricId } from './metricDefinitions';

type Translate = TFunction<'performance'>;

function describeTradeWithResult(
  closedTrades: readonly ClosedTrade[],
  result: Centavos | null,
): string | undefined {
  const trade = closedTrades.find((closedTrade) => closedTrade.result === result);
  return trade && `${trade.ticker} · ${formatDate(trade.date)}`;
}

function describeDrawdown(
  { closedTrades, largestDrawdown }: Performance<ClosedTrade>,
  t: Translate,
): string | undefined {
  if (!largestDrawdown) return undefined;
  // A peak at the curve's starting zero has no trade of its own.
  const peakTrade = closedTrades[Math.max(0, largestDrawdown.peakIndex - 1)];
  const troughTrade = closedTrades[largestDrawdown.troughIndex - 1];
  if (!peakTrade || !troughTrade) return undefined;

  const startDate = formatDate(peakTrade.date);
  const endDate = formatDate(troughTrade.date);
  return startDate === endDate ? endDate : t('range.dates', { startDate, endDate });
}

function describeTrend(correlation: number | null, t: Translate): string | undefined {
  if (correlation === null) return t('captions.flat');
  if (correlation === 0) return undefined;
  return t(correlation > 0 ? 'captions.rising' : 'captions.falling');
}

/** Returns the line under a metric's value: where it comes from, or why it is ∞ or undefined. */
export function getMetricCaptions(
  performance: Performance<ClosedTrade>,
  t: Translate,
): Partial<Record<MetricId, string>> {
  const { closedTrades, metrics } = performance;
  const noWins = metrics.winCount === 0 ? t('captions.noWins') : undefined;
  const noLosses = metrics.lossCount === 0 ? t('captions.noLosses') : undefined;
  return {
    averageWin: noWins,
    averageLoss: noLosses,
    largestWin: noWins ?? describeTradeWithResult(closedTrades, metrics.largestWin),
    largestLoss: noLosses ?? describeTradeWithResult(closedTrades, metrics.largestLoss),
    profitFactor: noWins ?? noLosses,
    payoff: noWins ?? noLosses,
    maxDrawdown: noLosses ?? describeDrawdown(performance, t),
    recoveryFactor: noLosses,
    rSquared: t(metrics.rSquared === null ? 'captions.flat' : 'captions.rSquared'),
    correlation: describeTrend(metrics.correlation, t),
  };
}
