import { buildPayment, buildPurchase, buildSale } from '@/test/builders';
import { calculateMonth, calculateRecords } from '@/test/calculateRecords';
import { buildSwingTrade } from '@/test/roundTrips';

/** An FII gain whose 20% tax is exactly `tax`, on sales too small for any withholding. */
function buildTaxedGain(monthId: string, tax: number) {
  return buildSwingTrade(monthId, { ticker: 'HGLG11', sales: 10_000_00, result: tax * 5 });
}

describe('the R$ 10 minimum', () => {
  it('carries a tax of 6.00 and adds it to the next month', () => {
    const records = [...buildTaxedGain('2026-01', 6_00), ...buildTaxedGain('2026-02', 20_00)];

    expect(calculateRecords(records, '2026-02-15').taxMonths).toMatchObject([
      { status: 'belowMinimum', taxDue: 0, carriedBelowMin: 6_00 },
      { status: 'due', taxDue: 26_00, carriedBelowMinIn: 6_00, carriedBelowMin: 0 },
    ]);
  });

  it('makes exactly 10.00 payable', () => {
    expect(calculateMonth(buildTaxedGain('2026-01', 10_00), '2026-01').taxDue).toBe(10_00);
  });

  it('carries across years', () => {
    expect(calculateMonth(buildTaxedGain('2025-11', 6_00), '2026-03')).toMatchObject({
      status: 'belowMinimum',
      carriedBelowMin: 6_00,
    });
  });
});

describe('status', () => {
  it.each([
    ['2026-02-27', 'due'],
    ['2026-02-28', 'overdue'],
  ])('on %s is %s for an unpaid January', (today, status) => {
    expect(calculateMonth(buildTaxedGain('2026-01', 100_00), '2026-01', today)).toMatchObject({
      status,
      dueDate: '2026-02-27',
    });
  });

  it('is exempt for a loss on stock sales within the limit', () => {
    const records = buildSwingTrade('2026-01', { sales: 5_000_00, result: -100_00 });

    expect(calculateMonth(records, '2026-01').status).toBe('exempt');
  });

  it('is noTax for a loss on stock sales above the limit', () => {
    const records = buildSwingTrade('2026-01', { sales: 50_000_00, result: -100_00 });

    expect(calculateMonth(records, '2026-01').status).toBe('noTax');
  });

  it('is noTax with purchases only', () => {
    expect(calculateMonth([buildPurchase('2026-01-05', 1, 10_00)], '2026-01').status).toBe('noTax');
  });
});

describe('a paid month', () => {
  const payment = buildPayment({ principal: 100_00, fine: 5_00, interest: 1_00 });

  it('compares principals only', () => {
    expect(
      calculateMonth([payment, ...buildTaxedGain('2026-01', 100_00)], '2026-01'),
    ).toMatchObject({ status: 'paid', difference: 0, outstandingAmount: 0, isOverdue: false });
  });

  it('owes the difference when its tax rises', () => {
    expect(
      calculateMonth([payment, ...buildTaxedGain('2026-01', 112_40)], '2026-01'),
    ).toMatchObject({
      status: 'paid',
      difference: 12_40,
      outstandingAmount: 12_40,
      isOverdue: true,
    });
  });

  it('is settled by a further payment', () => {
    const furtherPayment = buildPayment({ principal: 12_40 });
    const records = [payment, furtherPayment, ...buildTaxedGain('2026-01', 112_40)];

    expect(calculateMonth(records, '2026-01').outstandingAmount).toBe(0);
  });

  it('carries a rise below the minimum', () => {
    const records = [payment, ...buildTaxedGain('2026-01', 104_00)];

    expect(calculateRecords(records, '2026-02-25').taxMonths).toMatchObject([
      { outstandingAmount: 0, carriedBelowMin: 4_00 },
      { carriedBelowMinIn: 4_00 },
    ]);
  });

  it('gives no credit when its tax falls', () => {
    const records = [
      payment,
      ...buildTaxedGain('2026-01', 6_00),
      ...buildTaxedGain('2026-02', 50_00),
    ];

    expect(calculateRecords(records, '2026-02-25').taxMonths).toMatchObject([
      { excessPaid: 94_00, difference: -94_00, carriedBelowMin: 0 },
      { taxDue: 50_00 },
    ]);
  });

  it('stays listed after its trades are deleted', () => {
    expect(calculateMonth([payment], '2026-01')).toMatchObject({
      status: 'paid',
      excessPaid: 100_00,
    });
  });
});

describe('the list of months', () => {
  it('is empty without trades', () => {
    expect(calculateRecords([]).taxMonths).toEqual([]);
  });

  it('runs from the first trade to the current month, which is open', () => {
    const { taxMonths } = calculateRecords([buildPurchase('2025-12-05', 1, 10_00)], '2026-02-01');

    expect(taxMonths).toMatchObject([
      { id: '2025-12', isOpen: false },
      { id: '2026-01', isOpen: false },
      { id: '2026-02', isOpen: true },
    ]);
  });

  it('attaches a warning to its month', () => {
    expect(calculateMonth([buildSale('2026-01-05', 1, 10_00)], '2026-01').warnings).toMatchObject([
      { code: 'shortPosition' },
    ]);
  });
});

describe('the tax summary', () => {
  it("adds a paid month's difference to the amount to pay, oldest month first", () => {
    const records = [
      buildPayment({ principal: 100_00 }),
      ...buildTaxedGain('2026-01', 130_00),
      ...buildTaxedGain('2026-02', 50_00),
    ];

    expect(calculateRecords(records, '2026-03-10').taxSummary).toMatchObject({
      amountToPay: 80_00,
      overdueAmount: 30_00,
      owedMonths: [{ id: '2026-01' }, { id: '2026-02' }],
    });
  });

  it('states the losses left to offset', () => {
    const records = buildSwingTrade('2026-01', { sales: 5_000_00, result: -100_00 });

    expect(calculateRecords(records).taxSummary.lossesToOffset).toEqual({
      swing: 100_00,
      dayTrade: 0,
      realEstateFund: 0,
    });
  });

  it('totals each year, newest first', () => {
    const records = [...buildTaxedGain('2025-12', 30_00), ...buildTaxedGain('2026-01', 50_00)];

    expect(calculateRecords(records, '2026-02-10').taxSummary.years).toMatchObject([
      { year: 2026, taxDue: 50_00, months: [{ id: '2026-02' }, { id: '2026-01' }] },
      { year: 2025, taxDue: 30_00 },
    ]);
  });
});
