import { createAssetClassResolver } from '@/lib/domain/instruments/assetClass';
import { sumBy } from '@/lib/domain/money';
import { compareStrings } from '@/lib/domain/ordering';
import type { RecordDraft, RecordSet } from '@/lib/domain/records';
import { applyDrafts, applyRecords, getRecordKey } from '@/lib/domain/recordSet';
import type { ParsedFile } from '@/lib/import/reading/types';

import { countSupersededRows, getRemainingQuantities, markCoveredRow } from './coverage';
import { createFilePlan, type FilePlan, isBlocked } from './filePlan';
import { planMovements } from './planMovements';
import { planNotes } from './planNotes';
import { planSheet } from './planSheet';
import {
  buildInstrumentDrafts,
  selectUnansweredQuestions,
  selectUniqueQuestions,
} from './questions';
import { planRestore } from './restore';
import type { SecurityContext } from './securities';
import type { FilePreview, ImportPreview, PreviewContext, TradeStatus } from './types';

/** The drafts so far, by record key, and the records as they will be once those are saved. */
interface PendingChanges {
  drafts: Map<string, RecordDraft>;
  records: RecordSet;
}

/**
 * Plans exports, notes, trade spreadsheets and movements in that order, whatever the order of
 * `files`. Each stage sees the drafts of the earlier ones as saved records.
 */
export function buildPreview(files: readonly ParsedFile[], context: PreviewContext): ImportPreview {
  const plans = files.map(createFilePlan);
  const changes: PendingChanges = { drafts: new Map(), records: context.records };
  restoreExports(plans, changes);

  const getAssetClass = createAssetClassResolver(changes.records.instrument);
  const getContext = (): SecurityContext => ({
    ...context,
    records: changes.records,
    getAssetClass,
  });
  addDrafts(changes, planNotes(plans, getContext()));
  for (const plan of plans) {
    const { content } = plan.file;
    if (content && 'trades' in content) addDrafts(changes, planSheet(plan, content, getContext()));
  }
  // Proposals depend on asset classes, so they see the answers about trades as records.
  addAnswerDrafts(plans, changes, getContext());
  for (const { plan, sheet } of listMovementSheets(plans)) {
    addDrafts(changes, planMovements(plan, sheet, getContext()));
    addAnswerDrafts([plan], changes, getContext());
  }
  return assemblePreview(plans, changes, context.records);
}

function addDrafts(changes: PendingChanges, drafts: readonly RecordDraft[]): void {
  for (const draft of drafts) changes.drafts.set(getRecordKey(draft), draft);
  changes.records = applyDrafts(changes.records, drafts);
}

function restoreExports(plans: readonly FilePlan[], changes: PendingChanges): void {
  for (const { file, preview } of plans) {
    if (file.content?.layout !== 'export') continue;
    const { changedRecords, ...counts } = planRestore(file.content.records, changes.records);
    Object.assign(preview, counts);
    for (const record of changedRecords) changes.drafts.set(getRecordKey(record), record);
    // The records keep their `updatedAt` here, so that a second export is compared with it.
    changes.records = applyRecords(changes.records, changedRecords);
  }
}

function addAnswerDrafts(
  plans: readonly FilePlan[],
  changes: PendingChanges,
  context: SecurityContext,
): void {
  const questions = plans.filter((plan) => !isBlocked(plan)).flatMap((plan) => plan.questions);
  addDrafts(changes, buildInstrumentDrafts(questions, context));
}

/** Oldest first, because a ratio derives from the holding that the earlier actions leave. */
function listMovementSheets(plans: readonly FilePlan[]) {
  return plans
    .flatMap((plan) => {
      const sheet = plan.file.content;
      if (sheet?.layout !== 'movements') return [];
      return [{ plan, sheet, firstDate: sheet.movements[0]?.date ?? '' }];
    })
    .sort((first, second) => compareStrings(first.firstDate, second.firstDate));
}

function assemblePreview(
  plans: readonly FilePlan[],
  changes: PendingChanges,
  savedRecords: RecordSet,
): ImportPreview {
  const remainingQuantities = getRemainingQuantities(changes.records.trade);
  const files = plans.map(({ preview }) => {
    const sheetTrades = preview.sheetTrades.map((row) => markCoveredRow(row, remainingQuantities));
    return addTradeCounts({ ...preview, sheetTrades });
  });
  const questions = selectUniqueQuestions(plans.flatMap((plan) => plan.questions));
  const importableFiles = files.filter((file) => file.unansweredQuestions.length === 0);
  const proposals = importableFiles.flatMap((file) => file.proposals);

  return {
    files,
    questions,
    drafts: [...changes.drafts.values()],
    counts: {
      newTradeCount: sumBy(files, (file) => file.newTradeCount),
      duplicateTradeCount: sumBy(files, (file) => file.duplicateTradeCount),
      acceptedProposalCount: proposals.filter((proposal) => proposal.isAccepted).length,
      restoredRecordCount: sumBy(files, (file) => file.restore?.restoredRecordCount ?? 0),
      supersededRowCount: countSupersededRows(savedRecords.trade, remainingQuantities),
      failedFileCount: files.filter((file) => file.failures.length > 0).length,
      unansweredQuestionCount: selectUnansweredQuestions(questions).length,
    },
  };
}

function addTradeCounts(file: FilePreview): FilePreview {
  if (file.layout === 'export') return file;
  const trades = file.sheetTrades.concat(file.notes.flatMap((note) => note.trades));
  const countTrades = (...statuses: TradeStatus[]): number =>
    trades.filter(({ status }) => statuses.includes(status)).length;
  return {
    ...file,
    newTradeCount: countTrades('new', 'partlyCovered'),
    duplicateTradeCount: countTrades('duplicate', 'coveredByNote'),
  };
}
