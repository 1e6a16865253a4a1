import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/lib/theme/colors';
import { sizes, spacing } from '@/lib/theme/metrics';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconColor?: ColorName;
  leading?: ReactNode;
  value?: string;
  /** Replaces the chevron of a pressable row; `null` removes it. */
  trailing?: ReactNode;
  /** Moves `trailing` under the title at a large font scale. */
  isTrailingWide?: boolean;
  onPress?: () => void;
  role?: 'button' | 'radio' | 'checkbox' | 'switch';
  isChecked?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** No side padding, for a row outside a card. */
  isFlush?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  iconColor,
  leading,
  value,
  trailing,
  isTrailingWide = false,
  onPress,
  role,
  isChecked,
  isDestructive = false,
  isDisabled = false,
  isFlush = false,
}: ListRowProps): ReactElement {
  const enabledColor = isDestructive ? 'loss' : 'textPrimary';
  const color = isDisabled ? 'textSubtle' : enabledColor;
  const hasChevron = onPress !== undefined && trailing === undefined && !isDisabled;
  const rowStyle = [styles.row, !isFlush && styles.padded];
  const isLargeText = useIsLargeText();
  const detail = isLargeText ? [subtitle, value].filter(Boolean).join('\n') : subtitle;
  const isTrailingStacked = isLargeText && isTrailingWide;
  const content = (
    <>
      {leading}
      {icon && <IconTile icon={icon} color={iconColor ?? color} />}
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={color}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" color="textSubtle">
            {detail}
          </Text>
        ) : null}
        {isTrailingStacked && trailing}
      </View>
      {value && !isLargeText ? (
        <Text variant="caption" color="textSubtle" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing && !isTrailingStacked ? <View>{trailing}</View> : null}
      {hasChevron && <Icon name="chevron-right" color="textSubtle" />}
    </>
  );

  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Pressable
      role={role}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={rowStyle}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  padded: { paddingHorizontal: spacing.row },
  texts: { flex: 1 },
  value: { maxWidth: '40%' },
});
