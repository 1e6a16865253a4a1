import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/lib/components/Text';
import { useFormat } from '@/lib/components/useFormat';
import type { Drawdown } from '@/lib/domain/performance/equityCurve';
import { borderWidths, radii, spacing } from '@/lib/theme/metrics';
import { useTheme } from '@/lib/theme/ThemeProvider';

export function DrawdownLegend({ drawdown }: { drawdown: Drawdown | null }): ReactElement {
  const { t } = useTranslation('performance');
  const { colors } = useTheme();
  const { formatMoney } = useFormat();
  const swatchColors = { backgroundColor: colors.lossTint, borderColor: colors.chartLoss };
  return (
    <View style={styles.legend}>
      {drawdown && <View style={[styles.swatch, swatchColors]} />}
      <Text variant="footnote" color="textSubtle" style={styles.label}>
        {drawdown
          ? t('chart.drawdown', { amount: formatMoney(drawdown.amount) })
          : t('chart.noDrawdown')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
  swatch: {
    width: spacing.md,
    height: spacing.md,
    borderRadius: radii.xs,
    borderWidth: borderWidths.thin,
  },
  label: { flexShrink: 1 },
});
