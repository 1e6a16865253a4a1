import { buildCorporateAction, buildPurchase, buildSale, buildTaxpayer } from '@/test/builders';
import { calculateMonth } from '@/test/calculateRecords';
import { buildDayTrade, buildSwingTrade } from '@/test/roundTrips';

describe('the R$ 20,000 exemption', () => {
  it('exempts a gain of 2,000 on stock sales of 18,000', () => {
    const records = buildSwingTrade('2026-01', { sales: 18_000_00, result: 2_000_00 });

    expect(calculateMonth(records, '2026-01')).toMatchObject({
      status: 'exempt',
      taxDue: 0,
      exemptGain: 2_000_00,
      exemption: { stockSales: 18_000_00, remainingSales: 2_000_00 },
      swing: { grossResult: 2_000_00, base: 0, tax: 0 },
    });
  });

  it('exempts a small gain after fees, with nothing withheld', () => {
    const records = [
      buildPurchase('2026-01-05', 100, 20_00, { fees: 1_25 }),
      buildSale('2026-01-06', 100, 30_00, { fees: 2_00 }),
    ];

    expect(calculateMonth(records, '2026-01')).toMatchObject({
      exemptGain: 996_75,
      withheldTax: { amount: 0 },
    });
  });

  it.each([
    [20_000_00, 1_000_00],
    [20_000_01, 0],
  ])('on gross sales of %i centavos exempts %i', (sales, exemptGain) => {
    const records = buildSwingTrade('2026-01', { sales, result: 1_000_00 });

    expect(calculateMonth(records, '2026-01').exemptGain).toBe(exemptGain);
  });

  it.each(['TAEE11', 'BOVA11', 'AAPL34', 'PETRB100'])('does not apply to %s', (ticker) => {
    const records = buildSwingTrade('2026-01', { ticker, sales: 5_000_00, result: 1_000_00 });

    expect(calculateMonth(records, '2026-01')).toMatchObject({
      taxDue: 150_00,
      exemption: { stockSales: 0 },
    });
  });

  it('carries the loss of an exempt month into a later ETF gain', () => {
    const records = [
      ...buildSwingTrade('2026-01', { sales: 10_000_00, result: -2_000_00 }),
      ...buildSwingTrade('2026-02', { ticker: 'BOVA11', sales: 15_000_00, result: 3_000_00 }),
    ];

    expect(calculateMonth(records, '2026-02').swing).toMatchObject({ base: 1_000_00, tax: 150_00 });
  });

  it('lets an exempt gain consume no loss', () => {
    const records = [
      ...buildSwingTrade('2026-01', { sales: 10_000_00, result: 1_000_00 }),
      ...buildSwingTrade('2026-01', { ticker: 'BOVA11', sales: 5_000_00, result: -2_000_00 }),
    ];

    expect(calculateMonth(records, '2026-01')).toMatchObject({
      exemptGain: 1_000_00,
      swing: { grossResult: -1_000_00, lossOut: 2_000_00 },
    });
  });

  it("nets the month's stock results before exempting", () => {
    const records = [
      ...buildSwingTrade('2026-01', { sales: 5_000_00, result: 1_000_00 }),
      ...buildSwingTrade('2026-01', { ticker: 'VALE3', sales: 5_000_00, result: -400_00 }),
    ];

    expect(calculateMonth(records, '2026-01')).toMatchObject({
      exemptGain: 600_00,
      swing: { lossOut: 0 },
    });
  });

  it('counts a sale by exercise toward the limit but never exempts its result', () => {
    const records = [
      buildPurchase('2026-01-05', 100, 9_00),
      buildSale('2026-01-05', 100, 1_00, { ticker: 'PETRB100' }),
      buildSale('2026-02-20', 100, 10_00, { tradeType: 'exercise', exercisedTicker: 'PETRB100' }),
    ];

    expect(calculateMonth(records, '2026-02')).toMatchObject({
      exemption: { stockSales: 1_000_00 },
      exemptGain: 0,
      taxDue: 30_00,
    });
  });

  it("treats a fraction's auction as a stock sale", () => {
    const records = [
      buildPurchase('2026-01-05', 105, 1_00),
      buildCorporateAction({ ratioFrom: 10, ratioTo: 1 }),
      buildCorporateAction({ actionType: 'fractionSale', date: '2026-03-02', amount: 7_00 }),
    ];

    expect(calculateMonth(records, '2026-03')).toMatchObject({
      exemption: { stockSales: 7_00 },
      exemptGain: 2_00,
    });
  });
});

