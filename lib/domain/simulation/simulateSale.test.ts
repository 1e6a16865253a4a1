import * as fc from 'fast-check';

import { buildPurchase, buildTaxpayer, buildTrade } from '@/test/builders';
import { calculateMonth, calculateRecords } from '@/test/calculateRecords';
import {
  anyRecordsArbitrary,
  PROPERTY_OPTIONS,
  spotTradeArbitrary,
} from '@/test/ledgerArbitraries';
import { buildSwingTrade } from '@/test/roundTrips';

import { DEFAULT_PORTFOLIO_ID, type SyncRecord } from '../records';
import { simulateSale, type SaleInput } from './simulateSale';

const TODAY = '2026-02-10';

/** Simulates a sale of PETR4 at 30.00 from a holding of 1,000 at 20.00. */
function simulateFromHolding(input: Partial<SaleInput>, records: readonly SyncRecord[] = []) {
  const holding = buildPurchase('2026-01-05', 1000, 20_00);
  return simulateSale(calculateRecords([holding, ...records], TODAY), {
    ticker: 'PETR4',
    portfolioId: DEFAULT_PORTFOLIO_ID,
    brokerId: null,
    quantity: 100,
    unitPrice: 30_00,
    fees: 0,
    ...input,
  });
}

describe('simulateSale', () => {
  const earlierGain = buildSwingTrade('2026-02', {
    ticker: 'VALE3',
    sales: 12_400_00,
    result: 2_000_00,
  });

  it('gives the result after fees and no tax within the exemption', () => {
    expect(simulateFromHolding({ fees: 5_00 })).toMatchObject({
      result: 995_00,
      netProceeds: 2_995_00,
      taxChange: 0,
      holdingAfter: { quantity: 900 },
    });
  });

  it('counts the shares that can still be sold within the exemption', () => {
    expect(simulateFromHolding({}, earlierGain).exemptQuantity).toBe(253);
  });

  it("warns when the sale makes the month's earlier gain taxable", () => {
    expect(simulateFromHolding({ quantity: 254 }, earlierGain)).toMatchObject({
      exceedsExemptionLimit: true,
      forfeitedExemptGain: 2_000_00,
      taxChange: 681_00,
    });
  });

  it('does not warn when a loss within the limit lowers the exempt gain', () => {
    expect(simulateFromHolding({ unitPrice: 15_00 }, earlierGain).forfeitedExemptGain).toBe(0);
  });

  it('states the losses that the sale uses', () => {
    const taxpayer = buildTaxpayer({
      openingLosses: { swing: 4_000_00, dayTrade: 0, realEstateFund: 0 },
    });

    expect(simulateFromHolding({ quantity: 1000 }, [taxpayer])).toMatchObject({
      lossesUsed: 4_000_00,
      taxChange: 898_50,
    });
  });

  it('states the loss that the sale adds', () => {
    expect(simulateFromHolding({ unitPrice: 15_00 }).lossesAdded).toBe(500_00);
  });

  it('has no exempt quantity for a fund', () => {
    expect(simulateFromHolding({ ticker: 'HGLG11' }).exemptQuantity).toBeNull();
  });

  it('gives the tax of the month after saving that same trade', () => {
    const property = fc.property(anyRecordsArbitrary, spotTradeArbitrary, (records, input) => {
      const simulation = simulateSale(calculateRecords(records, TODAY), input);

      const savedMonth = calculateMonth(
        [...records, buildTrade(simulation.trade)],
        '2026-02',
        TODAY,
      );
      expect(simulation.taxAfter).toBe(savedMonth.totalTax);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
