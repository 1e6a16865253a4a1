import { useId, type ReactElement } from 'react';
import { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import { useTheme } from '@/lib/theme/ThemeProvider';

const FILL_OPACITY = 0.14;

interface AreaFillProps {
  path: string;
  baselineY: number;
  height: number;
}

/** Fills `path` with the gain colour above `baselineY` and the loss colour below it. */
export function AreaFill({ path, baselineY, height }: AreaFillProps): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const offset = Math.min(Math.max(baselineY / height, 0), 1);
  return (
    <G>
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={0}
          x2={0}
          y1={0}
          y2={height}
        >
          <Stop offset={offset} stopColor={colors.chartGain} />
          <Stop offset={offset} stopColor={colors.chartLoss} />
        </LinearGradient>
      </Defs>
      <Path d={path} fill={`url(#${gradientId})`} opacity={FILL_OPACITY} />
    </G>
  );
}
