import type { ReactElement, ReactNode } from 'react';
import {
  Pressable as NativePressable,
  StyleSheet,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { sizes } from '@/lib/theme/metrics';
import { useTheme } from '@/lib/theme/ThemeProvider';

import { playHaptic, type Haptic } from './haptics';

const AnimatedPressable = Animated.createAnimatedComponent(NativePressable);

const SCALE_REDUCTIONS = { row: 0.01, button: 0.04, pill: 0.08 };
const OPACITY_REDUCTION = 0.3;
const PRESS_SPRING = { stiffness: 600, damping: 30, mass: 0.7 };

export interface PressableProps extends Omit<
  NativePressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  feedback?: keyof typeof SCALE_REDUCTIONS;
  haptic?: Haptic;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Pressable({
  feedback = 'row',
  haptic = 'selection',
  role = 'button',
  onPress,
  style,
  ...pressableProps
}: PressableProps): ReactElement {
  const { colors } = useTheme();
  const pressProgress = useSharedValue(0);
  const scaleReduction = useReducedMotion() ? 0 : SCALE_REDUCTIONS[feedback];
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - OPACITY_REDUCTION * pressProgress.get(),
    transform: [{ scale: 1 - scaleReduction * pressProgress.get() }],
  }));

  return (
    <AnimatedPressable
      role={role}
      android_ripple={feedback === 'row' ? { color: colors.ripple } : undefined}
      onPressIn={() => pressProgress.set(withSpring(1, PRESS_SPRING))}
      onPressOut={() => pressProgress.set(withSpring(0, PRESS_SPRING))}
      onPress={(event) => {
        playHaptic(haptic);
        onPress?.(event);
      }}
      style={[styles.target, style, pressStyle]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
});
