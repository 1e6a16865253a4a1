import type { ReactElement, ReactNode } from 'react';
import { View, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';

import { Pressable } from './Pressable';

interface OptionalPressableProps extends AccessibilityProps {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A button when `onPress` is defined, and otherwise one static accessibility element. */
export function OptionalPressable({ onPress, ...viewProps }: OptionalPressableProps): ReactElement {
  if (!onPress) return <View accessible {...viewProps} />;
  return <Pressable {...viewProps} onPress={() => onPress()} />;
}
