import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { borderWidths, radii, sizes, spacing } from '@/lib/theme/metrics';
import { useTheme } from '@/lib/theme/ThemeProvider';
import { maxFontScales } from '@/lib/theme/typography';

import { Icon, type IconName } from './Icon';
import type { ChoiceProps } from './option';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** When defined, the chip is a radio button. */
  isSelected?: boolean;
  /** A grey pill with no outline. */
  isFilled?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  isFilled = false,
  icon,
  trailingIcon,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const textColor = isSelected ? 'gain' : 'textSupporting';
  const leadingIcon = isSelected ? 'check' : icon;
  const pillColors = isFilled
    ? { backgroundColor: colors.surfaceSecondary, borderColor: colors.surfaceSecondary }
    : { borderColor: isSelected ? colors.gain : colors.controlOutline };
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      feedback="pill"
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.pill, pillColors, isSelected && styles.selected]}>
        {leadingIcon && <Icon name={leadingIcon} size="sm" color={textColor} />}
        <Text
          variant="captionStrong"
          maxFontSizeMultiplier={maxFontScales.compact}
          color={textColor}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size="sm" color={textColor} />}
      </View>
    </Pressable>
  );
}

export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  target: { alignSelf: 'flex-start', justifyContent: 'center', maxWidth: '100%' },
  pill: {
    minHeight: sizes.pill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + spacing.xxs,
    paddingHorizontal: spacing.row,
    borderRadius: radii.full,
    borderWidth: borderWidths.thin,
  },
  selected: { borderWidth: borderWidths.thick },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
