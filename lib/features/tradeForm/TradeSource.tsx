import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/lib/components/Badge';
import { Banner } from '@/lib/components/Banner';
import type { Trade } from '@/lib/domain/records';
import { useCalculation } from '@/lib/records/useCalculation';
import { spacing } from '@/lib/theme/metrics';

/** Renders nothing for a typed trade. */
export function TradeSource({ trade }: { trade: Trade }): ReactElement | null {
  const { t } = useTranslation('tradeForm');
  const { records, trades } = useCalculation();
  if (trade.source === 'manual') return null;

  const noteNumber = records.note.find(({ id }) => id === trade.noteId)?.noteNumber;
  const countedQuantity = trades.find(({ id }) => id === trade.id)?.quantity ?? trade.quantity;
  const label = noteNumber ? t('source.note', { noteNumber }) : t(`source.${trade.source}`);
  return (
    <>
      <View style={styles.source}>
        <Badge icon="file-text" label={label} />
      </View>
      {countedQuantity < trade.quantity && (
        <Banner
          title={t('source.partlyCovered', { counted: countedQuantity, total: trade.quantity })}
          message={t('source.partlyCoveredMessage')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  source: { alignItems: 'center', marginTop: -spacing.sm, marginBottom: spacing.xs },
});
