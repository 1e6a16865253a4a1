import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/lib/theme/colors';
import { borderWidths, radii, sizes, spacing } from '@/lib/theme/metrics';
import { useTheme } from '@/lib/theme/ThemeProvider';

import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

type ButtonColors = Record<'fill' | 'border' | 'text', ColorName>;

const VARIANT_COLORS = {
  primary: { fill: 'accentFill', border: 'accentFill', text: 'textOnFill' },
  secondary: { fill: 'surfaceSecondary', border: 'divider', text: 'textPrimary' },
  ghost: { fill: 'transparent', border: 'transparent', text: 'textPrimary' },
  destructive: { fill: 'transparent', border: 'loss', text: 'loss' },
} satisfies Record<string, ButtonColors>;
const DISABLED_COLORS: ButtonColors = {
  fill: 'surfaceSecondary',
  border: 'surfaceSecondary',
  text: 'textSubtle',
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, border, text } = isDisabled ? DISABLED_COLORS : VARIANT_COLORS[variant];
  return (
    <Pressable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      feedback="button"
      haptic={variant === 'primary' ? 'impact' : 'selection'}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        variant === 'ghost' && styles.ghost,
        { backgroundColor: colors[fill], borderColor: colors[border] },
        style,
      ]}
    >
      <View style={[styles.content, isLoading && styles.invisible]}>
        {icon && <Icon name={icon} size="sm" color={text} />}
        <Text
          variant={isCompact ? 'bodyStrong' : 'button'}
          color={text}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </View>
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[text]} style={StyleSheet.absoluteFill} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    borderCurve: 'continuous',
    borderWidth: borderWidths.thick,
  },
  compact: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.full,
  },
  ghost: { minHeight: sizes.touchTarget },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
  invisible: { opacity: 0 },
});
