import { getTickerRoot, getTickerSuffix } from '@/lib/domain/instruments/ticker';
import { toCentavos } from '@/lib/import/sheets/numberCells';

import type { MovementEvent } from './events';
import type { Candidate, ProposalScope } from './scope';

/** A right's class number gives that of the security it subscribes: common, preferred or fund. */
const SUBSCRIBED_SUFFIXES: Readonly<Record<string, string>> = { 1: '3', 2: '4', 12: '11' };

function getSubscribedTicker(rightTicker: string): string {
  const suffix = SUBSCRIBED_SUFFIXES[getTickerSuffix(rightTicker) ?? ''];
  return suffix === undefined ? '' : getTickerRoot(rightTicker) + suffix;
}

/** A subscription is a purchase that exercises the right. */
export function proposeSubscription(event: MovementEvent, scope: ProposalScope): Candidate {
  const quantity = Math.floor(event.quantity);
  if (quantity === 0) {
    return 'noAmount';
  }
  const brokerId = scope.getBrokerId(event.institution);
  const id = scope.createRowId('trade', [event.date, event.kind, event.ticker, quantity, brokerId]);
  const edit = scope.getEdit(id);
  const date = edit.date ?? event.date;
  const printedAmount = event.amount || toCentavos(quantity * (event.rows[0]?.unitPrice ?? 0));
  const amount = edit.amount ?? printedAmount;
  return {
    draft: {
      recordType: 'trade',
      id,
      deleted: false,
      portfolioId: scope.portfolioId,
      source: 'b3sheet',
      noteId: null,
      importId: scope.importId,
      replacedByNoteId: null,
      brokerId,
      date,
      sequence: scope.allocateSequence(date),
      ticker: edit.ticker ?? getSubscribedTicker(event.ticker),
      tradeType: 'exercise',
      side: 'buy',
      quantity,
      unitPrice: Math.round(amount / quantity),
      amount,
      fees: 0,
      expiryDate: null,
      exercisedTicker: event.ticker,
      isMarkedDayTrade: false,
    },
    editableFields: ['date', 'ticker', 'amount'],
    assumedFields: [],
    heldQuantity: null,
  };
}
