import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/lib/components/Button';
import { EmptyState } from '@/lib/components/EmptyState';
import { MIN_CLOSED_TRADE_COUNT } from '@/lib/domain/performance/performance';
import { sizes, spacing } from '@/lib/theme/metrics';
import { typography } from '@/lib/theme/typography';

export function EmptyRangeState({ onShowAll }: { onShowAll: () => void }): ReactElement {
  const { t } = useTranslation('performance');
  return (
    <View style={styles.container}>
      <EmptyState
        title={t('range.emptyTitle')}
        message={t('range.emptyMessage', { minimum: MIN_CLOSED_TRADE_COUNT })}
      >
        <Button label={t('range.showAll')} variant="secondary" onPress={onShowAll} />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  // The height of the chart with its dates, so that the range pills stay under the finger.
  container: {
    minHeight: sizes.chartLarge + spacing.xs + typography.footnote.lineHeight,
    justifyContent: 'center',
  },
});
