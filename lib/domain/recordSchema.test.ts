import { BOUNDARY_CASES } from '@/test/boundaryRecords';
import { buildTaxpayer, buildTrade } from '@/test/builders';

import { parseRecord } from './recordSchema';

test.each(BOUNDARY_CASES.filter(({ isValid }) => isValid))('accepts $title', ({ record }) => {
  expect(parseRecord(record)).toEqual(record);
});

test.each(BOUNDARY_CASES.filter(({ isValid }) => !isValid))(
  'refuses $title',
  ({ record, field }) => {
    expect(() => parseRecord(record)).toThrow(`Invalid field "${field}"`);
  },
);

test('names a nested field by its path', () => {
  const taxpayer = buildTaxpayer({ openingLosses: { swing: -1, dayTrade: 0, realEstateFund: 0 } });

  expect(() => parseRecord(taxpayer)).toThrow('"openingLosses.swing"');
});

test('removes unknown properties, which the server would refuse', () => {
  const trade = buildTrade();

  expect(parseRecord({ ...trade, isDuplicate: true })).toStrictEqual(trade);
});
