import {
  buildNote,
  buildNoteTrade,
  buildPortfolio,
  buildRecordSet,
  buildTrade,
  buildWatch,
} from '@/test/builders';

import { getWatchId } from '../recordIds';
import { DEFAULT_PORTFOLIO_ID, type SyncRecord } from '../records';
import { applyDrafts, DEFAULT_PORTFOLIO } from '../recordSet';
import { buildPortfolioDeletionDrafts } from './portfolioDrafts';

const PORTFOLIO = buildPortfolio();
const portfolioId = PORTFOLIO.id;

function deletePortfolio(records: SyncRecord[], targetPortfolioId: string | null) {
  const recordSet = buildRecordSet([DEFAULT_PORTFOLIO, PORTFOLIO, ...records]);
  const drafts = buildPortfolioDeletionDrafts(recordSet, PORTFOLIO, targetPortfolioId);
  return applyDrafts(recordSet, drafts);
}

function buildPricedWatch(ownerId: string, lastPrice: number, date: string) {
  const id = getWatchId(ownerId, 'PETR4');
  return buildWatch({ id, portfolioId: ownerId, lastPrice, lastPriceAt: `${date}T12:00:00.000Z` });
}

describe('buildPortfolioDeletionDrafts', () => {
  it('deletes the portfolio', () => {
    expect(deletePortfolio([], null).portfolio).toEqual([DEFAULT_PORTFOLIO]);
  });

  it('refuses the default portfolio', () => {
    expect(() => buildPortfolioDeletionDrafts(buildRecordSet(), DEFAULT_PORTFOLIO, null)).toThrow(
      'Cannot delete the default portfolio',
    );
  });

  it('moves the trades to the target', () => {
    const trade = buildTrade({ portfolioId });

    expect(deletePortfolio([trade], DEFAULT_PORTFOLIO_ID).trade).toMatchObject([
      { id: trade.id, portfolioId: DEFAULT_PORTFOLIO_ID },
    ]);
  });

  it("moves a watch under the target's natural id", () => {
    const watch = buildPricedWatch(portfolioId, 35_00, '2027-01-05');

    expect(deletePortfolio([watch], DEFAULT_PORTFOLIO_ID).watch).toMatchObject([
      { id: getWatchId(DEFAULT_PORTFOLIO_ID, 'PETR4'), lastPrice: 35_00 },
    ]);
  });

  it.each([
    ['2027-01-04', 35_00],
    ['2027-01-06', 30_00],
  ])("keeps the more recent price when the target's is of %s", (date, expectedPrice) => {
    const watches = [
      buildPricedWatch(portfolioId, 35_00, '2027-01-05'),
      buildPricedWatch(DEFAULT_PORTFOLIO_ID, 30_00, date),
    ];

    expect(deletePortfolio(watches, DEFAULT_PORTFOLIO_ID).watch).toMatchObject([
      { lastPrice: expectedPrice },
    ]);
  });

  it("deletes only the portfolio's own trades and watches without a target", () => {
    const otherTrade = buildTrade();
    const records = [otherTrade, buildTrade({ portfolioId }), buildWatch({ portfolioId })];

    expect(deletePortfolio(records, null)).toMatchObject({ trade: [otherTrade], watch: [] });
  });

  it('deletes a note that loses all of its trades', () => {
    const note = buildNote();

    expect(deletePortfolio([note, buildNoteTrade(note, { portfolioId })], null).note).toEqual([]);
  });

  it('keeps a note that has a trade in another portfolio', () => {
    const note = buildNote();
    const records = [note, buildNoteTrade(note, { portfolioId }), buildNoteTrade(note)];

    expect(deletePortfolio(records, null).note).toEqual([note]);
  });
});
