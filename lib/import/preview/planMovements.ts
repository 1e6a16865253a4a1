import type { RecordDraft } from '@/lib/domain/records';
import { buildProposals, getAcceptedDrafts } from '@/lib/import/proposals/buildProposals';
import type { ProposalDraft } from '@/lib/import/proposals/types';
import type { ParsedMovementsSheet } from '@/lib/import/sheets/types';

import { type FilePlan, isBlocked, setQuestions } from './filePlan';
import { resolveTicker, type SecurityContext } from './securities';

/** Fills in the plan of one Movimentação spreadsheet and returns its accepted drafts. */
export function planMovements(
  plan: FilePlan,
  sheet: ParsedMovementsSheet,
  context: SecurityContext,
): RecordDraft[] {
  const { records, importId, portfolioId, answers } = context;
  const { proposals, skippedRows } = buildProposals(sheet.movements, {
    records,
    importId,
    portfolioId,
    edits: answers.proposalEdits,
  });
  const drafts = getAcceptedDrafts(proposals);

  plan.preview.proposals = proposals;
  plan.preview.skippedRows = [...sheet.skippedRows, ...skippedRows].sort(
    (first, second) => first.rowNumber - second.rowNumber,
  );
  const receivedTickers = drafts.flatMap((draft) => getReceivedTicker(draft) ?? []);
  setQuestions(
    plan,
    receivedTickers.flatMap((ticker) => resolveTicker(ticker, context).questions),
  );
  return isBlocked(plan) ? [] : drafts;
}

/** Only a draft that opens a position needs an asset class. */
function getReceivedTicker(draft: ProposalDraft): string | null {
  if (draft.recordType === 'trade') return draft.ticker;
  return draft.recordType === 'corporateAction' ? draft.targetTicker : null;
}
