import { buildInstrument } from '@/test/builders';

import { createAssetClassResolver, findListedTickers } from './assetClass';

const getAssetClass = createAssetClassResolver([]);

it.each([
  ['KLBN11', 'unit'],
  ['KNRI11', 'fii'],
  ['BOVA11', 'etf'],
  ['RZAG11', 'fiagro'],
  ['IMAB11', 'fixedIncomeEtf'],
  ['KDIF11', 'infrastructureFund'],
  ['GOLL54', 'stock'],
])('reads %s from the bundled table as %s', (ticker, expectedClass) => {
  expect(getAssetClass(ticker)).toBe(expectedClass);
});

it.each([
  ['ZZZZ3', 'stock'],
  ['ZZZZ8', 'stock'],
  ['ZZZZ', 'stock'],
  ['ZZZZ1', 'subscriptionRight'],
  ['ZZZZ10', 'subscriptionRight'],
  ['ZZZZ13', 'subscriptionRight'],
  ['Z9ZZ34', 'bdr'],
  ['ZZZZ39', 'bdr'],
  ['PETRA300', 'option'],
  ['B3SAM120W2', 'option'],
  ['WINZ26', 'future'],
  ['WINZ15', 'future'],
  ['DI1F33', 'future'],
])('infers from its format that %s is %s', (ticker, expectedClass) => {
  expect(getAssetClass(ticker)).toBe(expectedClass);
});

it.each(['ZZZZ11', 'ZZZZ11B', 'ZZZZ77'])('has no class for the unlisted %s', (ticker) => {
  expect(getAssetClass(ticker)).toBeNull();
});

it('has no class for a listed fund without one, although its suffix is that of a right', () => {
  expect(getAssetClass('PICE12')).toBeNull();
});

it("prefers the user's answer to the bundled table", () => {
  const resolver = createAssetClassResolver([buildInstrument({ id: 'BOVA11', assetClass: 'fii' })]);

  expect(resolver('BOVA11')).toBe('fii');
});

it('lists the bundled tickers with a prefix', () => {
  expect(findListedTickers('KLBN')).toEqual(['KLBN11', 'KLBN3', 'KLBN4']);
});
