import { buildPurchase, buildRecordSet, buildSale } from '@/test/builders';

import { calculateFigures } from '../calculation';
import { getExerciseSide } from '../instruments/exercise';
import type { Trade } from '../records';
import {
  buildExpiryDrafts,
  findExpiringSeries,
  findRightTicker,
  findUnderlyingTicker,
} from './expiringSeries';
import { getPositionDetail } from './positionDetail';

const TODAY = '2027-01-10';

function findSeries(ticker: string, trades: Trade[]) {
  const calculation = calculateFigures(buildRecordSet(trades), TODAY);
  const { position, history } = getPositionDetail(calculation, ticker, null);
  return findExpiringSeries(position, history);
}

function getSeries(ticker: string, trades: Trade[]) {
  const series = findSeries(ticker, trades);
  if (series === null) throw new Error(`Ticker ${ticker} has no expiring series`);
  return series;
}

function listPositions(tickers: string[]) {
  const trades = tickers.map((ticker) => buildPurchase('2027-01-04', 100, 1_00, { ticker }));
  return calculateFigures(buildRecordSet(trades), TODAY).ledger.positions;
}

it('finds the quantity that an expiry closed', () => {
  const sale = buildSale('2026-11-10', 300, 85, { ticker: 'PETRL380' });

  expect(findSeries('PETRL380', [sale])).toMatchObject({
    quantity: -300,
    expiryDate: '2026-12-18',
    isExpired: true,
  });
});

it('finds no series after a trade closed the option', () => {
  const ticker = 'PETRL380';
  const trades = [
    buildPurchase('2026-11-10', 300, 85, { ticker }),
    buildSale('2026-11-12', 300, 90, { ticker }),
  ];

  expect(findSeries(ticker, trades)).toBeNull();
});

it("leaves the expiry of an earlier year's series unchanged", () => {
  const ticker = 'PETRL380';
  const trades = [
    buildPurchase('2025-11-10', 100, 85, { ticker }),
    buildPurchase('2026-11-10', 100, 85, { ticker }),
  ];

  const drafts = buildExpiryDrafts(trades, getSeries(ticker, trades), '2027-12-17');

  expect(drafts).toMatchObject([{ date: '2026-11-10', expiryDate: '2027-12-17' }]);
});

it.each([
  ['held call', 'PETRB300', buildPurchase, 'buy'],
  ['written call', 'PETRB300', buildSale, 'sell'],
  ['held put', 'PETRN300', buildPurchase, 'sell'],
  ['written put', 'PETRN300', buildSale, 'buy'],
  ['held right', 'PETR2', buildPurchase, 'buy'],
])('gives the exercise side of a %s', (_name, ticker, buildOpening, expectedSide) => {
  const series = getSeries(ticker, [buildOpening('2027-01-04', 100, 85, { ticker })]);

  expect(getExerciseSide(series)).toBe(expectedSide);
});

it("proposes the issuer's only stock as the underlying asset", () => {
  expect(findUnderlyingTicker(listPositions(['PETR4', 'PETRB300']), 'PETRB300')).toBe('PETR4');
});

it('proposes no underlying asset when the issuer has two stocks', () => {
  expect(findUnderlyingTicker(listPositions(['PETR3', 'PETR4']), 'PETRB300')).toBeNull();
});

it.each([
  ['WEGE3', 'WEGE1'],
  ['ITSA4', 'ITSA2'],
  ['HGLG11', 'HGLG12'],
])('proposes the conventional right of %s', (ticker, expectedTicker) => {
  expect(findRightTicker([], ticker)).toBe(expectedTicker);
});
