import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { durations, radii, spacing } from '@/lib/theme/metrics';
import { useTheme } from '@/lib/theme/ThemeProvider';
import { typography } from '@/lib/theme/typography';

import { DividedList } from './Divider';
import { Text } from './Text';

const PULSE_MIN_OPACITY = 0.5;

interface SkeletonProps {
  /** Shown above the shapes, and announced instead of "Loading". */
  message?: string;
  children: ReactNode;
}

/** Stays invisible for `durations.skeletonDelay`, so that a fast load does not flicker. */
export function Skeleton({ message, children }: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const timer = setTimeout(() => {
      setIsVisible(true);
      opacity.set(
        withRepeat(
          withTiming(PULSE_MIN_OPACITY, { duration: durations.skeletonPulse }),
          Infinity,
          true,
        ),
      );
    }, durations.skeletonDelay);
    return () => clearTimeout(timer);
  }, [opacity]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={message ?? t('states.loading')}
      style={[styles.stack, !isVisible && styles.invisible]}
    >
      {message ? (
        <Text variant="label" color="textSubtle">
          {message}
        </Text>
      ) : null}
      <Animated.View style={[styles.stack, pulseStyle]}>{children}</Animated.View>
    </View>
  );
}

export function SkeletonBlock({
  width = '100%',
  height = spacing.row,
  borderRadius = radii.sm,
}: Pick<ViewStyle, 'width' | 'height' | 'borderRadius'>): ReactElement {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius, backgroundColor: colors.divider }} />;
}

export function SkeletonHero(): ReactElement {
  return (
    <View style={[styles.stack, styles.hero]}>
      <SkeletonBlock width="35%" />
      <SkeletonBlock width="70%" height={typography.hero.fontSize} borderRadius={radii.md} />
      <SkeletonBlock width="50%" />
    </View>
  );
}

export function SkeletonRows({ rowCount }: { rowCount: number }): ReactElement {
  return (
    <DividedList>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={styles.rowTexts}>
            <SkeletonBlock width="35%" height={spacing.lg} />
            <SkeletonBlock width="65%" height={spacing.md} />
          </View>
          <SkeletonBlock width="25%" height={spacing.lg} />
        </View>
      ))}
    </DividedList>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  invisible: { opacity: 0 },
  hero: { marginBottom: spacing.xl },
  row: { flexDirection: 'row', paddingVertical: spacing.lg },
  rowTexts: { flex: 1, gap: spacing.sm },
});
