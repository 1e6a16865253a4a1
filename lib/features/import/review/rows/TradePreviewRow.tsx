import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Amount } from '@/lib/components/Amount';
import { Badge } from '@/lib/components/Badge';
import { Text } from '@/lib/components/Text';
import { formatDate } from '@/lib/i18n/formatDate';
import { formatQuantity } from '@/lib/i18n/formatNumber';
import type { TradePreview } from '@/lib/import/preview/types';
import { spacing } from '@/lib/theme/metrics';

import { useTradeDescription } from './useTradeDescription';

function StatusBadge({ trade }: { trade: TradePreview }): ReactElement | null {
  const { t } = useTranslation('import');
  switch (trade.status) {
    case 'new':
    case 'blocked':
      return null;
    case 'duplicate':
    case 'coveredByNote':
      return <Badge label={t('trade.duplicate')} />;
    case 'partlyCovered': {
      const quantity = formatQuantity(trade.remainingQuantity ?? 0);
      return <Badge label={t('trade.partlyCovered', { quantity })} tone="due" />;
    }
  }
}

interface TradePreviewRowProps {
  trade: TradePreview;
  hasDate: boolean;
}

export function TradePreviewRow({ trade, hasDate }: TradePreviewRowProps): ReactElement {
  const describeTrade = useTradeDescription();
  const isCounted = trade.status === 'new' || trade.status === 'partlyCovered';
  const color = isCounted ? 'textPrimary' : 'textSubtle';
  return (
    <View accessible style={styles.row}>
      <View style={styles.line}>
        <Text variant="value" color={color} style={styles.shrinkable}>
          {trade.ticker ?? trade.securityText}
        </Text>
        <StatusBadge trade={trade} />
        <Amount value={trade.amount} color={color} style={styles.trailing} />
      </View>
      <View style={styles.line}>
        <Text variant="caption" color="textSubtle" isTabular style={styles.shrinkable}>
          {describeTrade(trade)}
        </Text>
        {hasDate && (
          <Text variant="caption" color="textSubtle" isTabular style={styles.trailing}>
            {formatDate(trade.date)}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xxs, paddingHorizontal: spacing.row, paddingVertical: spacing.md },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  shrinkable: { flexShrink: 1 },
  trailing: { marginLeft: 'auto' },
});
