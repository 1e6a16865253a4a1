import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import type { ColorName } from '@/lib/theme/colors';
import { radii, spacing } from '@/lib/theme/metrics';
import { useTheme } from '@/lib/theme/ThemeProvider';

export const BAR_COUNT = 20;
/** The share of the limit from which the meter warns. */
export const WARNING_FRACTION = 0.8;

const BAR_HEIGHTS = { regular: 56, compact: 24 };
const FILL_TIMING = { duration: 700, easing: Easing.out(Easing.cubic) };

interface BarProps {
  index: number;
  height: number;
  color: ColorName;
  filledBarCount: SharedValue<number>;
}

function Bar({ index, height, color, filledBarCount }: BarProps): ReactElement {
  const { colors } = useTheme();
  const trackColor = index / BAR_COUNT >= WARNING_FRACTION ? colors.dueTint : colors.divider;
  const fillStyle = useAnimatedStyle(() => {
    const filledFraction = Math.min(Math.max(filledBarCount.get() - index, 0), 1);
    return { transform: [{ translateY: (1 - filledFraction) * height }] };
  });
  return (
    <View style={[styles.bar, { height, backgroundColor: trackColor }]}>
      <Animated.View style={[{ height, backgroundColor: colors[color] }, fillStyle]} />
    </View>
  );
}

interface ExemptionBarsProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  color: ColorName;
  isCompact: boolean;
}

/** A row of bars that fill one after another. */
export function ExemptionBars({
  fraction,
  label,
  color,
  isCompact,
}: ExemptionBarsProps): ReactElement {
  const filledBarCount = useSharedValue(0);
  useEffect(() => {
    filledBarCount.set(withTiming(fraction * BAR_COUNT, FILL_TIMING));
  }, [filledBarCount, fraction]);

  const height = isCompact ? BAR_HEIGHTS.compact : BAR_HEIGHTS.regular;
  return (
    <View accessible role="img" aria-label={label} style={styles.row}>
      {Array.from({ length: BAR_COUNT }, (_, index) => (
        <Bar
          key={index}
          index={index}
          height={height}
          color={color}
          filledBarCount={filledBarCount}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  bar: { flex: 1, borderRadius: radii.xs, overflow: 'hidden' },
});
