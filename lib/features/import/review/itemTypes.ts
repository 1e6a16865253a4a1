import type { ImportFailure } from '@/lib/import/errors';
import type { SkippedNoteLine } from '@/lib/import/notes/types';
import type {
  FilePreview,
  NotePreview,
  Question,
  Replacement,
  RestorePreview,
  TradePreview,
} from '@/lib/import/preview/types';
import type { Proposal } from '@/lib/import/proposals/types';
import type { SkippedRow, SkipReason } from '@/lib/import/sheets/types';

import type { CardEdges } from '../CardSegment';

export type SectionName = 'questions' | 'replacements' | 'events' | 'incomes' | 'files';

export type ItemContent =
  | { type: 'section'; name: SectionName }
  | { type: 'failure'; fileName: string; failure: ImportFailure }
  | { type: 'question'; question: Question }
  | { type: 'replacement'; replacement: Replacement }
  | { type: 'proposal'; proposal: Proposal }
  | { type: 'fileName'; file: FilePreview }
  | { type: 'noteHeader'; note: NotePreview['note'] }
  | { type: 'noteTotals'; note: NotePreview['note']; hasUnallocatedFees: boolean }
  | { type: 'sheetHeader'; file: FilePreview }
  | { type: 'restore'; restore: RestorePreview }
  | { type: 'trade'; trade: TradePreview; hasDate: boolean }
  | { type: 'skippedLine'; line: SkippedNoteLine }
  | {
      type: 'skipReason';
      groupKey: string;
      reason: SkipReason;
      rowCount: number;
      isExpanded: boolean;
    }
  | { type: 'skippedRow'; row: SkippedRow }
  | { type: 'showMore'; groupKey: string; hiddenCount: number };

export interface ReviewItem {
  key: string;
  content: ItemContent;
  /** `null` for an item outside a card. */
  cardEdges: CardEdges | null;
}

/** The keys of the groups whose rows the user asked to see in full. */
export type ExpandedKeys = ReadonlySet<string>;
