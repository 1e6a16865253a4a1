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

const INTERPRETATIONS = ['excluded', 'included'] as const;

/** Shows the month's tax under both interpretations of the law, when they differ. */
export function DayTradeSalesCard({ month }: { month: TaxMonth }): ReactElement | null {
  const { t } = useTranslation('tax');
  const { formatMoney } = useFormat();
  const activeInterpretation = useRecords().taxpayer[0]?.countsDayTradeSales
    ? 'included'
    : 'excluded';
  const { taxDue, alternativeTaxDue } = month;
  if (alternativeTaxDue === null) return null;

  return (
    <Card style={styles.card}>
      <Text variant="value">{t('dayTradeSales.title')}</Text>
      <Text variant="caption" color="textSupporting">
        {t('dayTradeSales.message')}
      </Text>
      <StatGrid>
        {INTERPRETATIONS.map((interpretation) => {
          const isActive = interpretation === activeInterpretation;
          return (
            <StatCell
              key={interpretation}
              isCompact
              label={t(`dayTradeSales.${interpretation}`)}
              value={formatMoney(isActive ? taxDue : alternativeTaxDue)}
              valueColor={isActive ? 'textPrimary' : 'textSubtle'}
              caption={isActive ? t('dayTradeSales.inUse') : undefined}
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
