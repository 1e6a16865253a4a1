import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Amount } from '@/lib/components/Amount';
import { Divider } from '@/lib/components/Divider';
import { Text } from '@/lib/components/Text';
import { getTimestampDate } from '@/lib/domain/dates';
import type { Watch } from '@/lib/domain/records';
import { formatDate } from '@/lib/i18n/formatDate';

import { TickerRow, type TickerRowActions } from './TickerRow';

interface WatchRowProps extends TickerRowActions {
  watch: Watch;
}

export function WatchRow({ watch, ...actions }: WatchRowProps): ReactElement {
  const { t } = useTranslation('portfolio');
  const { ticker, lastPrice, lastPriceAt } = watch;
  const caption =
    lastPriceAt === null
      ? t('watches.unpriced')
      : t('watches.pricedOn', { date: formatDate(getTimestampDate(lastPriceAt)) });
  return (
    <View>
      <TickerRow
        {...actions}
        ticker={ticker}
        hasLastPrice={lastPrice !== null}
        details={
          <Text variant="caption" color="textSubtle">
            {caption}
          </Text>
        }
        figures={lastPrice !== null && <Amount value={lastPrice} />}
      />
      <Divider />
    </View>
  );
}
