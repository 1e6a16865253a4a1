import { CENTAVOS_PER_REAL } from '@/lib/domain/money';
import type { ActionType, CorporateAction, DecimalString, RecordDraft } from '@/lib/domain/records';

import type { MovementEvent } from './events';
import { applyEdit, isValidField } from './proposalFields';
import { deriveRatio } from './ratio';
import type { Candidate, ProposalScope } from './scope';
import type { ProposalField } from './types';

const UNIT_AMOUNT_DECIMALS = 8;

const EDITABLE_FIELDS: Record<ActionType, ProposalField[]> = {
  split: ['date', 'ratioFrom', 'ratioTo'],
  bonus: ['date', 'ratioFrom', 'ratioTo', 'unitAmount'],
  conversion: ['ticker', 'date', 'ratioFrom', 'ratioTo'],
  spinOff: ['ticker', 'date', 'ratioFrom', 'ratioTo', 'costPercent'],
  capitalReturn: ['date', 'unitAmount'],
  fractionSale: ['date', 'amount'],
};

/** The amount is exact to the centavo, while a program can have rounded the price. */
function getUnitAmount({ amount, quantity, rows }: MovementEvent): DecimalString | null {
  const hasAmount = amount > 0 && quantity > 0;
  const reais = hasAmount ? amount / CENTAVOS_PER_REAL / quantity : rows[0]?.unitPrice;
  return reais ? reais.toFixed(UNIT_AMOUNT_DECIMALS).replace(/\.?0+$/, '') : null;
}

/** `Grupamento` gives the resulting position, and `Desdobro` the shares added. */
function getQuantityAfterSplit(event: MovementEvent, heldQuantity: number): number {
  const hasReverseSplit = event.rows.some((row) => row.kind === 'reverseSplit');
  return hasReverseSplit ? event.quantity : heldQuantity + event.quantity;
}

function deriveValues(
  actionType: ActionType,
  event: MovementEvent,
  heldQuantity: number,
): Partial<CorporateAction> {
  switch (actionType) {
    case 'split':
      return deriveRatio(heldQuantity, getQuantityAfterSplit(event, heldQuantity));
    case 'bonus':
      // The file has no attributed cost. Zero never understates a later gain.
      return { ...deriveRatio(heldQuantity, event.quantity), unitAmount: '0' };
    case 'conversion':
    case 'spinOff':
      return { ...deriveRatio(heldQuantity, event.quantity), targetTicker: event.ticker };
    case 'capitalReturn':
      return { unitAmount: getUnitAmount(event) };
    case 'fractionSale':
      return { amount: event.amount };
  }
}

export function proposeAction(
  event: MovementEvent,
  actionType: ActionType,
  scope: ProposalScope,
): Candidate {
  const id = scope.createRowId('corporateAction', [event.date, event.kind, event.ticker]);
  const edit = scope.getEdit(id);
  const editableFields = EDITABLE_FIELDS[actionType];

  // A conversion's or a spin-off's row names only the ticker that was received.
  const ticker = editableFields.includes('ticker') ? (edit.ticker ?? '') : event.ticker;
  const date = edit.date ?? event.date;
  const hasHolding = isValidField('ticker', ticker) && isValidField('date', date);
  const heldQuantity = hasHolding ? scope.holdings.getOpeningQuantity(ticker, date) : 0;

  const defaultDraft: RecordDraft<'corporateAction'> = {
    recordType: 'corporateAction',
    id,
    deleted: false,
    date,
    ticker,
    actionType,
    ratioFrom: null,
    ratioTo: null,
    targetTicker: null,
    unitAmount: null,
    costPercent: null,
    amount: null,
    importId: scope.importId,
    ...deriveValues(actionType, event, heldQuantity),
  };
  const isCostAssumed = actionType === 'bonus' && edit.unitAmount === undefined;
  return {
    draft: applyEdit(defaultDraft, edit, editableFields),
    editableFields,
    assumedFields: isCostAssumed ? ['unitAmount'] : [],
    heldQuantity,
  };
}

/**
 * `Atualização` restates a position, turns a subscription receipt into shares, or credits the new
 * ticker of a conversion. Only shares that the holding does not explain are proposed.
 */
export function proposePositionUpdate(event: MovementEvent, scope: ProposalScope): Candidate {
  if (scope.getAssetClass(event.ticker) === 'subscriptionRight') {
    return 'subscriptionStep';
  }
  const heldQuantity = scope.holdings.getOpeningQuantity(event.ticker, event.date);
  return heldQuantity >= Math.floor(event.quantity)
    ? 'positionRestated'
    : proposeAction(event, 'conversion', scope);
}
