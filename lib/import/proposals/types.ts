import type { IsoDate } from '@/lib/domain/dates';
import type { ActionRefusal } from '@/lib/domain/ledger/types';
import type { Centavos } from '@/lib/domain/money';
import type { DecimalString, RecordDraft, RecordSet } from '@/lib/domain/records';
import type { SkippedRow } from '@/lib/import/sheets/types';

/** The values of a proposal that the user can set. */
export interface ProposalValues {
  date: IsoDate;
  /** The security held before the event. For a subscription, the security received. */
  ticker: string;
  ratioFrom: number;
  ratioTo: number;
  unitAmount: DecimalString;
  costPercent: DecimalString;
  amount: Centavos;
}

export type ProposalField = keyof ProposalValues;

export interface ProposalEdit extends Partial<ProposalValues> {
  isAccepted?: boolean;
}

/** The user's edits by proposal id. */
export type ProposalEdits = Readonly<Record<string, ProposalEdit>>;

/** A subscription is a trade of type `exercise`. */
export type ProposalDraft = RecordDraft<'corporateAction' | 'income' | 'trade'>;

export interface Proposal {
  /** Depends only on the file's rows, so edits do not change it. */
  id: string;
  /** The record with its defaults and the user's edits. An unknown `ticker` is empty. */
  draft: ProposalDraft;
  /** The fields to show for confirmation. Income has none. */
  editableFields: ProposalField[];
  /** The editable fields that have no valid value. The proposal is not saved until this is empty. */
  missingFields: ProposalField[];
  /** The editable fields that the file lacks and that hold a conservative default: a bonus's cost of zero. */
  assumedFields: ProposalField[];
  /** The quantity in the file, summed over brokers. */
  reportedQuantity: number;
  /** The holding of `draft.ticker` just before a corporate action; `null` for any other record. */
  heldQuantity: number | null;
  /** Why a complete corporate action cannot apply to the holding on its date. */
  refusal: ActionRefusal | null;
  /** The same event is already saved, and `draft` is that record. */
  isDuplicate: boolean;
  /** Whether confirming the import saves it: complete, applicable, not a duplicate and not declined. */
  isAccepted: boolean;
}

export interface ProposalContext {
  /** The saved records plus the trades of the same import. */
  records: RecordSet;
  importId: string;
  /** Receives subscriptions. */
  portfolioId: string;
  edits: ProposalEdits;
}

export interface ProposalResult {
  /** Oldest first. */
  proposals: Proposal[];
  /** Rows that the user's records show to need no record. */
  skippedRows: SkippedRow[];
}
