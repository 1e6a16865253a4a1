import * as fc from 'fast-check';

import {
  formatAveragePrice,
  formatMoney,
  formatPercent,
  formatQuantity,
  formatRatio,
} from './formatNumber';
import { parseMoney } from './parseInput';

it.each([
  [0, 'R$\u00A00,00'],
  [5, 'R$\u00A00,05'],
  [123456, 'R$\u00A01.234,56'],
  [-12000, '−R$\u00A0120,00'],
  [9999999999, 'R$\u00A099.999.999,99'],
])('formats %d centavos as %s', (amount, expected) => {
  expect(formatMoney(amount)).toBe(expected);
});

it.each([
  [300000, '+R$\u00A03.000,00'],
  [0, 'R$\u00A00,00'],
])('formats the signed amount %d as %s', (amount, expected) => {
  expect(formatMoney(amount, { isSigned: true })).toBe(expected);
});

it('formats every amount so that it parses to the same centavos', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 10 ** 14 }),
      (amount) => parseMoney(formatMoney(amount)) === amount,
    ),
    { seed: 1, numRuns: 2000 },
  );
});

it.each([
  [1100.5, 'R$\u00A011,005'],
  [1100, 'R$\u00A011,00'],
  [1000 / 3, 'R$\u00A03,3333'],
  [100.005, 'R$\u00A01,0001'],
])('formats the average price %d as %s', (price, expected) => {
  expect(formatAveragePrice(price)).toBe(expected);
});

it('groups the thousands of a negative quantity', () => {
  expect(formatQuantity(-1200)).toBe('−1.200');
});

it.each([
  [0.0412, '4,12%'],
  [0.15, '15%'],
  [-0.00001, '0%'],
  [null, '—'],
  [NaN, '—'],
])('formats the fraction %p as %s', (fraction, expected) => {
  expect(formatPercent(fraction)).toBe(expected);
});

it.each([
  [1.005, '1,01'],
  [Infinity, '∞'],
  [null, '—'],
])('formats the ratio %p as %s', (ratio, expected) => {
  expect(formatRatio(ratio)).toBe(expected);
});
