import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Amount } from '@/lib/components/Amount';
import { HeroAmount } from '@/lib/components/HeroAmount';
import { Text } from '@/lib/components/Text';
import type { ClosedTrade } from '@/lib/domain/ledger/types';
import type { Performance } from '@/lib/domain/performance/performance';
import { formatDate } from '@/lib/i18n/formatDate';
import { spacing } from '@/lib/theme/metrics';

function PointDetail({ trade }: { trade: ClosedTrade | undefined }): ReactElement {
  const { t } = useTranslation('performance');
  return (
    <Text variant="label" color="textSubtle" isTabular style={StyleSheet.absoluteFill}>
      {trade ? `${trade.ticker} · ${formatDate(trade.date)} · ` : t('hero.start')}
      {trade && <Amount value={trade.result} variant="labelStrong" isResult />}
    </Text>
  );
}

interface ResultHeroProps {
  performance: Performance<ClosedTrade>;
  periodName: string;
  /** The index in `equityCurve` of the touched point. */
  pointIndex?: number | null;
}

export function ResultHero({
  performance: { closedTrades, equityCurve, metrics },
  periodName,
  pointIndex = null,
}: ResultHeroProps): ReactElement {
  const { t } = useTranslation('performance');
  const equity = pointIndex === null ? undefined : equityCurve[pointIndex];
  return (
    <View style={styles.hero}>
      <HeroAmount
        caption={t(equity === undefined ? 'hero.caption' : 'hero.runningCaption')}
        value={equity ?? metrics.netResult}
        isResult
      />
      <View>
        <Text variant="label" color="textSubtle" style={pointIndex !== null && styles.invisible}>
          {t('hero.summary', { count: metrics.tradeCount, period: periodName })}
        </Text>
        {pointIndex !== null && <PointDetail trade={closedTrades[pointIndex - 1]} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.xxs, marginBottom: spacing.lg },
  // The summary keeps its height during a drag, so that the chart does not move.
  invisible: { opacity: 0 },
});
