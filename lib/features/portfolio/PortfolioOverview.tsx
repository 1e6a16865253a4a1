import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LargeTitle } from '@/lib/components/LargeTitle';
import { SectionHeading } from '@/lib/components/SectionHeading';
import { Segments } from '@/lib/components/Segments';
import { POSITION_SORT_KEYS } from '@/lib/domain/portfolios/valuation';
import { SyncNotice } from '@/lib/features/shell/SyncNotice';
import { useFilter, useUpdateFilters } from '@/lib/store/useFilters';
import { spacing } from '@/lib/theme/metrics';

import { AllocationChart } from './AllocationChart';
import { AllClosedState, EmptyPortfolioState, NoTradesCard } from './PortfolioEmptyStates';
import { PortfolioHero } from './PortfolioHero';
import { QuickActions } from './QuickActions';
import { TaxBanner } from './TaxBanner';
import type { PortfolioView } from './usePortfolioView';

interface PortfolioOverviewProps {
  view: PortfolioView;
  onAddTicker: () => void;
}

function PositionsHeading(): ReactElement {
  const { t } = useTranslation('portfolio');
  const positionSort = useFilter('positionSort');
  const updateFilters = useUpdateFilters();
  return (
    <SectionHeading
      title={t('positions.title')}
      style={styles.heading}
      trailing={
        <Segments
          isCompact
          label={t('sort.label')}
          options={POSITION_SORT_KEYS.map((value) => ({ value, label: t(`sort.${value}`) }))}
          value={positionSort}
          onChange={(sortKey) => updateFilters({ positionSort: sortKey })}
        />
      }
    />
  );
}

function OverviewSections({ view, onAddTicker }: PortfolioOverviewProps): ReactElement {
  const { rows, total, allocation, watches } = view.valuation;
  const quickActions = <QuickActions portfolioId={view.portfolio.id} onAddTicker={onAddTicker} />;
  if (!view.hasTrades && watches.length === 0) {
    return (
      <View>
        <TaxBanner />
        <EmptyPortfolioState onAddTicker={onAddTicker} />
      </View>
    );
  }
  if (rows.length === 0) {
    return (
      <View style={styles.sections}>
        {view.hasTrades ? <AllClosedState /> : <NoTradesCard />}
        {quickActions}
        <TaxBanner />
      </View>
    );
  }
  return (
    <View style={styles.sections}>
      <PortfolioHero total={total} />
      {allocation.length > 0 && <AllocationChart slices={allocation} />}
      {quickActions}
      <TaxBanner />
      <PositionsHeading />
    </View>
  );
}

/** Everything above the first row of the list. */
export function PortfolioOverview(props: PortfolioOverviewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <LargeTitle title={t('tabs.portfolio')} />
      <SyncNotice />
      <OverviewSections {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.xxl },
  heading: { marginTop: 0, marginBottom: 0 },
});
