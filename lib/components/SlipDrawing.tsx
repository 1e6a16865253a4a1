import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '@/lib/theme/ThemeProvider';

const WIDTH = 168;
const HEIGHT = 132;

/** The line drawing of the empty states: a blank slip and a plus sign. */
export function SlipDrawing(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg
        width={WIDTH}
        height={HEIGHT}
        fill="none"
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Circle cx={84} cy={66} r={64} fill={colors.surfaceSecondary} />
        <Path
          d="M56 20h56a6 6 0 0 1 6 6v84l-8.5-7-8.5 7-8.5-7-8.5 7-8.5-7-8.5 7-8.5-7-8.5 7V26a6 6 0 0 1 6-6Z"
          fill={colors.background}
          stroke={colors.textPrimary}
        />
        <Path d="M63 37h26M63 47h42" stroke={colors.controlOutline} />
        <Path d="m63 84 12-12 9 7 19-18" stroke={colors.chartGain} />
        <Circle cx={122} cy={94} r={16} fill={colors.accentFill} />
        <Path d="M122 87v14m-7-7h14" stroke={colors.textOnFill} />
      </Svg>
    </View>
  );
}
