import { getTradeEntry } from '../ledger/queries';
import type { Ledger, LedgerWarning } from '../ledger/types';

/**
 * Returns the earliest warning of each code about `ticker`. The short position's has the largest
 * quantity of all months, which is the opening balance that resolves them all.
 */
export function listPositionWarnings(ledger: Ledger, ticker: string): LedgerWarning[] {
  const warningsByCode = new Map<LedgerWarning['code'], LedgerWarning>();
  for (const warning of ledger.warnings) {
    if (!concernsTicker(ledger, warning, ticker)) continue;
    const earliest = warningsByCode.get(warning.code);
    if (earliest === undefined) {
      warningsByCode.set(warning.code, warning);
    } else if (earliest.code === 'shortPosition' && warning.code === 'shortPosition') {
      const quantity = Math.max(earliest.quantity, warning.quantity);
      warningsByCode.set(warning.code, { ...earliest, quantity });
    }
  }
  return [...warningsByCode.values()];
}

/** A missing option also misstates the cost of its underlying asset. */
function concernsTicker(ledger: Ledger, warning: LedgerWarning, ticker: string): boolean {
  if (warning.ticker === ticker) return true;
  return (
    warning.code === 'exerciseWithoutPosition' &&
    getTradeEntry(ledger, warning.recordId)?.ticker === ticker
  );
}
