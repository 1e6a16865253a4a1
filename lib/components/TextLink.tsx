import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/lib/theme/colors';
import { spacing } from '@/lib/theme/metrics';
import { maxFontScales } from '@/lib/theme/typography';

import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface TextLinkProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
  trailingIcon?: IconName;
  isCentered?: boolean;
  isDisabled?: boolean;
  maxFontScale?: number;
}

export function TextLink({
  label,
  onPress,
  color = 'gain',
  trailingIcon,
  isCentered = false,
  isDisabled = false,
  maxFontScale = maxFontScales.regular,
}: TextLinkProps): ReactElement {
  const textColor = isDisabled ? 'textSubtle' : color;
  return (
    <Pressable
      aria-label={label}
      disabled={isDisabled}
      feedback="button"
      onPress={() => onPress()}
      style={[styles.link, { alignSelf: isCentered ? 'center' : 'flex-start' }]}
    >
      <Text
        variant="labelStrong"
        color={textColor}
        maxFontSizeMultiplier={maxFontScale}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size="sm" color={textColor} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    maxWidth: '100%',
  },
  label: { flexShrink: 1 },
});
