import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Amount } from '@/lib/components/Amount';
import { Badge } from '@/lib/components/Badge';
import { Text } from '@/lib/components/Text';
import { useFormat } from '@/lib/components/useFormat';
import { formatQuantity } from '@/lib/i18n/formatNumber';
import type { ChangedPosition } from '@/lib/import/importSummary';
import { spacing } from '@/lib/theme/metrics';

export function ChangedPositionRow({ position }: { position: ChangedPosition }): ReactElement {
  const { t } = useTranslation('import');
  const { formatAveragePrice } = useFormat();
  const { ticker, previousQuantity, quantity, investedAmount, averagePrice } = position;
  return (
    <View accessible style={styles.row}>
      <View style={styles.texts}>
        <View style={styles.tickerRow}>
          <Text variant="rowTitle">{ticker}</Text>
          {quantity < 0 && <Badge label={t('done.short')} />}
        </View>
        <Text variant="caption" color="textSubtle" isTabular>
          {t(previousQuantity === quantity ? 'done.quantity' : 'done.quantityChange', {
            previousQuantity: formatQuantity(previousQuantity),
            quantity: formatQuantity(quantity),
          })}
        </Text>
      </View>
      {quantity === 0 ? (
        <Badge label={t('done.closed')} />
      ) : (
        <View style={styles.figures}>
          <Amount value={investedAmount} />
          <Text variant="caption" color="textSubtle" isTabular>
            {t('done.averagePrice', { price: formatAveragePrice(averagePrice) })}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingVertical: spacing.row,
  },
  texts: { flexGrow: 1, maxWidth: '100%', gap: spacing.xxs },
  tickerRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  figures: { marginLeft: 'auto', maxWidth: '100%', alignItems: 'flex-end', gap: spacing.xxs },
});
