import type { Href } from 'expo-router';

import type { SyncRecord } from '@/lib/domain/records';
import {
  getCorporateActionHref,
  getDarfPath,
  getEditTradeHref,
  getIncomeHref,
  getPositionHref,
  getTaxMonthPath,
  PORTFOLIOS_PATH,
} from '@/lib/features/shell/routes';

/** The screen that edits `record`, or null when no single screen does. */
export function findEditHref(record: SyncRecord): Href | null {
  if (record.deleted) return null;
  switch (record.recordType) {
    case 'trade':
      return getEditTradeHref(record.id);
    case 'corporateAction':
      return getCorporateActionHref({ id: record.id });
    case 'income':
      return getIncomeHref({ id: record.id });
    case 'portfolio':
      return PORTFOLIOS_PATH;
    case 'watch':
      return getPositionHref(record.ticker, record.portfolioId);
    case 'instrument':
      return getPositionHref(record.id);
    case 'taxMonth':
      return getTaxMonthPath(record.id);
    case 'payment':
      return getTaxMonthPath(record.taxMonthId);
    case 'darf':
      return getDarfPath(record.taxMonthId);
    case 'note':
    case 'taxpayer':
      return null;
  }
}
