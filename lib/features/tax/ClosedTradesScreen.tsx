import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '@/lib/components/Chip';
import { EmptyState } from '@/lib/components/EmptyState';
import { Header } from '@/lib/components/Header';
import { HeroAmount } from '@/lib/components/HeroAmount';
import { LargeTitle } from '@/lib/components/LargeTitle';
import { ListScreen } from '@/lib/components/ListScreen';
import type { Option } from '@/lib/components/option';
import { useFormat } from '@/lib/components/useFormat';
import { sumBy } from '@/lib/domain/money';
import { LOSS_POOLS, type LossPool } from '@/lib/domain/records';
import { listClosedTrades } from '@/lib/domain/tax/monthOverview';
import type { TaxMonth } from '@/lib/domain/tax/types';
import { navigateBack } from '@/lib/features/shell/navigateBack';
import { spacing } from '@/lib/theme/metrics';

import { ClosedTradeRow } from './closedTrades/ClosedTradeRow';
import { TaxMonthGate } from './TaxMonthGate';

type PoolFilter = LossPool | 'all';

function ClosedTrades({ month }: { month: TaxMonth }): ReactElement {
  const { t } = useTranslation('tax');
  const { formatMoney, formatMonthTitle } = useFormat();
  const params = useLocalSearchParams<{ pool?: string }>();
  const [chosenFilter, setChosenFilter] = useState(params.pool);
  const usedPools = LOSS_POOLS.filter((pool) => month[pool].closedTrades.length > 0);
  const filter: PoolFilter = usedPools.find((pool) => pool === chosenFilter) ?? 'all';
  const closedTrades = listClosedTrades(month, filter === 'all' ? LOSS_POOLS : [filter]);
  const result = sumBy(closedTrades, (closedTrade) => closedTrade.result);
  const monthTitle = formatMonthTitle(month.id);
  const options: Option<PoolFilter>[] = [
    { value: 'all', label: t('closedTrades.all') },
    ...usedPools.map((pool) => ({ value: pool, label: t(`shortPools.${pool}`) })),
  ];

  const overview = (
    <View style={styles.overview}>
      <LargeTitle overline={monthTitle} title={t('closedTrades.title')} />
      <HeroAmount
        isResult
        caption={t('closedTrades.caption', { count: closedTrades.length })}
        value={result}
      />
      {usedPools.length > 1 && (
        <ChipGroup
          label={t('closedTrades.filter')}
          options={options}
          value={filter}
          onChange={setChosenFilter}
        />
      )}
    </View>
  );
  const summary = { title: formatMoney(result, { isSigned: true }), subtitle: monthTitle };
  return (
    <ListScreen
      header={<Header onBack={navigateBack} summary={summary} />}
      ListHeaderComponent={overview}
      ListEmptyComponent={<EmptyState icon="list" title={t('closedTrades.empty')} />}
      data={closedTrades}
      renderItem={({ item }) => <ClosedTradeRow closedTrade={item} />}
    />
  );
}

/** The closed trades that add up to a month's gross results. */
export function ClosedTradesScreen(): ReactElement {
  return <TaxMonthGate renderScreen={(month) => <ClosedTrades month={month} />} />;
}

const styles = StyleSheet.create({ overview: { gap: spacing.xs, marginBottom: spacing.md } });