describe('the exemption of a short sale', () => {
  it('keeps the proportion of the sale months through partial buy-backs', () => {
    const records = [
      buildSale('2026-01-05', 1, 15_000_00),
      buildSale('2026-02-05', 2, 15_000_00),
      buildPurchase('2026-03-05', 1, 12_000_00),
      buildPurchase('2026-04-06', 1, 12_000_00),
    ];

    expect(calculateMonth(records, '2026-04').exemptGain).toBe(1_000_00);
  });

  it('weighs a later sale against what remains of the earlier one', () => {
    const records = [
      buildSale('2026-01-05', 200, 30_00),
      buildPurchase('2026-02-05', 100, 30_00),
      buildSale('2026-03-05', 900, 30_00),
      buildPurchase('2026-04-06', 1000, 29_00),
    ];

    expect(calculateMonth(records, '2026-04').exemptGain).toBe(100_00);
  });

  it('is denied in the buy-back month when the sale month exceeded the limit', () => {
    const records = [
      buildSale('2026-01-05', 1000, 30_00),
      buildPurchase('2026-02-05', 1000, 29_00),
    ];

    expect(calculateMonth(records, '2026-02')).toMatchObject({ exemptGain: 0, taxDue: 150_00 });
  });

  it('holds in a buy-back month that exceeds the limit itself', () => {
    const records = [
      buildSale('2026-01-05', 100, 30_00),
      buildPurchase('2026-02-05', 100, 29_00),
      ...buildSwingTrade('2026-02', { ticker: 'VALE3', sales: 30_000_00, result: 1_000_00 }),
    ];

    expect(calculateMonth(records, '2026-02')).toMatchObject({
      exemptGain: 100_00,
      swing: { base: 1_000_00 },
    });
  });

  it('splits the result among the sale months by quantity', () => {
    const records = [
      buildSale('2026-01-05', 250, 30_00),
      buildSale('2026-02-05', 750, 30_00),
      buildPurchase('2026-03-05', 1000, 29_00),
    ];

    expect(calculateMonth(records, '2026-03')).toMatchObject({
      exemptGain: 250_00,
      swing: { base: 750_00 },
    });
  });

  it('weighs the sale months by the quantity after a split', () => {
    const records = [
      buildSale('2026-01-05', 500, 30_00),
      buildCorporateAction({ date: '2026-02-02' }),
      buildSale('2026-02-05', 3000, 15_00),
      buildPurchase('2026-03-05', 4000, 14_00),
    ];

    expect(calculateMonth(records, '2026-03').exemptGain).toBe(1_000_00);
  });
});

describe('day-trade sales and the limit', () => {
  const trades = [
    ...buildSwingTrade('2026-01', { sales: 15_000_00, result: 1_000_00 }),
    ...buildDayTrade('2026-01', { sales: 10_000_00, result: 0 }),
  ];

  it('leaves them out by default and states the other amount', () => {
    expect(calculateMonth(trades, '2026-01')).toMatchObject({
      taxDue: 0,
      alternativeTaxDue: 150_00,
    });
  });

  it('counts them when the taxpayer chooses so', () => {
    const records = [...trades, buildTaxpayer({ countsDayTradeSales: true })];

    expect(calculateMonth(records, '2026-01')).toMatchObject({
      taxDue: 150_00,
      alternativeTaxDue: 0,
    });
  });

  it('states no other amount in a month where both readings agree', () => {
    expect(calculateMonth(trades, '2026-02').alternativeTaxDue).toBeNull();
  });
});
