import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionHeading } from '@/lib/components/SectionHeading';
import { Text } from '@/lib/components/Text';
import type { PerformanceFigures } from '@/lib/domain/performance/figures';
import { radii, sizes, spacing } from '@/lib/theme/metrics';
import { useTheme } from '@/lib/theme/ThemeProvider';

import { useFigureFormatter } from './useFigureFormatter';

interface WinRateSectionProps {
  figures: PerformanceFigures;
  onExplain: () => void;
}

export function WinRateSection({ figures, onExplain }: WinRateSectionProps): ReactElement {
  const { t } = useTranslation('performance');
  const { colors } = useTheme();
  const { label, value } = useFigureFormatter(figures)('winRate');
  const { winCount, breakEvenCount, lossCount } = figures;
  const segments = [
    { count: winCount, color: colors.chartGain },
    { count: breakEvenCount, color: colors.controlOutline },
    { count: lossCount, color: colors.chartLoss },
  ].filter(({ count }) => count > 0);
  const percentage = (
    <Text variant="heading" isTabular>
      {value}
    </Text>
  );

  return (
    <>
      <SectionHeading title={label} onExplain={onExplain} trailing={percentage} />
      <View aria-hidden style={styles.bar}>
        {segments.map(({ count, color }) => (
          <View key={color} style={[styles.segment, { flexGrow: count, backgroundColor: color }]} />
        ))}
      </View>
      <View accessible style={styles.counts}>
        <Text variant="captionStrong" color="gain">
          {t('winRate.wins', { count: winCount })}
        </Text>
        {breakEvenCount > 0 && (
          <Text variant="captionStrong" color="textSubtle">
            {t('winRate.breakEven', { count: breakEvenCount })}
          </Text>
        )}
        <Text variant="captionStrong" color="loss">
          {t('winRate.losses', { count: lossCount })}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.xs, marginTop: spacing.xs },
  segment: { height: sizes.allocationBar, minWidth: sizes.allocationBar, borderRadius: radii.full },
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginTop: spacing.sm,
  },
});
