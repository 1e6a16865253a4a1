import { buildPurchase, buildSale } from '@/test/builders';
import { calculateLedger, calculateResults } from '@/test/calculateRecords';

describe('average cost', () => {
  const purchases = [
    buildPurchase('2026-01-05', 100, 10_00, { fees: 1_00 }),
    buildPurchase('2026-01-06', 100, 12_00),
  ];

  it('averages two purchases with their fees to 11.005', () => {
    expect(calculateLedger(purchases).positions).toMatchObject([
      { ticker: 'PETR4', quantity: 200, averagePrice: 11_00.5, investedAmount: 2_201_00 },
    ]);
  });

  it('keeps the average after a partial sale and realises 99.75', () => {
    const ledger = calculateLedger([...purchases, buildSale('2026-01-07', 50, 13_00)]);

    expect(ledger.positions).toMatchObject([
      { quantity: 150, averagePrice: 11_00.5, realizedResult: 99_75 },
    ]);
  });

  it('gives each entry the running quantity and average', () => {
    expect(calculateLedger(purchases).entries).toMatchObject([
      { quantity: 100, averagePrice: 10_01, result: null },
      { quantity: 200, averagePrice: 11_00.5, result: null },
    ]);
  });

  it('rounds the remaining cost, so single-share sales lose no centavo', () => {
    const results = calculateResults([
      buildPurchase('2026-01-05', 3, 33, { fees: 1 }),
      buildSale('2026-01-06', 1, 50),
      buildSale('2026-01-07', 1, 50),
      buildSale('2026-01-08', 1, 50),
    ]);

    expect(results).toEqual([17, 16, 17]);
  });

  it('starts a new average after the position closes', () => {
    const ledger = calculateLedger([
      ...purchases,
      buildSale('2026-01-07', 200, 13_00),
      buildPurchase('2026-01-08', 10, 20_00),
    ]);

    expect(ledger.positions).toMatchObject([{ quantity: 10, averagePrice: 20_00 }]);
  });

  it("applies a day's purchases before its sales, across brokers", () => {
    const results = calculateResults([
      buildPurchase('2026-01-05', 100, 10_00),
      buildSale('2026-01-06', 100, 20_00, { brokerId: 'clear' }),
      buildPurchase('2026-01-06', 100, 14_00, { brokerId: 'xp' }),
    ]);

    expect(results).toEqual([800_00]);
  });

  it("uses the trade's amount, not its unit price", () => {
    const ledger = calculateLedger([buildPurchase('2026-01-05', 1000, 1_23, { amount: 1_234_57 })]);

    expect(ledger.positions).toMatchObject([{ investedAmount: 1_234_57, averagePrice: 1_23.46 }]);
  });
});

describe('short sales', () => {
  it('opens a negative position at the net proceeds', () => {
    const ledger = calculateLedger([buildSale('2026-01-05', 100, 20_00, { fees: 2_00 })]);

    expect(ledger.positions).toMatchObject([
      { quantity: -100, investedAmount: -1_998_00, averagePrice: 19_98, realizedResult: 0 },
    ]);
  });

  it('realises the result on the buy-back', () => {
    const ledger = calculateLedger([
      buildSale('2026-01-05', 100, 20_00),
      buildPurchase('2026-02-05', 100, 18_00, { fees: 1_00 }),
    ]);

    expect(ledger.closedTrades).toMatchObject([{ date: '2026-02-05', result: 199_00 }]);
  });

  it('closes one position and opens the other when a trade crosses zero', () => {
    const ledger = calculateLedger([
      buildPurchase('2026-01-05', 100, 10_00),
      buildSale('2026-01-06', 150, 12_00, { fees: 3_00 }),
    ]);

    expect(ledger.positions).toMatchObject([
      { quantity: -50, investedAmount: -599_00, realizedResult: 198_00 },
    ]);
  });

  it('gives cost zero to a right that is sold with no position', () => {
    const ledger = calculateLedger([buildSale('2026-01-05', 100, 50, { ticker: 'ITSA2' })]);

    expect(ledger.positions).toMatchObject([{ quantity: 0, realizedResult: 50_00 }]);
  });
});

describe('warnings', () => {
  it('flags a short spot position once in each month that changes it', () => {
    const ledger = calculateLedger([
      buildSale('2026-01-05', 100, 20_00),
      buildSale('2026-01-06', 50, 20_00),
      buildPurchase('2026-03-05', 150, 18_00),
    ]);

    expect(ledger.warnings).toMatchObject([
      { code: 'shortPosition', ticker: 'PETR4', date: '2026-01-05', quantity: 150 },
      { code: 'shortPosition', date: '2026-03-05', shortSince: '2026-01-05' },
    ]);
  });

  it('does not flag a sale that an opening balance of the same day covers', () => {
    const ledger = calculateLedger([
      buildSale('2026-01-05', 100, 20_00),
      buildPurchase('2026-01-05', 100, 15_00, { tradeType: 'openingBalance' }),
    ]);

    expect(ledger.warnings).toEqual([]);
  });

  it('does not flag a written option', () => {
    const ledger = calculateLedger([buildSale('2026-01-05', 100, 1_00, { ticker: 'PETRB300' })]);

    expect(ledger.warnings).toEqual([]);
  });

  it('flags a sale before 2005', () => {
    const sale = buildSale('2004-12-30', 100, 20_00);

    const ledger = calculateLedger([buildPurchase('2004-01-05', 100, 10_00), sale]);

    expect(ledger.warnings).toEqual([
      { code: 'saleBeforeRates', ticker: 'PETR4', date: '2004-12-30', recordId: sale.id },
    ]);
  });

  it('flags a ticker of unknown class', () => {
    const ledger = calculateLedger([buildPurchase('2026-01-05', 1, 10_00, { ticker: 'ZZZZ11' })]);

    expect(ledger.warnings).toMatchObject([{ code: 'unknownAssetClass', ticker: 'ZZZZ11' }]);
  });
});
