import { buildNote, buildNoteTrade, buildTrade, createTestId } from '@/test/builders';

import {
  buildTradeDraft,
  getPricingFromAveragePrice,
  getPricingFromUnitPrice,
  type TradeInput,
} from './tradeDrafts';

const INPUT: TradeInput = {
  portfolioId: createTestId(),
  brokerId: null,
  date: '2026-03-02',
  ticker: 'PETR4',
  tradeType: 'regular',
  side: 'buy',
  quantity: 100,
  unitPrice: 10_00,
  amount: 1_000_00,
  fees: 0,
  expiryDate: null,
  exercisedTicker: null,
};

describe('buildTradeDraft', () => {
  it("continues the day's highest sequence for a new trade", () => {
    const trades = [
      buildTrade({ date: '2026-03-02', sequence: 4 }),
      buildTrade({ date: '2026-03-03', sequence: 9 }),
    ];

    expect(buildTradeDraft(trades, createTestId(), INPUT).sequence).toBe(5);
  });

  it('keeps the provenance and the sequence of an edited trade', () => {
    const note = buildNote();
    const trade = buildNoteTrade(note, { sequence: 3, isMarkedDayTrade: true });

    expect(buildTradeDraft([trade], trade.id, INPUT)).toMatchObject({
      date: '2026-03-02',
      source: 'pdf',
      noteId: note.id,
      importId: note.importId,
      sequence: 3,
      isMarkedDayTrade: true,
    });
  });
});

describe('getPricingFromUnitPrice', () => {
  const storedTrade = buildTrade({ quantity: 1000, unitPrice: 10_12, amount: 10_123_46 });

  it.each([
    ['the ticker of a stock', { ticker: 'VALE3' }, 10_123_46],
    ['the quantity', { quantity: 500 }, 5_060_00],
    ['the price', { unitPrice: 10_13 }, 10_130_00],
    ['the point value', { ticker: 'WING27' }, 2_024_00],
  ])('gives the amount after a change of %s', (_name, changes, expectedAmount) => {
    const pricing = getPricingFromUnitPrice({ ...storedTrade, ...changes }, storedTrade);

    expect(pricing.amount).toBe(expectedAmount);
  });
});

describe('getPricingFromAveragePrice', () => {
  it('rounds only the total', () => {
    expect(getPricingFromAveragePrice(333, '9.4275')).toEqual({
      quantity: 333,
      unitPrice: 9_43,
      amount: 3_139_36,
    });
  });
});
