import {
  buildCorporateAction,
  buildPortfolio,
  buildPurchase,
  buildRecordSet,
  buildSale,
  buildWatch,
} from '@/test/builders';

import { calculateFigures } from '../calculation';
import { DEFAULT_PORTFOLIO_ID, type SyncRecord } from '../records';
import { DEFAULT_PORTFOLIO } from '../recordSet';
import { buildAverageSeries } from './averageSeries';
import { getPositionDetail } from './positionDetail';
import { listPositionWarnings } from './positionWarnings';

const TODAY = '2027-01-10';
const OTHER_PORTFOLIO = buildPortfolio();
const IN_OTHER_PORTFOLIO = { portfolioId: OTHER_PORTFOLIO.id };

function calculateWithPortfolios(records: SyncRecord[]) {
  return calculateFigures(buildRecordSet([DEFAULT_PORTFOLIO, OTHER_PORTFOLIO, ...records]), TODAY);
}

function getDetail(records: SyncRecord[], portfolioId: string | null = null) {
  return getPositionDetail(calculateWithPortfolios(records), 'PETR4', portfolioId);
}

describe('getPositionDetail', () => {
  it('selects the only portfolio that has the ticker', () => {
    const detail = getDetail([buildPurchase('2026-01-05', 100, 10_00, IN_OTHER_PORTFOLIO)]);

    expect(detail.portfolioId).toBe(OTHER_PORTFOLIO.id);
  });

  it('values several portfolios at their most recent last price', () => {
    const detail = getDetail([
      buildPurchase('2026-01-05', 100, 10_00),
      buildWatch({ lastPrice: 11_00, lastPriceAt: '2027-01-08T12:00:00.000Z' }),
      buildWatch({
        ...IN_OTHER_PORTFOLIO,
        lastPrice: 9_00,
        lastPriceAt: '2027-01-04T12:00:00.000Z',
      }),
    ]);

    expect(detail.valuation.marketValue).toBe(1100_00);
  });

  it('omits an action that applied only to shares of another portfolio', () => {
    const records = [
      buildPurchase('2026-01-05', 100, 10_00, IN_OTHER_PORTFOLIO),
      buildCorporateAction({ date: '2026-02-02' }),
      buildPurchase('2026-03-02', 100, 5_00),
    ];

    const { history } = getDetail(records, DEFAULT_PORTFOLIO_ID);

    expect(history.map(({ entryType }) => entryType)).toEqual(['trade']);
  });
});

describe('listPositionWarnings', () => {
  it('merges the months of a short position into its first date and largest quantity', () => {
    const { ledger } = calculateWithPortfolios([
      buildSale('2026-01-05', 100, 10_00),
      buildSale('2026-02-05', 50, 10_00),
    ]);

    expect(listPositionWarnings(ledger, 'PETR4')).toMatchObject([
      { code: 'shortPosition', shortSince: '2026-01-05', quantity: 150 },
    ]);
  });

  it('reports a missing option on its underlying asset', () => {
    const { ledger } = calculateWithPortfolios([
      buildPurchase('2026-01-16', 100, 30_00, {
        tradeType: 'exercise',
        exercisedTicker: 'PETRA300',
      }),
    ]);

    expect(listPositionWarnings(ledger, 'PETR4')).toMatchObject([
      { code: 'exerciseWithoutPosition', ticker: 'PETRA300' },
    ]);
  });
});

describe('buildAverageSeries', () => {
  it('keeps the previous average while the position is closed', () => {
    const { history } = getDetail([
      buildPurchase('2026-01-05', 100, 10_00),
      buildSale('2026-02-05', 100, 13_00),
    ]);

    const steps = buildAverageSeries(history, TODAY);

    expect(steps.map(({ averagePrice }) => averagePrice)).toEqual([10_00, 10_00]);
  });

  it('extends an open position to today', () => {
    const { history } = getDetail([buildPurchase('2026-01-05', 100, 10_00)]);

    const steps = buildAverageSeries(history, TODAY);

    expect(steps.map(({ date }) => date)).toEqual(['2026-01-05', '2027-01-10']);
  });
});
