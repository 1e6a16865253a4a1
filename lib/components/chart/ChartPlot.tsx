import { memo, useMemo, type ReactElement } from 'react';
import { Circle, G, Line, Path } from 'react-native-svg';

import type { ColorName } from '@/lib/theme/colors';
import { useTheme } from '@/lib/theme/ThemeProvider';

import { AreaFill } from './AreaFill';
import { ChartBand } from './ChartBand';
import { buildLinePath, downsamplePoints, type ChartPoint, type ChartScale } from './chartGeometry';

const LINE_WIDTH = 2;
const MARKER_RADIUS = 4;
/** Each bucket draws up to 4 points, so the path has about one point per pixel. */
const PIXELS_PER_BUCKET = 4;
const MAX_MARKER_COUNT = 150;
export const DASH_PATTERN = '3 5';

export interface ChartMarker extends ChartPoint {
  shape: 'dot' | 'ring';
}

export interface ChartSeriesProps {
  points: readonly ChartPoint[];
  color?: ColorName;
  isStepped?: boolean;
  /** Fills between the line and this y value: green above it, orange below. */
  fillTo?: number;
  markers?: readonly ChartMarker[];
  /** The y values of dashed horizontal lines. */
  referenceValues?: readonly number[];
  band?: { fromX: number; toX: number } | null;
}

interface ChartPlotProps extends ChartSeriesProps {
  scale: ChartScale;
  width: number;
  height: number;
}

/** Memoized, so that scrubbing redraws only the cursor. */
export const ChartPlot = memo(function ChartPlot({
  points,
  color = 'chartGain',
  isStepped = false,
  fillTo,
  markers = [],
  referenceValues = [],
  band,
  scale,
  width,
  height,
}: ChartPlotProps): ReactElement | null {
  const { colors } = useTheme();
  const linePath = useMemo(
    () => buildLinePath(downsamplePoints(points, width / PIXELS_PER_BUCKET), scale, isStepped),
    [isStepped, points, scale, width],
  );
  const firstPoint = points[0];
  const lastPoint = points[points.length - 1];
  if (!firstPoint || !lastPoint) return null;

  const { scaleX, scaleY } = scale;
  const stroke = colors[color];
  const markerStride = Math.ceil(markers.length / MAX_MARKER_COUNT);
  const visibleMarkers: readonly ChartMarker[] =
    markers.length > 0
      ? markers.filter((_, index) => index % markerStride === 0)
      : [{ ...lastPoint, shape: 'dot' }];

  return (
    <G>
      {band && <ChartBand left={scaleX(band.fromX)} right={scaleX(band.toX)} height={height} />}
      {fillTo !== undefined && (
        <AreaFill
          path={`${linePath}V${scaleY(fillTo)}H${scaleX(firstPoint.x)}Z`}
          baselineY={scaleY(fillTo)}
          height={height}
        />
      )}
      {referenceValues.map((value, index) => (
        <Line
          key={index}
          x1={0}
          x2={width}
          y1={scaleY(value)}
          y2={scaleY(value)}
          stroke={colors.controlOutline}
          strokeDasharray={DASH_PATTERN}
        />
      ))}
      <Path
        d={linePath}
        fill="none"
        stroke={stroke}
        strokeWidth={LINE_WIDTH}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      {visibleMarkers.map(({ x, y, shape }, index) => (
        <Circle
          key={index}
          cx={scaleX(x)}
          cy={scaleY(y)}
          r={MARKER_RADIUS}
          fill={shape === 'dot' ? stroke : colors.background}
          stroke={stroke}
          strokeWidth={shape === 'dot' ? 0 : LINE_WIDTH}
        />
      ))}
    </G>
  );
});
