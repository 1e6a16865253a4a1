import { getSubscribedTicker } from '@/lib/domain/instruments/exercise';
import { toCentavos } from '@/lib/import/sheets/numberCells';

import type { MovementEvent } from './events';
import type { Candidate, ProposalScope } from './scope';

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
      ticker: edit.ticker ?? getSubscribedTicker(event.ticker) ?? '',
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
