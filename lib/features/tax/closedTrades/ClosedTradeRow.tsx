import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Amount } from '@/lib/components/Amount';
import { Divider } from '@/lib/components/Divider';
import { ListRow } from '@/lib/components/ListRow';
import { useFormat } from '@/lib/components/useFormat';
import type { ClosedTrade } from '@/lib/domain/ledger/types';
import { getEditTradeHref, getPositionHref } from '@/lib/features/shell/routes';
import { formatDayMonth } from '@/lib/i18n/formatDate';
import { formatQuantity } from '@/lib/i18n/formatNumber';

export function ClosedTradeRow({ closedTrade }: { closedTrade: ClosedTrade }): ReactElement {
  const { t } = useTranslation(['tax', 'common']);
  const { formatMoney } = useFormat();
  const { ticker, date, kind, trade, result } = closedTrade;
  const quantity = formatQuantity(closedTrade.quantity);

  function formatEvent(): string {
    if (trade)
      return `${t(`closedTrades.${trade.side}`)} ${quantity} × ${formatMoney(trade.unitPrice)}`;
    if (closedTrade.quantity === 0) return t('common:actionTypes.fractionSale');
    return t('closedTrades.expiry', { quantity });
  }

  return (
    <View>
      <Divider />
      <ListRow
        isFlush
        title={kind === 'dayTrade' ? `${ticker} · ${t('common:kinds.dayTrade')}` : ticker}
        subtitle={`${formatDayMonth(date)} · ${formatEvent()}`}
        trailing={<Amount isResult value={result} />}
        onPress={() => router.push(trade ? getEditTradeHref(trade.id) : getPositionHref(ticker))}
      />
    </View>
  );
}
