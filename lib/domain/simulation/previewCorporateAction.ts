import type { Calculation } from '../calculation';
import { toHolding } from '../ledger/positionState';
import { getHistory } from '../ledger/queries';
import type { ActionEntry, ActionRefusal, Holding, Ledger } from '../ledger/types';
import type { Centavos } from '../money';
import type { RecordDraft } from '../records';
import { applyDrafts } from '../recordSet';
import {
  buildTickerLedger,
  findPaidMonthChanges,
  getFirstChangedDate,
  type PaidMonthChange,
} from './hypothesis';

/** A consolidated holding immediately before and after the action. */
export interface HoldingChange {
  before: Holding;
  after: Holding;
}

export interface AppliedActionPreview extends HoldingChange {
  refusal: null;
  /** Of a conversion's or spin-off's `targetTicker`. */
  target: HoldingChange | null;
  /** Cost of the share fraction that then awaits its auction; null when there is none. */
  fractionCost: Centavos | null;
  exemptIncome: Centavos;
  /** Of a fraction's auction. */
  result: Centavos | null;
  paidMonthChanges: readonly PaidMonthChange[];
}

export type CorporateActionPreview = AppliedActionPreview | { refusal: ActionRefusal };

/** Returns the effect of saving `action`, which is new or edits the stored one with its `id`. */
export function previewCorporateAction(
  calculation: Calculation,
  action: RecordDraft<'corporateAction'>,
): CorporateActionPreview {
  const { records, today } = calculation;
  const recordsAfter = applyDrafts(records, [action]);
  // An announced action is previewed as of its ex-date.
  const endDate = action.date > today ? action.date : today;
  const ledger = buildTickerLedger(recordsAfter, action.ticker, null, endDate);

  const [entry, targetEntry] = ledger.entries.filter(
    (candidate): candidate is ActionEntry =>
      candidate.entryType === 'corporateAction' && candidate.action.id === action.id,
  );
  if (entry === undefined) {
    throw new Error(`The ledger has no entry for corporate action ${action.id}`);
  }
  if (entry.refusal !== null) {
    return { refusal: entry.refusal };
  }
  const firstChangedDate = getFirstChangedDate(action, records.corporateAction);
  return {
    refusal: null,
    ...getHoldingChange(ledger, entry),
    target: targetEntry === undefined ? null : getHoldingChange(ledger, targetEntry),
    fractionCost: (targetEntry ?? entry).fractionCost,
    exemptIncome: entry.exemptIncome,
    result: entry.result,
    paidMonthChanges: findPaidMonthChanges(calculation, recordsAfter, firstChangedDate),
  };
}

function getHoldingChange(ledger: Ledger, entry: ActionEntry): HoldingChange {
  const history = getHistory(ledger, entry.ticker);
  const previousEntry = history[history.indexOf(entry) - 1];
  const emptyHolding = { ...entry, quantity: 0, investedAmount: 0, averagePrice: 0 };
  return { before: toHolding(previousEntry ?? emptyHolding), after: toHolding(entry) };
}
