import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/lib/components/Banner';
import { findIssuedDarf } from '@/lib/domain/darf/issuedDarf';
import { getTimestampDate } from '@/lib/domain/dates';
import type { TaxMonth } from '@/lib/domain/tax/types';
import { getTaxMonthPath } from '@/lib/features/shell/routes';
import { formatDate } from '@/lib/i18n/formatDate';
import { formatMoney } from '@/lib/i18n/formatNumber';
import { useRecords } from '@/lib/records/useRecords';

/** The banners for conditions that can change `month.outstandingAmount`. */
export function DarfNotices({ month }: { month: TaxMonth }): ReactElement {
  const { t } = useTranslation('darf');
  const issuedDarf = findIssuedDarf(useRecords().darf, month);
  return (
    <>
      {month.warnings.length > 0 && (
        <Banner
          tone="due"
          icon="alert-triangle"
          title={t('notices.warningsTitle')}
          message={t('notices.warningsMessage')}
          onPress={() => router.dismissTo(getTaxMonthPath(month.id))}
        />
      )}
      {month.isOpen && (
        <Banner
          title={t('notices.openTitle')}
          message={t('notices.openMessage', { date: formatDate(month.dueDate) })}
        />
      )}
      {month.payments.length > 0 && (
        <Banner
          icon="plus-circle"
          title={t('notices.furtherTitle')}
          message={t('notices.furtherMessage', {
            paid: formatMoney(month.paidPrincipal),
            total: formatMoney(month.totalTax),
          })}
        />
      )}
      {issuedDarf && issuedDarf.principal !== month.outstandingAmount && (
        <Banner
          tone="due"
          icon="refresh-cw"
          title={t('notices.outdatedTitle')}
          message={t('notices.outdatedMessage', {
            principal: formatMoney(issuedDarf.principal),
            date: formatDate(getTimestampDate(issuedDarf.createdAt)),
          })}
        />
      )}
    </>
  );
}
