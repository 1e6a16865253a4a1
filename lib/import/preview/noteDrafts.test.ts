import * as fc from 'fast-check';

import { createAssetClassResolver } from '@/lib/domain/instruments/assetClass';
import { loadTickerResolver } from '@/lib/domain/instruments/tickerResolver';
import { sumBy } from '@/lib/domain/money';
import { DEFAULT_PORTFOLIO_ID } from '@/lib/domain/records';
import { createImportId } from '@/lib/import/importId';
import { buildRecordSet } from '@/test/builders';

import { buildNoteDrafts } from './noteDrafts';
import { NO_ANSWERS } from './types';

const LINE = {
  page: 1,
  side: 'buy',
  market: 'spot',
  securityText: 'PETROBRAS PN',
  quantity: 100,
  unitPrice: 10_00,
  amount: 1_000_00,
  expiryMonthId: null,
  expiryDate: null,
  isMarkedDayTrade: false,
};

async function buildDrafts(lines, fees = 0, parsedSkippedLines = []) {
  const parsedNote = {
    brokerCnpj: '02332886000104',
    brokerName: 'XP INVESTIMENTOS',
    noteNumber: '1001',
    tradeDate: '2025-03-10',
    settlementDate: null,
    pages: [1],
    lines: lines.map((line) => ({ ...LINE, ...line })),
    skippedLines: parsedSkippedLines,
    fees,
    withheldTax: 0,
    dayTradeWithheldTax: 0,
  };
  const { rows, skippedLines } = buildNoteDrafts(parsedNote, {
    records: buildRecordSet(),
    portfolioId: DEFAULT_PORTFOLIO_ID,
    importId: createImportId(new Date('2026-06-01')),
    tickerResolver: await loadTickerResolver([]),
    getAssetClass: createAssetClassResolver([]),
    answers: NO_ANSWERS,
  });
  return { trades: rows.map(({ draft }) => draft), skippedLines };
}

describe('buildNoteDrafts', () => {
  it('splits the fees by trade value', async () => {
    const { trades } = await buildDrafts([{ amount: 1_000_00 }, { amount: 3_000_00 }], 1_00);

    expect(trades.map(({ fees }) => fees)).toEqual([25, 75]);
  });

  it("leaves a forward's share of the fees out of the trades", async () => {
    const forward = { page: 1, reason: 'forward', securityText: 'VALE ON', amount: 9_000_00 };

    const { trades } = await buildDrafts([{ amount: 1_000_00 }], 10_00, [forward]);

    expect(trades).toMatchObject([{ fees: 1_00 }]);
  });

  it("allocates fees that add up to the note's", async () => {
    const amounts = fc.array(fc.integer({ min: 1, max: 1e11 }), { minLength: 1, maxLength: 30 });

    const property = fc.asyncProperty(amounts, fc.nat(1e7), async (lineAmounts, noteFees) => {
      const { trades } = await buildDrafts(
        lineAmounts.map((amount) => ({ amount })),
        noteFees,
      );

      expect(sumBy(trades, ({ fees }) => fees)).toBe(noteFees);
    });
    await fc.assert(property, { seed: 1 });
  });

  it("computes a future's amount from its point value", async () => {
    const line = { market: 'future', securityText: 'WIN J25', quantity: 2, unitPrice: 130_000_00 };

    const { trades } = await buildDrafts([{ ...line, amount: null }]);

    expect(trades).toMatchObject([
      { ticker: 'WINJ25', amount: 52_000_00, expiryDate: '2025-04-16' },
    ]);
  });

  it('skips a future whose point value is unknown', async () => {
    const drafts = await buildDrafts([{ market: 'future', securityText: 'WSPM25', amount: null }]);

    expect(drafts).toMatchObject({
      trades: [],
      skippedLines: [{ reason: 'unsupportedMarket', securityText: 'WSPM25' }],
    });
  });

  it("takes an option's expiry year from the printed month", async () => {
    const line = { market: 'callOption', securityText: 'PETRD300 PN', expiryMonthId: '2026-04' };

    const { trades } = await buildDrafts([line]);

    expect(trades).toMatchObject([{ ticker: 'PETRD300', expiryDate: '2026-04-17' }]);
  });

  it("records an exercise in the stock of the line's specification", async () => {
    const { trades } = await buildDrafts([
      { market: 'callExercise', securityText: 'PETRC300E PN' },
    ]);

    expect(trades).toMatchObject([
      { ticker: 'PETR4', tradeType: 'exercise', exercisedTicker: 'PETRC300', expiryDate: null },
    ]);
  });
});
