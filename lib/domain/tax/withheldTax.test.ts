import {
  buildNote,
  buildNoteTrade,
  buildPurchase,
  buildSale,
  buildTaxMonthRecord,
} from '@/test/builders';
import { calculateMonth } from '@/test/calculateRecords';
import { buildDayTrade, buildSwingTrade } from '@/test/roundTrips';

const FROM_NOTE = { source: 'pdf', brokerId: 'xp' } as const;
const LOSS = { sales: 30_000_00, result: -1_000_00 };
const GAIN = { sales: 30_000_00, result: 3_000_00 };

describe('tax withheld on sales', () => {
  it('is read from the note and deducted', () => {
    const note = buildNote({ tradeDate: '2026-02-05', withheldTax: 3_00 });
    const records = [
      buildPurchase('2026-01-05', 1000, 50_00, { fees: 15_00 }),
      note,
      buildNoteTrade(note, { side: 'sell', quantity: 1000, unitPrice: 60_00, fees: 18_00 }),
    ];

    expect(calculateMonth(records, '2026-02')).toMatchObject({
      swing: { grossResult: 9_967_00, tax: 1_495_05 },
      withheldTax: { source: 'note' },
      taxDue: 1_492_05,
    });
  });

  it("carries a note's unused amount", () => {
    const records = [
      buildNote({ tradeDate: '2026-01-06', withheldTax: 1_50 }),
      ...buildSwingTrade('2026-01', { ...LOSS, ...FROM_NOTE }),
      ...buildSwingTrade('2026-02', GAIN),
    ];

    expect(calculateMonth(records, '2026-02').taxDue).toBe(297_00);
  });

  it('restarts the balance at zero in January', () => {
    const records = [
      buildNote({ tradeDate: '2025-11-06', withheldTax: 1_50 }),
      ...buildSwingTrade('2025-11', { ...LOSS, ...FROM_NOTE }),
    ];

    expect(calculateMonth(records, '2025-12').withheldTax.balanceOut).toBe(1_50);
    expect(calculateMonth(records, '2026-01').withheldTax.balanceIn).toBe(0);
  });

  it('uses the estimate before the balance', () => {
    const records = [
      buildNote({ tradeDate: '2026-01-06', withheldTax: 1_50 }),
      ...buildSwingTrade('2026-01', { sales: 30_000_00, result: 0, ...FROM_NOTE }),
      ...buildSwingTrade('2026-02', { sales: 30_000_00, result: 12_00 }),
    ];

    expect(calculateMonth(records, '2026-02').withheldTax).toMatchObject({
      source: 'estimate',
      used: 1_80,
      balanceOut: 1_20,
    });
  });

  it.each([
    [20_199_99, 0],
    [20_200_00, 1_01],
  ])('on sales of %i centavos is truncated and waived to %i', (sales, amount) => {
    const records = buildSwingTrade('2026-01', { sales, result: 1_000_00 });

    expect(calculateMonth(records, '2026-01').withheldTax.amount).toBe(amount);
  });

  it('is waived for each broker separately, even when a note prints it', () => {
    const records = [
      buildNote({ tradeDate: '2026-01-06', withheldTax: 75 }),
      ...buildSwingTrade('2026-01', { sales: 15_000_00, result: 500_00, ...FROM_NOTE }),
      ...buildSwingTrade('2026-01', { sales: 15_000_00, result: 500_00, brokerId: 'clear' }),
    ];

    expect(calculateMonth(records, '2026-01').withheldTax.amount).toBe(0);
  });

  it("adds a broker's notes and estimate before the waiver", () => {
    const records = [
      buildNote({ tradeDate: '2026-01-06', withheldTax: 75 }),
      ...buildSwingTrade('2026-01', { sales: 15_000_00, result: 500_00, ...FROM_NOTE }),
      ...buildSwingTrade('2026-01', { sales: 15_000_00, result: 500_00, brokerId: 'xp' }),
    ];

    expect(calculateMonth(records, '2026-01').withheldTax).toMatchObject({
      source: 'noteAndEstimate',
      amount: 1_50,
      estimatedAmount: 75,
    });
  });

  it('is not estimated on options, futures or day trades', () => {
    const records = [
      ...buildSwingTrade('2026-01', { ...GAIN, ticker: 'PETRB100' }),
      ...buildSwingTrade('2026-01', { ...GAIN, ticker: 'WING26' }),
      ...buildDayTrade('2026-01', GAIN),
    ];

    expect(calculateMonth(records, '2026-01').withheldTax.source).toBe('none');
  });

  it('is deducted from swing, then day-trade, then FII tax', () => {
    const records = [
      buildTaxMonthRecord({ withheldTax: 40_00, dayTradeWithheldTax: 0 }),
      ...buildSwingTrade('2026-01', { sales: 30_000_00, result: 100_00 }),
      ...buildDayTrade('2026-01', { sales: 1_000_00, result: 100_00 }),
      ...buildSwingTrade('2026-01', { ticker: 'HGLG11', sales: 1_000_00, result: 100_00 }),
    ];

    expect(calculateMonth(records, '2026-01').withheldTax.usedByPool).toEqual({
      swing: 15_00,
      dayTrade: 20_00,
      realEstateFund: 5_00,
    });
  });
});

describe('tax withheld on day trades', () => {
  it('is 1% of the gain after fees', () => {
    const records = [
      buildPurchase('2026-01-05', 100, 100_00, { fees: 88_00 }),
      buildSale('2026-01-05', 100, 127_75, { fees: 100_00 }),
    ];

    expect(calculateMonth(records, '2026-01')).toMatchObject({
      dayTrade: { tax: 517_40, withheld: 25_87 },
      taxDue: 491_53,
    });
  });

  it("is estimated on each day's positive net result", () => {
    const records = [
      ...buildDayTrade('2026-01', { date: '2026-01-12', sales: 5_000_00, result: 500_99 }),
      ...buildDayTrade('2026-01', { date: '2026-01-12', sales: 5_000_00, result: -200_00 }),
      ...buildDayTrade('2026-01', { date: '2026-01-13', sales: 5_000_00, result: -100_00 }),
    ];

    expect(calculateMonth(records, '2026-01').dayTradeWithheldTax.amount).toBe(3_00);
  });

  it('is deducted from day-trade, then swing tax, and never from FII tax', () => {
    const records = [
      buildTaxMonthRecord({ withheldTax: 0, dayTradeWithheldTax: 40_00 }),
      ...buildSwingTrade('2026-01', { sales: 30_000_00, result: 100_00 }),
      ...buildDayTrade('2026-01', { sales: 1_000_00, result: 100_00 }),
      ...buildSwingTrade('2026-01', { ticker: 'HGLG11', sales: 1_000_00, result: 100_00 }),
    ];

    expect(calculateMonth(records, '2026-01').dayTradeWithheldTax).toMatchObject({
      usedByPool: { dayTrade: 20_00, swing: 15_00, realEstateFund: 0 },
      balanceOut: 5_00,
    });
  });
});

describe('a confirmed withheld tax', () => {
  it('replaces the estimate, even when it is zero', () => {
    const records = [buildTaxMonthRecord({ withheldTax: 0 }), ...buildSwingTrade('2026-01', GAIN)];

    expect(calculateMonth(records, '2026-01')).toMatchObject({
      withheldTax: { source: 'confirmed' },
      taxDue: 450_00,
    });
  });

  it('is never waived and carries', () => {
    const records = [buildTaxMonthRecord({ withheldTax: 50 }), ...buildSwingTrade('2026-01', LOSS)];

    expect(calculateMonth(records, '2026-02').withheldTax.balanceIn).toBe(50);
  });
});
