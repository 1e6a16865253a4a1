import type { NativeStackNavigationOptions } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/lib/theme/ThemeProvider';

export function useStackOptions(): NativeStackNavigationOptions {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return {
    headerShown: false,
    animation: isMotionReduced ? 'none' : 'default',
    contentStyle: { backgroundColor: colors.background },
  };
}
