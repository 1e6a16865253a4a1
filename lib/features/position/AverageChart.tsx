import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ChartMarker } from '@/lib/components/chart/ChartPlot';
import { LineChart } from '@/lib/components/chart/LineChart';
import { Text } from '@/lib/components/Text';
import { buildAverageSeries, type AverageStep } from '@/lib/domain/position/averageSeries';
import type { PositionDetail } from '@/lib/domain/position/positionDetail';
import { useTradeTerms } from '@/lib/features/trades/useTradeTerms';
import { formatDate } from '@/lib/i18n/formatDate';
import { formatQuantity } from '@/lib/i18n/formatNumber';
import { useToday } from '@/lib/records/useToday';
import { sizes, spacing } from '@/lib/theme/metrics';

import { ChartLegend } from './ChartLegend';

const MIN_TRADE_COUNT = 2;
/** More markers than this would cover the line. */
const MAX_MARKER_COUNT = 60;

function listMarkers(steps: readonly AverageStep[]): ChartMarker[] {
  return steps.flatMap(({ trade }, index): ChartMarker[] =>
    trade ? [{ x: index, y: trade.unitPrice, shape: trade.side === 'buy' ? 'dot' : 'ring' }] : [],
  );
}

/** The steps are evenly spaced, so that the trades of one day or week do not overlap. */
export function AverageChart({ detail }: { detail: PositionDetail }): ReactElement | null {
  const { t } = useTranslation(['position', 'common']);
  const { formatPrice } = useTradeTerms();
  const today = useToday();
  const [activeIndex, setActiveIndex] = useState<number | null>(null);
  const { history, position } = detail;
  const lastPrice = detail.pricedWatch?.lastPrice ?? null;

  const steps = useMemo(() => buildAverageSeries(history, today), [history, today]);
  const points = useMemo(() => steps.map((step, x) => ({ x, y: step.averagePrice })), [steps]);
  const markers = useMemo(() => listMarkers(steps), [steps]);
  const referenceValues = useMemo(() => (lastPrice === null ? [] : [lastPrice]), [lastPrice]);

  const firstStep = steps[0];
  const lastStep = steps[steps.length - 1];
  if (!firstStep || !lastStep || markers.length < MIN_TRADE_COUNT) return null;
  const hasMarkers = markers.length <= MAX_MARKER_COUNT;
  const activeStep = activeIndex === null ? undefined : steps[activeIndex];

  function describeStep({ date, quantity, averagePrice }: AverageStep): string {
    if (quantity === 0) return `${formatDate(date)} · ${t('history.zeroed')}`;
    return t('chart.readout', {
      date: formatDate(date),
      quantity: formatQuantity(quantity),
      average: formatPrice(position.ticker, averagePrice),
    });
  }

  return (
    <View style={styles.container}>
      <View style={styles.readout}>
        {activeStep ? (
          <Text variant="captionStrong" isTabular>
            {describeStep(activeStep)}
          </Text>
        ) : (
          <ChartLegend hasMarkers={hasMarkers} hasLastPrice={lastPrice !== null} />
        )}
      </View>
      <LineChart
        isStepped
        fillTo={0}
        height={sizes.chartSmall}
        points={points}
        markers={hasMarkers ? markers : undefined}
        referenceValues={referenceValues}
        startLabel={formatDate(firstStep.date)}
        endLabel={lastStep.date === today ? t('common:calendar.today') : formatDate(lastStep.date)}
        accessibilityLabel={t('chart.label', {
          ticker: position.ticker,
          first: formatPrice(position.ticker, firstStep.averagePrice),
          firstDate: formatDate(firstStep.date),
          last: formatPrice(position.ticker, lastStep.averagePrice),
          lastDate: formatDate(lastStep.date),
        })}
        onScrub={setActiveIndex}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: spacing.lg },
  readout: { minHeight: sizes.badge, justifyContent: 'center' },
});
