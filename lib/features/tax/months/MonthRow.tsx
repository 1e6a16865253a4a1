import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Amount } from '@/lib/components/Amount';
import { Divider } from '@/lib/components/Divider';
import { Pressable } from '@/lib/components/Pressable';
import { TaxStatusBadge } from '@/lib/components/TaxStatusBadge';
import { Text } from '@/lib/components/Text';
import { useFormat } from '@/lib/components/useFormat';
import { useIsLargeText } from '@/lib/components/useIsLargeText';
import { LOSS_POOLS } from '@/lib/domain/records';
import { hasPoolActivity } from '@/lib/domain/tax/pools';
import type { TaxMonth } from '@/lib/domain/tax/types';
import { getTaxMonthPath } from '@/lib/features/shell/routes';
import { StatusLine } from '@/lib/features/tax/StatusLine';
import { capitalizeText } from '@/lib/i18n/formatDate';
import { spacing } from '@/lib/theme/metrics';

function MonthMarks({ month }: { month: TaxMonth }): ReactElement {
  const { t } = useTranslation('tax');
  const { formatMoney } = useFormat();
  const { difference, warnings } = month;
  const amount = formatMoney(Math.abs(difference));
  return (
    <>
      {difference !== 0 && (
        <StatusLine
          isCompact
          icon="alert-circle"
          color={month.isOverdue ? 'loss' : 'due'}
          text={t(difference > 0 ? 'row.difference' : 'row.excess', { amount })}
        />
      )}
      {warnings.length > 0 && (
        <StatusLine
          isCompact
          icon="alert-triangle"
          color="due"
          text={t('warnings.count', { count: warnings.length })}
        />
      )}
    </>
  );
}

export function MonthRow({ month }: { month: TaxMonth }): ReactElement {
  const { t } = useTranslation('tax');
  const { formatMonthName } = useFormat();
  const isLargeText = useIsLargeText();
  return (
    <View>
      <Divider />
      <Pressable onPress={() => router.push(getTaxMonthPath(month.id))} style={styles.row}>
        <View style={[styles.results, isLargeText && styles.fullWidth]}>
          <View style={styles.title}>
            <Text variant="rowTitle" color={month.hasActivity ? 'textPrimary' : 'textSubtle'}>
              {capitalizeText(formatMonthName(month.id))}
            </Text>
            {month.isOpen && (
              <Text variant="footnoteStrong" color="gain">
                {t('row.inProgress')}
              </Text>
            )}
          </View>
          {LOSS_POOLS.filter((pool) => hasPoolActivity(month[pool])).map((pool) => (
            <Text key={pool} variant="caption" color="textSubtle">
              {t(`shortPools.${pool}`)}{' '}
              <Amount variant="caption" isResult value={month[pool].grossResult} />
            </Text>
          ))}
          <MonthMarks month={month} />
        </View>
        <View style={styles.tax}>
          {month.hasActivity && (
            <Amount
              value={month.totalTax}
              color={month.taxDue > 0 ? 'textPrimary' : 'textSubtle'}
            />
          )}
          <TaxStatusBadge status={month.status} />
        </View>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.row,
  },
  results: { flexGrow: 1, flexBasis: '45%', gap: spacing.xxs },
  fullWidth: { flexBasis: '100%' },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  tax: { marginLeft: 'auto', maxWidth: '100%', alignItems: 'flex-end', gap: spacing.xs },
});
