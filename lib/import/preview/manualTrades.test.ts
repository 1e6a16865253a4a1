import { buildPurchase } from '@/test/builders';
import { createImporter } from '@/test/importer';
import { buildNotePdf } from '@/test/notePdf/buildNotePdf';

const DATE = '2025-03-10';
const LINE = { side: 'buy', security: 'PETROBRAS PN N2', quantity: 100, unitPrice: 10_00 };

function buildPdf(lines = [LINE]) {
  return buildNotePdf([{ tradeDate: DATE, lines }]);
}

describe('a note line that matches a manual trade', () => {
  it('replaces the manual trade by default', async () => {
    const manualTrade = buildPurchase(DATE, 100, 10_00);
    const importer = await createImporter([manualTrade]);

    const { files } = await importer.importFiles([await buildPdf()]);

    expect(files[0].notes[0].replacements).toMatchObject([
      { manualTrade: { id: manualTrade.id }, isEnabled: true },
    ]);
    expect(importer.getCalculation().trades).toMatchObject([{ source: 'pdf' }]);
  });

  it('keeps both when the user switches the replacement off', async () => {
    const manualTrade = buildPurchase(DATE, 100, 10_00);
    const importer = await createImporter([manualTrade]);

    await importer.importFiles([await buildPdf()], { keptTradeIds: [manualTrade.id] });

    expect(importer.getQuantities()).toEqual({ PETR4: 200 });
  });

  it('replaces one manual trade for each line', async () => {
    const manualTrades = [buildPurchase(DATE, 100, 10_00), buildPurchase(DATE, 100, 10_00)];
    const importer = await createImporter(manualTrades);

    await importer.importFiles([await buildPdf()]);

    expect(importer.getQuantities()).toEqual({ PETR4: 200 });
  });

  it('replaces an order typed at the average price of several lines', async () => {
    const importer = await createImporter([buildPurchase(DATE, 150, 10_03)]);

    await importer.importFiles([
      await buildPdf([LINE, { ...LINE, quantity: 50, unitPrice: 10_10 }]),
    ]);

    expect(importer.getQuantities()).toEqual({ PETR4: 150 });
  });

  it('leaves a manual trade at another broker', async () => {
    const importer = await createImporter([buildPurchase(DATE, 100, 10_00, { brokerId: 'inter' })]);

    await importer.importFiles([await buildPdf()]);

    expect(importer.getQuantities()).toEqual({ PETR4: 200 });
  });

  it('counts the manual trade again once the note is undone', async () => {
    const importer = await createImporter([buildPurchase(DATE, 100, 10_00)]);
    await importer.importFiles([await buildPdf()]);

    await importer.undoLastImport();

    expect(importer.getCalculation().trades).toMatchObject([
      { source: 'manual', replacedByNoteId: null },
    ]);
  });
});
