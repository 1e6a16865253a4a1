import { useEffect, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import type { ColorName } from '@/lib/theme/colors';
import { borderWidths, durations, radii, sizes, spacing } from '@/lib/theme/metrics';
import { useTheme } from '@/lib/theme/ThemeProvider';

import { Text } from './Text';

const BORDER_COLORS = {
  neutral: 'controlOutline',
  gain: 'chartGain',
  loss: 'chartLoss',
} as const satisfies Record<string, ColorName>;

export interface ToastContent {
  message: string;
  tone: keyof typeof BORDER_COLORS;
}

export function Toast({ message, tone }: ToastContent): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const progress = useSharedValue(0);
  const enterStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (progress.get() - 1) * spacing.xxl }],
  }));
  useEffect(() => progress.set(withTiming(1, { duration: durations.regular })), [progress]);

  const toastColors = {
    backgroundColor: colors.surface,
    borderColor: colors[BORDER_COLORS[tone]],
    boxShadow: `0 6px 20px ${colors.shadow}`,
  };
  const toast = (
    <View style={[styles.container, { top: insets.top + spacing.md }]}>
      <Animated.View role="status" style={[styles.toast, toastColors, enterStyle]}>
        <Text variant="labelStrong" align="center">
          {message}
        </Text>
      </Animated.View>
    </View>
  );

  // On iOS a modal screen covers the root view, so the toast needs the window itself.
  if (Platform.OS !== 'ios') return toast;
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {toast}
    </FullWindowOverlay>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: sizes.toastMaxWidth,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.toast,
    borderCurve: 'continuous',
    borderWidth: borderWidths.thin,
  },
});
