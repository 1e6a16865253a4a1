import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/lib/components/Card';
import { ListRow } from '@/lib/components/ListRow';
import { SectionHeading } from '@/lib/components/SectionHeading';
import { Text } from '@/lib/components/Text';
import { compareTickers } from '@/lib/domain/instruments/ticker';
import { suggestOpeningDate } from '@/lib/domain/position/startingPoint';
import type { Trade } from '@/lib/domain/records';
import { getEditTradeHref, getNewTradeHref } from '@/lib/features/shell/routes';
import { formatDate } from '@/lib/i18n/formatDate';
import { formatQuantity } from '@/lib/i18n/formatNumber';
import { useCalculation } from '@/lib/records/useCalculation';
import { spacing } from '@/lib/theme/metrics';

import { AmountRow } from './AmountRow';
import { MissingPurchaseBanner } from './MissingPurchaseBanner';

function OpeningPositionRow({ trade }: { trade: Trade }): ReactElement {
  const { t } = useTranslation('portfolio');
  const quantity = formatQuantity(trade.side === 'buy' ? trade.quantity : -trade.quantity);
  return (
    <AmountRow
      title={trade.ticker}
      subtitle={t('startingPoint.positions.held', { quantity, date: formatDate(trade.date) })}
      amount={trade.amount}
      onPress={() => router.push(getEditTradeHref(trade.id))}
    />
  );
}

export function OpeningPositions(): ReactElement {
  const { t } = useTranslation('portfolio');
  const { trades, ledger } = useCalculation();
  const openingBalances = useMemo(
    () => trades.filter(({ tradeType }) => tradeType === 'openingBalance').sort(compareTickers),
    [trades],
  );
  const shortPositions = ledger.positions.filter(({ quantity }) => quantity < 0);

  function addOpeningBalance(): void {
    const date = suggestOpeningDate(trades);
    router.push(getNewTradeHref({ tradeType: 'openingBalance', side: 'buy', date }));
  }

  return (
    <View style={styles.section}>
      <SectionHeading title={t('startingPoint.positions.title')} style={styles.heading} />
      <Text variant="label" color="textSubtle">
        {t('startingPoint.positions.explanation')}
      </Text>
      {shortPositions.map(({ ticker }) => (
        <MissingPurchaseBanner key={ticker} ticker={ticker} />
      ))}
      <Card variant="rows">
        {openingBalances.map((trade) => (
          <OpeningPositionRow key={trade.id} trade={trade} />
        ))}
        <ListRow
          icon="plus"
          iconColor="gain"
          title={t('startingPoint.positions.add')}
          onPress={addOpeningBalance}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  heading: { marginTop: spacing.lg, marginBottom: -spacing.sm },
});
