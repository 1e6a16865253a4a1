import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/lib/components/Card';
import { SectionHeading } from '@/lib/components/SectionHeading';
import { Sheet } from '@/lib/components/sheet/Sheet';
import { Text } from '@/lib/components/Text';
import { useFormat } from '@/lib/components/useFormat';
import { LOSS_POOLS, type LossPool } from '@/lib/domain/records';
import { getOpeningLosses } from '@/lib/domain/tax/taxMonths';
import { DownloadGate } from '@/lib/features/shell/DownloadGate';
import { useCalculation } from '@/lib/records/useCalculation';
import { spacing } from '@/lib/theme/metrics';

import { AmountRow } from './AmountRow';
import { OpeningLossForm } from './OpeningLossForm';

export function OpeningLosses(): ReactElement {
  const { t } = useTranslation(['portfolio', 'common']);
  const { formatMonthYear } = useFormat();
  const { records, taxMonths } = useCalculation();
  const [editedPool, setEditedPool] = useState<LossPool | null>(null);
  const losses = getOpeningLosses(records);
  const firstActiveMonth = taxMonths.find(({ hasActivity }) => hasActivity);
  const period = firstActiveMonth
    ? t('startingPoint.losses.beforeMonth', { month: formatMonthYear(firstActiveMonth.id) })
    : t('startingPoint.losses.beforeFirstSale');

  return (
    <View style={styles.section}>
      <SectionHeading title={t('startingPoint.losses.title')} style={styles.heading} />
      <Text variant="label" color="textSubtle">
        {t('startingPoint.losses.explanation')}
      </Text>
      <DownloadGate>
        <Card variant="rows">
          {LOSS_POOLS.map((pool) => (
            <AmountRow
              key={pool}
              title={t(`common:pools.${pool}`)}
              amount={losses[pool]}
              onPress={() => setEditedPool(pool)}
            />
          ))}
        </Card>
      </DownloadGate>
      <Sheet
        isOpen={editedPool !== null}
        onClose={() => setEditedPool(null)}
        title={editedPool ? t(`common:pools.${editedPool}`) : ''}
      >
        <Text color="textSupporting">{period}</Text>
        {editedPool && <OpeningLossForm pool={editedPool} onSaved={() => setEditedPool(null)} />}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  heading: { marginBottom: -spacing.sm },
});
