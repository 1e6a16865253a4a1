import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { IconTile } from '@/lib/components/IconTile';
import { radii } from '@/lib/theme/metrics';
import { useTheme } from '@/lib/theme/ThemeProvider';

const ROTATION_TIMING = { duration: 900, easing: Easing.linear };
const FULL_ROTATION_DEGREES = 360;
const INFINITE_REPEAT_COUNT = -1;

export function SyncTile({ isSpinning }: { isSpinning: boolean }): ReactElement {
  const { colors } = useTheme();
  const degrees = useSharedValue(0);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${degrees.get()}deg` }],
  }));

  useEffect(() => {
    if (!isSpinning) return;
    const rotation = withTiming(FULL_ROTATION_DEGREES, ROTATION_TIMING);
    degrees.set(withRepeat(rotation, INFINITE_REPEAT_COUNT));
    return () => degrees.set(0);
  }, [degrees, isSpinning]);

  return (
    <View style={[styles.tile, { backgroundColor: colors.surfaceSecondary }]}>
      <Animated.View style={rotationStyle}>
        <IconTile icon="refresh-cw" background="transparent" />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ tile: { borderRadius: radii.md, borderCurve: 'continuous' } });
