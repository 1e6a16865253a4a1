import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/lib/components/Button';
import { EmptyState } from '@/lib/components/EmptyState';
import { useServices } from '@/lib/services/ServicesContext';
import { spacing } from '@/lib/theme/metrics';
import { useTheme } from '@/lib/theme/ThemeProvider';

/** The error boundary's fallback. It uses no provider that the failed tree could have held. */
export function RecoveryScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation(['shell', 'common']);
  const { colors } = useTheme();
  const { errorReporter } = useServices();

  useEffect(() => {
    SplashScreen.hide();
    errorReporter.reportError({ area: 'render', code: error.name });
  }, [error, errorReporter]);

  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <EmptyState icon="alert-triangle" title={t('recovery.title')} message={t('recovery.message')}>
        <Button label={t('common:actions.retry')} onPress={() => void retry()} />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', padding: spacing.gutter },
});
