import { parseDecimal, type Centavos, type Ratio } from '../money';
import type { ActionType, CorporateAction } from '../records';
import { compareStrings } from '../ordering';
import type { ActionRefusal } from './types';

const PERCENT = 100;

/** A corporate action's validated figures. `ratio` is new shares over held shares. */
export type ActionTerms =
  | { actionType: 'split'; ratio: Ratio }
  | { actionType: 'bonus'; ratio: Ratio; unitAmount: Ratio }
  | { actionType: 'conversion'; ratio: Ratio; targetTicker: string }
  | { actionType: 'spinOff'; ratio: Ratio; targetTicker: string; costShare: Ratio }
  | { actionType: 'capitalReturn'; unitAmount: Ratio }
  | { actionType: 'fractionSale'; amount: Centavos };

/** Within one ex-date, the actions stated per held share come before those that replace it. */
const SAME_DAY_ORDER: readonly ActionType[] = [
  'capitalReturn',
  'spinOff',
  'bonus',
  'split',
  'conversion',
  'fractionSale',
];

/** A reverse split comes before a split of the same day, as companies announce the pair. */
export function compareActions(first: CorporateAction, second: CorporateAction): number {
  return (
    compareStrings(first.date, second.date) ||
    SAME_DAY_ORDER.indexOf(first.actionType) - SAME_DAY_ORDER.indexOf(second.actionType) ||
    getRatioValue(first) - getRatioValue(second) ||
    compareStrings(first.id, second.id)
  );
}

function getRatioValue(action: CorporateAction): number {
  const ratio = parseRatio(action);
  return ratio === null ? 0 : ratio.numerator / ratio.denominator;
}

/** Returns the terms of `action`, or why its own fields make it impossible to apply. */
export function parseActionTerms(action: CorporateAction): ActionTerms | ActionRefusal {
  const { actionType, amount, targetTicker } = action;
  if (actionType === 'fractionSale') {
    return amount === null ? 'invalidAmount' : { actionType, amount };
  }
  if (actionType === 'capitalReturn') {
    const unitAmount = parseDecimal(action.unitAmount ?? '');
    return unitAmount === null ? 'invalidAmount' : { actionType, unitAmount };
  }

  const ratio = parseRatio(action);
  if (ratio === null) {
    return 'invalidRatio';
  }
  if (actionType === 'split') {
    return { actionType, ratio };
  }
  if (actionType === 'bonus') {
    // Bonus shares with no attributed cost have cost zero.
    const unitAmount = parseDecimal(action.unitAmount ?? '0');
    return unitAmount === null ? 'invalidAmount' : { actionType, ratio, unitAmount };
  }

  if (!targetTicker || targetTicker === action.ticker) {
    return 'invalidTargetTicker';
  }
  if (actionType === 'conversion') {
    return { actionType, ratio, targetTicker };
  }
  const costShare = parseCostShare(action);
  return costShare === null ? 'invalidCostPercent' : { actionType, ratio, targetTicker, costShare };
}

function parseRatio({ ratioFrom, ratioTo }: CorporateAction): Ratio | null {
  if (!isPositiveInteger(ratioFrom) || !isPositiveInteger(ratioTo)) {
    return null;
  }
  return { numerator: ratioTo, denominator: ratioFrom };
}

function isPositiveInteger(value: number | null): value is number {
  return value !== null && Number.isSafeInteger(value) && value > 0;
}

function parseCostShare({ costPercent }: CorporateAction): Ratio | null {
  const percent = parseDecimal(costPercent ?? '');
  if (percent === null || percent.numerator > percent.denominator * PERCENT) {
    return null;
  }
  return { numerator: percent.numerator, denominator: percent.denominator * PERCENT };
}
