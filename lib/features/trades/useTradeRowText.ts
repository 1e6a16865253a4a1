import { useTranslation } from 'react-i18next';

import { useFormat } from '@/lib/components/useFormat';
import type { RecordStatus } from '@/lib/db/schema';
import type { TradeItem } from '@/lib/domain/trades/tradeList';
import { formatDate } from '@/lib/i18n/formatDate';

import { useTradeTerms } from './useTradeTerms';

export interface TradeRowText {
  badge: string | null;
  description: string;
  accessibilityLabel: string;
}

export function useTradeRowText(item: TradeItem, syncStatus: RecordStatus): TradeRowText {
  const { t } = useTranslation(['trades', 'common', 'tradeForm']);
  const { formatMoney } = useFormat();
  const { formatTerms } = useTradeTerms();
  const { trade, dayTradeQuantity, result } = item;

  function getBadge(): string | null {
    if (trade.tradeType !== 'regular') return t(`common:tradeTypes.${trade.tradeType}`);
    if (dayTradeQuantity === 0) return null;
    if (dayTradeQuantity === trade.quantity) return t('common:kinds.dayTrade');
    return t('partialDayTrade', { matched: dayTradeQuantity, total: trade.quantity });
  }

  const badge = getBadge();
  const sideLabel =
    trade.tradeType === 'openingBalance'
      ? t(`tradeForm:openingSides.${trade.side}`)
      : t(`common:sides.${trade.side}`);
  const description = `${sideLabel} · ${formatTerms(trade)}`;
  const facts = [
    trade.ticker,
    description,
    badge,
    formatDate(trade.date),
    formatMoney(trade.amount),
    result !== null && t('result', { result: formatMoney(result, { isSigned: true }) }),
    syncStatus !== 'synced' && t(`syncStatuses.${syncStatus}`),
  ];
  return { badge, description, accessibilityLabel: facts.filter(Boolean).join(', ') };
}
