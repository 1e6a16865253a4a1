import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/lib/components/Text';
import { useFormat } from '@/lib/components/useFormat';
import { getDayOfMonth, type IsoDate } from '@/lib/domain/dates';
import { radii, sizes } from '@/lib/theme/metrics';
import { useTheme } from '@/lib/theme/ThemeProvider';
import { maxFontScales } from '@/lib/theme/typography';

export function DateTile({ date }: { date: IsoDate }): ReactElement {
  const { colors } = useTheme();
  const { formatWeekday } = useFormat();
  return (
    <View style={[styles.tile, { backgroundColor: colors.surfaceSecondary }]}>
      <Text variant="captionStrong" isTabular maxFontSizeMultiplier={maxFontScales.compact}>
        {getDayOfMonth(date)}
      </Text>
      <Text variant="micro" color="textSubtle" maxFontSizeMultiplier={maxFontScales.compact}>
        {formatWeekday(date)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: sizes.tileLarge,
    minHeight: sizes.tileLarge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    borderCurve: 'continuous',
  },
});
