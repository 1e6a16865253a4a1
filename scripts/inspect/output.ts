import type { Calculation } from '@/lib/domain/calculation';
import { compareStrings } from '@/lib/domain/ordering';
import type { Note, RecordDraft } from '@/lib/domain/records';
import type { PoolMonth, TaxMonth } from '@/lib/domain/tax/types';
import type { FilePreview, Question } from '@/lib/import/preview/types';
import type { Proposal } from '@/lib/import/proposals/types';

/** Ids and timestamps differ between runs; the other two are the same for every listed record. */
const HIDDEN_FIELDS = new Set([
  'id',
  'portfolioId',
  'noteId',
  'importId',
  'replacedByNoteId',
  'updatedAt',
  'importedAt',
  'recordType',
  'deleted',
]);

export function formatFile(file: FilePreview): object {
  return {
    newTradeCount: file.newTradeCount,
    duplicateTradeCount: file.duplicateTradeCount,
    errors: file.failures.map(({ code, page, row }) => ({ code, page, row })),
    unresolvedInputs: file.unansweredQuestions.map(getQuestionSubject),
    proposals: file.proposals.map(formatProposal),
  };
}

export function formatCalculation({ records, trades, ledger, taxMonths }: Calculation): object {
  return {
    notes: [...records.note].sort(compareNotes).map(formatRecord),
    trades: trades.map(formatRecord),
    positions: ledger.positions
      .filter(({ quantity }) => quantity !== 0)
      .map(({ ticker, quantity, investedAmount }) => ({ ticker, quantity, investedAmount })),
    taxMonths: taxMonths.map(formatTaxMonth),
  };
}

function getQuestionSubject(question: Question): string {
  return question.type === 'assetClass' ? question.ticker : question.securityText;
}

function formatRecord(record: RecordDraft): object {
  return Object.fromEntries(Object.entries(record).filter(([name]) => !HIDDEN_FIELDS.has(name)));
}

function formatProposal({ draft, missingFields, isDuplicate }: Proposal): object {
  return { recordType: draft.recordType, ...formatRecord(draft), missingFields, isDuplicate };
}

function compareNotes(first: Note, second: Note): number {
  return (
    compareStrings(first.tradeDate, second.tradeDate) ||
    compareStrings(first.brokerId, second.brokerId) ||
    Number(first.noteNumber) - Number(second.noteNumber)
  );
}

function formatTaxMonth(month: TaxMonth): object {
  const { id, status, taxDue, dueDate, exemptGain, carriedBelowMin } = month;
  return {
    id,
    status,
    taxDue,
    dueDate,
    exemptGain,
    carriedBelowMin,
    swing: formatPool(month.swing),
    dayTrade: formatPool(month.dayTrade),
    realEstateFund: formatPool(month.realEstateFund),
  };
}

function formatPool(pool: PoolMonth): object {
  const { salesVolume, grossResult, lossIn, compensated, base, rate, tax, withheld, lossOut } =
    pool;
  return { salesVolume, grossResult, lossIn, compensated, base, rate, tax, withheld, lossOut };
}
