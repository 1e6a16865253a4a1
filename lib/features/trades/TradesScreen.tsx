import { router } from 'expo-router';
import { useCallback, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/lib/components/Button';
import { EmptyState } from '@/lib/components/EmptyState';
import { Header } from '@/lib/components/Header';
import { IconButton } from '@/lib/components/IconButton';
import { LargeTitle } from '@/lib/components/LargeTitle';
import { ListScreen } from '@/lib/components/ListScreen';
import { SkeletonRows } from '@/lib/components/Skeleton';
import { buildTradeList, type TradeListItem } from '@/lib/domain/trades/tradeList';
import { NoTradesState } from '@/lib/features/shell/NoTradesState';
import { RecordsGate } from '@/lib/features/shell/RecordsGate';
import { getNewTradeHref, IMPORT_PATH } from '@/lib/features/shell/routes';
import { SyncNotice } from '@/lib/features/shell/SyncNotice';
import { useCalculation } from '@/lib/records/useCalculation';
import { useFilter, useUpdateFilters } from '@/lib/store/useFilters';
import { spacing } from '@/lib/theme/metrics';

import { DeleteTradeSheet } from './DeleteTradeSheet';
import { MonthHeader } from './MonthHeader';
import type { OpenRowRef } from './SwipeToDelete';
import { TradeFilters } from './TradeFilters';
import { TradeRow } from './TradeRow';
import { useTradeDeletion } from './useTradeDeletion';

const SKELETON_ROW_COUNT = 8;

export function TradesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <RecordsGate
      isTab
      title={t('tabs.trades')}
      skeleton={<SkeletonRows rowCount={SKELETON_ROW_COUNT} />}
    >
      <TradesContent />
    </RecordsGate>
  );
}

function TradesContent(): ReactElement {
  const { t } = useTranslation();
  const calculation = useCalculation();
  const tradeTicker = useFilter('tradeTicker');
  const tradeKind = useFilter('tradeKind');
  const deletion = useTradeDeletion();
  const { requestDeletion } = deletion;
  const openRowRef: OpenRowRef = useRef(null);
  const hasTrades = calculation.trades.length > 0;
  const { items, monthIndices } = useMemo(
    () => buildTradeList(calculation, { tickerText: tradeTicker, kind: tradeKind }),
    [calculation, tradeTicker, tradeKind],
  );

  const renderItem = useCallback(
    ({ item }: { item: TradeListItem }) =>
      item.itemType === 'month' ? (
        <MonthHeader month={item} />
      ) : (
        <TradeRow item={item} openRowRef={openRowRef} onDelete={requestDeletion} />
      ),
    [requestDeletion],
  );

  return (
    <>
      <ListScreen
        isTab
        isFullBleed
        header={<Header summary={{ title: t('tabs.trades') }} trailing={<HeaderActions />} />}
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        stickyHeaderIndices={monthIndices}
        ListHeaderComponent={
          <View style={styles.gutters}>
            <LargeTitle title={t('tabs.trades')} />
            <SyncNotice />
            {hasTrades && <TradeFilters />}
          </View>
        }
        ListEmptyComponent={
          <View style={styles.gutters}>{hasTrades ? <NoMatchesState /> : <NoTradesState />}</View>
        }
      />
      <DeleteTradeSheet deletion={deletion} />
    </>
  );
}

function getItemKey(item: TradeListItem): string {
  return item.key;
}

function getItemType(item: TradeListItem): string {
  return item.itemType;
}

function HeaderActions(): ReactElement {
  const { t } = useTranslation('trades');
  return (
    <>
      <IconButton
        icon="download"
        label={t('import')}
        onPress={() => router.navigate(IMPORT_PATH)}
      />
      <IconButton
        icon="plus"
        isFilled
        label={t('add')}
        onPress={() => router.navigate(getNewTradeHref())}
      />
    </>
  );
}

function NoMatchesState(): ReactElement {
  const { t } = useTranslation('trades');
  const updateFilters = useUpdateFilters();
  return (
    <EmptyState icon="search" title={t('noMatches.title')} message={t('noMatches.message')}>
      <Button
        label={t('noMatches.clear')}
        variant="secondary"
        onPress={() => updateFilters({ tradeTicker: '', tradeKind: 'all' })}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ gutters: { paddingHorizontal: spacing.gutter } });
