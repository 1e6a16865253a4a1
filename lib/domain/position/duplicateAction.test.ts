import { buildCorporateAction } from '@/test/builders';

import { isDuplicateAction } from './duplicateAction';

const CAPITAL_RETURN = { actionType: 'capitalReturn', ratioFrom: null, ratioTo: null };

it.each([
  ['a split typed with the ex-date', {}, { date: '2026-01-29' }, true],
  ['a split a month later', {}, { date: '2026-03-02' }, false],
  ['a reverse split on the date of a split', {}, { ratioFrom: 100, ratioTo: 1 }, false],
  ['a split of another ticker', {}, { ticker: 'VALE3' }, false],
  [
    'a bonus whose imported ratio is rounded',
    { actionType: 'bonus', ratioFrom: 21, ratioTo: 2, unitAmount: '0' },
    { actionType: 'bonus', ratioFrom: 10, ratioTo: 1, unitAmount: '18.34' },
    true,
  ],
  [
    'a capital return of another amount',
    { ...CAPITAL_RETURN, unitAmount: '0.5' },
    { ...CAPITAL_RETURN, unitAmount: '0.75' },
    false,
  ],
])('classifies %s', (_name, savedFields, draftFields, expected) => {
  const savedActions = [buildCorporateAction(savedFields)];

  expect(isDuplicateAction(savedActions, buildCorporateAction(draftFields))).toBe(expected);
});

it('does not compare an edited action with itself', () => {
  const action = buildCorporateAction();

  expect(isDuplicateAction([action], { ...action, date: '2026-01-29' })).toBe(false);
});
