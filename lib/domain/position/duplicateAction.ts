import type { CorporateAction, RecordDraft } from '../records';

const COMPARED_FIELDS = [
  'ticker',
  'date',
  'actionType',
  'ratioFrom',
  'ratioTo',
  'targetTicker',
  'amount',
] as const;

/** Saving such a `draft` would apply the same action twice. */
export function isDuplicateAction(
  actions: readonly CorporateAction[],
  draft: RecordDraft<'corporateAction'>,
): boolean {
  return actions.some(
    (action) =>
      action.id !== draft.id && COMPARED_FIELDS.every((field) => action[field] === draft[field]),
  );
}
