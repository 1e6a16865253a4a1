import type { Holding } from '@/lib/domain/ledger/types';

/** Returns the key, in the `position` namespace, of what the holding's `investedAmount` means. */
export function getInvestedLabelKey({
  assetClass,
  quantity,
}: Holding): 'hero.notional' | 'hero.shortProceeds' | 'hero.invested' {
  if (assetClass === 'future') return 'hero.notional';
  return quantity < 0 ? 'hero.shortProceeds' : 'hero.invested';
}
