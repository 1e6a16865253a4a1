import type { LedgerEntry } from '@/lib/domain/ledger/types';
import type { PositionDetail } from '@/lib/domain/position/positionDetail';
import type { CorporateAction, Income } from '@/lib/domain/records';

export type HistoryTab = 'trades' | 'income';
export type HistoryItem = LedgerEntry | CorporateAction | Income;

/** Newest first, so the scheduled actions come first. */
export function listLedgerItems({ history, scheduledActions }: PositionDetail): HistoryItem[] {
  return [...history, ...scheduledActions].reverse();
}

export function getHistoryItemKey(item: HistoryItem): string {
  if ('recordType' in item) return item.id;
  if (item.entryType === 'expiry') return `expiry-${item.date}`;
  return item.entryType === 'corporateAction' ? item.action.id : item.trade.id;
}
