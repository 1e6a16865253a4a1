import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '@/lib/theme/metrics';
import { useTheme } from '@/lib/theme/ThemeProvider';
import { maxFontScales } from '@/lib/theme/typography';

import { Text } from './Text';

export function NumberedSteps({ steps }: { steps: readonly string[] }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.list}>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <View style={[styles.number, { backgroundColor: colors.surfaceSecondary }]}>
            <Text variant="footnoteStrong" maxFontSizeMultiplier={maxFontScales.compact} isTabular>
              {index + 1}
            </Text>
          </View>
          <Text color="textSupporting" style={styles.text}>
            {step}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  number: {
    minWidth: sizes.badge,
    minHeight: sizes.badge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  text: { flex: 1 },
});
