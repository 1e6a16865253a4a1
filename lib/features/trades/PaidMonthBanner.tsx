import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/lib/components/Banner';
import { useFormat } from '@/lib/components/useFormat';
import type { PaidMonthChange } from '@/lib/domain/simulation/hypothesis';

interface PaidMonthBannerProps {
  changes: readonly PaidMonthChange[];
}

/** Names the first paid month whose tax changes, and counts the others. */
export function PaidMonthBanner({ changes }: PaidMonthBannerProps): ReactElement | null {
  const { t } = useTranslation('tradeForm');
  const { formatMoney, formatMonthTitle } = useFormat();
  const [firstChange, ...otherChanges] = changes;
  if (!firstChange) return null;

  const sentences = [
    t('notices.paidMonthMessage', {
      before: formatMoney(firstChange.totalTaxBefore),
      after: formatMoney(firstChange.totalTaxAfter),
    }),
  ];
  if (otherChanges.length > 0) {
    sentences.push(t('notices.morePaidMonths', { count: otherChanges.length }));
  }
  return (
    <Banner
      tone="due"
      icon="alert-triangle"
      title={t('notices.paidMonth', { month: formatMonthTitle(firstChange.monthId) })}
      message={sentences.join(' ')}
    />
  );
}
