import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/lib/components/Icon';
import { Text } from '@/lib/components/Text';
import { borderWidths, radii, sizes, spacing } from '@/lib/theme/metrics';
import { useTheme } from '@/lib/theme/ThemeProvider';
import { maxFontScales } from '@/lib/theme/typography';

function LegendItem({ label, symbol }: { label: string; symbol: ReactElement }): ReactElement {
  return (
    <View style={styles.item}>
      {symbol}
      <Text variant="footnote" maxFontSizeMultiplier={maxFontScales.compact} color="textSubtle">
        {label}
      </Text>
    </View>
  );
}

interface ChartLegendProps {
  hasMarkers: boolean;
  hasLastPrice: boolean;
}

/** Hidden from screen readers, which get the chart's text alternative. */
export function ChartLegend({ hasMarkers, hasLastPrice }: ChartLegendProps): ReactElement {
  const { t } = useTranslation(['position', 'common']);
  const { colors } = useTheme();
  const fill = { backgroundColor: colors.chartGain };
  const outline = { borderColor: colors.chartGain };
  return (
    <View aria-hidden style={styles.legend}>
      <LegendItem
        label={t('common:terms.averagePrice')}
        symbol={<View style={[styles.line, fill]} />}
      />
      {hasMarkers && (
        <>
          <LegendItem label={t('common:sides.buy')} symbol={<View style={[styles.dot, fill]} />} />
          <LegendItem
            label={t('common:sides.sell')}
            symbol={<View style={[styles.dot, styles.ring, outline]} />}
          />
        </>
      )}
      {hasLastPrice && (
        <LegendItem
          label={t('lastPrice.label')}
          symbol={<Icon name="more-horizontal" size="sm" color="controlOutline" />}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.row },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  line: { width: spacing.md, height: spacing.xxs, borderRadius: radii.full },
  dot: { width: sizes.dot, height: sizes.dot, borderRadius: radii.full },
  ring: { borderWidth: borderWidths.thick },
});
