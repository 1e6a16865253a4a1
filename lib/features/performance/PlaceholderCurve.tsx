import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { DASH_PATTERN } from '@/lib/components/chart/ChartPlot';
import { FullBleed } from '@/lib/components/Screen';
import { borderWidths } from '@/lib/theme/metrics';
import { useTheme } from '@/lib/theme/ThemeProvider';

const VIEW_BOX = '0 0 390 120';
const CURVE_PATH = 'M0 108L48 90L84 100L140 62L178 76L232 44L268 58L330 18L390 8';

export function PlaceholderCurve({ height }: { height: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <FullBleed>
      <View aria-hidden>
        <Svg width="100%" height={height} viewBox={VIEW_BOX} preserveAspectRatio="none">
          <Path
            d={CURVE_PATH}
            fill="none"
            stroke={colors.controlOutline}
            strokeWidth={borderWidths.thick}
            strokeDasharray={DASH_PATTERN}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    </FullBleed>
  );
}
