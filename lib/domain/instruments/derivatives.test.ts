import {
  getFutureAmount,
  getFutureExpiry,
  getGrossAmount,
  getOptionExpiry,
  getOptionType,
  isUnsupportedFuture,
} from './derivatives';

it.each([
  ['PETRL300', 'call'],
  ['PETRM300', 'put'],
  ['PETR4', null],
])('reads the option type of %s as %s', (ticker, expectedType) => {
  expect(getOptionType(ticker)).toBe(expectedType);
});

describe('getOptionExpiry', () => {
  it.each([
    ['is the third Friday', 'BBASN380', '2023-01-16', '2023-02-17'],
    ['is the third Monday before May 2021', 'PETRD300', '2021-03-01', '2021-04-19'],
    ['is a Friday from May 2021', 'PETRE300', '2021-03-01', '2021-05-21'],
    ['is the numbered Friday of a weekly series', 'PETRA300W2', '2026-01-05', '2026-01-09'],
    ['moves before a holiday', 'PETRK300', '2026-11-03', '2026-11-19'],
    ['can be the trade date', 'PETRA300', '2026-01-16', '2026-01-16'],
    ['is next year once the series has expired', 'PETRA300', '2026-01-19', '2027-01-15'],
    ['is null for a fifth Friday that does not occur', 'PETRB300W5', '2026-01-05', null],
    ['is null for a stock', 'PETR4', '2026-01-05', null],
  ])('%s', (_, ticker, tradeDate, expectedExpiry) => {
    expect(getOptionExpiry(ticker, tradeDate)).toBe(expectedExpiry);
  });
});

describe('getFutureExpiry', () => {
  it.each([
    ['is the Wednesday closest to the 15th for the index', 'WING19', '2019-02-13'],
    ['moves after a holiday for the index', 'INDV22', '2022-10-13'],
    ['is the first trading day for the dollar', 'WDOF27', '2027-01-04'],
    ['is the 15th for corn', 'CCMH24', '2024-03-15'],
    ['is the last trading day for cattle', 'BGIV26', '2026-10-30'],
    ['is null for a stock', 'PETR4', null],
  ])('%s', (_, ticker, expectedExpiry) => {
    expect(getFutureExpiry(ticker)).toBe(expectedExpiry);
  });
});

describe('amounts', () => {
  it.each([
    ['WINZ26', 104_000_00, 41_600_00],
    ['INDZ26', 104_000_00, 208_000_00],
    ['WDOZ26', 5_012_50, 100_250_00],
    ['DOLZ26', 5_012_50, 501_250_00],
    ['CCMH24', 76_78, 69_102_00],
    ['BGIV26', 310_05, 204_633_00],
  ])('applies the point value to two contracts of %s', (ticker, unitPrice, expectedAmount) => {
    expect(getFutureAmount(ticker, unitPrice, 2)).toBe(expectedAmount);
  });

  it('has no amount for an unsupported future', () => {
    expect(getFutureAmount('WSPZ26', 6_000_00, 1)).toBeNull();
  });

  it('multiplies price by quantity for a stock', () => {
    expect(getGrossAmount('PETR4', 31_42, 100)).toBe(3_142_00);
  });
});

it.each([
  ['DI1F29', true],
  ['WSPZ26', true],
  ['WINZ26', false],
  ['BITH11', false],
  ['ETHV39', false],
])('reports %s as an unsupported future: %s', (ticker, expected) => {
  expect(isUnsupportedFuture(ticker)).toBe(expected);
});
