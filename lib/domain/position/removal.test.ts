import {
  buildCorporateAction,
  buildIncome,
  buildPortfolio,
  buildRecordSet,
  buildTrade,
  buildWatch,
} from '@/test/builders';

import { DEFAULT_PORTFOLIO_ID, type SyncRecord } from '../records';
import { applyDrafts } from '../recordSet';
import { buildRemovalDrafts, type TradeDisposal } from './removal';

const OTHER_PORTFOLIO = buildPortfolio();

function removePosition(records: SyncRecord[], disposal: TradeDisposal) {
  const recordSet = buildRecordSet([OTHER_PORTFOLIO, ...records]);
  return applyDrafts(
    recordSet,
    buildRemovalDrafts(recordSet, DEFAULT_PORTFOLIO_ID, 'PETR4', disposal),
  );
}

it('removes only the watch when the trades are kept', () => {
  const records = removePosition([buildTrade(), buildWatch()], { disposalType: 'keep' });

  expect(records).toMatchObject({ trade: [{ ticker: 'PETR4' }], watch: [] });
});

it('moves the last price with the trades', () => {
  const portfolioId = OTHER_PORTFOLIO.id;

  const records = removePosition([buildTrade(), buildWatch({ lastPrice: 12_00 })], {
    disposalType: 'move',
    targetPortfolioId: portfolioId,
  });

  expect(records).toMatchObject({
    trade: [{ portfolioId }],
    watch: [{ portfolioId, lastPrice: 12_00 }],
  });
});

it("deletes the actions with the ticker's last trades", () => {
  const records = removePosition([buildTrade(), buildCorporateAction()], {
    disposalType: 'delete',
  });

  expect(records).toMatchObject({ trade: [], corporateAction: [] });
});

it("keeps another portfolio's trades and the actions that apply to them", () => {
  const otherTrade = buildTrade({ portfolioId: OTHER_PORTFOLIO.id });
  const split = buildCorporateAction();

  const records = removePosition([buildTrade(), otherTrade, split], { disposalType: 'delete' });

  expect(records).toMatchObject({ trade: [otherTrade], corporateAction: [split] });
});

it('keeps the income of deleted trades', () => {
  const records = removePosition([buildTrade(), buildIncome()], { disposalType: 'delete' });

  expect(records.income).toHaveLength(1);
});
