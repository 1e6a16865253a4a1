import { buildPurchase, buildSale } from '@/test/builders';
import { calculateLedger, calculateResults } from '@/test/calculateRecords';

const CALL = { ticker: 'PETRB100' };
const PUT = { ticker: 'PETRN100' };
const CALL_EXERCISE = { tradeType: 'exercise', exercisedTicker: 'PETRB100' } as const;
const PUT_EXERCISE = { tradeType: 'exercise', exercisedTicker: 'PETRN100' } as const;
const EXPIRY = '2026-02-20';

describe('exercises', () => {
  it('pairs an exercised call with a sale of that day, as swing', () => {
    const ledger = calculateLedger([
      buildPurchase('2026-01-05', 10_000, 1_00, CALL),
      buildPurchase(EXPIRY, 10_000, 10_00, CALL_EXERCISE),
      buildSale(EXPIRY, 10_000, 13_00),
    ]);

    expect(ledger.closedTrades).toMatchObject([{ kind: 'swing', result: 20_000_00 }]);
  });

  it('pairs an exercised put with a purchase of that day, as swing', () => {
    const ledger = calculateLedger([
      buildPurchase('2026-01-05', 20_000, 1_00, PUT),
      buildPurchase(EXPIRY, 20_000, 8_00),
      buildSale(EXPIRY, 20_000, 10_00, PUT_EXERCISE),
    ]);

    expect(ledger.closedTrades).toMatchObject([{ kind: 'swing', result: 20_000_00 }]);
  });

  it('adds the premium of a bought call to the cost', () => {
    const ledger = calculateLedger([
      buildPurchase('2026-01-05', 100, 1_00, CALL),
      buildPurchase(EXPIRY, 100, 10_00, CALL_EXERCISE),
    ]);

    expect(ledger.positions).toMatchObject([
      { ticker: 'PETR4', quantity: 100, averagePrice: 11_00 },
      { ticker: 'PETRB100', quantity: 0, realizedResult: 0 },
    ]);
  });

  it('subtracts the premium of a written put from the cost', () => {
    const ledger = calculateLedger([
      buildSale('2026-01-05', 100, 1_00, PUT),
      buildPurchase(EXPIRY, 100, 10_00, PUT_EXERCISE),
    ]);

    expect(ledger.positions[0]).toMatchObject({ quantity: 100, averagePrice: 9_00 });
  });

  it('adds the premium of a written call to the proceeds', () => {
    const results = calculateResults([
      buildPurchase('2026-01-05', 100, 9_00),
      buildSale('2026-01-05', 100, 1_00, CALL),
      buildSale(EXPIRY, 100, 10_00, CALL_EXERCISE),
    ]);

    expect(results).toEqual([200_00]);
  });

  it('subtracts the premium of a bought put from the proceeds', () => {
    const results = calculateResults([
      buildPurchase('2026-01-05', 100, 7_00),
      buildPurchase('2026-01-05', 100, 1_00, PUT),
      buildSale(EXPIRY, 100, 10_00, PUT_EXERCISE),
    ]);

    expect(results).toEqual([200_00]);
  });

  it('adds only the unpaired remainder to the average', () => {
    const ledger = calculateLedger([
      buildPurchase('2026-01-05', 100, 5_00),
      buildPurchase('2026-01-05', 200, 1_00, CALL),
      buildPurchase(EXPIRY, 200, 10_00, CALL_EXERCISE),
      buildSale(EXPIRY, 100, 13_00),
    ]);

    expect(ledger.positions[0]).toMatchObject({ averagePrice: 8_00, realizedResult: 200_00 });
  });

  it('pairs the two exercised legs of a spread', () => {
    const results = calculateResults([
      buildPurchase('2026-01-05', 100, 2_00, CALL),
      buildSale('2026-01-05', 100, 50, { ticker: 'PETRB120' }),
      buildPurchase(EXPIRY, 100, 10_00, CALL_EXERCISE),
      buildSale(EXPIRY, 100, 12_00, { tradeType: 'exercise', exercisedTicker: 'PETRB120' }),
    ]);

    expect(results).toEqual([50_00]);
  });

  it('lets the unexercised remainder of the option expire', () => {
    const ledger = calculateLedger([
      buildPurchase('2026-01-05', 300, 1_00, CALL),
      buildPurchase(EXPIRY, 100, 10_00, CALL_EXERCISE),
    ]);

    expect(ledger.closedTrades).toMatchObject([{ quantity: 200, result: -200_00 }]);
  });

  it('flags an exercise with no option position', () => {
    const exercise = buildPurchase(EXPIRY, 100, 10_00, CALL_EXERCISE);

    expect(calculateLedger([exercise]).warnings).toEqual([
      { code: 'exerciseWithoutPosition', ticker: 'PETRB100', date: EXPIRY, recordId: exercise.id },
    ]);
  });

  it('subscribes with received rights at the subscription price and no warning', () => {
    const ledger = calculateLedger([
      buildPurchase(EXPIRY, 100, 10_00, { tradeType: 'exercise', exercisedTicker: 'PETR2' }),
    ]);

    expect(ledger).toMatchObject({ positions: [{ averagePrice: 10_00 }], warnings: [] });
  });
});
