import { buildCorporateAction, buildPortfolio, buildPurchase, buildSale } from '@/test/builders';
import { calculateRecords } from '@/test/calculateRecords';

import { getPortfolioLedger } from './calculation';
import { DEFAULT_PORTFOLIO_ID } from './records';

describe('portfolios', () => {
  const portfolio = buildPortfolio();
  const records = [
    portfolio,
    buildPurchase('2026-01-05', 100, 10_00),
    buildPurchase('2026-01-05', 100, 20_00, { portfolioId: portfolio.id }),
  ];

  it('taxes a sale at the average over all portfolios', () => {
    const { ledger } = calculateRecords([...records, buildSale('2026-01-06', 100, 18_00)]);

    expect(ledger.closedTrades).toMatchObject([{ result: 300_00 }]);
  });

  it('gives a portfolio the average of its own trades', () => {
    const ledger = getPortfolioLedger(calculateRecords(records), portfolio.id);

    expect(ledger.positions).toMatchObject([{ quantity: 100, averagePrice: 20_00 }]);
  });

  it('applies a corporate action to each portfolio', () => {
    const calculation = calculateRecords([...records, buildCorporateAction()]);

    expect(getPortfolioLedger(calculation, portfolio.id).positions).toMatchObject([
      { quantity: 200 },
    ]);
  });

  it('shows a trade whose portfolio was deleted under the default one', () => {
    const calculation = calculateRecords(records.filter((record) => record !== portfolio));

    expect(getPortfolioLedger(calculation, DEFAULT_PORTFOLIO_ID).positions).toMatchObject([
      { quantity: 200 },
    ]);
  });

  it('does not flag a portfolio that is short while the consolidated position is not', () => {
    const { ledger } = calculateRecords([...records, buildSale('2026-01-06', 150, 18_00)]);

    expect(ledger.warnings).toEqual([]);
  });
});
