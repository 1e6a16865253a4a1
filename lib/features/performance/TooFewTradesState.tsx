import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/lib/components/EmptyState';
import { Meter } from '@/lib/components/Meter';
import { Text } from '@/lib/components/Text';
import { MIN_CLOSED_TRADE_COUNT } from '@/lib/domain/performance/performance';
import { FirstTradeButtons } from '@/lib/features/shell/NoTradesState';
import { sizes, spacing } from '@/lib/theme/metrics';

import { PlaceholderCurve } from './PlaceholderCurve';

export function TooFewTradesState({ tradeCount }: { tradeCount: number }): ReactElement {
  const { t } = useTranslation('performance');
  const minimum = MIN_CLOSED_TRADE_COUNT;
  return (
    <>
      <PlaceholderCurve height={sizes.chartSmall} />
      <EmptyState title={t('empty.title')} message={t('empty.message', { minimum })}>
        <View style={styles.progress}>
          <Meter fraction={tradeCount / minimum} label={t('empty.progressLabel')} />
          <Text variant="captionStrong" color="textSubtle" align="center">
            {t('empty.progress', { tradeCount, minimum })}
          </Text>
        </View>
        <FirstTradeButtons />
      </EmptyState>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { alignSelf: 'center', width: '50%', gap: spacing.sm, marginBottom: spacing.md },
});
