import * as fc from 'fast-check';

import {
  buildInstrument,
  buildPayment,
  buildPortfolio,
  buildPurchase,
  buildSale,
} from '@/test/builders';
import { calculateLedger, calculateRecords } from '@/test/calculateRecords';
import {
  anyRecordsArbitrary,
  anyTradeArbitrary,
  ARBITRARY_TODAY,
  PROPERTY_OPTIONS,
} from '@/test/ledgerArbitraries';

import { getHoldingAt, getTradeEntry } from '../ledger/queries';
import { previewTrade } from './previewTrade';

describe('previewTrade', () => {
  const purchase = buildPurchase('2026-01-05', 100, 10_00, { fees: 1_00 });
  const calculation = calculateRecords([purchase]);

  it('shows the quantity and average before and after a purchase', () => {
    expect(previewTrade(calculation, buildPurchase('2026-01-06', 100, 12_00))).toMatchObject({
      before: { quantity: 100, averagePrice: 10_01 },
      after: { quantity: 200, averagePrice: 11_00.5 },
      result: null,
    });
  });

  it('shows the result and the day-trade quantity of a same-day sale', () => {
    expect(previewTrade(calculation, buildSale('2026-01-05', 100, 11_00))).toMatchObject({
      result: 99_00,
      dayTradeQuantity: 100,
    });
  });

  it('shows the quantity that is sold short', () => {
    const preview = previewTrade(calculation, buildSale('2026-01-06', 150, 11_00));

    expect(preview.openedShortQuantity).toBe(50);
  });

  it('compares an edited trade with its absence', () => {
    const editedPurchase = { ...purchase, quantity: 300, amount: 3_000_00 };

    expect(previewTrade(calculation, editedPurchase)).toMatchObject({
      before: { quantity: 0 },
      after: { quantity: 300 },
    });
  });

  it("shows the trade's own portfolio but the consolidated result", () => {
    const portfolio = buildPortfolio();
    const inPortfolio = { portfolioId: portfolio.id };
    const records = [portfolio, purchase, buildPurchase('2026-01-05', 100, 19_99, inPortfolio)];

    const preview = previewTrade(
      calculateRecords(records),
      buildSale('2026-01-06', 40, 20_00, inPortfolio),
    );

    expect(preview).toMatchObject({ after: { quantity: 60 }, result: 200_00 });
  });

  it('uses the asset class that would be saved with the trade', () => {
    const trade = buildPurchase('2026-01-06', 10, 100_00, { ticker: 'ZZZZ11' });

    const preview = previewTrade(calculation, trade, buildInstrument({ assetClass: 'fiagro' }));

    expect(preview.after.assetClass).toBe('fiagro');
  });

  it('reports an exercise that has no option position', () => {
    const exercise = buildPurchase('2026-01-06', 100, 10_00, {
      tradeType: 'exercise',
      exercisedTicker: 'PETRB100',
    });

    expect(previewTrade(calculation, exercise).lacksOptionPosition).toBe(true);
  });

  it('lists a paid month whose tax changes when its sale moves to a later month', () => {
    const sale = buildSale('2026-01-06', 10, 150_00, { ticker: 'HGLG11' });
    const paidCalculation = calculateRecords([
      buildPurchase('2026-01-05', 10, 100_00, { ticker: 'HGLG11' }),
      sale,
      buildPayment({ taxMonthId: '2026-01', principal: 100_00 }),
    ]);

    const preview = previewTrade(paidCalculation, { ...sale, date: '2026-03-06' });

    expect(preview.paidMonthChanges).toEqual([
      { monthId: '2026-01', totalTaxBefore: 100_00, totalTaxAfter: 0 },
    ]);
  });

  it('lists a paid month whose tax changes when its sale is deleted', () => {
    const sale = buildSale('2026-01-06', 10, 150_00, { ticker: 'HGLG11' });
    const paidCalculation = calculateRecords([
      buildPurchase('2026-01-05', 10, 100_00, { ticker: 'HGLG11' }),
      sale,
      buildPayment({ taxMonthId: '2026-01', principal: 100_00 }),
    ]);

    const preview = previewTrade(paidCalculation, { ...sale, deleted: true });

    expect(preview.paidMonthChanges).toMatchObject([{ monthId: '2026-01', totalTaxAfter: 0 }]);
  });

  it('equals the full ledger after saving that same trade', () => {
    const property = fc.property(anyRecordsArbitrary, anyTradeArbitrary, (records, trade) => {
      const preview = previewTrade(calculateRecords(records, ARBITRARY_TODAY), trade);

      const ledger = calculateLedger([...records, trade], ARBITRARY_TODAY);
      expect(preview.after).toEqual(getHoldingAt(ledger, trade.ticker, trade.date));
      expect(preview.result).toBe(getTradeEntry(ledger, trade.id)?.result);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
