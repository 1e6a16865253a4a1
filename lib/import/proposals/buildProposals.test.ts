import { calculateFigures } from '@/lib/domain/calculation';
import { parseRecord } from '@/lib/domain/recordSchema';
import {
  buildCorporateAction,
  buildIncome,
  buildPurchase,
  buildRecordSet,
  buildSale,
} from '@/test/builders';
import { PROPOSAL_IMPORT_ID, proposeRows } from '@/test/sheets/proposeRows';

import { getAcceptedDrafts } from './buildProposals';

const HOLDING = [buildPurchase('2025-01-10', 105, 3000, { ticker: 'PETR4' })];
const SPLIT = { date: '2025-02-10', movement: 'Desdobro', quantity: 105 };
const BONUS = { date: '2025-03-10', movement: 'Bonificação em Ativos', quantity: 10.5 };
const AUCTION = { date: '2025-04-10', movement: 'Leilão de Fração', quantity: 0.5, amount: 8 };
const DIVIDEND = { date: '2025-05-12', movement: 'Dividendo', amount: 42.5 };
const SUBSCRIPTION = {
  date: '2025-06-10',
  direction: 'Debito',
  movement: 'Direitos de Subscrição - Exercido',
  product: 'PETR2 - PETROLEO BRASILEIRO S/A',
  quantity: 20,
  unitPrice: 12.5,
  amount: 250,
};
const HISTORY = [SPLIT, BONUS, AUCTION, DIVIDEND, SUBSCRIPTION];

function saveProposals({ proposals }) {
  return getAcceptedDrafts(proposals).map((draft) =>
    parseRecord({ ...draft, updatedAt: '2025-07-01T00:00:00.000Z' }),
  );
}

const listDuplicateFlags = ({ proposals }) => proposals.map((proposal) => proposal.isDuplicate);

describe('a history of events', () => {
  it('ends at the position that B3 holds', async () => {
    const savedRecords = saveProposals(await proposeRows(HISTORY, HOLDING));

    const { ledger } = calculateFigures(
      buildRecordSet([...HOLDING, ...savedRecords]),
      '2025-07-01',
    );

    expect(ledger.positions).toContainEqual(
      expect.objectContaining({ ticker: 'PETR4', quantity: 240, fractionCost: null }),
    );
  });

  it('derives a later ratio from the holding after an earlier proposal', async () => {
    const { proposals } = await proposeRows([SPLIT, BONUS], HOLDING);

    expect(proposals[1]).toMatchObject({ heldQuantity: 210, draft: { ratioFrom: 20, ratioTo: 1 } });
  });

  it('leaves a declined proposal out of later holdings', async () => {
    const [split] = (await proposeRows([SPLIT], HOLDING)).proposals;

    const { proposals } = await proposeRows([SPLIT, BONUS], HOLDING, {
      [split.id]: { isAccepted: false },
    });

    expect(proposals[1].heldQuantity).toBe(105);
  });

  it('derives the ratio again for an ex-date that the user corrects', async () => {
    const records = [...HOLDING, buildSale('2025-02-07', 5, 1500, { ticker: 'PETR4' })];
    const [split] = (await proposeRows([SPLIT], records)).proposals;

    const { proposals } = await proposeRows([SPLIT], records, {
      [split.id]: { date: '2025-02-06' },
    });

    expect(proposals[0].draft).toMatchObject({ date: '2025-02-06', ratioFrom: 1, ratioTo: 2 });
  });
});

describe('income', () => {
  it('proposes the net amount with its broker', async () => {
    const { proposals } = await proposeRows([
      { movement: 'Juros Sobre Capital Próprio', unitPrice: 0.2, amount: 17 },
    ]);

    expect(proposals[0].draft).toEqual({
      recordType: 'income',
      id: expect.any(String),
      deleted: false,
      date: '2025-03-10',
      ticker: 'PETR4',
      incomeType: 'interestOnEquity',
      amount: 1700,
      brokerId: 'xp',
      importId: PROPOSAL_IMPORT_ID,
    });
  });

  it("proposes a fund's Rendimento as fund income", async () => {
    const { proposals } = await proposeRows([
      { movement: 'Rendimento', product: 'HGLG11 - FII', amount: 110 },
    ]);

    expect(proposals[0].draft.incomeType).toBe('fundIncome');
  });

  it("skips a stock's Rendimento, which is not exempt", async () => {
    const result = await proposeRows([{ movement: 'Rendimento', amount: 1 }]);

    expect(result).toMatchObject({ proposals: [], skippedRows: [{ reason: 'taxableYield' }] });
  });
});

describe('subscriptions', () => {
  it('proposes a purchase that exercises the right', async () => {
    const { proposals } = await proposeRows([SUBSCRIPTION]);

    expect(proposals[0].draft).toMatchObject({
      tradeType: 'exercise',
      side: 'buy',
      ticker: 'PETR4',
      exercisedTicker: 'PETR2',
      quantity: 20,
      unitPrice: 1250,
      amount: 25000,
    });
  });

  it('asks for the amount when the file has none', async () => {
    const row = { ...SUBSCRIPTION, unitPrice: undefined, amount: undefined };

    const { proposals } = await proposeRows([row]);

    expect(proposals[0]).toMatchObject({ missingFields: ['amount'], isAccepted: false });
  });
});

describe('duplicates', () => {
  it('marks every proposal of a file that was imported before', async () => {
    const savedRecords = saveProposals(await proposeRows(HISTORY, HOLDING));

    const result = await proposeRows(HISTORY, [...HOLDING, ...savedRecords]);

    expect(listDuplicateFlags(result)).toEqual([true, true, true, true, true]);
  });

  it('shows the saved ratio of a split that was imported before', async () => {
    const savedRecords = saveProposals(await proposeRows([SPLIT], HOLDING));

    const { proposals } = await proposeRows([SPLIT], [...HOLDING, ...savedRecords]);

    expect(proposals[0].draft).toMatchObject({ ratioFrom: 1, ratioTo: 2 });
  });

  it('marks a split that was entered manually with its earlier ex-date', async () => {
    const manualRecord = buildCorporateAction({
      date: '2025-02-06',
      ticker: 'PETR4',
      actionType: 'split',
    });

    expect(listDuplicateFlags(await proposeRows([SPLIT], [...HOLDING, manualRecord]))).toEqual([
      true,
    ]);
  });

  it('lets one manual payment cover only one of two identical rows', async () => {
    const manualRecord = buildIncome({
      date: '2025-05-12',
      ticker: 'PETR4',
      incomeType: 'dividend',
      amount: 4250,
    });

    const result = await proposeRows([DIVIDEND, DIVIDEND], [manualRecord]);

    expect(listDuplicateFlags(result)).toEqual([true, false]);
  });
});
