import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/lib/components/Header';
import { LargeTitle } from '@/lib/components/LargeTitle';
import { Screen } from '@/lib/components/Screen';
import { SkeletonBlock, SkeletonHero, SkeletonRows } from '@/lib/components/Skeleton';
import { useFormat } from '@/lib/components/useFormat';
import { MIN_CLOSED_TRADE_COUNT } from '@/lib/domain/performance/performance';
import { RecordsGate } from '@/lib/features/shell/RecordsGate';
import { SyncNotice } from '@/lib/features/shell/SyncNotice';
import { capitalizeText } from '@/lib/i18n/formatDate';
import { useCalculation } from '@/lib/records/useCalculation';
import { radii, sizes } from '@/lib/theme/metrics';

import { EmptyRangeState } from './EmptyRangeState';
import { EquitySection } from './EquitySection';
import { MetricSections } from './MetricSections';
import { RangeSelector } from './RangeSelector';
import { ResultHero } from './ResultHero';
import { TooFewTradesState } from './TooFewTradesState';
import { usePerformance, type RangeSelection } from './usePerformance';

const ALL_TIME: RangeSelection = { option: 'all' };
const SKELETON_ROW_COUNT = 2;

function Report(): ReactElement {
  const { t } = useTranslation(['performance', 'common']);
  const { formatMoney } = useFormat();
  const [selection, setSelection] = useState(ALL_TIME);
  const { performance, range } = usePerformance(selection);
  const { netResult, tradeCount } = performance.metrics;
  const hasEnoughTrades = tradeCount >= MIN_CLOSED_TRADE_COUNT;
  const periodName = t(`range.periods.${selection.option}`);
  const summary = {
    title: formatMoney(netResult, { isSigned: true }),
    subtitle: capitalizeText(periodName),
  };

  return (
    <Screen isTab header={<Header summary={summary} />}>
      <LargeTitle title={t('common:tabs.performance')} />
      <SyncNotice />
      {hasEnoughTrades ? (
        <EquitySection performance={performance} periodName={periodName} />
      ) : (
        <>
          <ResultHero performance={performance} periodName={periodName} />
          <EmptyRangeState onShowAll={() => setSelection(ALL_TIME)} />
        </>
      )}
      <RangeSelector
        option={selection.option}
        range={range}
        tone={netResult < 0 ? 'loss' : 'gain'}
        onChange={setSelection}
      />
      {hasEnoughTrades && <MetricSections performance={performance} />}
    </Screen>
  );
}

function PerformanceContent(): ReactElement {
  const { t } = useTranslation();
  const tradeCount = useCalculation().ledger.closedTrades.length;
  if (tradeCount >= MIN_CLOSED_TRADE_COUNT) return <Report />;

  return (
    <Screen isTab header={<Header />}>
      <LargeTitle title={t('tabs.performance')} />
      <SyncNotice />
      <TooFewTradesState tradeCount={tradeCount} />
    </Screen>
  );
}

export function PerformanceScreen(): ReactElement {
  const { t } = useTranslation();
  const skeleton = (
    <>
      <SkeletonHero />
      <SkeletonBlock height={sizes.chartLarge} borderRadius={radii.card} />
      <SkeletonRows rowCount={SKELETON_ROW_COUNT} />
    </>
  );
  return (
    <RecordsGate isTab title={t('tabs.performance')} skeleton={skeleton}>
      <PerformanceContent />
    </RecordsGate>
  );
}
