export interface ChartPoint {
  /** Non-decreasing along the series: an index or a day number. */
  x: number;
  y: number;
}

export interface ChartScale {
  scaleX: (x: number) => number;
  scaleY: (y: number) => number;
}

interface PlotArea {
  left: number;
  right: number;
  height: number;
}

const VERTICAL_PADDING = 0.11;

function createLinearScale(
  [min, max]: [number, number],
  start: number,
  end: number,
): (value: number) => number {
  if (max <= min) return () => (start + end) / 2;
  return (value) => start + ((value - min) / (max - min)) * (end - start);
}

// Math.min(...values) would overflow the stack on a long series.
function getExtent(values: readonly number[]): [number, number] {
  return [
    values.reduce((min, value) => Math.min(min, value), Infinity),
    values.reduce((max, value) => Math.max(max, value), -Infinity),
  ];
}

/** The vertical domain covers `points` and `includedValues`. A constant series is centred. */
export function createChartScale(
  points: readonly ChartPoint[],
  includedValues: readonly number[],
  { left, right, height }: PlotArea,
): ChartScale {
  const yValues = points.map(({ y }) => y).concat(includedValues);
  return {
    scaleX: createLinearScale(getExtent(points.map(({ x }) => x)), left, right),
    scaleY: createLinearScale(
      getExtent(yValues),
      height * (1 - VERTICAL_PADDING),
      height * VERTICAL_PADDING,
    ),
  };
}

/** Keeps the first, lowest, highest and last point of each of `bucketCount` runs, in order. */
export function downsamplePoints(
  points: readonly ChartPoint[],
  bucketCount: number,
): readonly ChartPoint[] {
  const bucketSize = Math.ceil(points.length / Math.max(bucketCount, 1));
  const keptPoints: ChartPoint[] = [];
  for (let start = 0; start < points.length; start += bucketSize) {
    const bucket = points.slice(start, start + bucketSize);
    const lowest = bucket.reduce((best, point) => (point.y < best.y ? point : best));
    const highest = bucket.reduce((best, point) => (point.y > best.y ? point : best));
    keptPoints.push(
      ...bucket.filter(
        (point, index) =>
          index === 0 || index === bucket.length - 1 || point === lowest || point === highest,
      ),
    );
  }
  return keptPoints;
}

export function buildLinePath(
  points: readonly ChartPoint[],
  { scaleX, scaleY }: ChartScale,
  isStepped: boolean,
): string {
  return points
    .map((point, index) => {
      const x = scaleX(point.x).toFixed(1);
      const y = scaleY(point.y).toFixed(1);
      if (index === 0) return `M${x} ${y}`;
      return isStepped ? `H${x}V${y}` : `L${x} ${y}`;
    })
    .join('');
}

/** Binary search for the point drawn nearest to `pixelX`. */
export function findNearestIndex(
  points: readonly ChartPoint[],
  { scaleX }: ChartScale,
  pixelX: number,
): number {
  const getOffset = (index: number): number => scaleX(points[index]?.x ?? 0) - pixelX;
  let low = 0;
  let high = points.length - 1;
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (getOffset(middle) <= 0) low = middle;
    else high = middle;
  }
  return Math.abs(getOffset(low)) < Math.abs(getOffset(high)) ? low : high;
}
