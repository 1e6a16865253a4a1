import { openRecordStore, type RecordStore } from '@/lib/db/recordStore';
import { loadAnnualReport } from '@/lib/domain/annualReport/annualReport';
import { calculateFigures } from '@/lib/domain/calculation';
import type { IsoDate } from '@/lib/domain/dates';
import { loadTickerResolver } from '@/lib/domain/instruments/tickerResolver';
import { DEFAULT_PORTFOLIO_ID, type RecordSet } from '@/lib/domain/records';
import { createImportId } from '@/lib/import/importId';
import { buildPreview } from '@/lib/import/preview/buildPreview';
import { type FilePreview, NO_ANSWERS } from '@/lib/import/preview/types';
import { readFiles } from '@/lib/import/reading/readFiles';
import type { Clock, PickedFile } from '@/lib/services/types';
import { measureDuration, sampleMedian } from '@/scripts/benchmark/timing';
import { createSqlJsDatabaseService } from '@/test/sqlJsDatabase';

import { type InspectOptions, UsageError } from './arguments';
import { formatCalculation, formatFile } from './output';

const TIMING_RUN_COUNT = 7;

/** Imports `files` one at a time into an empty in-memory database and returns the JSON output. */
export async function inspectFiles(
  files: readonly PickedFile[],
  options: InspectOptions,
  clock: Clock,
): Promise<object> {
  const database = await createSqlJsDatabaseService().openDatabase('inspect');
  const store = await openRecordStore(database, clock);
  const previews: FilePreview[] = [];
  for (const file of files) previews.push(...(await importFile(file, store, options, clock)));
  const { records } = store.getSnapshot();
  await store.close();

  if (options.isTiming) {
    assertImported(previews);
    return { calculationMs: await measureCalculation(records, options.today) };
  }
  const calculation = calculateFigures(records, options.today);
  const output = { files: previews.map(formatFile), ...formatCalculation(calculation) };
  if (options.year === null) return output;
  return { ...output, annualReport: await loadAnnualReport(calculation, options.year) };
}

async function importFile(
  file: PickedFile,
  store: RecordStore,
  options: InspectOptions,
  clock: Clock,
): Promise<FilePreview[]> {
  const untriedPasswords = [...options.passwords];
  const parsedFiles = await readFiles([file], {
    requestPassword: async () => untriedPasswords.shift() ?? null,
    // The output lists the failures.
    errorReporter: { reportError: () => undefined },
  });
  const { records } = store.getSnapshot();
  const { files, drafts } = buildPreview(parsedFiles, {
    records,
    portfolioId: DEFAULT_PORTFOLIO_ID,
    importId: createImportId(clock.now()),
    tickerResolver: await loadTickerResolver(records.instrument),
    answers: NO_ANSWERS,
  });
  const hasProposals = files.some(({ proposals }) => proposals.length > 0);
  if (options.acceptsProposals || !hasProposals) await store.saveRecords(drafts);
  return files;
}

/** The timing is printed alone, so a file that imported nothing would go unnoticed. */
function assertImported(previews: readonly FilePreview[]): void {
  for (const { name, failures, unansweredQuestions } of previews) {
    if (failures.length > 0 || unansweredQuestions.length > 0) {
      throw new UsageError(`FILE "${name}" did not import; run without --timing to see why`);
    }
  }
}

function measureCalculation(records: RecordSet, today: IsoDate): Promise<number> {
  return sampleMedian(TIMING_RUN_COUNT, () =>
    measureDuration(() => calculateFigures(records, today)),
  );
}
