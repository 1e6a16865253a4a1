import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/lib/components/Text';
import type { AllocationSlice } from '@/lib/domain/portfolios/valuation';
import { formatPercent } from '@/lib/i18n/formatNumber';
import { ALLOCATION_COLORS } from '@/lib/theme/colors';
import { radii, sizes, spacing } from '@/lib/theme/metrics';
import { useTheme } from '@/lib/theme/ThemeProvider';

/** Flex factors that add up to less than 1 leave part of the bar unfilled. */
const FLEX_TOTAL = 100;

export function AllocationChart({ slices }: { slices: readonly AllocationSlice[] }): ReactElement {
  const { t } = useTranslation('portfolio');
  const { colors } = useTheme();
  const segments = slices.map(({ ticker, share }, index) => ({
    name: ticker ?? t('allocation.others'),
    percent: formatPercent(share, { minDecimals: 0, maxDecimals: 1 }),
    flex: share * FLEX_TOTAL,
    backgroundColor: colors[ALLOCATION_COLORS[index] ?? 'allocationOther'],
  }));
  const shares = segments.map(({ name, percent }) => `${name} ${percent}`).join(', ');

  return (
    <View accessible role="img" aria-label={t('allocation.label', { shares })} style={styles.chart}>
      <View style={styles.bar}>
        {segments.map(({ name, flex, backgroundColor }) => (
          <View key={name} style={[styles.segment, { flex, backgroundColor }]} />
        ))}
      </View>
      <View style={styles.legend}>
        {segments.map(({ name, percent, backgroundColor }) => (
          <View key={name} style={styles.legendEntry}>
            <View style={styles.legendName}>
              <View style={[styles.dot, { backgroundColor }]} />
              <Text variant="footnoteStrong">{name}</Text>
            </View>
            <Text variant="footnote" color="textSubtle" style={styles.percent}>
              {percent}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.md },
  bar: { flexDirection: 'row', gap: spacing.xs, height: sizes.allocationBar },
  segment: { minWidth: sizes.allocationBar, borderRadius: radii.full },
  legend: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm, columnGap: spacing.xs },
  legendEntry: { flexGrow: 1 },
  legendName: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  percent: { marginLeft: sizes.dot + spacing.xs },
  dot: { width: sizes.dot, height: sizes.dot, borderRadius: radii.full },
});
