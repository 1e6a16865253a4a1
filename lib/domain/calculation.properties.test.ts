import * as fc from 'fast-check';

import { buildCorporateAction, buildPortfolio, buildTrade } from '@/test/builders';
import { calculateLedger, calculateRecords } from '@/test/calculateRecords';
import {
  anyRecordsArbitrary,
  ARBITRARY_TODAY,
  PROPERTY_OPTIONS,
  spotTradesArbitrary,
} from '@/test/ledgerArbitraries';

import { getHistory } from './ledger/queries';
import type { Position } from './ledger/types';
import { sumBy } from './money';
import { LOSS_POOLS, type SyncRecord, type Trade } from './records';

function getCashFlow({ side, amount, fees }: Trade) {
  return side === 'sell' ? amount - fees : -amount - fees;
}

function getTotalCost({ investedAmount, fractionCost }: Position) {
  return investedAmount + (fractionCost ?? 0);
}

function calculateTaxes(records: readonly SyncRecord[]) {
  return calculateRecords(records, ARBITRARY_TODAY).taxMonths.map((month) => [
    month.totalTax,
    month.exemptGain,
    ...LOSS_POOLS.map((pool) => month[pool].lossOut),
  ]);
}

describe('for any ledger', () => {
  it("a closed position's results equal its proceeds minus its cost", () => {
    const property = fc.property(spotTradesArbitrary, (anyTickerTrades) => {
      const trades = anyTickerTrades.map((trade) => ({ ...trade, ticker: 'PETR4' }));
      const quantity = calculateLedger(trades).positions[0]?.quantity ?? 0;
      fc.pre(quantity !== 0);
      const side = quantity > 0 ? 'sell' : 'buy';
      trades.push(buildTrade({ date: '2026-04-01', side, quantity: Math.abs(quantity) }));

      expect(calculateLedger(trades).positions).toMatchObject([
        { quantity: 0, investedAmount: 0, realizedResult: sumBy(trades, getCashFlow) },
      ]);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('exercises, expiries, splits, conversions and spin-offs lose no centavo', () => {
    const property = fc.property(anyRecordsArbitrary, (anyRecords) => {
      const records = anyRecords.filter(
        (record) =>
          record.recordType === 'trade' ||
          ['split', 'conversion', 'spinOff'].includes(record.actionType),
      );

      const { ledger, trades } = calculateRecords(records, ARBITRARY_TODAY);

      const realizedResult = sumBy(ledger.closedTrades, (closedTrade) => closedTrade.result);
      const remainingCost = sumBy(ledger.positions, getTotalCost);
      expect(realizedResult - remainingCost).toBe(sumBy(trades, getCashFlow));
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('a sale from a long position leaves the average unchanged', () => {
    const property = fc.property(spotTradesArbitrary, (trades) => {
      const history = getHistory(calculateLedger(trades), 'PETR4');

      history.forEach((entry, index) => {
        if (entry.entryType === 'trade' && entry.trade.side === 'sell' && entry.quantity > 0) {
          expect(entry.averagePrice).toBe(history[index - 1]?.averagePrice);
        }
      });
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it("a month's rows add up to its total", () => {
    const property = fc.property(anyRecordsArbitrary, (records) => {
      const { taxMonths } = calculateRecords(records, ARBITRARY_TODAY);

      for (const pool of taxMonths.flatMap((month) => LOSS_POOLS.map((name) => month[name]))) {
        expect(sumBy(pool.closedTrades, (row) => row.result)).toBe(pool.grossResult);
      }
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('the order in which records were saved changes no tax', () => {
    const orders = anyRecordsArbitrary.chain((records) =>
      fc.tuple(fc.constant(records), fc.shuffledSubarray(records, { minLength: records.length })),
    );
    const property = fc.property(orders, ([records, shuffledRecords]) => {
      expect(calculateTaxes(shuffledRecords)).toEqual(calculateTaxes(records));
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('the portfolio that a trade is in changes no tax', () => {
    const portfolio = buildPortfolio();
    const property = fc.property(spotTradesArbitrary, (trades) => {
      const movedTrades = trades.map((trade, index) =>
        index % 2 === 0 ? { ...trade, portfolioId: portfolio.id } : trade,
      );

      expect(calculateTaxes([portfolio, ...movedTrades])).toEqual(calculateTaxes(trades));
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('a split changes no cost', () => {
    const ratio = fc.integer({ min: 1, max: 50 });
    const property = fc.property(
      spotTradesArbitrary,
      ratio,
      ratio,
      (trades, ratioFrom, ratioTo) => {
        const split = buildCorporateAction({ date: '2026-04-01', ratioFrom, ratioTo });

        expect(calculateLedger([...trades, split]).positions.map(getTotalCost)).toEqual(
          calculateLedger(trades).positions.map(getTotalCost),
        );
      },
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('every tax is a whole, non-negative number of centavos', () => {
    const property = fc.property(anyRecordsArbitrary, (records) => {
      const amounts = calculateTaxes(records).flat();

      expect(amounts.filter((amount) => !Number.isInteger(amount) || amount < 0)).toEqual([]);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('entries are in date order', () => {
    const property = fc.property(anyRecordsArbitrary, (records) => {
      const dates = calculateLedger(records, ARBITRARY_TODAY).entries.map((entry) => entry.date);

      expect(dates).toEqual([...dates].sort());
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
