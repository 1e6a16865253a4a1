import {
  createRowIdGenerator,
  getNoteId,
  getNoteTradeId,
  getPaymentId,
  getRowId,
  getWatchId,
} from './recordIds';

const NOTE = { brokerId: 'xp', noteNumber: '77', tradeDate: '2026-01-05' };
const ROW = ['2026-01-05', 'PETR4', 100];

// Stored records hold these ids, so a change here would duplicate them at the next import.
test.each([
  ['note', getNoteId(NOTE), 'c6476a2e-01d3-5d79-86c5-4fd49f44177e'],
  ['note trade', getNoteTradeId('note', 0), '6af59f09-2122-556c-8df9-ad4a1c8ac858'],
  ['spreadsheet row', getRowId('trade', ROW, 0), '1c2dcccb-f952-50fd-b774-5f8e3674edc5'],
  ['watch', getWatchId('portfolio', 'PETR4'), 'c25f1e2e-a309-5094-8d4b-ce8a73030194'],
  ['payment', getPaymentId('2026-01', 0), '8bf120ab-8020-5077-b6bc-806f1ec6821a'],
])('the id of a %s is stable', (_, id, expectedId) => {
  expect(id).toBe(expectedId);
});

test('the lines of a numbered note do not affect its id', () => {
  expect(getNoteId(NOTE, ['line'])).toBe(getNoteId(NOTE));
});

test('unnumbered notes with different lines have different ids', () => {
  const note = { ...NOTE, noteNumber: null };

  expect(getNoteId(note, ['first'])).not.toBe(getNoteId(note, ['second']));
});

test('identical rows of one file take consecutive occurrence indexes', () => {
  const generateId = createRowIdGenerator();

  const ids = [generateId('trade', ROW), generateId('trade', ROW)];

  expect(ids).toEqual([getRowId('trade', ROW, 0), getRowId('trade', ROW, 1)]);
});
