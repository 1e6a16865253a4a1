import { useId, type ReactElement } from 'react';
import { Defs, G, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '@/lib/theme/ThemeProvider';

/** The fraction of the height over which each end fades out. */
const FADE_LENGTH = 0.3;

interface ChartBandProps {
  left: number;
  right: number;
  height: number;
}

export function ChartBand({ left, right, height }: ChartBandProps): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <G>
      <Defs>
        <LinearGradient id={gradientId} x1={0} x2={0} y1={0} y2={1}>
          <Stop offset={0} stopColor={colors.lossTint} stopOpacity={0} />
          <Stop offset={FADE_LENGTH} stopColor={colors.lossTint} />
          <Stop offset={1 - FADE_LENGTH} stopColor={colors.lossTint} />
          <Stop offset={1} stopColor={colors.lossTint} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect x={left} y={0} width={right - left} height={height} fill={`url(#${gradientId})`} />
    </G>
  );
}
