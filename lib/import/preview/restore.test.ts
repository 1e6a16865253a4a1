import { calculateFigures } from '@/lib/domain/calculation';
import { serializeExport } from '@/lib/domain/export/exportFile';
import { DEFAULT_PORTFOLIO, toTombstone } from '@/lib/domain/recordSet';
import { buildTradeDeletionDrafts } from '@/lib/domain/trades/tradeDeletion';
import { buildNote, buildNoteTrade, buildRecordSet, buildTrade } from '@/test/builders';
import { GENERATED_LEDGER_TODAY, generateLedger } from '@/test/generateLedger';
import { createImporter, IMPORTER_START_TIME } from '@/test/importer';

const EARLIER_TIME = '2026-05-01T00:00:00.000Z';
const LATER_TIME = '2026-07-01T00:00:00.000Z';

function buildExport(records) {
  return JSON.stringify({ formatVersion: 1, exportedAt: LATER_TIME, records });
}

function getFigures(records) {
  const { ledger, taxMonths } = calculateFigures(records, GENERATED_LEDGER_TODAY);
  const taxes = taxMonths.map(({ id, status, taxDue }) => ({ id, status, taxDue }));
  return { positions: ledger.positions, taxes };
}

describe('restoring an export', () => {
  it('gives a new account the same positions and tax', async () => {
    const records = buildRecordSet(generateLedger({ profile: 'mixed', tradeCount: 300, seed: 1 }));
    const importer = await createImporter();

    await importer.importFiles([serializeExport(records, new Date(LATER_TIME))]);

    expect(getFigures(importer.getRecords())).toEqual(getFigures(records));
  });

  it('restores the name of the default portfolio', async () => {
    const importer = await createImporter();
    const portfolio = { ...DEFAULT_PORTFOLIO, name: 'Aposentadoria', updatedAt: EARLIER_TIME };

    await importer.importFiles([buildExport([portfolio])]);

    expect(importer.getRecords().portfolio).toMatchObject([{ name: 'Aposentadoria' }]);
  });

  it('revives a record deleted after the export, with a later updatedAt', async () => {
    const trade = buildTrade({ updatedAt: EARLIER_TIME });
    const importer = await createImporter([trade]);
    await importer.store.saveRecords([toTombstone(trade)]);

    await importer.importFiles([buildExport([trade])]);

    expect(importer.getRecords().trade[0].updatedAt > IMPORTER_START_TIME).toBe(true);
  });

  it("revives a note's withheld tax with its deleted sale", async () => {
    const note = buildNote({ withheldTax: 1_50 });
    const sale = buildNoteTrade(note, { side: 'sell' });
    const records = [note, buildNoteTrade(note, { ticker: 'VALE3' }), sale];
    const importer = await createImporter(records);
    await importer.store.saveRecords(buildTradeDeletionDrafts(importer.getRecords(), sale));

    await importer.importFiles([buildExport(records)]);

    expect(importer.getRecords().note).toMatchObject([{ withheldTax: 1_50 }]);
  });

  it.each([
    { updatedAt: EARLIER_TIME, expectedFees: 0 },
    { updatedAt: LATER_TIME, expectedFees: 5_00 },
  ])('keeps the later write of a live record exported at $updatedAt', async (testCase) => {
    const trade = buildTrade();
    const importer = await createImporter([trade]);

    await importer.importFiles([
      buildExport([{ ...trade, fees: 5_00, updatedAt: testCase.updatedAt }]),
    ]);

    expect(importer.getRecords().trade).toMatchObject([{ fees: testCase.expectedFees }]);
  });

  it('takes the later write from two exports of one batch', async () => {
    const trade = buildTrade({ updatedAt: EARLIER_TIME });
    const editedTrade = { ...trade, fees: 5_00, updatedAt: LATER_TIME };
    const importer = await createImporter();

    await importer.importFiles([buildExport([editedTrade]), buildExport([trade])]);

    expect(importer.getRecords().trade).toMatchObject([{ fees: 5_00 }]);
  });

  it('counts restored, unchanged and deleted records', async () => {
    const [unchangedTrade, deletedTrade] = [buildTrade(), buildTrade()];
    const importer = await createImporter([unchangedTrade, deletedTrade]);
    const tombstone = { ...deletedTrade, deleted: true, updatedAt: LATER_TIME };

    const { files } = await importer.previewFiles([
      buildExport([unchangedTrade, tombstone, buildTrade(), buildTrade()]),
    ]);

    expect(files[0]).toMatchObject({
      newTradeCount: 2,
      duplicateTradeCount: 1,
      restore: { restoredRecordCount: 2, unchangedRecordCount: 1, deletedRecordCount: 1 },
    });
  });

  it('restores nothing from an export with an invalid record, and names the record', async () => {
    const importer = await createImporter();

    const { files, drafts } = await importer.previewFiles([
      buildExport([buildTrade(), buildTrade({ quantity: -1 })]),
    ]);

    expect(files[0].failures).toEqual([{ code: 'invalidRecord', row: 2 }]);
    expect(drafts).toEqual([]);
  });
});
