import { Children, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { borderWidths } from '@/lib/theme/metrics';
import { useTheme } from '@/lib/theme/ThemeProvider';

interface DividerProps {
  isStrong?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Divider({ isStrong = false, style }: DividerProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = isStrong ? colors.textPrimary : colors.divider;
  return <View style={[{ height: borderWidths.thin, backgroundColor }, style]} />;
}

export function DividedList({ children }: { children: ReactNode }): ReactElement {
  return (
    <View>
      {Children.toArray(children).flatMap((child, index) =>
        index === 0 ? [child] : [<Divider key={`divider-${index}`} />, child],
      )}
    </View>
  );
}
