import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/lib/components/Button';
import { HeroAmount } from '@/lib/components/HeroAmount';
import { IconTile } from '@/lib/components/IconTile';
import { Text } from '@/lib/components/Text';
import { useFormat } from '@/lib/components/useFormat';
import type { Centavos } from '@/lib/domain/money';
import { MINIMUM_DARF_AMOUNT } from '@/lib/domain/tax/rules';
import type { TaxMonth, TaxSummary } from '@/lib/domain/tax/types';
import { getDarfPath } from '@/lib/features/shell/routes';
import { DeadlineLine } from '@/lib/features/tax/DeadlineLine';
import { StatusLine } from '@/lib/features/tax/StatusLine';
import { formatDate } from '@/lib/i18n/formatDate';
import { formatMoney as formatPublicMoney } from '@/lib/i18n/formatNumber';
import { iconSizes, spacing } from '@/lib/theme/metrics';

function NothingOwed({ carriedAmount }: { carriedAmount: Centavos }): ReactElement {
  const { t } = useTranslation('tax');
  const { formatMoney } = useFormat();
  const carriedMessage = t('owed.carriedMessage', {
    amount: formatMoney(carriedAmount),
    minimum: formatPublicMoney(MINIMUM_DARF_AMOUNT),
  });
  return (
    <View style={styles.nothingOwed}>
      <IconTile
        icon="check"
        color="textOnFill"
        background="accentFill"
        size="actionCircle"
        isRound
      />
      <View style={styles.texts}>
        <Text variant="heading">{t('owed.clearTitle')}</Text>
        <Text variant="label" color="textSubtle">
          {carriedAmount > 0 ? carriedMessage : t('owed.clearMessage')}
        </Text>
      </View>
    </View>
  );
}

function Detail({ text }: { text: string }): ReactElement {
  return (
    <Text variant="caption" color="textSubtle" style={styles.detail}>
      {text}
    </Text>
  );
}

function OverdueLine({ summary }: { summary: TaxSummary }): ReactElement | null {
  const { t } = useTranslation('tax');
  const { formatMoney } = useFormat();
  const overdueMonths = summary.owedMonths.filter((month) => month.isOverdue);
  const [oldestMonth] = overdueMonths;
  if (!oldestMonth) return null;

  const text = t('owed.overdueMonths', {
    count: overdueMonths.length,
    amount: formatMoney(summary.overdueAmount),
    date: formatDate(oldestMonth.dueDate),
  });
  return (
    <View>
      <StatusLine icon="alert-circle" color="loss" text={text} />
      <Detail text={t('owed.lateChargesNote')} />
    </View>
  );
}

function UpcomingLine({
  month,
  isOnlyMonth,
}: {
  month: TaxMonth;
  isOnlyMonth: boolean;
}): ReactElement {
  const { t } = useTranslation('tax');
  const { formatMoney, formatMonthName } = useFormat();
  const monthName = formatMonthName(month.id);
  const subject = isOnlyMonth
    ? t('owed.monthTax', { month: monthName })
    : t('owed.monthAmount', { month: monthName, amount: formatMoney(month.outstandingAmount) });
  return (
    <View>
      <DeadlineLine dueDate={month.dueDate} />
      <Detail text={month.isOpen ? t('owed.partial', { subject }) : subject} />
    </View>
  );
}

export function AmountToPay({ summary }: { summary: TaxSummary }): ReactElement {
  const { t } = useTranslation('tax');
  const { formatMonthYear } = useFormat();
  const { owedMonths, amountToPay, currentMonth } = summary;
  const [firstMonth] = owedMonths;
  if (!firstMonth) return <NothingOwed carriedAmount={currentMonth?.carriedBelowMin ?? 0} />;

  const isOnlyMonth = owedMonths.length === 1;
  const buttonLabel = isOnlyMonth
    ? t('actions.generateDarf')
    : t('owed.generateFor', { month: formatMonthYear(firstMonth.id) });
  return (
    <View style={styles.owed}>
      <HeroAmount caption={t('owed.caption')} value={amountToPay} />
      <OverdueLine summary={summary} />
      {owedMonths.map(
        (month) =>
          !month.isOverdue && (
            <UpcomingLine key={month.id} month={month} isOnlyMonth={isOnlyMonth} />
          ),
      )}
      <Button
        isCompact
        icon="file-text"
        label={buttonLabel}
        onPress={() => router.push(getDarfPath(firstMonth.id))}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  nothingOwed: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    marginTop: spacing.sm,
  },
  texts: { flex: 1 },
  owed: { gap: spacing.sm },
  detail: { marginLeft: iconSizes.sm + spacing.sm },
  button: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: spacing.sm },
});
