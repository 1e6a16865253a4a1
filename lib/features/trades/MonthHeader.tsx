import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/lib/components/Text';
import { useFormat } from '@/lib/components/useFormat';
import type { MonthItem } from '@/lib/domain/trades/tradeList';
import { spacing } from '@/lib/theme/metrics';
import { useTheme } from '@/lib/theme/ThemeProvider';

export function MonthHeader({ month }: { month: MonthItem }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatMonthTitle } = useFormat();
  return (
    <View style={[styles.header, { backgroundColor: colors.background }]}>
      <Text role="heading" variant="subheading">
        {formatMonthTitle(month.key)}
      </Text>
      <Text variant="caption" color="textSubtle" isTabular>
        {t('tradeCount', { count: month.tradeCount })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xl,
    paddingBottom: spacing.sm,
  },
});
