import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  TextInput,
  useWindowDimensions,
  View,
  type TextInputProps,
} from 'react-native';

import { IconButton } from '@/lib/components/IconButton';
import { Text } from '@/lib/components/Text';
import { spacing } from '@/lib/theme/metrics';
import { useTheme } from '@/lib/theme/ThemeProvider';
import { maxFontScales, typography } from '@/lib/theme/typography';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { FieldLabel } from './FieldLabel';
import { useAutoFocus } from './useAutoFocus';

export interface TextFieldProps
  extends
    FieldProps,
    Omit<TextInputProps, 'style' | 'onChange' | 'onChangeText' | 'onBlur' | 'onFocus' | 'value'> {
  value: string;
  onChange: (text: string) => void;
  onBlur?: () => void;
  onFocus?: () => void;
  isPassword?: boolean;
  variant?: 'input' | 'monoStrong' | 'title';
  prefix?: string;
  suffix?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  isDisabled = false,
  style,
  onChange,
  onBlur,
  onFocus,
  isPassword = false,
  variant = 'input',
  prefix,
  suffix,
  autoFocus = false,
  ref,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const autoFocusProps = useAutoFocus(autoFocus, ref);
  const { fontFamily, fontSize } = typography[variant];
  // The input spans the whole box, under the label, so that a tap anywhere focuses it.
  const labelHeight = typography.overline.lineHeight * Math.min(fontScale, maxFontScales.compact);
  const prefixGap = variant === 'title' ? spacing.sm : spacing.xs;
  const valuePadding = { paddingTop: LABEL_TOP + labelHeight, paddingBottom: spacing.sm };

  return (
    <FieldFrame
      error={error}
      hint={hint}
      isDisabled={isDisabled}
      isFocused={isFocused}
      style={style}
    >
      <View aria-hidden style={styles.label}>
        <FieldLabel label={label} />
      </View>
      {prefix ? (
        <Text variant={variant} color="textSubtle" style={[styles.prefix, valuePadding]}>
          {prefix}
        </Text>
      ) : null}
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        editable={!isDisabled}
        secureTextEntry={isPassword && !isRevealed}
        autoCapitalize={isPassword ? 'none' : undefined}
        autoCorrect={false}
        keyboardAppearance={scheme}
        placeholderTextColor={colors.textSubtle}
        cursorColor={colors.gain}
        maxFontSizeMultiplier={variant === 'title' ? maxFontScales.compact : maxFontScales.regular}
        onChangeText={onChange}
        onFocus={() => {
          setIsFocused(true);
          onFocus?.();
        }}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[
          styles.input,
          valuePadding,
          {
            fontFamily,
            fontSize,
            color: colors.textPrimary,
            paddingLeft: prefix ? prefixGap : spacing.lg,
          },
        ]}
        {...autoFocusProps}
        {...inputProps}
      />
      {suffix ? (
        <Text variant={variant} color="textSubtle" style={[styles.suffix, valuePadding]}>
          {suffix}
        </Text>
      ) : null}
      {isPassword && (
        <View style={styles.reveal}>
          <IconButton
            icon={isRevealed ? 'eye-off' : 'eye'}
            color="textSubtle"
            label={t(isRevealed ? 'fields.hidePassword' : 'fields.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        </View>
      )}
    </FieldFrame>
  );
}

const LABEL_TOP = spacing.sm + spacing.xxs;

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    top: LABEL_TOP,
    left: spacing.lg,
    right: spacing.sm,
    pointerEvents: 'none',
  },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingRight: spacing.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  prefix: { paddingLeft: spacing.lg },
  suffix: { paddingRight: spacing.lg },
  reveal: { marginRight: spacing.xs },
});
