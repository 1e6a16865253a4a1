import { buildPurchase } from '@/test/builders';
import { createImporter } from '@/test/importer';
import { buildNotePdf } from '@/test/notePdf/buildNotePdf';
import { buildTradesSheet } from '@/test/sheets/buildSheets';

const DATE = '2025-03-10';
const LINE = { side: 'buy', security: 'PETROBRAS PN N2', quantity: 100, unitPrice: 10_00 } as const;
const ROW = { date: DATE, side: 'buy', ticker: 'PETR4', quantity: 100, unitPrice: 10 } as const;

function buildPdf(overrides = {}) {
  return buildNotePdf([
    { noteNumber: '1001', tradeDate: DATE, lines: [LINE], fees: { Emolumentos: 30 }, ...overrides },
  ]);
}

describe('duplicate notes', () => {
  it('marks every trade of a note imported twice as duplicate and saves none', async () => {
    const importer = await createImporter();
    const pdf = await buildPdf({ lines: [LINE, { ...LINE, security: 'VALE ON NM' }] });
    await importer.importFiles([pdf]);

    const { files, drafts } = await importer.previewFiles([pdf]);

    expect(files[0].notes[0].trades.map(({ status }) => status)).toEqual([
      'duplicate',
      'duplicate',
    ]);
    expect(drafts).toEqual([]);
  });

  it('imports a note once when two files of one batch hold it', async () => {
    const importer = await createImporter();

    const { counts } = await importer.importFiles([await buildPdf(), await buildPdf()]);

    expect(counts).toMatchObject({ newTradeCount: 1, duplicateTradeCount: 1 });
    expect(importer.getQuantities()).toEqual({ PETR4: 100 });
  });

  it.each([{ noteNumber: '1002' }, { tradeDate: '2025-03-11' }, { layout: 'inter' }])(
    'imports a note with the same lines that differs by %j',
    async (difference) => {
      const importer = await createImporter();
      await importer.importFiles([await buildPdf()]);

      await importer.importFiles([await buildPdf(difference)]);

      expect(importer.getQuantities()).toEqual({ PETR4: 200 });
    },
  );

  it('compares notes with no number by their lines', async () => {
    const importer = await createImporter();
    const firstPdf = await buildPdf({ noteNumber: '0' });
    const secondPdf = await buildPdf({ noteNumber: '0', lines: [{ ...LINE, quantity: 300 }] });
    await importer.importFiles([firstPdf]);

    const { files } = await importer.previewFiles([firstPdf, secondPdf]);

    expect(files.map(({ notes }) => notes[0].isDuplicate)).toEqual([true, false]);
  });

  it('keeps a purchase, sale, purchase and sale at the same prices as four trades', async () => {
    const importer = await createImporter();
    const sale = { ...LINE, side: 'sell', unitPrice: 11_00 };

    await importer.importFiles([await buildPdf({ lines: [LINE, sale, LINE, sale] })]);

    const sides = importer.getCalculation().trades.map(({ side }) => side);
    expect(sides).toEqual(['buy', 'sell', 'buy', 'sell']);
  });

  it('gives a note and its trades the same ids on two offline devices', async () => {
    const pdf = await buildPdf({ lines: [LINE, LINE] });
    const firstDevice = await createImporter();
    const secondDevice = await createImporter([buildPurchase(DATE, 5, 50_00)]);

    const firstIds = (await firstDevice.importFiles([pdf])).drafts.map(({ id }) => id);
    const secondIds = (await secondDevice.importFiles([pdf])).drafts.map(({ id }) => id);

    expect(new Set(firstIds).size).toBe(3);
    expect(secondIds).toEqual(firstIds);
  });
});

