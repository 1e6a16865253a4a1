import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/lib/components/Card';
import { Divider } from '@/lib/components/Divider';
import { StatCell, StatGrid } from '@/lib/components/StatGrid';
import { Text } from '@/lib/components/Text';
import { useFormat } from '@/lib/components/useFormat';
import type { TaxMonth } from '@/lib/domain/tax/types';
import { DayTradeSalesSwitch } from '@/lib/features/tax/DayTradeSalesSwitch';
import { useRecords } from '@/lib/records/useRecords';
import { spacing } from '@/lib/theme/metrics';

const READINGS = ['excluded', 'included'] as const;

/** Shows the month's tax under both readings of the law, when they differ. */
export function DayTradeSalesCard({ month }: { month: TaxMonth }): ReactElement | null {
  const { t } = useTranslation('tax');
  const { formatMoney } = useFormat();
  const readingInUse = useRecords().taxpayer[0]?.countsDayTradeSales ? 'included' : 'excluded';
  const { taxDue, alternativeTaxDue } = month;
  if (alternativeTaxDue === null) return null;

  return (
    <Card style={styles.card}>
      <Text variant="value">{t('dayTradeSales.title')}</Text>
      <Text variant="caption" color="textSupporting">
        {t('dayTradeSales.message')}
      </Text>
      <StatGrid>
        {READINGS.map((reading) => {
          const isInUse = reading === readingInUse;
          return (
            <StatCell
              key={reading}
              isCompact
              label={t(`dayTradeSales.${reading}`)}
              value={formatMoney(isInUse ? taxDue : alternativeTaxDue)}
              valueColor={isInUse ? 'textPrimary' : 'textSubtle'}
              caption={isInUse ? t('dayTradeSales.inUse') : undefined}
            />
          );
        })}
      </StatGrid>
      <Divider />
      <DayTradeSalesSwitch />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, marginTop: spacing.lg, paddingBottom: spacing.xs },
});
