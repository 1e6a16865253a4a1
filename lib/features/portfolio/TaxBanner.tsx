import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/lib/components/Banner';
import { useFormat } from '@/lib/components/useFormat';
import type { TaxMonth } from '@/lib/domain/tax/types';
import { getTaxMonthPath, TAX_PATH } from '@/lib/features/shell/routes';
import { formatDate, formatDayMonth } from '@/lib/i18n/formatDate';
import { useCalculation } from '@/lib/records/useCalculation';

function SingleMonthBanner({ month }: { month: TaxMonth }): ReactElement {
  const { t } = useTranslation('portfolio');
  const { formatMoney, formatMonthName } = useFormat();
  const { id, dueDate, isOpen, isOverdue, outstandingAmount } = month;
  const dueMessage = t(isOpen ? 'tax.partial' : 'tax.due', { date: formatDayMonth(dueDate) });
  return (
    <Banner
      tone={isOverdue ? 'loss' : 'due'}
      title={t('tax.monthTitle', {
        month: formatMonthName(id),
        amount: formatMoney(outstandingAmount),
      })}
      message={isOverdue ? t('tax.overdue', { date: formatDate(dueDate) }) : dueMessage}
      onPress={() => router.push(getTaxMonthPath(id))}
    />
  );
}

/** The tax is consolidated, so every portfolio shows the same banner. */
export function TaxBanner(): ReactElement | null {
  const { t } = useTranslation('portfolio');
  const { formatMoney } = useFormat();
  const { owedMonths, amountToPay, overdueAmount } = useCalculation().taxSummary;
  const [oldestMonth] = owedMonths;
  if (!oldestMonth) return null;
  if (owedMonths.length === 1) return <SingleMonthBanner month={oldestMonth} />;

  const message =
    overdueAmount > 0
      ? t('tax.overdueAmount', { amount: formatMoney(overdueAmount) })
      : t('tax.firstDue', { date: formatDayMonth(oldestMonth.dueDate) });
  return (
    <Banner
      tone={overdueAmount > 0 ? 'loss' : 'due'}
      title={t('tax.totalTitle', {
        monthCount: owedMonths.length,
        amount: formatMoney(amountToPay),
      })}
      message={message}
      onPress={() => router.navigate(TAX_PATH)}
    />
  );
}
