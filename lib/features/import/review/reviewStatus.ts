import type { ImportPreview } from '@/lib/import/preview/types';

import { listNewProposals } from './proposalStatus';

/** `other` saves records that add no counted trade, such as spreadsheet rows that a note covers. */
export interface SavedContent {
  kind: 'restore' | 'trades' | 'proposals' | 'other';
  count: number;
}

export type ReviewStatus =
  | SavedContent
  | { kind: 'questions'; count: number }
  | { kind: 'unreadable' }
  | { kind: 'nothingNew' };

/** Names what confirming saves by its most significant part. */
export function getSavedContent({ counts }: ImportPreview): SavedContent {
  const { restoredRecordCount, newTradeCount, acceptedProposalCount } = counts;
  if (restoredRecordCount > 0) return { kind: 'restore', count: restoredRecordCount };
  if (newTradeCount > 0) return { kind: 'trades', count: newTradeCount };
  if (acceptedProposalCount > 0) return { kind: 'proposals', count: acceptedProposalCount };
  return { kind: 'other', count: 0 };
}

export function getReviewStatus(preview: ImportPreview): ReviewStatus {
  const { drafts, counts, files } = preview;
  if (drafts.length > 0) return getSavedContent(preview);
  if (counts.unansweredQuestionCount > 0) {
    return { kind: 'questions', count: counts.unansweredQuestionCount };
  }
  if (listNewProposals(preview).length > 0) return { kind: 'proposals', count: 0 };
  return { kind: counts.failedFileCount === files.length ? 'unreadable' : 'nothingNew' };
}
