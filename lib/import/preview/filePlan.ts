import type { ParsedFile } from '@/lib/import/reading/types';

import { selectUnansweredQuestions, selectUniqueQuestions } from './questions';
import type { FilePreview, Question } from './types';

/** What one file contributes to the import. The stages of `buildPreview` fill it in. */
export interface FilePlan {
  file: ParsedFile;
  preview: FilePreview;
  questions: Question[];
}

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
