import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Amount } from '@/lib/components/Amount';
import { Badge } from '@/lib/components/Badge';
import { Divider } from '@/lib/components/Divider';
import { Icon } from '@/lib/components/Icon';
import { Pressable } from '@/lib/components/Pressable';
import { Text } from '@/lib/components/Text';
import type { RecordStatus } from '@/lib/db/schema';
import type { Trade } from '@/lib/domain/records';
import type { TradeItem } from '@/lib/domain/trades/tradeList';
import { getEditTradeHref } from '@/lib/features/shell/routes';
import { useRecordSyncStatus } from '@/lib/sync/useSyncStatus';
import { sizes, spacing } from '@/lib/theme/metrics';

import { DateTile } from './DateTile';
import { SwipeToDelete, type OpenRowRef } from './SwipeToDelete';
import { useTradeRowText, type TradeRowText } from './useTradeRowText';

interface TradeRowProps {
  item: TradeItem;
  openRowRef: OpenRowRef;
  onDelete: (trade: Trade) => void;
}

/** The window width at which a short badge fits between the ticker and the amount. */
const MIN_INLINE_BADGE_WIDTH = 375;

export function TradeRow({ item, openRowRef, onDelete }: TradeRowProps): ReactElement {
  const { t } = useTranslation();
  const { trade } = item;
  const syncStatus = useRecordSyncStatus(trade);
  const text = useTradeRowText(item, syncStatus);

  return (
    <SwipeToDelete itemKey={item.key} openRowRef={openRowRef} onDelete={() => onDelete(trade)}>
      {(isSwiped) => (
        <>
          <Pressable
            aria-label={text.accessibilityLabel}
            accessibilityActions={[{ name: 'delete', label: t('actions.delete') }]}
            onAccessibilityAction={() => onDelete(trade)}
            disabled={isSwiped}
            onPress={() => router.navigate(getEditTradeHref(trade.id))}
            style={styles.row}
          >
            <DateTile date={trade.date} />
            <TradeLines item={item} text={text} syncStatus={syncStatus} />
          </Pressable>
          <Divider style={styles.divider} />
        </>
      )}
    </SwipeToDelete>
  );
}

interface TradeLinesProps {
  item: TradeItem;
  text: TradeRowText;
  syncStatus: RecordStatus;
}

function TradeLines({ item, text, syncStatus }: TradeLinesProps): ReactElement {
  const { trade, dayTradeQuantity, result } = item;
  const { width, fontScale } = useWindowDimensions();
  const isPartialDayTrade = dayTradeQuantity > 0 && dayTradeQuantity < trade.quantity;
  const isBadgeInline = !isPartialDayTrade && width / fontScale >= MIN_INLINE_BADGE_WIDTH;
  const badge = text.badge !== null && <Badge label={text.badge} />;

  return (
    <View style={styles.lines}>
      <View style={styles.line}>
        <View style={styles.title}>
          <Text variant="rowTitle">{trade.ticker}</Text>
          {isBadgeInline && badge}
          {syncStatus === 'pending' && <Icon name="upload-cloud" size="sm" color="textSubtle" />}
          {syncStatus === 'failed' && <Icon name="alert-circle" size="sm" color="loss" />}
        </View>
        <Amount value={trade.amount} />
      </View>
      <View style={styles.line}>
        <Text variant="caption" color="textSubtle" isTabular style={styles.description}>
          {text.description}
        </Text>
        {result !== null && <Amount isResult value={result} variant="captionStrong" />}
      </View>
      {!isBadgeInline && badge}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: spacing.xxs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  title: {
    minHeight: sizes.badge,
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  description: { flexShrink: 1 },
  divider: { marginHorizontal: spacing.gutter },
});
