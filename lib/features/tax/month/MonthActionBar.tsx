import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/lib/components/Button';
import { DockedBar } from '@/lib/components/DockedBar';
import { Text } from '@/lib/components/Text';
import { useFormat } from '@/lib/components/useFormat';
import { addMonths } from '@/lib/domain/dates';
import { MINIMUM_DARF_AMOUNT } from '@/lib/domain/tax/rules';
import type { TaxMonth } from '@/lib/domain/tax/types';
import { getDarfPath } from '@/lib/features/shell/routes';
import { formatMoney } from '@/lib/i18n/formatNumber';

interface MonthActionBarProps {
  month: TaxMonth;
  onMarkPaid: () => void;
  /** Absent unless the month is settled by a single payment. */
  onUndoPayment?: () => void;
}

function getNoDarfReason(month: TaxMonth): 'open' | 'belowMinimum' | 'exempt' | 'noTax' {
  if (month.isOpen) return 'open';
  return month.status === 'belowMinimum' || month.status === 'exempt' ? month.status : 'noTax';
}

export function MonthActionBar({
  month,
  onMarkPaid,
  onUndoPayment,
}: MonthActionBarProps): ReactElement {
  const { t } = useTranslation('tax');
  const { formatMonthName } = useFormat();
  const isPaid = month.status === 'paid';
  const openDarf = (): void => router.push(getDarfPath(month.id));

  if (month.outstandingAmount > 0) {
    return (
      <DockedBar isRow>
        <Button label={t('actions.markPaid')} variant="secondary" onPress={onMarkPaid} />
        <Button
          label={t(isPaid ? 'actions.generateFurtherDarf' : 'actions.generateDarf')}
          onPress={openDarf}
        />
      </DockedBar>
    );
  }
  if (isPaid) {
    return (
      <DockedBar isRow>
        {onUndoPayment && (
          <Button label={t('actions.undoPayment')} variant="ghost" onPress={onUndoPayment} />
        )}
        <Button label={t('actions.viewDarf')} variant="secondary" onPress={openDarf} />
      </DockedBar>
    );
  }
  return (
    <DockedBar>
      <Text variant="labelStrong" color="textSupporting" align="center">
        {t(`reasons.${getNoDarfReason(month)}`, {
          minimum: formatMoney(MINIMUM_DARF_AMOUNT),
          month: formatMonthName(addMonths(month.id, 1)),
        })}
      </Text>
    </DockedBar>
  );
}
