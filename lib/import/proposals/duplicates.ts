import { isValidDate } from '@/lib/domain/dates';
import { canBeSameEventDate } from '@/lib/domain/position/duplicateAction';
import type { RecordDraft, RecordSet } from '@/lib/domain/records';

import type { ProposalDraft } from './types';

function isNearDate(saved: ProposalDraft, draft: ProposalDraft): boolean {
  return isValidDate(draft.date) && canBeSameEventDate(saved.date, draft.date);
}

function isSameAction(
  saved: RecordDraft<'corporateAction'>,
  draft: RecordDraft<'corporateAction'>,
): boolean {
  // The file names only the received ticker of a conversion or a spin-off.
  const isSameSecurity =
    draft.targetTicker === null
      ? saved.ticker === draft.ticker
      : saved.targetTicker === draft.targetTicker;
  return saved.actionType === draft.actionType && isSameSecurity && isNearDate(saved, draft);
}

function isSameSubscription(saved: RecordDraft<'trade'>, draft: RecordDraft<'trade'>): boolean {
  const isSamePurchase =
    saved.side === 'buy' && saved.ticker === draft.ticker && saved.quantity === draft.quantity;
  const isSubscription = saved.tradeType === 'exercise' || saved.amount === draft.amount;
  return isSamePurchase && isSubscription && isNearDate(saved, draft);
}

function isSameIncome(saved: RecordDraft<'income'>, draft: RecordDraft<'income'>): boolean {
  return (
    saved.date === draft.date &&
    saved.ticker === draft.ticker &&
    saved.incomeType === draft.incomeType &&
    saved.amount === draft.amount &&
    (saved.brokerId === null || saved.brokerId === draft.brokerId)
  );
}

/** Removes the first match, so that each manual record covers one row. */
function takeMatch<Saved>(
  unmatched: Saved[],
  isMatch: (saved: Saved) => boolean,
): Saved | undefined {
  const matchIndex = unmatched.findIndex(isMatch);
  return matchIndex === -1 ? undefined : unmatched.splice(matchIndex, 1)[0];
}

/**
 * Returns a function that finds the saved record of the same event as a draft. An imported record has
 * the draft's id, even after an edit; a manual one is compared by its values.
 */
export function createDuplicateMatcher(
  records: RecordSet,
): (draft: ProposalDraft) => ProposalDraft | undefined {
  const exercises = records.trade.filter((trade) => trade.tradeType === 'exercise');
  const recordsById = new Map(
    [...records.corporateAction, ...records.income, ...exercises].map((record) => [
      record.id,
      record,
    ]),
  );
  const isManual = (record: ProposalDraft): boolean => record.importId === null;
  const manualActions = records.corporateAction.filter(isManual);
  const manualTrades = records.trade.filter(isManual);
  const manualIncome = records.income.filter(isManual);

  return (draft) => {
    if (recordsById.has(draft.id)) {
      return recordsById.get(draft.id);
    }
    switch (draft.recordType) {
      case 'corporateAction':
        return takeMatch(manualActions, (saved) => isSameAction(saved, draft));
      case 'trade':
        return takeMatch(manualTrades, (saved) => isSameSubscription(saved, draft));
      case 'income':
        return takeMatch(manualIncome, (saved) => isSameIncome(saved, draft));
    }
  };
}
