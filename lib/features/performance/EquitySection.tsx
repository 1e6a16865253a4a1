import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LineChart } from '@/lib/components/chart/LineChart';
import { useFormat } from '@/lib/components/useFormat';
import type { ClosedTrade } from '@/lib/domain/ledger/types';
import type { Performance } from '@/lib/domain/performance/performance';
import { formatDate } from '@/lib/i18n/formatDate';

import { DrawdownLegend } from './DrawdownLegend';
import { ResultHero } from './ResultHero';

const ZERO_LINE = [0];

interface EquitySectionProps {
  performance: Performance<ClosedTrade>;
  periodName: string;
}

function formatTradeDate(trade: ClosedTrade | undefined): string {
  return trade ? formatDate(trade.date) : '';
}

/** Holds the scrubbing state, so that a drag renders only the hero and the chart's cursor. */
export function EquitySection({ performance, periodName }: EquitySectionProps): ReactElement {
  const { t } = useTranslation('performance');
  const { formatMoney } = useFormat();
  const [pointIndex, setPointIndex] = useState<number | null>(null);
  const { closedTrades, equityCurve, largestDrawdown, metrics } = performance;
  const points = useMemo(() => equityCurve.map((y, x) => ({ x, y })), [equityCurve]);
  const band = useMemo(
    () => largestDrawdown && { fromX: largestDrawdown.peakIndex, toX: largestDrawdown.troughIndex },
    [largestDrawdown],
  );
  const startDate = formatTradeDate(closedTrades[0]);
  const endDate = formatTradeDate(closedTrades[closedTrades.length - 1]);
  const result = formatMoney(metrics.netResult, { isSigned: true });

  return (
    <>
      <ResultHero performance={performance} periodName={periodName} pointIndex={pointIndex} />
      <LineChart
        points={points}
        band={band}
        fillTo={0}
        referenceValues={ZERO_LINE}
        color={metrics.netResult < 0 ? 'chartLoss' : 'chartGain'}
        startLabel={startDate}
        endLabel={endDate}
        legend={band && <DrawdownLegend />}
        accessibilityLabel={t('chart.label', {
          tradeCount: metrics.tradeCount,
          startDate,
          endDate,
          result,
        })}
        onScrub={setPointIndex}
      />
    </>
  );
}