describe('duplicate spreadsheet rows', () => {
  it('keeps identical rows of one file, so that a sale of both leaves no short position', async () => {
    const importer = await createImporter();
    const sale = { ...ROW, date: '2025-03-11', side: 'sell', quantity: 200 } as const;

    const { counts } = await importer.importFiles([buildTradesSheet([ROW, ROW, sale])]);

    expect(counts.newTradeCount).toBe(3);
    expect(importer.getQuantities()).toEqual({});
  });

  it('imports one of three identical rows when two are saved', async () => {
    const importer = await createImporter();
    await importer.importFiles([buildTradesSheet([ROW, ROW])]);

    const { counts } = await importer.importFiles([buildTradesSheet([ROW, ROW, ROW])]);

    expect(counts).toMatchObject({ newTradeCount: 1, duplicateTradeCount: 2 });
    expect(importer.getQuantities()).toEqual({ PETR4: 300 });
  });

  it.each([
    [2, 3],
    [3, 2],
  ])('counts occurrences across files of %i and %i rows in one batch', async (...rowCounts) => {
    const importer = await createImporter();

    await importer.importFiles(rowCounts.map((count) => buildTradesSheet(Array(count).fill(ROW))));

    expect(importer.getQuantities()).toEqual({ PETR4: 300 });
  });

  it.each([
    { brokerId: 'xp', expectedQuantity: 200 },
    { brokerId: null, expectedQuantity: 200 },
    { brokerId: 'inter', expectedQuantity: 300 },
  ])(
    'holds $expectedQuantity after two rows and a manual trade at broker $brokerId',
    async ({ brokerId, expectedQuantity }) => {
      const importer = await createImporter([buildPurchase(DATE, 100, 10_00, { brokerId })]);

      await importer.importFiles([buildTradesSheet([ROW, ROW])]);

      expect(importer.getQuantities()).toEqual({ PETR4: expectedQuantity });
    },
  );

  it('does not overwrite a row that the user edited', async () => {
    const importer = await createImporter();
    await importer.importFiles([buildTradesSheet([ROW])]);
    await importer.store.saveRecords([{ ...importer.getRecords().trade[0], unitPrice: 10_50 }]);

    const { drafts } = await importer.previewFiles([buildTradesSheet([ROW])]);

    expect(drafts).toEqual([]);
  });
});

describe('a note and a spreadsheet of the same trades', () => {
  it.each([
    [[['note'], ['sheet']]],
    [[['sheet'], ['note']]],
    [[['note', 'sheet']]],
    [[['sheet', 'note']]],
  ])('counts only the note after the batches %j', async (batches) => {
    const importer = await createImporter();
    const contents = { note: await buildPdf(), sheet: buildTradesSheet([ROW]) };

    for (const batch of batches) await importer.importFiles(batch.map((name) => contents[name]));

    expect(importer.getCalculation().trades).toMatchObject([{ source: 'pdf', fees: 30 }]);
  });

  it('counts a covered row as a duplicate', async () => {
    const importer = await createImporter();

    const { files } = await importer.previewFiles([buildTradesSheet([ROW]), await buildPdf()]);

    expect(files[0]).toMatchObject({
      newTradeCount: 0,
      duplicateTradeCount: 1,
      sheetTrades: [{ status: 'coveredByNote' }],
    });
  });

  it('shows the remainder of a partly covered row', async () => {
    const importer = await createImporter();
    await importer.importFiles([await buildPdf()]);

    const { files } = await importer.previewFiles([buildTradesSheet([{ ...ROW, quantity: 250 }])]);

    expect(files[0].sheetTrades).toMatchObject([
      { status: 'partlyCovered', remainingQuantity: 150 },
    ]);
  });

  it('reports the saved rows that a new note supersedes', async () => {
    const importer = await createImporter();
    await importer.importFiles([buildTradesSheet([ROW, { ...ROW, ticker: 'VALE3' }])]);

    const { counts } = await importer.previewFiles([await buildPdf()]);

    expect(counts.supersededRowCount).toBe(1);
  });

  it('counts the row again once the note is undone', async () => {
    const importer = await createImporter();
    await importer.importFiles([buildTradesSheet([ROW])]);
    await importer.importFiles([await buildPdf()]);

    await importer.undoLastImport();

    expect(importer.getCalculation().trades).toMatchObject([{ source: 'b3sheet' }]);
  });
});
