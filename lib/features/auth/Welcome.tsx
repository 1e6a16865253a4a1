import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Text } from '@/lib/components/Text';
import { radii, spacing } from '@/lib/theme/metrics';
import { useTheme } from '@/lib/theme/ThemeProvider';

/** Gives its space to the form while the keyboard is open. */
export function Welcome(): ReactElement | null {
  const { t } = useTranslation('auth');
  const { colors } = useTheme();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  if (isKeyboardVisible) return null;

  const words = t('welcome.headline').split(' ');
  return (
    <View style={styles.welcome}>
      {/* Nested text cannot have rounded corners, so the words wrap as separate views. */}
      <View
        accessible
        role="heading"
        aria-label={`${t('welcome.headline')} ${t('welcome.highlight')}`}
        style={styles.headline}
      >
        {words.map((word) => (
          <Text key={word} variant="headline">
            {word}
          </Text>
        ))}
        <View style={[styles.highlight, { backgroundColor: colors.accentFill }]}>
          <Text variant="headline" color="textOnFill">
            {t('welcome.highlight')}
          </Text>
        </View>
      </View>
      <Text variant="bodyLarge" color="textSubtle">
        {t('welcome.lead')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  welcome: { gap: spacing.md, paddingTop: spacing.xxl, paddingBottom: spacing.xl },
  headline: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  highlight: {
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.xs,
    borderRadius: radii.md,
    borderCurve: 'continuous',
  },
});
