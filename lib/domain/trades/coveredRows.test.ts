import { buildNote, buildNoteTrade, buildRecordSet, buildTrade } from '@/test/builders';

import { calculateFigures } from '../calculation';
import { buildCoveredRowDrafts } from './coveredRows';
import { previewEdit } from './previewEdit';

const NOTE = buildNote({ tradeDate: '2026-03-02' });
const NOTE_TRADE = buildNoteTrade(NOTE, { quantity: 100 });

function buildRecordsWithRow(quantity: number) {
  const { date, brokerId } = NOTE_TRADE;
  const row = buildTrade({ source: 'b3sheet', date, brokerId, quantity });
  return buildRecordSet([NOTE, NOTE_TRADE, row]);
}

describe('buildCoveredRowDrafts', () => {
  it('deletes the spreadsheet row that repeats a deleted trade', () => {
    const drafts = buildCoveredRowDrafts(buildRecordsWithRow(100), {
      ...NOTE_TRADE,
      deleted: true,
    });

    expect(drafts).toMatchObject([{ source: 'b3sheet', deleted: true }]);
  });

  it('keeps the part of a row that the deleted trade did not cover', () => {
    const drafts = buildCoveredRowDrafts(buildRecordsWithRow(300), {
      ...NOTE_TRADE,
      deleted: true,
    });

    expect(drafts).toMatchObject([{ deleted: false, quantity: 200, amount: 2_000_00 }]);
  });

  it('reduces a row with the quantity of the edited trade', () => {
    const drafts = buildCoveredRowDrafts(buildRecordsWithRow(100), { ...NOTE_TRADE, quantity: 60 });

    expect(drafts).toMatchObject([{ deleted: false, quantity: 60 }]);
  });

  it('leaves a row that the edited trade still covers', () => {
    expect(buildCoveredRowDrafts(buildRecordsWithRow(100), { ...NOTE_TRADE, fees: 50 })).toEqual(
      [],
    );
  });
});

describe('previewEdit', () => {
  it('does not count a covered row instead of the edited trade', () => {
    const calculation = calculateFigures(buildRecordsWithRow(300), '2027-01-10');

    const { before, after } = previewEdit(calculation, {
      ...NOTE_TRADE,
      quantity: 60,
      amount: 600_00,
    });

    expect([before.quantity, after.quantity]).toEqual([200, 260]);
  });
});
