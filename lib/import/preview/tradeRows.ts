import type { RecordDraft } from '@/lib/domain/records';

import type { Security } from './securities';
import type { TradePreview, TradeStatus } from './types';

/** A line or row with its draft. The draft's `ticker` is empty while `security` is unresolved. */
export interface TradeRow {
  draft: RecordDraft<'trade'>;
  security: Security;
  securityText: string;
}

export function toTradePreview(row: TradeRow, status: TradeStatus): TradePreview {
  const { id, date, side, quantity, unitPrice, amount, fees } = row.draft;
  return {
    key: id,
    status,
    date,
    ticker: row.security.ticker,
    securityText: row.securityText,
    side,
    quantity,
    remainingQuantity: null,
    unitPrice,
    amount,
    fees,
  };
}
