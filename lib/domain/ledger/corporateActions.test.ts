import { buildCorporateAction, buildPurchase, buildSale } from '@/test/builders';
import { calculateLedger, calculateResults } from '@/test/calculateRecords';

import type { CorporateAction } from '../records';
import { getBonusEntries } from './queries';

const purchase = buildPurchase('2026-01-05', 1000, 10_00);

describe('split', () => {
  it('multiplies the quantity and keeps the cost', () => {
    const ledger = calculateLedger([
      buildPurchase('2026-01-05', 1000, 30_00),
      buildCorporateAction({ ratioFrom: 1, ratioTo: 2 }),
      buildSale('2026-03-05', 2000, 16_00),
    ]);

    expect(ledger.positions).toMatchObject([{ quantity: 0, realizedResult: 2_000_00 }]);
  });

  it('applies before the trades of the ex-date', () => {
    const ledger = calculateLedger([
      purchase,
      buildPurchase('2026-02-02', 100, 5_00),
      buildCorporateAction({ date: '2026-02-02' }),
    ]);

    expect(ledger.positions).toMatchObject([{ quantity: 2100, averagePrice: 5_00 }]);
  });

  it('applies to a short position', () => {
    const ledger = calculateLedger([buildSale('2026-01-05', 100, 10_00), buildCorporateAction()]);

    expect(ledger.positions).toMatchObject([{ quantity: -200, averagePrice: 5_00 }]);
  });

  it('sets the fraction of a reverse split aside with its cost', () => {
    const ledger = calculateLedger([
      buildPurchase('2026-01-05', 105, 1_00),
      buildCorporateAction({ ratioFrom: 10, ratioTo: 1 }),
    ]);

    expect(ledger.positions).toMatchObject([
      { quantity: 10, investedAmount: 100_00, fractionCost: 5_00 },
    ]);
  });

  it('applies a reverse split before a split of the same day', () => {
    const ledger = calculateLedger([
      buildPurchase('2026-01-05', 105, 1_00),
      buildCorporateAction({ ratioFrom: 1, ratioTo: 10 }),
      buildCorporateAction({ ratioFrom: 10, ratioTo: 1 }),
    ]);

    expect(ledger.positions).toMatchObject([{ quantity: 100 }]);
  });

  it('waits for an ex-date that is still to come', () => {
    const split = buildCorporateAction({ date: '2026-02-02' });

    expect(calculateLedger([purchase, split], '2026-02-01')).toMatchObject({
      positions: [{ quantity: 1000 }],
      scheduledActions: [split],
    });
  });
});

describe('bonus', () => {
  const bonus = buildCorporateAction({
    actionType: 'bonus',
    ratioFrom: 10,
    ratioTo: 3,
    unitAmount: '5.00',
  });

  it('adds the attributed cost, which is exempt income', () => {
    const ledger = calculateLedger([purchase, bonus, buildSale('2026-03-05', 1300, 10_00)]);

    expect(getBonusEntries(ledger)).toMatchObject([{ exemptIncome: 1_500_00 }]);
    expect(ledger.closedTrades).toMatchObject([{ result: 1_500_00 }]);
  });

  it('uses every decimal of the attributed cost', () => {
    const ledger = calculateLedger([purchase, { ...bonus, unitAmount: '18.341276' }]);

    expect(ledger.positions).toMatchObject([{ quantity: 1300, investedAmount: 15_502_38 }]);
  });

  it('gives no income to a short position', () => {
    const ledger = calculateLedger([buildSale('2026-01-05', 100, 13_00), bonus]);

    expect(ledger.positions).toMatchObject([{ quantity: -130, investedAmount: -1_300_00 }]);
  });
});

describe('conversion and spin-off', () => {
  it('merges the position and its cost into the target at the ratio', () => {
    const ledger = calculateLedger([
      purchase,
      buildPurchase('2026-01-05', 100, 50_00, { ticker: 'VALE3' }),
      buildCorporateAction({
        actionType: 'conversion',
        targetTicker: 'VALE3',
        ratioFrom: 5,
        ratioTo: 2,
      }),
    ]);

    expect(ledger.positions).toMatchObject([
      { ticker: 'PETR4', quantity: 0, investedAmount: 0 },
      { ticker: 'VALE3', quantity: 500, investedAmount: 15_000_00 },
    ]);
  });

  it('moves the stated percentage of the cost to the spun-off ticker', () => {
    const ledger = calculateLedger([
      purchase,
      buildCorporateAction({ actionType: 'spinOff', targetTicker: 'VALE3', costPercent: '12.5' }),
    ]);

    expect(ledger.positions).toMatchObject([
      { ticker: 'PETR4', quantity: 1000, investedAmount: 8_750_00 },
      { ticker: 'VALE3', quantity: 2000, investedAmount: 1_250_00 },
    ]);
  });
});

describe('capital return', () => {
  it.each([
    ['0.755', 9_245_00],
    ['12', 0],
  ])('of %s reais a share leaves a cost of %i centavos', (unitAmount, investedAmount) => {
    const action = buildCorporateAction({ actionType: 'capitalReturn', unitAmount });

    expect(calculateLedger([purchase, action]).positions).toMatchObject([
      { quantity: 1000, investedAmount },
    ]);
  });
});

describe('fraction auction', () => {
  it('realises the amount less the cost that was set aside', () => {
    const results = calculateResults([
      buildPurchase('2026-01-05', 105, 1_00),
      buildCorporateAction({ ratioFrom: 10, ratioTo: 1 }),
      buildCorporateAction({ actionType: 'fractionSale', date: '2026-03-02', amount: 7_00 }),
    ]);

    expect(results).toEqual([2_00]);
  });
});

describe('an action that cannot apply', () => {
  it.each<[string, Partial<CorporateAction>]>([
    ['noPosition', { date: '2025-12-01' }],
    ['invalidRatio', { ratioFrom: 0 }],
    ['invalidRatio', { ratioTo: null }],
    ['invalidRatio', { ratioTo: 1e15 }],
    ['invalidAmount', { actionType: 'capitalReturn', unitAmount: null }],
    ['invalidTargetTicker', { actionType: 'conversion', targetTicker: 'PETR4' }],
    ['invalidCostPercent', { actionType: 'spinOff', targetTicker: 'VALE3', costPercent: '100.1' }],
    ['noFraction', { actionType: 'fractionSale', amount: 1_00 }],
  ])('is flagged as %s and changes nothing: %j', (refusal, fields) => {
    const action = buildCorporateAction(fields);

    expect(calculateLedger([purchase, action])).toMatchObject({
      warnings: [{ code: 'actionRefused', refusal, recordId: action.id }],
      positions: [{ quantity: 1000, investedAmount: 10_000_00 }],
    });
  });

  it('is flagged when the target position has the opposite sign', () => {
    const ledger = calculateLedger([
      purchase,
      buildSale('2026-01-05', 100, 10_00, { ticker: 'VALE3' }),
      buildCorporateAction({ actionType: 'conversion', targetTicker: 'VALE3' }),
    ]);

    expect(ledger.warnings[1]).toMatchObject({ refusal: 'oppositeTargetPosition' });
  });
});
