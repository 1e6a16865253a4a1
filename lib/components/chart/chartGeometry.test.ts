import {
  buildLinePath,
  createChartScale,
  downsamplePoints,
  findNearestIndex,
} from './chartGeometry';

const PLOT_AREA = { left: 0, right: 100, height: 100 };
const POINTS = [
  { x: 0, y: 0 },
  { x: 1, y: 10 },
  { x: 10, y: 5 },
];
const scale = createChartScale(POINTS, [], PLOT_AREA);

it('draws straight segments inside the vertical padding', () => {
  expect(buildLinePath(POINTS, scale, false)).toBe('M0.0 89.0L10.0 11.0L100.0 50.0');
});

it('holds each value until the next point when stepped', () => {
  expect(buildLinePath(POINTS, scale, true)).toBe('M0.0 89.0H10.0V11.0H100.0V50.0');
});

it('centres a constant series', () => {
  expect(createChartScale([{ x: 0, y: 7 }], [], PLOT_AREA).scaleY(7)).toBe(50);
});

it.each([
  [-20, 0],
  [4, 0],
  [54, 1],
  [56, 2],
  [300, 2],
])('maps pixel %d to index %d', (pixelX, expected) => {
  expect(findNearestIndex(POINTS, scale, pixelX)).toBe(expected);
});

describe('downsamplePoints', () => {
  const longSeries = Array.from({ length: 10_000 }, (_, x) => ({ x, y: Math.sin(x) }));

  it('keeps at most four points per bucket', () => {
    expect(downsamplePoints(longSeries, 100).length).toBeLessThanOrEqual(400);
  });

  it('keeps a single extreme point', () => {
    const extremePoint = { x: 4321, y: -50 };

    expect(downsamplePoints(longSeries.with(4321, extremePoint), 100)).toContain(extremePoint);
  });

  it('keeps every point of a short series', () => {
    expect(downsamplePoints(POINTS, 100)).toEqual(POINTS);
  });
});
