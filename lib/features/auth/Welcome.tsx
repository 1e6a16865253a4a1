import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Text } from '@/lib/components/Text';
import { radii, spacing } from '@/lib/theme/metrics';
import { useTheme } from '@/lib/theme/ThemeProvider';

/** Below this window height, the full headline and lead would push the form off the screen. */
const MIN_FULL_HEIGHT = 680;

/** Renders nothing while the keyboard is open, so that the form fits. */
export function Welcome(): ReactElement | null {
  const { t } = useTranslation('auth');
  const { colors } = useTheme();
  const { height, fontScale } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  if (isKeyboardVisible) return null;

  const isCompact = height / fontScale < MIN_FULL_HEIGHT;
  const variant = isCompact ? 'title' : 'headline';
  const words = t('welcome.headline').split(' ');
  return (
    <View style={isCompact ? styles.compact : styles.welcome}>
      {/* Nested text cannot have rounded corners, so the words wrap as separate views. */}
      <View
        accessible
        role="heading"
        aria-label={`${t('welcome.headline')} ${t('welcome.highlight')}`}
        style={styles.headline}
      >
        {words.map((word) => (
          <Text key={word} variant={variant}>
            {word}
          </Text>
        ))}
        <View style={[styles.highlight, { backgroundColor: colors.accentFill }]}>
          <Text variant={variant} color="textOnFill">
            {t('welcome.highlight')}
          </Text>
        </View>
      </View>
      {!isCompact && (
        <Text variant="bodyLarge" color="textSubtle">
          {t('welcome.lead')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  welcome: { gap: spacing.md, paddingTop: spacing.section, paddingBottom: spacing.xl },
  compact: { paddingVertical: spacing.sm },
  headline: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.xs },
  highlight: {
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.xs,
    borderRadius: radii.md,
    borderCurve: 'continuous',
  },
});
