import type { Centavos } from '../money';
import type { CorporateAction } from '../records';
import {
  applyBonus,
  applyCapitalReturn,
  applyConversion,
  applyFractionSale,
  applySpinOff,
  applySplit,
} from './actionEffects';
import { parseActionTerms, type ActionTerms } from './actionTerms';
import { setExpiry } from './expiries';
import { addClosedTrade, ensurePosition, type LedgerState } from './ledgerState';
import { createPositionState, toHolding, type PositionState } from './positionState';
import type { ActionEntry, ActionRefusal } from './types';

/** Far above any real holding, and low enough that sums of quantities stay exact integers. */
const MAX_RESULTING_QUANTITY = 1e13;

type ActionOutcome = Partial<Pick<ActionEntry, 'result' | 'refusal' | 'exemptIncome'>>;

/** Applies `action`, or flags it and changes nothing. Either way it gets a ledger entry. */
export function applyCorporateAction(state: LedgerState, action: CorporateAction): void {
  const { ticker } = action;
  const position =
    state.positions.get(ticker) ?? createPositionState(ticker, state.getAssetClass(ticker));
  const terms = parseActionTerms(action);
  if (typeof terms === 'string') {
    refuseAction(state, position, action, terms);
    return;
  }
  const refusal = findRefusal(state, position, terms);
  if (refusal !== null) {
    refuseAction(state, position, action, refusal);
    return;
  }

  const { expiryDate } = position;
  const outcome = applyTerms(state, position, action, terms);
  const target =
    'targetTicker' in terms ? ensurePosition(state, terms.targetTicker, action) : position;
  if (expiryDate !== null && target.quantity !== 0 && target.assetClass === position.assetClass) {
    setExpiry(state, target, expiryDate);
  }
  addActionEntry(state, position, action, outcome);
  if (target !== position) {
    addActionEntry(state, target, action, {});
  }
}

function findRefusal(
  state: LedgerState,
  position: PositionState,
  terms: ActionTerms,
): ActionRefusal | null {
  if (terms.actionType === 'fractionSale') {
    return position.fractionCost === null ? 'noFraction' : null;
  }
  if (position.quantity === 0) {
    return 'noPosition';
  }
  if ('ratio' in terms) {
    const { numerator, denominator } = terms.ratio;
    if ((Math.abs(position.quantity) * numerator) / denominator > MAX_RESULTING_QUANTITY) {
      return 'invalidRatio';
    }
  }
  if ('targetTicker' in terms) {
    const targetQuantity = state.positions.get(terms.targetTicker)?.quantity ?? 0;
    return targetQuantity * position.quantity < 0 ? 'oppositeTargetPosition' : null;
  }
  return null;
}

function applyTerms(
  state: LedgerState,
  position: PositionState,
  action: CorporateAction,
  terms: ActionTerms,
): ActionOutcome {
  switch (terms.actionType) {
    case 'split':
      applySplit(position, terms.ratio);
      return {};
    case 'bonus':
      return { exemptIncome: applyBonus(position, terms.ratio, terms.unitAmount) };
    case 'conversion':
      applyConversion(position, ensurePosition(state, terms.targetTicker, action), terms.ratio);
      return {};
    case 'spinOff': {
      const target = ensurePosition(state, terms.targetTicker, action);
      applySpinOff(position, target, terms.ratio, terms.costShare);
      return {};
    }
    case 'capitalReturn':
      applyCapitalReturn(position, terms.unitAmount);
      return {};
    case 'fractionSale':
      return { result: sellFraction(state, position, action, terms.amount) };
  }
}

function sellFraction(
  state: LedgerState,
  position: PositionState,
  { date }: CorporateAction,
  amount: Centavos,
): Centavos {
  const result = applyFractionSale(position, amount);
  addClosedTrade(state, position, {
    date,
    kind: 'swing',
    quantity: 0,
    result,
    trade: null,
    shortLots: null,
  });
  return result;
}

function refuseAction(
  state: LedgerState,
  position: PositionState,
  action: CorporateAction,
  refusal: ActionRefusal,
): void {
  const { ticker, date, id: recordId } = action;
  state.warnings.push({ code: 'actionRefused', ticker, date, recordId, refusal });
  addActionEntry(state, position, action, { refusal });
}

function addActionEntry(
  state: LedgerState,
  position: PositionState,
  action: CorporateAction,
  { result = null, refusal = null, exemptIncome = 0 }: ActionOutcome,
): void {
  state.entries.push({
    entryType: 'corporateAction',
    date: action.date,
    ...toHolding(position),
    result,
    action,
    refusal,
    exemptIncome,
    fractionCost: position.fractionCost,
  });
}
