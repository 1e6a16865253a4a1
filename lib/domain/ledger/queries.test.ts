import { buildCorporateAction, buildPurchase, buildSale } from '@/test/builders';
import { calculateLedger } from '@/test/calculateRecords';

import { getHistory, getHoldingBefore, getHoldingsAt, getTradeEntry } from './queries';

const ledger = calculateLedger([
  buildPurchase('2025-06-02', 100, 50_00, { ticker: 'VALE3' }),
  buildSale('2025-07-01', 100, 55_00, { ticker: 'VALE3' }),
  buildPurchase('2025-12-31', 100, 10_00),
  buildCorporateAction({ date: '2026-02-02' }),
]);

describe('ledger queries', () => {
  it('lists the holdings that are open at the end of a date', () => {
    expect(getHoldingsAt(ledger, '2025-12-31')).toMatchObject([
      { ticker: 'PETR4', quantity: 100, investedAmount: 1_000_00 },
    ]);
  });

  it("gives the holding before an ex-date's action", () => {
    expect(getHoldingBefore(ledger, 'PETR4', '2026-02-02').quantity).toBe(100);
  });

  it('gives an empty holding before the first trade', () => {
    expect(getHoldingBefore(ledger, 'PETR4', '2025-12-31').quantity).toBe(0);
  });

  it("lists a ticker's trades and actions in order", () => {
    const entryTypes = getHistory(ledger, 'PETR4').map((entry) => entry.entryType);

    expect(entryTypes).toEqual(['trade', 'corporateAction']);
  });

  it('has no entry for an unknown trade', () => {
    expect(getTradeEntry(ledger, 'unknown')).toBeNull();
  });
});
