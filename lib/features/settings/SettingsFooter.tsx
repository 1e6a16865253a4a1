import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Logo } from '@/lib/components/Logo';
import { Text } from '@/lib/components/Text';
import { spacing } from '@/lib/theme/metrics';

export function SettingsFooter(): ReactElement {
  const { t } = useTranslation('settings');
  const version = Constants.expoConfig?.version;
  return (
    <View style={styles.footer}>
      <Logo />
      {version ? (
        <Text variant="footnoteStrong" color="textSubtle">
          {t('footer.version', { version })}
        </Text>
      ) : null}
      <Text variant="footnote" color="textSubtle" align="center">
        {t('footer.disclaimer')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: spacing.xs, marginTop: spacing.section },
});
