import type { RecordDraft, RecordSet } from '@/lib/domain/records';
import { applyRecords } from '@/lib/domain/recordSet';
import type { ParsedFile } from '@/lib/import/reading/types';

import { selectUnansweredQuestions, selectUniqueQuestions } from './questions';
import type { FilePreview, Question } from './types';

/** What one file contributes to the import. The stages of `buildPreview` fill it in. */
export interface FilePlan {
  file: ParsedFile;
  preview: FilePreview;
  questions: Question[];
}

/** No stage compares a draft's `updatedAt`; the record store assigns the real one. */
const UNSAVED_TIMESTAMP = '1970-01-01T00:00:00.000Z';

export function createFilePlan(file: ParsedFile): FilePlan {
  return {
    file,
    questions: [],
    preview: {
      name: file.name,
      layout: file.content?.layout ?? null,
      failures: [...file.failures],
      unansweredQuestions: [],
      newTradeCount: 0,
      duplicateTradeCount: 0,
      notes: [],
      sheetTrades: [],
      proposals: [],
      skippedRows: [],
      restore: null,
    },
  };
}

export function setQuestions(plan: FilePlan, questions: readonly Question[]): void {
  plan.questions = selectUniqueQuestions(questions);
  plan.preview.unansweredQuestions = selectUnansweredQuestions(plan.questions);
}

export function isBlocked(plan: FilePlan): boolean {
  return plan.preview.unansweredQuestions.length > 0;
}

/** Returns `records` as they will be once `drafts` are saved. */
export function applyDrafts(records: RecordSet, drafts: readonly RecordDraft[]): RecordSet {
  return applyRecords(
    records,
    drafts.map((draft) => ({ ...draft, updatedAt: UNSAVED_TIMESTAMP })),
  );
}
