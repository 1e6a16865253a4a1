import { buildNote, buildNoteTrade, buildTrade } from '@/test/builders';

import { selectCountedTrades } from './countedTrades';

const note = buildNote();

function buildSheetRow(overrides = {}) {
  return buildTrade({ source: 'b3sheet', brokerId: note.brokerId, ...overrides });
}

describe('selectCountedTrades', () => {
  it('leaves out a manual trade while its replacing note exists', () => {
    const manualTrade = buildTrade({ replacedByNoteId: note.id });

    expect(selectCountedTrades([manualTrade], [note])).toEqual([]);
  });

  it('counts a manual trade whose replacing note was deleted', () => {
    const manualTrade = buildTrade({ replacedByNoteId: note.id });

    expect(selectCountedTrades([manualTrade], [])).toEqual([manualTrade]);
  });

  it('lets one note line cover only one of two identical rows', () => {
    const trades = [buildSheetRow(), buildSheetRow(), buildNoteTrade(note)];

    expect(selectCountedTrades(trades, [note])).toEqual([trades[1], trades[2]]);
  });

  it('matches the exact row before any other', () => {
    const otherRow = buildSheetRow({ unitPrice: 11_00 });
    const line = buildNoteTrade(note);

    expect(selectCountedTrades([otherRow, buildSheetRow(), line], [note])).toEqual([
      otherRow,
      line,
    ]);
  });

  it('covers a row that sums several executions', () => {
    const lines = [buildNoteTrade(note), buildNoteTrade(note, { unitPrice: 12_00 })];
    const row = buildSheetRow({ quantity: 200, unitPrice: 11_00 });

    expect(selectCountedTrades([...lines, row], [note])).toEqual(lines);
  });

  it('keeps the quantity and amount that the note does not cover', () => {
    const row = buildSheetRow({ quantity: 300, unitPrice: 12_00 });

    const [remainder] = selectCountedTrades([row, buildNoteTrade(note)], [note]);

    expect(remainder).toEqual({ ...row, quantity: 200, unitPrice: 13_00, amount: 2_600_00 });
  });

  it.each([{ brokerId: 'inter' }, { date: '2026-01-06' }, { ticker: 'VALE3' }, { side: 'sell' }])(
    'counts a row that differs from the note by %j',
    (difference) => {
      const trades = [buildNoteTrade(note), buildSheetRow(difference)];

      expect(selectCountedTrades(trades, [note])).toEqual(trades);
    },
  );

  it('covers a row with no broker', () => {
    const line = buildNoteTrade(note);

    expect(selectCountedTrades([buildSheetRow({ brokerId: null }), line], [note])).toEqual([line]);
  });
});
