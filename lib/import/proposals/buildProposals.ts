import type { MovementRow, SkippedRow } from '@/lib/import/sheets/types';

import { groupEvents, type MovementEvent } from './events';
import { listMissingFields } from './proposalFields';
import { proposeAction, proposePositionUpdate } from './proposeAction';
import { proposeIncome } from './proposeIncome';
import { proposeSubscription } from './proposeSubscription';
import { createScope, type Candidate, type ProposalScope } from './scope';
import type { Proposal, ProposalContext, ProposalDraft, ProposalResult } from './types';

function proposeEvent(event: MovementEvent, scope: ProposalScope): Candidate {
  switch (event.kind) {
    case 'dividend':
    case 'interestOnEquity':
      return proposeIncome(event, event.kind, scope);
    case 'yield':
      return proposeIncome(event, 'fundIncome', scope);
    case 'split':
    case 'bonus':
    case 'spinOff':
    case 'capitalReturn':
      return proposeAction(event, event.kind, scope);
    case 'merger':
      return proposeAction(event, 'conversion', scope);
    case 'fractionAuction':
      return proposeAction(event, 'fractionSale', scope);
    case 'positionUpdate':
      return proposePositionUpdate(event, scope);
    case 'subscriptionExercise':
      return proposeSubscription(event, scope);
  }
}

function checkCandidate(
  candidate: Exclude<Candidate, string>,
  event: MovementEvent,
  scope: ProposalScope,
): Proposal {
  const { draft, editableFields } = candidate;
  const source = { id: draft.id, reportedQuantity: event.quantity };
  // The holding already includes a saved action, so a ratio derived from it would be wrong.
  const savedRecord = scope.matchDuplicate(draft);
  if (savedRecord !== undefined) {
    return {
      ...source,
      draft: savedRecord,
      editableFields: [],
      missingFields: [],
      assumedFields: [],
      heldQuantity: null,
      refusal: null,
      isDuplicate: true,
      isAccepted: false,
    };
  }

  const missingFields = listMissingFields(draft, editableFields);
  const isComplete = missingFields.length === 0;
  const refusal =
    isComplete && draft.recordType === 'corporateAction' ? scope.holdings.findRefusal(draft) : null;
  return {
    ...source,
    ...candidate,
    missingFields,
    refusal,
    isDuplicate: false,
    isAccepted: isComplete && refusal === null && scope.getEdit(draft.id).isAccepted !== false,
  };
}

/**
 * Turns Movimentação rows into records for the user to confirm. Each ratio comes from the holding
 * after the earlier accepted proposals, so call this again whenever `context.edits` changes.
 */
export function buildProposals(
  movements: readonly MovementRow[],
  context: ProposalContext,
): ProposalResult {
  const scope = createScope(context);
  const proposals: Proposal[] = [];
  const skippedRows: SkippedRow[] = [];

  for (const event of groupEvents(movements)) {
    const candidate = proposeEvent(event, scope);
    if (typeof candidate === 'string') {
      for (const { rowNumber, description } of event.rows) {
        skippedRows.push({ rowNumber, reason: candidate, description });
      }
      continue;
    }
    const proposal = checkCandidate(candidate, event, scope);
    if (proposal.isAccepted) {
      scope.holdings.addDraft(proposal.draft);
    }
    proposals.push(proposal);
  }
  return { proposals, skippedRows };
}

export function getAcceptedDrafts(proposals: readonly Proposal[]): ProposalDraft[] {
  return proposals.filter((proposal) => proposal.isAccepted).map((proposal) => proposal.draft);
}
