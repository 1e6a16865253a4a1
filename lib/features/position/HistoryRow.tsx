import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Amount } from '@/lib/components/Amount';
import { Badge } from '@/lib/components/Badge';
import { IconTile } from '@/lib/components/IconTile';
import { OptionalPressable } from '@/lib/components/OptionalPressable';
import { Text } from '@/lib/components/Text';
import { useTradeTerms } from '@/lib/features/trades/useTradeTerms';
import { formatDate } from '@/lib/i18n/formatDate';
import { joinFacts } from '@/lib/i18n/joinFacts';
import { spacing } from '@/lib/theme/metrics';

import { describeHistoryItem } from './describeHistoryItem';
import type { HistoryItem } from './historyItems';

export const HistoryRow = memo(function HistoryRow({ item }: { item: HistoryItem }): ReactElement {
  const { t } = useTranslation(['position', 'common']);
  const { formatPrice, formatTerms } = useTradeTerms();
  const { icon, titleParts, details, amount, flag, href } = describeHistoryItem(
    item,
    t,
    formatTerms,
  );
  const entry = 'entryType' in item && flag === undefined ? item : null;
  const result = entry?.result ?? null;
  const figure = result ?? amount;

  return (
    <OptionalPressable
      onPress={href === undefined ? undefined : () => router.push(href)}
      style={styles.row}
    >
      <IconTile icon={icon} size="tileLarge" />
      <View style={styles.columns}>
        <View style={styles.texts}>
          <Text variant="labelStrong">{joinFacts(...titleParts)}</Text>
          <Text variant="footnote" color="textSubtle">
            {joinFacts(formatDate(item.date), ...details)}
          </Text>
        </View>
        <View style={styles.figures}>
          {flag && (
            <Badge tone={flag === 'refused' ? 'due' : 'neutral'} label={t(`history.${flag}`)} />
          )}
          {figure !== undefined && (
            <Amount variant="labelStrong" value={figure} isResult={result !== null} />
          )}
          {entry && (
            <Text variant="footnote" color="textSubtle" isTabular>
              {entry.quantity === 0
                ? t('history.zeroed')
                : t('history.average', { average: formatPrice(entry.ticker, entry.averagePrice) })}
            </Text>
          )}
        </View>
      </View>
    </OptionalPressable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.row,
  },
  // The figures wrap under the texts when a large amount or font leaves no room beside them.
  columns: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  texts: { flexGrow: 1, flexBasis: '50%', gap: spacing.xxs },
  figures: { marginLeft: 'auto', alignItems: 'flex-end', gap: spacing.xxs },
});
