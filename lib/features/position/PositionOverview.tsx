import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Centavos } from '@/lib/domain/money';
import type { ExpiringSeries } from '@/lib/domain/position/expiringSeries';
import type { PositionDetail } from '@/lib/domain/position/positionDetail';
import { listPositionWarnings } from '@/lib/domain/position/positionWarnings';
import { useCalculation } from '@/lib/records/useCalculation';
import { spacing } from '@/lib/theme/metrics';

import { AverageChart } from './AverageChart';
import { LedgerWarningBanner } from './LedgerWarningBanner';
import { PositionFacts } from './PositionFacts';
import { PositionHero } from './PositionHero';
import { PositionShortcuts } from './PositionShortcuts';
import { HoldingFigures } from './HoldingFigures';
import type { PositionAction } from './usePositionActions';

interface PositionOverviewProps {
  detail: PositionDetail;
  series: ExpiringSeries | null;
  actions: PositionAction[];
  incomeTotal: Centavos;
}

/** Every section above the history. */
export function PositionOverview({
  detail,
  series,
  actions,
  incomeTotal,
}: PositionOverviewProps): ReactElement {
  const { ledger } = useCalculation();
  const { position, status } = detail;
  const warnings = useMemo(
    () => listPositionWarnings(ledger, position.ticker),
    [ledger, position.ticker],
  );
  const isTraded = status !== 'untraded';

  return (
    <View>
      <PositionHero detail={detail} />
      {warnings.map((warning) => (
        <View key={warning.code} style={styles.spaced}>
          <LedgerWarningBanner warning={warning} />
        </View>
      ))}
      <AverageChart detail={detail} />
      {isTraded && <PositionShortcuts actions={actions} />}
      {isTraded ? <HoldingFigures detail={detail} /> : <View style={styles.spaced} />}
      <PositionFacts position={position} series={series} incomeTotal={incomeTotal} />
    </View>
  );
}

const styles = StyleSheet.create({
  spaced: { marginTop: spacing.md },
});
