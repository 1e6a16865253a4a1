import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/lib/components/Banner';
import { useFormField } from '@/lib/components/fields/useFormField';
import { getBrokerName } from '@/lib/domain/brokers';
import type { IsoDate } from '@/lib/domain/dates';
import { isDerivativeClass } from '@/lib/domain/instruments/assetClass';
import type { RecordDraft, Side } from '@/lib/domain/records';
import type { TradePreview } from '@/lib/domain/simulation/previewTrade';
import {
  findDayTradeBrokerId,
  findEarlierTradeDate,
  findExpectedExerciseSide,
} from '@/lib/domain/trades/tradeHints';
import { formatDate } from '@/lib/i18n/formatDate';
import { useCalculation } from '@/lib/records/useCalculation';

interface NoticeProps {
  trade: RecordDraft<'trade'>;
  preview: TradePreview;
}

export function DayTradeNotice({ trade, preview }: NoticeProps): ReactElement | null {
  const { t } = useTranslation('tradeForm');
  const { trades } = useCalculation();
  const brokerField = useFormField<string | null>('brokerId');
  const { dayTradeQuantity } = preview;

  if (dayTradeQuantity > 0) {
    const title =
      dayTradeQuantity === trade.quantity
        ? t('notices.dayTrade')
        : t('notices.partialDayTrade', { matched: dayTradeQuantity, total: trade.quantity });
    return <Banner icon="zap" title={title} message={t('notices.dayTradeMessage')} />;
  }

  const brokerId = findDayTradeBrokerId(trades, trade);
  if (brokerId === null) return null;
  const broker = getBrokerName(brokerId);
  return (
    <Banner
      tone="due"
      icon="zap-off"
      title={t('notices.otherBroker')}
      message={t('notices.otherBrokerMessage', { broker })}
      action={{
        label: t('notices.useBroker', { broker }),
        onPress: () => brokerField.onChange(brokerId),
      }}
    />
  );
}

export function ShortPositionNotice({ trade, preview }: NoticeProps): ReactElement | null {
  const { t } = useTranslation('tradeForm');
  const { openedShortQuantity: quantity, after } = preview;
  if (quantity === 0) return null;

  const title =
    after.assetClass === 'stock'
      ? t('notices.shortStock', { count: quantity })
      : t('notices.short', { quantity, ticker: trade.ticker });
  const isDerivative = isDerivativeClass(after.assetClass);
  const isDeliberate = isDerivative || trade.tradeType === 'openingBalance';
  return (
    <Banner
      icon="trending-down"
      title={title}
      message={isDeliberate ? undefined : t('notices.shortMessage')}
    />
  );
}

export function ExerciseNotice({ trade, preview }: NoticeProps): ReactElement | null {
  const { t } = useTranslation('tradeForm');
  const { ledger } = useCalculation();
  const sideField = useFormField<Side>('side');
  const { exercisedTicker: ticker } = trade;
  if (ticker === null) return null;

  const expectedSide = findExpectedExerciseSide(ledger, ticker, trade.date);
  if (expectedSide !== null && expectedSide !== trade.side) {
    return (
      <Banner
        tone="due"
        icon="alert-triangle"
        title={t(`notices.exerciseSide.${expectedSide}`, { ticker })}
        action={{
          label: t(`notices.useSide.${expectedSide}`),
          onPress: () => sideField.onChange(expectedSide),
        }}
      />
    );
  }
  if (!preview.lacksOptionPosition) return null;
  return (
    <Banner
      tone="due"
      icon="alert-triangle"
      title={t('notices.lacksOption', { ticker })}
      message={t('notices.lacksOptionMessage')}
    />
  );
}

export function LateBalanceNotice({ trade }: Pick<NoticeProps, 'trade'>): ReactElement | null {
  const { t } = useTranslation('tradeForm');
  const { trades } = useCalculation();
  const dateField = useFormField<IsoDate>('date');
  const date = trade.tradeType === 'openingBalance' ? findEarlierTradeDate(trades, trade) : null;
  if (date === null) return null;
  return (
    <Banner
      tone="due"
      icon="alert-triangle"
      title={t('notices.lateBalance', { ticker: trade.ticker })}
      message={t('notices.lateBalanceMessage')}
      action={{
        label: t('notices.useDate', { date: formatDate(date) }),
        onPress: () => dateField.onChange(date),
      }}
    />
  );
}
