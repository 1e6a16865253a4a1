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

/** Its capture group makes `split` return the amounts at the odd indexes. */
const MONEY_PATTERN = /(R\$\s[\d.]+,\d{2})/;

function Sentence({ month }: { month: TaxMonth }): ReactElement {
  const { t } = useTranslation('tax');
  const { formatMoney } = useFormat();
  const parts = formatMonthSentence(month, { t, formatMoney }).split(MONEY_PATTERN);
  return (
    <Text color="textSupporting" style={styles.sentence}>
      {parts.map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text key={index} variant="value">
            {part}
          </Text>
        ),
      )}
    </Text>
  );
}

export function MonthHero({ month }: { month: TaxMonth }): ReactElement {
  const { t } = useTranslation('tax');
  const owesDifference = month.status === 'paid' && month.outstandingAmount > 0;
  return (
    <View style={styles.hero}>
      <View style={styles.badges}>
        <TaxStatusBadge status={month.status} />
        {owesDifference && (
          <Badge label={t('month.hasDifference')} tone="due" icon="alert-circle" />
        )}
        {month.isOpen && <Badge label={t('month.partial')} icon="loader" />}
      </View>
      <HeroAmount
        caption={t(owesDifference ? 'month.differenceToPay' : 'month.tax')}
        value={owesDifference ? month.outstandingAmount : month.totalTax}
      />
      {month.outstandingAmount > 0 && <DeadlineLine dueDate={month.dueDate} />}
      <Sentence month={month} />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginBottom: spacing.lg },
  sentence: { marginTop: spacing.sm },
});
