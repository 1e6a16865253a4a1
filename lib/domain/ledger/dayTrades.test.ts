import { buildPurchase, buildSale } from '@/test/builders';
import { calculateLedger, calculateResults } from '@/test/calculateRecords';

import { getTradeEntry } from './queries';

const DATE = '2026-02-05';

describe('day-trade matching', () => {
  it('leaves the existing position and its average untouched', () => {
    const ledger = calculateLedger([
      buildPurchase('2026-01-05', 8200, 6_20),
      buildSale(DATE, 8200, 6_50),
      buildPurchase(DATE, 8200, 6_39),
    ]);

    expect(ledger.closedTrades).toMatchObject([{ kind: 'dayTrade', result: 902_00 }]);
    expect(ledger.positions).toMatchObject([{ quantity: 8200, averagePrice: 6_20 }]);
  });

  it('matches the first purchase with the first sale', () => {
    const ledger = calculateLedger([
      buildPurchase(DATE, 100, 10_00),
      buildPurchase(DATE, 100, 12_00),
      buildSale(DATE, 100, 13_00),
    ]);

    expect(ledger.closedTrades).toMatchObject([{ kind: 'dayTrade', result: 300_00 }]);
    expect(ledger.positions).toMatchObject([{ quantity: 100, averagePrice: 12_00 }]);
  });

  it('takes the lines that the note marks first', () => {
    const results = calculateResults([
      buildPurchase(DATE, 100, 10_00),
      buildPurchase(DATE, 100, 12_00, { isMarkedDayTrade: true }),
      buildSale(DATE, 100, 13_00),
    ]);

    expect(results).toEqual([100_00]);
  });

  it('does not match across brokers', () => {
    const ledger = calculateLedger([
      buildPurchase(DATE, 100, 10_00, { brokerId: 'xp' }),
      buildSale(DATE, 100, 11_00),
    ]);

    expect(ledger.closedTrades).toMatchObject([{ kind: 'swing', result: 100_00 }]);
  });

  it('does not match an opening balance', () => {
    const ledger = calculateLedger([
      buildPurchase(DATE, 100, 10_00, { tradeType: 'openingBalance' }),
      buildSale(DATE, 100, 11_00),
    ]);

    expect(ledger.closedTrades).toMatchObject([{ kind: 'swing', result: 100_00 }]);
  });

  it('splits a partly matched sale and its fees into both kinds', () => {
    const sale = buildSale(DATE, 300, 12_00, { fees: 3_00, sequence: 1 });

    const ledger = calculateLedger([
      buildPurchase('2026-01-05', 200, 10_00),
      buildPurchase(DATE, 100, 11_00),
      sale,
    ]);

    expect(getTradeEntry(ledger, sale.id)).toMatchObject({
      dayTradeQuantity: 100,
      dayTradeResult: 99_00,
      swingResult: 398_00,
      result: 497_00,
    });
  });

  it('gives one closed trade to a sale that closes several purchases', () => {
    const ledger = calculateLedger([
      buildPurchase(DATE, 100, 10_00),
      buildPurchase(DATE, 100, 11_00),
      buildSale(DATE, 200, 12_00),
    ]);

    expect(ledger.closedTrades).toMatchObject([{ quantity: 200, result: 300_00 }]);
  });

  it('closes on the purchase when the sale comes first', () => {
    const sale = buildSale(DATE, 100, 12_00);
    const purchase = buildPurchase(DATE, 100, 11_00);

    const ledger = calculateLedger([sale, purchase]);

    expect(ledger.closedTrades).toMatchObject([{ trade: purchase, result: 100_00 }]);
  });
});
