import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Amount } from '@/lib/components/Amount';
import { Card } from '@/lib/components/Card';
import { ListRow } from '@/lib/components/ListRow';
import { SectionHeading } from '@/lib/components/SectionHeading';
import { Sheet } from '@/lib/components/sheet/Sheet';
import { Text } from '@/lib/components/Text';
import { useFormat } from '@/lib/components/useFormat';
import { LOSS_POOLS } from '@/lib/domain/records';
import { getOpeningLosses } from '@/lib/domain/tax/taxMonths';
import { useCalculation } from '@/lib/records/useCalculation';
import { spacing } from '@/lib/theme/metrics';

import { OpeningLossesForm } from './OpeningLossesForm';

export function OpeningLosses(): ReactElement {
  const { t } = useTranslation(['portfolio', 'common']);
  const { formatMonthYear } = useFormat();
  const { records, taxMonths } = useCalculation();
  const [isEditing, setIsEditing] = useState(false);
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
      <Card variant="rows">
        {LOSS_POOLS.map((pool) => (
          <ListRow
            key={pool}
            title={t(`common:pools.${pool}`)}
            trailing={
              <Amount value={losses[pool]} color={losses[pool] > 0 ? undefined : 'textSubtle'} />
            }
          />
        ))}
        <ListRow
          icon="edit-2"
          iconColor="gain"
          title={t('startingPoint.losses.edit')}
          onPress={() => setIsEditing(true)}
        />
      </Card>
      <Sheet
        isOpen={isEditing}
        onClose={() => setIsEditing(false)}
        title={t('startingPoint.losses.title')}
      >
        <Text color="textSupporting">{period}</Text>
        <OpeningLossesForm onSaved={() => setIsEditing(false)} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  heading: { marginBottom: -spacing.sm },
});
