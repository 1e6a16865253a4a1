import { buildNote, buildRecordSet, buildTrade } from '@/test/builders';
import { createImporter } from '@/test/importer';
import { buildNotePdf } from '@/test/notePdf/buildNotePdf';
import { buildMovementsSheet, buildTradesSheet } from '@/test/sheets/buildSheets';

import { listImports } from './history';

async function buildBatch() {
  const lines = [{ side: 'buy' as const, security: 'VALE ON NM', quantity: 100, unitPrice: 60_00 }];
  return [
    await buildNotePdf([{ tradeDate: '2025-02-03', lines }]),
    buildTradesSheet([{ date: '2025-03-10', institution: 'INTER DTVM LTDA' }]),
    buildMovementsSheet([
      { date: '2025-04-01', movement: 'Dividendo', unitPrice: 0.5, amount: 50 },
      { date: '2025-05-02', movement: 'Desdobro', quantity: 100 },
    ]),
  ];
}

describe('listImports', () => {
  it('describes all the files of one batch as one import', async () => {
    const importer = await createImporter([buildTrade()]);
    await importer.importFiles(await buildBatch());

    expect(listImports(importer.getRecords())).toEqual([
      {
        importId: importer.getRecords().note[0].importId,
        importedAt: '2026-06-01T12:00:01.000Z',
        noteCount: 1,
        tradeCount: 2,
        corporateActionCount: 1,
        incomeCount: 1,
        brokerIds: ['xp', 'inter'],
        firstDate: '2025-02-03',
        lastDate: '2025-05-02',
      },
    ]);
  });

  it('lists the newest import first', async () => {
    const importer = await createImporter();
    await importer.importFiles([buildTradesSheet([{ date: '2025-03-10' }])]);
    await importer.importFiles([buildTradesSheet([{ date: '2025-04-10' }])]);

    const firstDates = listImports(importer.getRecords()).map(({ firstDate }) => firstDate);

    expect(firstDates).toEqual(['2025-04-10', '2025-03-10']);
  });

  it('dates an import whose id holds no time by its record', () => {
    const note = buildNote({ updatedAt: '2026-02-02T10:00:00.000Z' });

    const [entry] = listImports(buildRecordSet([note]));

    expect(entry.importedAt).toBe('2026-02-02T10:00:00.000Z');
  });
});

describe('undoing an import', () => {
  it('removes its records and no others', async () => {
    const importer = await createImporter([buildTrade()]);
    await importer.importFiles([buildTradesSheet([{ ticker: 'ITSA4' }])]);
    const recordsBefore = importer.getRecords();
    await importer.importFiles(await buildBatch());

    await importer.undoLastImport();

    expect(importer.getRecords()).toEqual(recordsBefore);
  });

  it('lets the same files revive the same records', async () => {
    const importer = await createImporter();
    const firstImport = await importer.importFiles(await buildBatch());
    await importer.undoLastImport();

    const secondImport = await importer.importFiles(await buildBatch());

    expect(secondImport.drafts.map(({ id }) => id)).toEqual(firstImport.drafts.map(({ id }) => id));
    expect(importer.getQuantities()).toEqual({ PETR4: 200, VALE3: 100 });
  });
});
