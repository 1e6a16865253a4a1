import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { borderWidths, radii, spacing } from '@/lib/theme/metrics';
import { useTheme } from '@/lib/theme/ThemeProvider';

import { DividedList } from './Divider';

interface CardProps {
  /** `rows` has no padding and a divider between its children. */
  variant?: 'outlined' | 'filled' | 'rows';
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ variant = 'outlined', style, children }: CardProps): ReactElement {
  const { colors } = useTheme();
  const cardColors =
    variant === 'filled'
      ? { backgroundColor: colors.surfaceSecondary, borderColor: colors.surfaceSecondary }
      : { backgroundColor: colors.surface, borderColor: colors.divider };
  return (
    <View style={[styles.card, variant !== 'rows' && styles.padded, cardColors, style]}>
      {variant === 'rows' ? <DividedList>{children}</DividedList> : children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.card,
    borderCurve: 'continuous',
    borderWidth: borderWidths.thin,
    overflow: 'hidden',
  },
  padded: { padding: spacing.lg },
});
