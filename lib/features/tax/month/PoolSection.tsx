import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/lib/components/Card';
import { Divider } from '@/lib/components/Divider';
import { SectionHeading } from '@/lib/components/SectionHeading';
import { Text } from '@/lib/components/Text';
import { TextLink } from '@/lib/components/TextLink';
import { useFormat } from '@/lib/components/useFormat';
import type { LossPool } from '@/lib/domain/records';
import { getNewLoss } from '@/lib/domain/tax/monthOverview';
import { hasPoolActivity } from '@/lib/domain/tax/pools';
import type { PoolMonth, TaxMonth } from '@/lib/domain/tax/types';
import { getClosedTradesHref } from '@/lib/features/shell/routes';
import { ExemptionMeter } from '@/lib/features/tax/ExemptionMeter';
import { spacing } from '@/lib/theme/metrics';

import { FigureRow } from './FigureRow';
import { PoolSum } from './PoolSum';

interface PoolSectionProps {
  month: TaxMonth;
  pool: LossPool;
}

function LossBalanceCard({ figures }: { figures: PoolMonth }): ReactElement {
  const { formatMoney } = useFormat();
  const { lossIn, compensated, lossOut } = figures;
  const newLoss = getNewLoss(figures);
  const isSum = lossOut !== lossIn;
  return (
    <Card variant="filled" style={styles.balanceCard}>
      {hasPoolActivity(figures) && (
        <FigureRow operator={isSum ? '' : undefined} figure="lossIn" value={formatMoney(lossIn)} />
      )}
      {compensated > 0 && (
        <FigureRow operator="−" figure="compensated" value={formatMoney(compensated)} />
      )}
      {newLoss > 0 && <FigureRow operator="+" figure="newLoss" value={formatMoney(newLoss)} />}
      <FigureRow operator={isSum ? '=' : undefined} figure="lossOut" value={formatMoney(lossOut)} />
    </Card>
  );
}

function InactivePool({ month, pool }: PoolSectionProps): ReactElement {
  const { t } = useTranslation(['tax', 'common']);
  const note = (
    <Text variant="label" color="textSubtle">
      {t('pool.inactive')}
    </Text>
  );
  return (
    <>
      <SectionHeading title={t(`common:pools.${pool}`)} trailing={note} />
      {month[pool].lossOut > 0 && <LossBalanceCard figures={month[pool]} />}
    </>
  );
}

export function PoolSection({ month, pool }: PoolSectionProps): ReactElement {
  const { t } = useTranslation(['tax', 'common']);
  const { formatMoney } = useFormat();
  const figures = month[pool];
  if (!hasPoolActivity(figures)) return <InactivePool month={month} pool={pool} />;

  return (
    <>
      <SectionHeading title={t(`common:pools.${pool}`)} />
      {pool === 'swing' && month.exemption.stockSales > 0 && (
        <View style={styles.meter}>
          <Text variant="overline" color="textSubtle">
            {t('exemption.stockSales')}
          </Text>
          <ExemptionMeter isCompact exemption={month.exemption} isClosed={!month.isOpen} />
        </View>
      )}
      <FigureRow operator="" figure="salesVolume" value={formatMoney(figures.salesVolume)} />
      <Divider />
      <PoolSum month={month} pool={pool} />
      <LossBalanceCard figures={figures} />
      {figures.closedTrades.length > 0 && (
        <TextLink
          label={t('pool.seeResults', { count: figures.closedTrades.length })}
          trailingIcon="arrow-right"
          onPress={() => router.push(getClosedTradesHref(month.id, pool))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  meter: { gap: spacing.xxs, marginTop: spacing.xs, marginBottom: spacing.md },
  balanceCard: { marginVertical: spacing.xs, paddingVertical: spacing.xxs },
});
