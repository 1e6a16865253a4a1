import { buildPurchase, buildTrade } from '@/test/builders';
import { calculateLedger } from '@/test/calculateRecords';

import { findExpectedExerciseSide, getSeriesExpiry } from './tradeHints';

describe('findExpectedExerciseSide', () => {
  it.each([
    ['PETRA300', 'buy', 'buy'],
    ['PETRA300', 'sell', 'sell'],
    ['PETRM300', 'buy', 'sell'],
    ['PETRM300', 'sell', 'buy'],
  ] as const)('exercises %s opened with a %s as a %s', (ticker, side, expectedSide) => {
    const ledger = calculateLedger([buildTrade({ date: '2026-01-05', ticker, side })]);

    expect(findExpectedExerciseSide(ledger, ticker, '2026-01-16')).toBe(expectedSide);
  });
});

describe('getSeriesExpiry', () => {
  const trades = [
    buildPurchase('2026-01-05', 100, 1_00, { ticker: 'PETRA300', expiryDate: '2026-01-23' }),
  ];

  it('uses the expiry that an earlier trade states', () => {
    expect(getSeriesExpiry(trades, 'PETRA300', '2026-01-07')).toBe('2026-01-23');
  });

  it('ignores the expiry of a series that has ended', () => {
    expect(getSeriesExpiry(trades, 'PETRA300', '2026-12-01')).toBe('2027-01-15');
  });
});
