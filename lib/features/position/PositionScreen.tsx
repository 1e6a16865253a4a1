import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/lib/components/Button';
import { Divider } from '@/lib/components/Divider';
import { DockedBar } from '@/lib/components/DockedBar';
import { EmptyState } from '@/lib/components/EmptyState';
import { Header } from '@/lib/components/Header';
import { ListScreen } from '@/lib/components/ListScreen';
import { useFormat } from '@/lib/components/useFormat';
import { findExpiringSeries } from '@/lib/domain/position/expiringSeries';
import { getTickerIncome } from '@/lib/domain/position/income';
import { navigateBack } from '@/lib/features/shell/navigateBack';
import { RecordGoneScreen } from '@/lib/features/shell/RecordGoneScreen';
import { RecordsGate } from '@/lib/features/shell/RecordsGate';
import { getNewTradeHref } from '@/lib/features/shell/routes';
import { formatQuantity } from '@/lib/i18n/formatNumber';
import { useRecords } from '@/lib/records/useRecords';
import { spacing } from '@/lib/theme/metrics';

import { HistoryHeading } from './HistoryHeading';
import { getHistoryItemKey, listLedgerItems, type HistoryTab } from './historyItems';
import { HistoryRow } from './HistoryRow';
import { PositionMenu } from './PositionMenu';
import { PositionOverview } from './PositionOverview';
import { RemovePositionSheet } from './RemovePositionSheet';
import { usePositionActions } from './usePositionActions';
import { usePositionDetail } from './usePositionDetail';
import { usePositionParams, type PositionParams } from './usePositionParams';

function PositionContent({ ticker, portfolioId: requestedId }: PositionParams): ReactElement {
  const { t } = useTranslation(['position', 'common']);
  const { formatMoney } = useFormat();
  const { income: allIncomes } = useRecords();
  const [selectedTab, setSelectedTab] = useState<HistoryTab>('trades');
  const [isRemoveSheetOpen, setIsRemoveSheetOpen] = useState(false);

  const detail = usePositionDetail(ticker, requestedId);
  const { position, portfolioId, history, status } = detail;
  const series = useMemo(() => findExpiringSeries(position, history), [history, position]);
  const actions = usePositionActions(detail, series);
  const ledgerItems = useMemo(() => listLedgerItems(detail), [detail]);
  const { incomes, totals } = useMemo(
    () => getTickerIncome(allIncomes, ticker),
    [allIncomes, ticker],
  );
  const tab = incomes.length > 0 ? selectedTab : 'trades';
  const openRemoveSheet = portfolioId === null ? undefined : () => setIsRemoveSheetOpen(true);
  const hasMarketValue = status === 'open' && position.assetClass !== 'future';
  const figure = { label: t('common:terms.quantity'), value: formatQuantity(position.quantity) };
  const summary = {
    title: ticker,
    subtitle: hasMarketValue ? formatMoney(detail.valuation.marketValue) : undefined,
  };

  return (
    <>
      <ListScreen
        header={
          <Header
            onBack={navigateBack}
            summary={summary}
            trailing={<PositionMenu ticker={ticker} actions={actions} onRemove={openRemoveSheet} />}
          />
        }
        ListHeaderComponent={
          <>
            <PositionOverview
              detail={detail}
              series={series}
              actions={actions}
              incomeTotal={totals.total}
            />
            {ledgerItems.length + incomes.length > 0 && (
              <HistoryHeading
                tab={tab}
                onChange={incomes.length > 0 ? setSelectedTab : undefined}
              />
            )}
          </>
        }
        data={tab === 'trades' ? ledgerItems : incomes}
        keyExtractor={getHistoryItemKey}
        renderItem={({ item }) => <HistoryRow item={item} />}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            icon="eye"
            title={t('history.noTradesTitle', { ticker })}
            message={t('history.noTradesMessage')}
          />
        }
        ListFooterComponent={
          openRemoveSheet && (
            <Button
              variant="destructive"
              label={t('actions.remove')}
              onPress={openRemoveSheet}
              style={styles.remove}
            />
          )
        }
        footer={
          <DockedBar figure={status === 'open' ? figure : undefined}>
            <Button
              label={t('common:actions.newTrade')}
              onPress={() =>
                router.push(getNewTradeHref({ ticker, portfolioId: portfolioId ?? undefined }))
              }
            />
          </DockedBar>
        }
      />
      {portfolioId !== null && (
        <RemovePositionSheet
          detail={detail}
          portfolioId={portfolioId}
          isOpen={isRemoveSheetOpen}
          onClose={() => setIsRemoveSheetOpen(false)}
        />
      )}
    </>
  );
}

export function PositionScreen(): ReactElement {
  const params = usePositionParams();
  return (
    <RecordsGate title={params?.ticker}>
      {params ? <PositionContent {...params} /> : <RecordGoneScreen />}
    </RecordsGate>
  );
}

const styles = StyleSheet.create({
  remove: { marginTop: spacing.xxl },
});
