import { buildInstrument, buildTaxpayer } from '@/test/builders';
import { calculateMonth } from '@/test/calculateRecords';
import { buildDayTrade, buildSwingTrade } from '@/test/roundTrips';

describe('loss pools', () => {
  it("offsets last month's loss and deducts only this month's estimate, for 298.50", () => {
    const records = [
      ...buildSwingTrade('2026-01', { sales: 30_000_00, result: -1_000_00 }),
      ...buildSwingTrade('2026-02', { sales: 30_000_00, result: 3_000_00 }),
    ];

    expect(calculateMonth(records, '2026-02')).toMatchObject({
      taxDue: 298_50,
      swing: {
        salesVolume: 30_000_00,
        grossResult: 3_000_00,
        lossIn: 1_000_00,
        compensated: 1_000_00,
        base: 2_000_00,
        rate: 0.15,
        tax: 300_00,
        withheld: 1_50,
        lossOut: 0,
      },
    });
  });

  it('taxes a day-trade gain of 100 at 20% less the 1% withheld, for 19.00', () => {
    const records = buildDayTrade('2026-01', { sales: 2_100_00, result: 100_00 });

    expect(calculateMonth(records, '2026-01')).toMatchObject({
      taxDue: 19_00,
      dayTrade: { salesVolume: 2_100_00, tax: 20_00, withheld: 1_00 },
    });
  });

  it('taxes an FII gain at 20% with no exemption', () => {
    const fund = { ticker: 'HGLG11', sales: 15_000_00, result: 3_000_00 };

    expect(calculateMonth(buildSwingTrade('2026-01', fund), '2026-01')).toMatchObject({
      taxDue: 600_00,
      realEstateFund: { tax: 600_00 },
    });
  });

  it('keeps an FII day trade in the FII pool', () => {
    const fund = { ticker: 'HGLG11', sales: 15_000_00, result: -300_00 };

    expect(calculateMonth(buildDayTrade('2026-01', fund), '2026-01')).toMatchObject({
      realEstateFund: { salesVolume: 15_000_00, lossOut: 300_00 },
      dayTrade: { salesVolume: 0, lossOut: 0 },
    });
  });

  it('never offsets a loss against another pool', () => {
    const records = [
      ...buildDayTrade('2026-01', { sales: 5_000_00, result: -1_000_00 }),
      ...buildSwingTrade('2026-01', { ticker: 'BOVA11', sales: 5_000_00, result: 1_000_00 }),
    ];

    expect(calculateMonth(records, '2026-01')).toMatchObject({
      swing: { base: 1_000_00 },
      dayTrade: { lossOut: 1_000_00 },
    });
  });

  it('carries a loss across years', () => {
    const records = buildSwingTrade('2019-01', { sales: 5_000_00, result: -1_000_00 });

    expect(calculateMonth(records, '2026-01').swing.lossIn).toBe(1_000_00);
  });

  it('enters the opening losses before the first month', () => {
    const records = [
      buildTaxpayer({ openingLosses: { swing: 1_500_00, dayTrade: 0, realEstateFund: 0 } }),
      ...buildSwingTrade('2026-01', { sales: 30_000_00, result: 1_000_00 }),
    ];

    expect(calculateMonth(records, '2026-01').swing).toMatchObject({
      compensated: 1_000_00,
      base: 0,
      lossOut: 500_00,
    });
  });

  it('rounds half a centavo of tax up', () => {
    const records = buildSwingTrade('2026-01', { sales: 30_000_00, result: 100_10 });

    expect(calculateMonth(records, '2026-01').swing.tax).toBe(15_02);
  });

  it.each(['fixedIncomeEtf', 'infrastructureFund'] as const)('does not tax %s', (assetClass) => {
    const records = [
      buildInstrument({ id: 'ZZZZ11', assetClass }),
      ...buildSwingTrade('2026-01', { ticker: 'ZZZZ11', sales: 50_000_00, result: 5_000_00 }),
    ];

    expect(calculateMonth(records, '2026-01')).toMatchObject({
      status: 'noTax',
      withheldTax: { amount: 0 },
    });
  });

  it('taxes a ticker of unknown class as swing with no exemption', () => {
    const unknown = { ticker: 'ZZZZ11', sales: 5_000_00, result: 1_000_00 };

    expect(calculateMonth(buildSwingTrade('2026-01', unknown), '2026-01').taxDue).toBe(150_00);
  });

  it('states the taxable results by market', () => {
    const records = [
      ...buildSwingTrade('2026-01', { sales: 5_000_00, result: 900_00 }),
      ...buildSwingTrade('2026-01', { ticker: 'BOVA11', sales: 5_000_00, result: 100_00 }),
      ...buildSwingTrade('2026-01', { ticker: 'PETRB100', sales: 500_00, result: 200_00 }),
      ...buildSwingTrade('2026-01', { ticker: 'WING26', sales: 20_000_00, result: -40_00 }),
    ];

    expect(calculateMonth(records, '2026-01').swing.resultsByMarket).toEqual({
      spot: 100_00,
      options: 200_00,
      futures: -40_00,
    });
  });
});
