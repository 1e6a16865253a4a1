import * as fc from 'fast-check';

import { addDays } from '@/lib/domain/dates';
import { ACTION_TYPES, SIDES, TRADE_TYPES } from '@/lib/domain/records';

import { buildCorporateAction, buildTrade } from './builders';

/** Later than every arbitrary date. */
export const ARBITRARY_TODAY = '2026-04-15';
export const PROPERTY_OPTIONS = { seed: 20_270_110, numRuns: 100 };

const spotTickerArbitrary = fc.constantFrom('PETR4', 'VALE3', 'BOVA11', 'HGLG11');

/** Few dates, so that day trades are common, on both sides of a new year. */
const dateArbitrary = fc.nat(9).map((index) => addDays('2025-11-03', index * 11));

export const spotTradeArbitrary = fc
  .record({
    date: dateArbitrary,
    ticker: spotTickerArbitrary,
    side: fc.constantFrom(...SIDES),
    brokerId: fc.constantFrom(null, 'xp'),
    sequence: fc.nat(5),
    quantity: fc.integer({ min: 1, max: 997 }),
    unitPrice: fc.integer({ min: 1, max: 60_00 }),
    fees: fc.nat(20_00),
    isMarkedDayTrade: fc.boolean(),
  })
  .map((fields) => buildTrade(fields));

/** Any mix of type and ticker that the record format allows, whether or not it makes sense. */
export const anyTradeArbitrary = fc
  .tuple(
    spotTradeArbitrary,
    fc.record({
      ticker: fc.oneof(spotTickerArbitrary, fc.constantFrom('PETRC100', 'PETR2', 'WING26')),
      tradeType: fc.constantFrom('regular', ...TRADE_TYPES),
      exercisedTicker: fc.constantFrom(null, 'PETRC100', 'PETR2', 'PETR4'),
      expiryDate: fc.option(dateArbitrary, { freq: 2 }),
    }),
  )
  .map(([trade, fields]) => ({ ...trade, ...fields }));

/** Includes actions that cannot apply. */
const anyActionArbitrary = fc
  .record({
    date: dateArbitrary,
    ticker: fc.oneof(spotTickerArbitrary, fc.constant('PETRC100')),
    actionType: fc.constantFrom(...ACTION_TYPES),
    ratioFrom: fc.option(fc.nat(7)),
    ratioTo: fc.option(fc.oneof(fc.nat(7), fc.constant(1e9))),
    targetTicker: fc.option(spotTickerArbitrary),
    unitAmount: fc.constantFrom(null, '0', '1.2345678', '999'),
    costPercent: fc.constantFrom(null, '33.33', '100', '250'),
    amount: fc.option(fc.nat(50_00)),
  })
  .map((fields) => buildCorporateAction(fields));

export const spotTradesArbitrary = fc.array(spotTradeArbitrary, { maxLength: 40, size: 'max' });

export const anyRecordsArbitrary = fc
  .tuple(
    fc.array(anyTradeArbitrary, { maxLength: 40, size: 'max' }),
    fc.array(anyActionArbitrary, { maxLength: 6 }),
  )
  .map(([trades, actions]) => [...trades, ...actions]);
