import { buildPurchase } from '@/test/builders';
import { proposeRows } from '@/test/sheets/proposeRows';

const HOLDING = [buildPurchase('2025-01-10', 150, 3000, { ticker: 'PETR4' })];
const OTHER_BROKER = 'INTER DTVM LTDA';

async function proposeSingleAction(rows, edit = {}) {
  const [{ id }] = (await proposeRows(rows, HOLDING)).proposals;
  const { proposals } = await proposeRows(rows, HOLDING, { [id]: edit });
  expect(proposals).toHaveLength(1);
  return proposals[0];
}

describe('splits', () => {
  it('reads Desdobro as the shares added', async () => {
    const proposal = await proposeSingleAction([{ movement: 'Desdobro', quantity: 300 }]);

    expect(proposal).toMatchObject({
      draft: { actionType: 'split', date: '2025-03-10', ticker: 'PETR4', ratioFrom: 1, ratioTo: 3 },
      heldQuantity: 150,
      reportedQuantity: 300,
      isAccepted: true,
    });
  });

  it('reads Grupamento as the resulting position', async () => {
    const { draft } = await proposeSingleAction([{ movement: 'Grupamento', quantity: 7.5 }]);

    expect(draft).toMatchObject({ actionType: 'split', ratioFrom: 20, ratioTo: 1 });
  });

  it("sums two brokers' rows into one split", async () => {
    const { draft } = await proposeSingleAction([
      { movement: 'Desdobro', quantity: 100 },
      { movement: 'Desdobro', quantity: 50, institution: OTHER_BROKER },
    ]);

    expect(draft).toMatchObject({ ratioFrom: 1, ratioTo: 2 });
  });

  it('nets a reverse split and a split of the same day', async () => {
    const { draft } = await proposeSingleAction([
      { movement: 'Grupamento', quantity: 3 },
      { movement: 'Desdobro', quantity: 297 },
    ]);

    expect(draft).toMatchObject({ ratioFrom: 1, ratioTo: 2 });
  });

  it('asks for the ratio when there is no holding', async () => {
    const proposal = await proposeSingleAction([{ movement: 'Desdobro', product: 'VALE3 - VALE' }]);

    expect(proposal).toMatchObject({ missingFields: ['ratioFrom', 'ratioTo'], isAccepted: false });
  });

  it('does not accept a ratio of zero', async () => {
    const proposal = await proposeSingleAction([{ movement: 'Desdobro' }], { ratioTo: 0 });

    expect(proposal).toMatchObject({ missingFields: ['ratioTo'], isAccepted: false });
  });
});

describe('bonuses', () => {
  const rows = [{ movement: 'Bonificação em Ativos', quantity: 7.5 }];

  it('marks the default cost of zero as assumed', async () => {
    expect(await proposeSingleAction(rows)).toMatchObject({
      draft: { actionType: 'bonus', ratioFrom: 20, ratioTo: 1, unitAmount: '0' },
      assumedFields: ['unitAmount'],
    });
  });

  it('takes the cost that the user supplies', async () => {
    expect(await proposeSingleAction(rows, { unitAmount: '18.34' })).toMatchObject({
      draft: { unitAmount: '18.34' },
      assumedFields: [],
    });
  });

  it("does not add two brokers' fractions into a share", async () => {
    const proposal = await proposeSingleAction([
      ...rows,
      { ...rows[0], institution: OTHER_BROKER },
    ]);

    expect(proposal.reportedQuantity).toBe(14.5);
  });
});

describe('conversions and spin-offs', () => {
  const received = { product: 'NOVA3 - NOVA S/A', quantity: 50 };

  it.each(['Incorporação', 'Atualização'])('asks for the source ticker of %s', async (movement) => {
    const proposal = await proposeSingleAction([{ ...received, movement }]);

    expect(proposal).toMatchObject({
      draft: { actionType: 'conversion', targetTicker: 'NOVA3' },
      missingFields: ['ticker', 'ratioFrom', 'ratioTo'],
      isAccepted: false,
    });
  });

  it('derives the ratio from the source ticker that the user supplies', async () => {
    const rows = [{ ...received, movement: 'Incorporação' }];

    expect(await proposeSingleAction(rows, { ticker: 'petr4' })).toMatchObject({
      draft: { ticker: 'PETR4', ratioFrom: 3, ratioTo: 1 },
      isAccepted: true,
    });
  });

  it("asks for a spin-off's share of the cost", async () => {
    const proposal = await proposeSingleAction([{ ...received, movement: 'Cisão' }], {
      ticker: 'PETR4',
    });

    expect(proposal.missingFields).toEqual(['costPercent']);
  });

  it('skips an Atualização that restates the holding', async () => {
    const result = await proposeRows([{ movement: 'Atualização', quantity: 150 }], HOLDING);

    expect(result).toMatchObject({ proposals: [], skippedRows: [{ reason: 'positionRestated' }] });
  });
});

describe('cash events', () => {
  it("derives a capital return's amount per share from the total", async () => {
    const { draft } = await proposeSingleAction([
      { movement: 'Amortização', quantity: 150, unitPrice: 0.13, amount: 18.75 },
    ]);

    expect(draft).toMatchObject({ actionType: 'capitalReturn', unitAmount: '0.125' });
  });

  it('does not accept an auction when no action left a fraction', async () => {
    const proposal = await proposeSingleAction([
      { movement: 'Leilão de Fração', quantity: 0.5, amount: 9 },
    ]);

    expect(proposal).toMatchObject({ refusal: 'noFraction', isAccepted: false });
  });
});
