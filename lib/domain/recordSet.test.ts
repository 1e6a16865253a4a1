import * as fc from 'fast-check';

import { buildNote, buildTrade, createTestId } from '@/test/builders';

import { applyRecords, compareTrades, createRecordSet } from './recordSet';

test('orders trades by date, broker, sequence and id', () => {
  const trades = [
    buildTrade({ date: '2026-01-05', brokerId: null, sequence: 9 }),
    buildTrade({ date: '2026-01-05', brokerId: 'clear', sequence: 2 }),
    buildTrade({ date: '2026-01-05', brokerId: 'clear', sequence: 10 }),
    buildTrade({ date: '2026-01-05', brokerId: 'clear', sequence: 10 }),
    buildTrade({ date: '2026-01-05', brokerId: 'xp', sequence: 0 }),
    buildTrade({ date: '2026-01-06', brokerId: null, sequence: 0 }),
  ];

  expect(createRecordSet([...trades].reverse()).trade).toEqual(trades);
});

test('a tombstone removes its record', () => {
  const trade = buildTrade();

  expect(applyRecords(createRecordSet([trade]), [{ ...trade, deleted: true }]).trade).toEqual([]);
});

test('the arrays of unchanged types keep their identity', () => {
  const recordSet = createRecordSet([buildNote(), buildTrade()]);

  expect(applyRecords(recordSet, [buildTrade()]).note).toBe(recordSet.note);
});

test('applying batches gives the sorted last version of each live trade', () => {
  const tradeArbitrary = fc
    .record({
      id: fc.constantFrom(...Array.from({ length: 8 }, createTestId)),
      date: fc.constantFrom('2026-01-05', '2026-01-06', '2026-01-07'),
      sequence: fc.nat(2),
      deleted: fc.boolean(),
    })
    .map((fields) => buildTrade(fields));

  const property = fc.property(fc.array(fc.array(tradeArbitrary)), (batches) => {
    const lastVersions = new Map(batches.flat().map((trade) => [trade.id, trade]));
    const expected = [...lastVersions.values()].filter((trade) => !trade.deleted);

    const recordSet = batches.reduce((set, batch) => applyRecords(set, batch), createRecordSet([]));

    expect(recordSet.trade).toEqual(expected.sort(compareTrades));
  });

  fc.assert(property, { seed: 6015 });
});
