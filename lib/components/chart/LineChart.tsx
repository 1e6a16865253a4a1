import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, G, Line } from 'react-native-svg';

import { Text } from '@/lib/components/Text';
import { sizes, spacing } from '@/lib/theme/metrics';
import { useTheme } from '@/lib/theme/ThemeProvider';
import { maxFontScales } from '@/lib/theme/typography';

import { createChartScale, findNearestIndex } from './chartGeometry';
import { ChartPlot, DASH_PATTERN, type ChartSeriesProps } from './ChartPlot';
import { useScrubGesture } from './useScrubGesture';

const CURSOR_RADIUS = 6;
const CURSOR_RING_WIDTH = 2;

interface LineChartProps extends ChartSeriesProps {
  /** The text alternative: what the line shows, with its first and last values. */
  accessibilityLabel: string;
  height?: number;
  startLabel?: string;
  endLabel?: string;
  /** Rendered between `startLabel` and `endLabel`. */
  legend?: ReactNode;
  /** Receives the index in `points` nearest to the touch, and null on release. */
  onScrub?: (index: number | null) => void;
}

/** Extends over the side gutters of its screen. */
export function LineChart({
  accessibilityLabel,
  height = sizes.chartLarge,
  startLabel,
  endLabel,
  legend,
  onScrub,
  ...series
}: LineChartProps): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const { points, markers, referenceValues, color = 'chartGain' } = series;
  const scale = useMemo(() => {
    const includedValues = (markers ?? []).map(({ y }) => y).concat(referenceValues ?? []);
    // A line starts at the screen's edge, but a marker there would be clipped.
    const leftInset = markers ? spacing.gutter : 0;
    return createChartScale(points, includedValues, {
      left: leftInset,
      right: width - spacing.gutter,
      height,
    });
  }, [height, markers, points, referenceValues, width]);
  const { gesture, activeIndex } = useScrubGesture(
    (pixelX) => findNearestIndex(points, scale, pixelX),
    onScrub,
  );
  const activePoint = activeIndex === null ? undefined : points[activeIndex];

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width + 2 * spacing.gutter)}
    >
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} style={[styles.plot, { height }]}>
          {width > 0 && (
            <Svg width={width} height={height}>
              <ChartPlot {...series} scale={scale} width={width} height={height} />
              {activePoint && (
                <G>
                  <Line
                    x1={scale.scaleX(activePoint.x)}
                    x2={scale.scaleX(activePoint.x)}
                    y1={0}
                    y2={height}
                    stroke={colors.textSubtle}
                    strokeDasharray={DASH_PATTERN}
                  />
                  <Circle
                    cx={scale.scaleX(activePoint.x)}
                    cy={scale.scaleY(activePoint.y)}
                    r={CURSOR_RADIUS}
                    fill={colors[color]}
                    stroke={colors.background}
                    strokeWidth={CURSOR_RING_WIDTH}
                  />
                </G>
              )}
            </Svg>
          )}
        </View>
      </GestureDetector>
      <View style={styles.labels}>
        <Text
          variant="footnote"
          maxFontSizeMultiplier={maxFontScales.compact}
          color="textSubtle"
          isTabular
        >
          {startLabel}
        </Text>
        {legend}
        <Text
          variant="footnote"
          maxFontSizeMultiplier={maxFontScales.compact}
          color="textSubtle"
          isTabular
        >
          {endLabel}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { marginHorizontal: -spacing.gutter },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    justifyContent: 'space-between',
    marginTop: spacing.xs,
  },
});
