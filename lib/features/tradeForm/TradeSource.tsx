import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/lib/components/Badge';
import type { Trade } from '@/lib/domain/records';
import { useRecords } from '@/lib/records/useRecords';
import { spacing } from '@/lib/theme/metrics';

/** Renders nothing for a typed trade. */
export function TradeSource({ trade }: { trade: Trade }): ReactElement | null {
  const { t } = useTranslation('tradeForm');
  const noteNumber = useRecords().note.find(({ id }) => id === trade.noteId)?.noteNumber;
  if (trade.source === 'manual') return null;
  const label = noteNumber ? t('source.note', { noteNumber }) : t(`source.${trade.source}`);
  return (
    <View style={styles.source}>
      <Badge icon="file-text" label={label} />
    </View>
  );
}

const styles = StyleSheet.create({
  source: { alignItems: 'center', marginTop: -spacing.sm, marginBottom: spacing.xs },
});
