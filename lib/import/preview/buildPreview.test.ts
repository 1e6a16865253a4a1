import { buildPortfolio, buildPurchase } from '@/test/builders';
import { createImporter } from '@/test/importer';
import { buildNotePdf } from '@/test/notePdf/buildNotePdf';
import { buildMovementsSheet, buildTradesSheet } from '@/test/sheets/buildSheets';

const DATE = '2025-03-10';

function buildPdf(noteNumber: string, security: string) {
  const lines = [{ side: 'buy' as const, security, quantity: 100, unitPrice: 10_00 }];
  return buildNotePdf([{ noteNumber, tradeDate: DATE, lines }]);
}

describe('buildPreview', () => {
  it('imports a spreadsheet of three rows as three trades and updates the positions', async () => {
    const importer = await createImporter();
    const sheet = buildTradesSheet([
      { date: '2025-03-10', ticker: 'PETR4', quantity: 100, unitPrice: 30 },
      { date: '2025-03-11', ticker: 'VALE3F', quantity: 10, unitPrice: 60 },
      { date: '2025-03-12', ticker: 'PETR4', quantity: 40, unitPrice: 32, side: 'sell' },
    ]);

    await importer.importFiles([sheet]);

    expect(importer.getCalculation().trades).toHaveLength(3);
    expect(importer.getCalculation().ledger.positions).toMatchObject([
      { ticker: 'PETR4', quantity: 60, investedAmount: 1_800_00 },
      { ticker: 'VALE3', quantity: 10, investedAmount: 600_00 },
    ]);
  });

  it('puts the trades in the chosen portfolio', async () => {
    const portfolio = buildPortfolio();
    const importer = await createImporter([portfolio]);
    const files = [await buildPdf('1', 'VALE ON NM'), buildTradesSheet([{}])];

    await importer.importFiles(files, {}, portfolio.id);

    const portfolioIds = importer.getRecords().trade.map(({ portfolioId }) => portfolioId);
    expect(portfolioIds).toEqual([portfolio.id, portfolio.id]);
  });

  it("continues the day's sequence, taking notes in the order of their numbers", async () => {
    const manualTrade = buildPurchase(DATE, 5, 9_00, { ticker: 'ITSA4', sequence: 3 });
    const importer = await createImporter([manualTrade]);

    await importer.importFiles([
      await buildPdf('10', 'VALE ON'),
      await buildPdf('9', 'PETROBRAS PN'),
    ]);

    expect(importer.getRecords().trade).toMatchObject([
      { ticker: 'ITSA4', sequence: 3 },
      { ticker: 'PETR4', sequence: 4 },
      { ticker: 'VALE3', sequence: 5 },
    ]);
  });

  it("derives a split's ratio from the trades of the same batch", async () => {
    const importer = await createImporter();
    const movements = buildMovementsSheet([
      { date: '2025-04-01', movement: 'Desdobro', quantity: 200 },
    ]);

    await importer.importFiles([movements, buildTradesSheet([{ quantity: 100 }])]);

    expect(importer.getRecords().corporateAction).toMatchObject([{ ratioFrom: 1, ratioTo: 3 }]);
  });

  it('saves the income of overlapping files once', async () => {
    const importer = await createImporter();
    const movements = buildMovementsSheet([{ movement: 'Dividendo', unitPrice: 0.5, amount: 50 }]);

    const { counts } = await importer.importFiles([movements, movements]);

    expect(counts.acceptedProposalCount).toBe(1);
    expect(importer.getRecords().income).toMatchObject([{ amount: 50_00 }]);
  });

  it('does not save a declined proposal', async () => {
    const importer = await createImporter();
    const movements = buildMovementsSheet([{ movement: 'Dividendo', unitPrice: 0.5, amount: 50 }]);
    const [proposal] = (await importer.previewFiles([movements])).files[0].proposals;

    const { drafts } = await importer.previewFiles([movements], {
      proposalEdits: { [proposal.id]: { isAccepted: false } },
    });

    expect(drafts).toEqual([]);
  });

  it('reports the fees of a note with only daily settlements as unallocated', async () => {
    const importer = await createImporter();
    const line = {
      side: 'buy',
      security: 'CCM K25',
      quantity: 3,
      unitPrice: 80_10,
      market: 'AJUPOS',
      amount: 540_00,
    };
    const pdf = await buildNotePdf([
      { layout: 'xpFutures', lines: [line], fees: { Impostos: 45 } },
    ]);

    const { files } = await importer.previewFiles([pdf]);

    expect(files[0].notes).toMatchObject([{ trades: [], unallocatedFees: 45 }]);
  });

  it('lists a forward as a skipped row', async () => {
    const importer = await createImporter();

    const { files } = await importer.previewFiles([
      buildTradesSheet([{ market: 'Termo de Ação' }]),
    ]);

    expect(files[0].skippedRows).toMatchObject([{ rowNumber: 2, reason: 'forward' }]);
  });

  it('refuses a file whose amount no record can hold, and imports the other files', async () => {
    const importer = await createImporter();
    const oversizedSheet = buildTradesSheet([{ ticker: 'VALE3', quantity: 1e8, unitPrice: 500 }]);

    const { files } = await importer.importFiles([oversizedSheet, buildTradesSheet([{}])]);

    expect(files[0].failures).toMatchObject([{ row: 2 }]);
    expect(importer.getQuantities()).toEqual({ PETR4: 100 });
  });

  it('leaves the database unchanged when every file fails', async () => {
    const importer = await createImporter([buildPurchase(DATE, 5, 9_00)]);
    const snapshot = importer.store.getSnapshot();
    const truncatedPdf = (await buildPdf('1', 'VALE ON')).slice(0, 200);

    await importer.importFiles([truncatedPdf, '{"formatVersion"', 'nome;idade']);

    expect(importer.store.getSnapshot()).toEqual(snapshot);
  });

  it('leaves the database unchanged when the preview is not confirmed', async () => {
    const importer = await createImporter([buildPurchase(DATE, 100, 10_00)]);
    const snapshot = structuredClone(importer.store.getSnapshot());

    await importer.previewFiles([await buildPdf('1', 'PETROBRAS PN'), buildTradesSheet([{}])]);

    expect(importer.store.getSnapshot()).toEqual(snapshot);
  });
});
