import type { TFunction } from 'i18next';

import { joinFacts } from '@/lib/i18n/joinFacts';
import type { ImportEntry } from '@/lib/import/history';

/** `2 notas · 12 operações`. */
export function describeEntry(entry: ImportEntry, t: TFunction<'import'>): string {
  const { noteCount, tradeCount, corporateActionCount, incomeCount } = entry;
  return joinFacts(
    noteCount > 0 && t('counts.notes', { count: noteCount }),
    tradeCount > 0 && t('counts.trades', { count: tradeCount }),
    corporateActionCount > 0 && t('counts.corporateActions', { count: corporateActionCount }),
    incomeCount > 0 && t('counts.incomes', { count: incomeCount }),
  );
}
