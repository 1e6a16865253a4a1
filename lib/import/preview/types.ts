import type { IsoDate } from '@/lib/domain/dates';
import type { TickerResolver } from '@/lib/domain/instruments/tickerResolver';
import type { Centavos } from '@/lib/domain/money';
import type { AssetClass, RecordDraft, RecordSet, Side, Trade } from '@/lib/domain/records';
import type { ImportFailure } from '@/lib/import/errors';
import type { SkippedNoteLine } from '@/lib/import/notes/types';
import type { Proposal, ProposalEdits } from '@/lib/import/proposals/types';
import type { FileContent } from '@/lib/import/reading/types';
import type { SkippedRow } from '@/lib/import/sheets/types';

export interface ImportAnswers {
  /** Tickers by `TickerQuestion.id`. */
  tickers: Readonly<Record<string, string>>;
  /** Classes by `AssetClassQuestion.ticker`. */
  assetClasses: Readonly<Record<string, AssetClass>>;
  /** Manual trades whose replacement the user switched off. */
  keptTradeIds: readonly string[];
  proposalEdits: ProposalEdits;
}

export const NO_ANSWERS: ImportAnswers = {
  tickers: {},
  assetClasses: {},
  keptTradeIds: [],
  proposalEdits: {},
};

export interface PreviewContext {
  records: RecordSet;
  /** Receives the imported trades. */
  portfolioId: string;
  /** From `createImportId`, once for each batch. */
  importId: string;
  /** From `loadTickerResolver`, once for each batch. */
  tickerResolver: TickerResolver;
  answers: ImportAnswers;
}

export interface TickerQuestion {
  type: 'unknownName' | 'ambiguousName' | 'exerciseStock';
  /** The trading name key under which the answer is stored. */
  id: string;
  /** As printed: `ALPHABET DRN`, `KLBNM199E`. */
  securityText: string;
  /** Tickers to offer. The user can also type another one. */
  candidates: string[];
  answer: string | null;
}

export interface AssetClassQuestion {
  type: 'assetClass';
  id: string;
  ticker: string;
  answer: AssetClass | null;
}

export type Question = TickerQuestion | AssetClassQuestion;

/**
 * - `duplicate`: already saved, or in an earlier file of the batch; not saved again.
 * - `coveredByNote`: a spreadsheet row that a note covers; saved, but not counted.
 * - `partlyCovered`: the same, except that `remainingQuantity` is counted.
 * - `blocked`: its file has an unanswered question.
 */
export type TradeStatus = 'new' | 'duplicate' | 'coveredByNote' | 'partlyCovered' | 'blocked';

export interface TradePreview {
  /** Unique within its note or spreadsheet. */
  key: string;
  status: TradeStatus;
  date: IsoDate;
  /** `null` while the security is unresolved; show `securityText` instead. */
  ticker: string | null;
  securityText: string;
  side: Side;
  quantity: number;
  /** Set only for `partlyCovered`. */
  remainingQuantity: number | null;
  unitPrice: Centavos;
  amount: Centavos;
  fees: Centavos;
}

/** A manual trade that a note of this import also lists. */
export interface Replacement {
  manualTrade: Trade;
  isEnabled: boolean;
}

export interface NotePreview {
  note: RecordDraft<'note'>;
  isDuplicate: boolean;
  trades: TradePreview[];
  skippedLines: SkippedNoteLine[];
  /** The fees that belong to skipped lines. They reduce no tax. */
  unallocatedFees: Centavos;
  replacements: Replacement[];
}

export interface RestorePreview {
  /** Records that are missing here, or that the export changed later. */
  restoredRecordCount: number;
  unchangedRecordCount: number;
  /** Live records that the export deleted later. */
  deletedRecordCount: number;
}

export interface FilePreview {
  name: string;
  /** `null` when the whole file failed. */
  layout: FileContent['layout'] | null;
  failures: ImportFailure[];
  /** While any remains, the file imports nothing. */
  unansweredQuestions: Question[];
  newTradeCount: number;
  /** Includes the rows that a note covers. */
  duplicateTradeCount: number;
  notes: NotePreview[];
  /** A spreadsheet's trades, oldest first. Their fees are zero. */
  sheetTrades: TradePreview[];
  proposals: Proposal[];
  skippedRows: SkippedRow[];
  restore: RestorePreview | null;
}

export interface ImportCounts {
  newTradeCount: number;
  duplicateTradeCount: number;
  acceptedProposalCount: number;
  restoredRecordCount: number;
  /** Saved spreadsheet rows that stop counting, wholly or partly, because a new note covers them. */
  supersededRowCount: number;
  failedFileCount: number;
  unansweredQuestionCount: number;
}

export interface ImportPreview {
  /** In the order of the batch. */
  files: FilePreview[];
  /** Each question once, answered ones included. */
  questions: Question[];
  counts: ImportCounts;
  /** What confirming saves, in one transaction. Empty when there is nothing to import. */
  drafts: RecordDraft[];
}
