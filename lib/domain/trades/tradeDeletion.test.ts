import { buildNote, buildNoteTrade, buildRecordSet, buildTrade } from '@/test/builders';

import { applyDrafts } from '../recordSet';
import { selectCountedTrades } from './countedTrades';
import { buildBulkDeletionDrafts, buildTradeDeletionDrafts } from './tradeDeletion';

const NOTE = buildNote({ withheldTax: 1_50, dayTradeWithheldTax: 25_00 });
const PURCHASE = buildNoteTrade(NOTE);
const SALE = buildNoteTrade(NOTE, { side: 'sell' });
const OTHER_SALE = buildNoteTrade(NOTE, { side: 'sell', ticker: 'VALE3' });

describe('buildBulkDeletionDrafts', () => {
  function deleteTrades(deletedTrades, otherRecords) {
    const records = buildRecordSet([NOTE, ...deletedTrades, ...otherRecords]);
    return applyDrafts(records, buildBulkDeletionDrafts(records, deletedTrades));
  }

  it('deletes a note with its last trade', () => {
    expect(deleteTrades([PURCHASE, SALE], []).note).toEqual([]);
  });

  it('keeps a note that never had a trade', () => {
    expect(deleteTrades([buildTrade()], []).note).toEqual([NOTE]);
  });

  it('keeps the withheld tax while its sources remain', () => {
    expect(deleteTrades([OTHER_SALE], [PURCHASE, SALE]).note).toEqual([NOTE]);
  });

  it('drops the 1% with the last day trade', () => {
    expect(deleteTrades([PURCHASE], [SALE, OTHER_SALE]).note).toMatchObject([
      { withheldTax: 1_50, dayTradeWithheldTax: 0 },
    ]);
  });

  it('drops the 0.005% with the last sale', () => {
    expect(deleteTrades([OTHER_SALE], [PURCHASE]).note).toMatchObject([{ withheldTax: 0 }]);
  });
});

describe('buildTradeDeletionDrafts', () => {
  const typedPurchase = buildTrade({ replacedByNoteId: NOTE.id });

  function deleteTrade(deletedTrade, otherRecords) {
    const records = buildRecordSet([NOTE, deletedTrade, ...otherRecords]);
    return applyDrafts(records, buildTradeDeletionDrafts(records, deletedTrade));
  }

  it.each([
    ['manual trade', typedPurchase],
    ['spreadsheet row', buildTrade({ source: 'b3sheet', brokerId: NOTE.brokerId })],
  ])('does not count the %s that the deleted line hid', (_name, hiddenTrade) => {
    const { trade, note } = deleteTrade(PURCHASE, [hiddenTrade]);

    expect(selectCountedTrades(trade, note)).toEqual([]);
  });

  it('deletes only the manual trade that the deleted line replaced', () => {
    const typedSale = buildTrade({ side: 'sell', replacedByNoteId: NOTE.id });

    const { trade } = deleteTrade(SALE, [PURCHASE, typedPurchase, typedSale]);

    expect(new Set(trade)).toEqual(new Set([PURCHASE, typedPurchase]));
  });
});
