import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/lib/components/Badge';
import { HeroAmount } from '@/lib/components/HeroAmount';
import { TaxStatusBadge } from '@/lib/components/TaxStatusBadge';
import { Text } from '@/lib/components/Text';
import { useFormat } from '@/lib/components/useFormat';
import type { TaxMonth } from '@/lib/domain/tax/types';
import { DeadlineLine } from '@/lib/features/tax/DeadlineLine';
import { spacing } from '@/lib/theme/metrics';

import { formatMonthSentence } from './formatMonthSentence';

export function MonthHero({ month }: { month: TaxMonth }): ReactElement {
  const { t } = useTranslation('tax');
  const { formatMoney } = useFormat();
  return (
    <View style={styles.hero}>
      <View style={styles.badges}>
        <TaxStatusBadge status={month.status} />
        {month.isOpen && <Badge label={t('month.partial')} icon="loader" />}
      </View>
      <HeroAmount caption={t('month.tax')} value={month.totalTax} />
      {month.outstandingAmount > 0 && <DeadlineLine dueDate={month.dueDate} />}
      <Text variant="bodyLarge" color="textSupporting" style={styles.sentence}>
        {formatMonthSentence(month, { t, formatMoney })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginBottom: spacing.lg },
  sentence: { marginTop: spacing.sm },
});
