import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from '@/lib/components/Text';
import { borderWidths, radii, sizes, spacing } from '@/lib/theme/metrics';
import { useTheme } from '@/lib/theme/ThemeProvider';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface FieldFrameProps extends Omit<FieldProps, 'label'> {
  isFocused: boolean;
  children: ReactNode;
}

/** The box of a field, with its error or hint beneath. */
export function FieldFrame({
  error,
  hint,
  isDisabled,
  isFocused,
  style,
  children,
}: FieldFrameProps): ReactElement {
  const { colors } = useTheme();
  const validColor = isFocused ? colors.textPrimary : colors.controlOutline;
  const border = {
    borderColor: error ? colors.loss : validColor,
    borderWidth: isFocused || error ? borderWidths.thick : borderWidths.thin,
  };
  return (
    <View style={style}>
      <View style={[styles.box, isDisabled && { backgroundColor: colors.surfaceSecondary }]}>
        {children}
        <View style={[StyleSheet.absoluteFill, styles.border, border]} />
      </View>
      {error ? (
        <Text role="alert" variant="caption" color="loss" style={styles.message}>
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textSubtle" style={styles.message}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.card,
    borderCurve: 'continuous',
  },
  // An overlay, so that a thicker border does not move the content.
  border: { borderRadius: radii.card, borderCurve: 'continuous', pointerEvents: 'none' },
  message: { marginTop: spacing.xs, marginHorizontal: spacing.xs },
});
