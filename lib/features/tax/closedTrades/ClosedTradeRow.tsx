import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Amount } from '@/lib/components/Amount';
import { Badge } from '@/lib/components/Badge';
import { Divider } from '@/lib/components/Divider';
import { Pressable } from '@/lib/components/Pressable';
import { Text } from '@/lib/components/Text';
import type { ClosedTrade } from '@/lib/domain/ledger/types';
import { getEditTradeHref, getPositionHref } from '@/lib/features/shell/routes';
import { DateTile } from '@/lib/features/trades/DateTile';
import { useTradeTerms } from '@/lib/features/trades/useTradeTerms';
import { formatQuantity } from '@/lib/i18n/formatNumber';
import { spacing } from '@/lib/theme/metrics';

export function ClosedTradeRow({ closedTrade }: { closedTrade: ClosedTrade }): ReactElement {
  const { t } = useTranslation(['tax', 'common']);
  const { formatPrice } = useTradeTerms();
  const { ticker, date, kind, trade, result } = closedTrade;
  const quantity = formatQuantity(closedTrade.quantity);

  function formatEvent(): string {
    if (trade)
      return `${t(`closedTrades.${trade.side}`)} · ${quantity} × ${formatPrice(ticker, trade.unitPrice)}`;
    if (closedTrade.quantity === 0) return t('common:actionTypes.fractionSale');
    return t('closedTrades.expiry', { quantity });
  }

  return (
    <View>
      <Divider />
      <Pressable
        onPress={() => router.push(trade ? getEditTradeHref(trade.id) : getPositionHref(ticker))}
        style={styles.row}
      >
        <DateTile date={date} />
        <View style={styles.lines}>
          <View style={styles.line}>
            <Text variant="rowTitle">{ticker}</Text>
            <Amount isResult value={result} />
          </View>
          <View style={styles.line}>
            <Text variant="caption" color="textSubtle" isTabular style={styles.description}>
              {formatEvent()}
            </Text>
            {kind === 'dayTrade' && <Badge label={t('common:kinds.dayTrade')} />}
          </View>
        </View>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  lines: { flex: 1, gap: spacing.xxs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  description: { flexShrink: 1 },
});
