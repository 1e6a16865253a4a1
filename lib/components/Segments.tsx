import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/lib/theme/metrics';
import { useTheme } from '@/lib/theme/ThemeProvider';
import { maxFontScales } from '@/lib/theme/typography';

import { Icon } from './Icon';
import type { ChoiceProps } from './option';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface SegmentsProps<Value> extends ChoiceProps<Value> {
  /** Round and as wide as its labels, instead of full width. */
  isCompact?: boolean;
}

/** An option with an `icon` shows only the icon. */
export function Segments<Value>({
  label,
  options,
  value,
  onChange,
  isCompact = false,
}: SegmentsProps<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, isCompact && styles.compactGroup]}
    >
      <View
        style={[
          styles.track,
          isCompact && styles.compactTrack,
          { backgroundColor: colors.surfaceSecondary },
        ]}
      />
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'textPrimary' : 'textSubtle';
        const selectedStyle = {
          backgroundColor: colors.segmentSelected,
          boxShadow: `0 1px 3px ${colors.shadow}`,
        };
        return (
          <Pressable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.label}
            feedback="button"
            onPress={() => onChange(option.value)}
            style={isCompact ? styles.compactTarget : styles.target}
          >
            <View
              style={[
                styles.segment,
                isCompact && styles.compactSegment,
                isSelected && selectedStyle,
              ]}
            >
              {option.icon ? (
                <Icon name={option.icon} size="sm" color={color} />
              ) : (
                <Text
                  variant={isCompact ? 'footnoteStrong' : 'captionStrong'}
                  color={color}
                  align="center"
                  maxFontSizeMultiplier={maxFontScales.compact}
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
  group: { flexDirection: 'row', paddingHorizontal: spacing.xs },
  compactGroup: { alignSelf: 'flex-start' },
  track: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    right: 0,
    borderRadius: radii.md,
    borderCurve: 'continuous',
  },
  compactTrack: { top: spacing.xs, bottom: spacing.xs, borderRadius: radii.full },
  target: { flex: 1, paddingVertical: spacing.xs },
  compactTarget: { paddingVertical: spacing.sm },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.sm,
  },
  compactSegment: { paddingHorizontal: spacing.md, borderRadius: radii.full },
});
