import { buildPurchase, buildSale } from '@/test/builders';
import { calculateLedger, calculateResults } from '@/test/calculateRecords';

const CALL = { ticker: 'PETRB100' };

describe('options', () => {
  it('realises a written option on its buy-back, from the exact average', () => {
    const records = [
      buildSale('2026-01-05', 10_000, 1_00, CALL),
      buildSale('2026-01-06', 5_000, 1_10, CALL),
      buildPurchase('2026-01-07', 12_000, 1_00, CALL),
    ];

    expect(calculateResults(records, '2026-01-08')).toEqual([400_00]);
  });

  it('loses the premium of a bought option on its expiry date', () => {
    const ledger = calculateLedger([buildPurchase('2026-01-05', 100, 1_00, CALL)]);

    expect(ledger.closedTrades).toMatchObject([
      { date: '2026-02-20', result: -100_00, market: 'options', pool: 'swing', trade: null },
    ]);
  });

  it('gains the premium of a written option on its expiry date', () => {
    expect(calculateResults([buildSale('2026-01-05', 100, 1_00, CALL)])).toEqual([100_00]);
  });

  it('keeps an option open during its expiry date', () => {
    const ledger = calculateLedger([buildPurchase('2026-01-05', 100, 1_00, CALL)], '2026-02-20');

    expect(ledger.positions).toMatchObject([{ quantity: 100, expiryDate: '2026-02-20' }]);
  });

  it("prefers the trade's expiry date to the ticker's", () => {
    const purchase = buildPurchase('2026-01-05', 100, 1_00, { ...CALL, expiryDate: '2027-02-19' });

    expect(calculateResults([purchase])).toEqual([]);
  });

  it('never expires an option before its trade', () => {
    const purchase = buildPurchase('2026-01-05', 100, 1_00, { ...CALL, expiryDate: '2025-02-21' });

    expect(calculateLedger([purchase]).closedTrades).toMatchObject([{ date: '2026-01-05' }]);
  });

  it('starts a new series when a code returns in the next year', () => {
    const ledger = calculateLedger([
      buildPurchase('2025-01-06', 100, 1_00, CALL),
      buildPurchase('2026-01-05', 100, 3_00, CALL),
    ]);

    expect(ledger.closedTrades).toMatchObject([
      { date: '2025-02-21', result: -100_00 },
      { date: '2026-02-20', result: -300_00 },
    ]);
  });
});

describe('futures', () => {
  const purchase = buildPurchase('2026-01-05', 1, 104_000_00, {
    ticker: 'WING26',
    amount: 20_800_00,
  });

  it('gains 40.00 on 200 points of one WIN contract', () => {
    const sale = buildSale('2026-01-06', 1, 104_200_00, { ticker: 'WING26', amount: 20_840_00 });

    expect(calculateLedger([purchase, sale])).toMatchObject({
      closedTrades: [{ result: 40_00, market: 'futures' }],
      warnings: [],
    });
  });

  it('states the average as a quoted price', () => {
    expect(calculateLedger([purchase]).positions).toMatchObject([{ averagePrice: 104_000_00 }]);
  });

  it('flags a future that is open past its expiry and leaves it open', () => {
    expect(calculateLedger([purchase])).toMatchObject({
      positions: [{ quantity: 1 }],
      warnings: [{ code: 'futurePastExpiry', date: '2026-02-18', recordId: purchase.id }],
    });
  });
});
