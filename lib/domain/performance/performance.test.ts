import { calculatePerformance } from './performance';

function calculateFromResults(...results: number[]) {
  const closedTrades = results.map((result) => ({ date: '2026-01-05', result }));
  return calculatePerformance(closedTrades, { startDate: null, endDate: null });
}

describe('results of +100, -50, +200 and -100', () => {
  const report = calculateFromResults(100_00, -50_00, 200_00, -100_00);

  it('give an equity curve that starts at 0', () => {
    expect(report.equityCurve).toEqual([0, 100_00, 50_00, 250_00, 150_00]);
  });

  it('give every metric', () => {
    expect(report.metrics).toEqual({
      netResult: 150_00,
      tradeCount: 4,
      winCount: 2,
      lossCount: 2,
      winRate: 0.5,
      totalWins: 300_00,
      totalLosses: -150_00,
      averageWin: 150_00,
      averageLoss: -75_00,
      largestWin: 200_00,
      largestLoss: -100_00,
      maxConsecutiveWins: 1,
      maxConsecutiveLosses: 1,
      profitFactor: 2,
      payoff: 2,
      maxDrawdown: 100_00,
      recoveryFactor: 1.5,
      correlation: expect.closeTo(0.7398, 4),
      rSquared: expect.closeTo(0.5473, 4),
    });
  });

  it('locate the largest drawdown on the curve', () => {
    expect(report.largestDrawdown).toEqual({ amount: 100_00, peakIndex: 3, troughIndex: 4 });
  });
});

it('has infinite ratios with no losses', () => {
  expect(calculateFromResults(10_00, 30_00).metrics).toMatchObject({
    profitFactor: Infinity,
    payoff: Infinity,
    recoveryFactor: Infinity,
    averageLoss: null,
    maxDrawdown: 0,
  });
});

it('has a profit factor of 0 and no payoff with no wins', () => {
  expect(calculateFromResults(-10_00, -10_00).metrics).toMatchObject({
    profitFactor: 0,
    payoff: null,
    averageWin: null,
    recoveryFactor: -1,
    correlation: -1,
  });
});

it('has undefined ratios for a flat curve', () => {
  expect(calculateFromResults(0, 0).metrics).toMatchObject({
    winRate: 0,
    profitFactor: null,
    payoff: null,
    recoveryFactor: null,
    correlation: null,
    rSquared: null,
  });
});

it('has no win rate without closed trades', () => {
  expect(calculateFromResults().metrics).toMatchObject({ tradeCount: 0, winRate: null });
});

it('measures a drawdown from the starting 0 across a partial recovery', () => {
  const { largestDrawdown } = calculateFromResults(-40, 10, -30, 100);

  expect(largestDrawdown).toEqual({ amount: 60, peakIndex: 0, troughIndex: 3 });
});

it('ends a streak at a zero result', () => {
  expect(calculateFromResults(1, 1, 0, 1, -1, -1, -1).metrics).toMatchObject({
    maxConsecutiveWins: 2,
    maxConsecutiveLosses: 3,
  });
});

it('restarts the curve with the trades in the range, both ends included', () => {
  const closedTrades = [
    { date: '2026-01-31', result: 1 },
    { date: '2026-02-01', result: 20 },
    { date: '2026-02-28', result: 300 },
    { date: '2026-03-01', result: 4_000 },
  ];
  const february = { startDate: '2026-02-01', endDate: '2026-02-28' };

  expect(calculatePerformance(closedTrades, february).equityCurve).toEqual([0, 20, 320]);
});
