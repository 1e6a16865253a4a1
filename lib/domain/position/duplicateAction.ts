import { countDaysBetween, type IsoDate } from '../dates';
import type { CorporateAction, RecordDraft } from '../records';

type ActionDraft = RecordDraft<'corporateAction'>;

/**
 * A manual record has the ex-date and Movimentação has the later credit date. The window is shorter
 * than a month, so that a monthly amortisation does not match the previous one.
 */
const MAX_DATE_DIFFERENCE_DAYS = 20;

export function canBeSameEventDate(firstDate: IsoDate, secondDate: IsoDate): boolean {
  return Math.abs(countDaysBetween(firstDate, secondDate)) <= MAX_DATE_DIFFERENCE_DAYS;
}

/** Saving such a `draft` would apply the same action twice. */
export function isDuplicateAction(
  actions: readonly CorporateAction[],
  draft: ActionDraft,
): boolean {
  return actions.some(
    (action) =>
      action.id !== draft.id &&
      action.ticker === draft.ticker &&
      action.actionType === draft.actionType &&
      canBeSameEventDate(action.date, draft.date) &&
      hasSameTerms(action, draft),
  );
}

/** Ratios are not compared, because an imported one derives from a rounded quantity. */
function hasSameTerms(first: ActionDraft, second: ActionDraft): boolean {
  switch (first.actionType) {
    case 'split':
      return isReverseSplit(first) === isReverseSplit(second);
    case 'bonus':
    case 'conversion':
    case 'spinOff':
      return first.targetTicker === second.targetTicker;
    case 'capitalReturn':
      return Number(first.unitAmount) === Number(second.unitAmount);
    case 'fractionSale':
      return first.amount === second.amount;
  }
}

function isReverseSplit({ ratioFrom, ratioTo }: ActionDraft): boolean {
  return (ratioTo ?? 0) < (ratioFrom ?? 0);
}
