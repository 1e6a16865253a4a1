import { buildPurchase, buildSale, buildTrade } from '@/test/builders';
import { calculateRecords } from '@/test/calculateRecords';

import { findMissingPurchase, suggestOpeningDate } from './startingPoint';

describe('suggestOpeningDate', () => {
  it('is the day before the first trade', () => {
    expect(suggestOpeningDate([buildTrade({ date: '2026-03-01' })])).toBe('2026-02-28');
  });

  it('is the date of an opening balance that starts the history', () => {
    const trade = buildTrade({ date: '2025-12-31', tradeType: 'openingBalance' });

    expect(suggestOpeningDate([trade])).toBe('2025-12-31');
  });

  it('is undefined without trades', () => {
    expect(suggestOpeningDate([])).toBeUndefined();
  });
});

describe('findMissingPurchase', () => {
  it('reports an open short position in a stock', () => {
    const { ledger } = calculateRecords([buildSale('2026-03-02', 300, 10_00)]);

    expect(findMissingPurchase(ledger, 'PETR4')).toMatchObject({ quantity: 300 });
  });

  it('ignores a short position that was bought back', () => {
    const { ledger } = calculateRecords([
      buildSale('2026-03-02', 300, 10_00),
      buildPurchase('2026-03-09', 300, 9_00),
    ]);

    expect(findMissingPurchase(ledger, 'PETR4')).toBeNull();
  });
});
