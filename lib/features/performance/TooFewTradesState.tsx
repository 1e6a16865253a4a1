import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/lib/components/Button';
import { EmptyState } from '@/lib/components/EmptyState';
import { Meter } from '@/lib/components/Meter';
import { Text } from '@/lib/components/Text';
import { MIN_CLOSED_TRADE_COUNT } from '@/lib/domain/performance/performance';
import { getNewTradeHref, IMPORT_PATH } from '@/lib/features/shell/routes';
import { sizes, spacing } from '@/lib/theme/metrics';

import { PlaceholderCurve } from './PlaceholderCurve';

export function TooFewTradesState({ tradeCount }: { tradeCount: number }): ReactElement {
  const { t } = useTranslation(['performance', 'common']);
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
        <Button label={t('common:actions.import')} onPress={() => router.push(IMPORT_PATH)} />
        <Button
          label={t('common:actions.addTrade')}
          variant="secondary"
          onPress={() => router.push(getNewTradeHref())}
        />
      </EmptyState>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { alignSelf: 'center', width: '50%', gap: spacing.sm, marginBottom: spacing.md },
});
