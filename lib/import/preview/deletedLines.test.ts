import { buildTradeDeletionDrafts } from '@/lib/domain/trades/tradeDeletion';
import { buildUndoDrafts } from '@/lib/import/history';
import { createImporter } from '@/test/importer';
import { buildNotePdf } from '@/test/notePdf/buildNotePdf';

const SALE_LINE = { side: 'sell', security: 'VALE ON NM', quantity: 500, unitPrice: 60_00 };
const PURCHASE_LINE = { side: 'buy', security: 'PETROBRAS PN N2', quantity: 100, unitPrice: 30_00 };
const NOTE = { lines: [SALE_LINE, PURCHASE_LINE], fees: { Emolumentos: 3_30 }, withheldTax: 1_50 };

async function importNoteAndDelete(tickers) {
  const importer = await createImporter();
  const pdf = await buildNotePdf([NOTE]);
  await importer.importFiles([pdf]);
  const originalRecords = importer.getRecords();
  for (const trade of originalRecords.trade.filter(({ ticker }) => tickers.includes(ticker))) {
    await importer.store.saveRecords(buildTradeDeletionDrafts(importer.getRecords(), trade));
  }
  return { importer, pdf, originalRecords };
}

describe('importing a note again', () => {
  it('restores it after all its trades were deleted', async () => {
    const { importer, pdf } = await importNoteAndDelete(['VALE3', 'PETR4']);

    await importer.importFiles([pdf]);

    expect(importer.getQuantities()).toEqual({ PETR4: 100, VALE3: -500 });
  });

  it('lists only the deleted line as new', async () => {
    const { importer, pdf } = await importNoteAndDelete(['VALE3']);

    const { files } = await importer.previewFiles([pdf]);

    expect(files[0].notes[0].trades.map(({ status }) => status)).toEqual(['new', 'duplicate']);
  });

  it('restores the deleted line with its order, fees and withheld tax', async () => {
    const { importer, pdf } = await importNoteAndDelete(['VALE3']);

    await importer.importFiles([pdf]);

    expect(importer.getRecords()).toMatchObject({
      note: [{ withheldTax: 1_50 }],
      trade: [
        { ticker: 'VALE3', sequence: 0, fees: 3_00 },
        { ticker: 'PETR4', sequence: 1, fees: 30 },
      ],
    });
  });

  it('counts the deleted line once when two files have it', async () => {
    const { importer, pdf } = await importNoteAndDelete(['VALE3']);

    const { counts } = await importer.previewFiles([pdf, pdf]);

    expect(counts).toMatchObject({ newTradeCount: 1, duplicateTradeCount: 3 });
  });

  it('adds no line from another edition of the note', async () => {
    const { importer } = await importNoteAndDelete([]);
    const halfSale = { ...SALE_LINE, quantity: 250 };
    const otherEdition = await buildNotePdf([
      { ...NOTE, lines: [halfSale, halfSale, PURCHASE_LINE] },
    ]);

    const { drafts } = await importer.previewFiles([otherEdition]);

    expect(drafts).toEqual([]);
  });

  it('can be undone without the rest of the note', async () => {
    const { importer, pdf } = await importNoteAndDelete(['VALE3']);
    await importer.importFiles([pdf]);

    await importer.undoLastImport();

    expect(importer.getRecords()).toMatchObject({
      note: [{ withheldTax: 0 }],
      trade: [{ ticker: 'PETR4' }],
    });
  });

  it("is undone with the note's first import", async () => {
    const { importer, pdf, originalRecords } = await importNoteAndDelete(['VALE3']);
    await importer.importFiles([pdf]);

    const { importId } = originalRecords.note[0];
    await importer.store.saveRecords(buildUndoDrafts(importer.getRecords(), importId));

    expect(importer.getRecords()).toMatchObject({ note: [], trade: [] });
  });
});
