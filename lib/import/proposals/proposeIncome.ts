import type { AssetClass, IncomeType } from '@/lib/domain/records';

import type { MovementEvent } from './events';
import type { Candidate, ProposalScope } from './scope';

/** On these, `Rendimento` is monetary correction or a taxed distribution, not exempt fund income. */
const TAXABLE_YIELD_CLASSES: readonly (AssetClass | null)[] = [
  'stock',
  'unit',
  'bdr',
  'etf',
  'fixedIncomeEtf',
];

export function proposeIncome(
  event: MovementEvent,
  incomeType: IncomeType,
  scope: ProposalScope,
): Candidate {
  const { date, ticker, amount } = event;
  if (incomeType === 'fundIncome' && TAXABLE_YIELD_CLASSES.includes(scope.getAssetClass(ticker))) {
    return 'taxableYield';
  }
  if (amount === 0) {
    return 'noAmount';
  }
  const brokerId = scope.getBrokerId(event.institution);
  return {
    draft: {
      recordType: 'income',
      id: scope.createRowId('income', [date, ticker, incomeType, amount, brokerId]),
      deleted: false,
      date,
      ticker,
      incomeType,
      amount,
      brokerId,
      importId: scope.importId,
    },
    editableFields: [],
    assumedFields: [],
    heldQuantity: null,
  };
}
