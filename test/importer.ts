import { openRecordStore } from '@/lib/db/recordStore';
import { calculateFigures } from '@/lib/domain/calculation';
import { loadTickerResolver } from '@/lib/domain/instruments/tickerResolver';
import { DEFAULT_PORTFOLIO_ID, type SyncRecord } from '@/lib/domain/records';
import { buildUndoDrafts, listImports } from '@/lib/import/history';
import { createImportId } from '@/lib/import/importId';
import { buildPreview } from '@/lib/import/preview/buildPreview';
import { type ImportAnswers, NO_ANSWERS } from '@/lib/import/preview/types';
import { readFiles } from '@/lib/import/reading/readFiles';
import type { PickedFile } from '@/lib/services/types';

import { createSqlJsDatabaseService } from './sqlJsDatabase';

export const IMPORTER_START_TIME = '2026-06-01T12:00:00.000Z';
const CLOCK_STEP_MS = 1000;

export function createPickedFile(content: Uint8Array | string, name = 'arquivo'): PickedFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { name, size: bytes.length, readBytes: async () => bytes };
}

/** One device with a real database and the import steps that the screens run. */
export async function createImporter(savedRecords: readonly SyncRecord[] = []) {
  let time = Date.parse(IMPORTER_START_TIME);
  const clock = { now: () => new Date(time) };
  const database = await createSqlJsDatabaseService().openDatabase('user');
  const store = await openRecordStore(database, clock);
  await store.saveRecords(savedRecords);

  const getRecords = () => store.getSnapshot().records;
  const getCalculation = () => calculateFigures(getRecords(), '2026-06-01');

  async function previewFiles(
    contents: (Uint8Array | string)[],
    answers: Partial<ImportAnswers> = {},
    portfolioId = DEFAULT_PORTFOLIO_ID,
  ) {
    time += CLOCK_STEP_MS;
    const files = await readFiles(
      contents.map((content) => createPickedFile(content)),
      { requestPassword: async () => null, errorReporter: { reportError: () => undefined } },
    );
    return buildPreview(files, {
      records: getRecords(),
      portfolioId,
      importId: createImportId(clock.now()),
      tickerResolver: await loadTickerResolver(getRecords().instrument),
      answers: { ...NO_ANSWERS, ...answers },
    });
  }

  return {
    store,
    getRecords,
    getCalculation,
    previewFiles,
    async importFiles(...parameters: Parameters<typeof previewFiles>) {
      const preview = await previewFiles(...parameters);
      await store.saveRecords(preview.drafts);
      return preview;
    },
    async undoLastImport() {
      const [entry] = listImports(getRecords());
      if (!entry) throw new Error('There is no import to undo');
      await store.saveRecords(buildUndoDrafts(getRecords(), entry.importId));
    },
    /** The quantities of the open positions by ticker. */
    getQuantities() {
      const openPositions = getCalculation().ledger.positions.filter(({ quantity }) => quantity);
      return Object.fromEntries(openPositions.map(({ ticker, quantity }) => [ticker, quantity]));
    },
  };
}
