import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/lib/components/Text';
import { borderWidths, radii, spacing } from '@/lib/theme/metrics';
import { useTheme } from '@/lib/theme/ThemeProvider';
import { maxFontScales } from '@/lib/theme/typography';

export function DrawdownLegend(): ReactElement {
  const { t } = useTranslation('performance');
  const { colors } = useTheme();
  const swatchColors = { backgroundColor: colors.lossTint, borderColor: colors.chartLoss };
  return (
    <View style={styles.legend}>
      <View style={[styles.swatch, swatchColors]} />
      <Text variant="footnote" maxFontSizeMultiplier={maxFontScales.compact} color="textSubtle">
        {t('chart.drawdown')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: {
    width: spacing.md,
    height: spacing.md,
    borderRadius: radii.xs,
    borderWidth: borderWidths.thin,
  },
});
