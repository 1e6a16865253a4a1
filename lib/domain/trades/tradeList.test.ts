import { buildPurchase, buildSale } from '@/test/builders';
import { calculateRecords } from '@/test/calculateRecords';

import { buildTradeList, type TradeFilter } from './tradeList';

const CALCULATION = calculateRecords([
  buildPurchase('2026-11-03', 500, 10_00),
  buildPurchase('2026-12-01', 100, 10_00),
  buildSale('2026-12-01', 300, 11_00, { sequence: 1 }),
  buildPurchase('2026-12-02', 50, 60_00, { ticker: 'VALE3' }),
]);

function listLabels(filter: Partial<TradeFilter>) {
  const { items } = buildTradeList(CALCULATION, { tickerText: '', kind: 'all', ...filter });
  return items.map((item) =>
    item.itemType === 'month' ? `${item.key}: ${item.tradeCount}` : item.trade.quantity,
  );
}

describe('buildTradeList', () => {
  it('lists the newest trade first under its month', () => {
    expect(listLabels({})).toEqual(['2026-12: 3', 50, 300, 100, '2026-11: 1', 500]);
  });

  it('matches an odd-lot ticker in any letter case', () => {
    expect(listLabels({ tickerText: ' vale3f' })).toEqual(['2026-12: 1', 50]);
  });

  it('lists a partial day trade as a day trade', () => {
    expect(listLabels({ kind: 'dayTrade' })).toEqual(['2026-12: 2', 300, 100]);
  });

  it('lists a partial day trade as a swing trade', () => {
    expect(listLabels({ kind: 'swing' })).toEqual(['2026-12: 2', 50, 300, '2026-11: 1', 500]);
  });
});
