import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONE_COLORS } from '@/lib/theme/colors';
import { radii, sizes, spacing } from '@/lib/theme/metrics';
import { useTheme } from '@/lib/theme/ThemeProvider';
import { maxFontScales } from '@/lib/theme/typography';

import { Icon } from './Icon';
import type { ChoiceProps } from './option';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface RangePillsProps<Value> extends ChoiceProps<Value> {
  tone?: 'gain' | 'loss';
}

/** An option with an `icon` shows only the icon. */
export function RangePills<Value>({
  label,
  options,
  value,
  onChange,
  tone = 'gain',
}: RangePillsProps<Value>): ReactElement {
  const { colors } = useTheme();
  const { fill, text } = TONE_COLORS[tone];
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'textOnFill' : text;
        return (
          <Pressable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.label}
            feedback="pill"
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.pill, isSelected && { backgroundColor: colors[fill] }]}>
              {option.icon ? (
                <Icon name={option.icon} size="sm" color={color} />
              ) : (
                <Text
                  variant="captionStrong"
                  maxFontSizeMultiplier={maxFontScales.compact}
                  color={color}
                >
                  {option.label}
                </Text>
              )}
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  target: { flexGrow: 1, justifyContent: 'center' },
  pill: {
    minHeight: sizes.pill,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
  },
});
