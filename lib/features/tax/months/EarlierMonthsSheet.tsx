import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Checkbox } from '@/lib/components/Checkbox';
import { DividedList } from '@/lib/components/Divider';
import { Sheet } from '@/lib/components/sheet/Sheet';
import { Text } from '@/lib/components/Text';
import { TextLink } from '@/lib/components/TextLink';
import { useFormat } from '@/lib/components/useFormat';
import { createPaymentOnDueDate } from '@/lib/domain/darf/payments';
import type { MonthId } from '@/lib/domain/dates';
import type { TaxMonth } from '@/lib/domain/tax/types';
import { SaveButton } from '@/lib/features/shell/SaveButton';
import { useSaveAction } from '@/lib/features/shell/useSaveAction';
import { formatDate } from '@/lib/i18n/formatDate';

interface EarlierMonthsSheetProps {
  /** Overdue months that have no payment. */
  months: readonly TaxMonth[];
  isOpen: boolean;
  onClose: () => void;
}

export function EarlierMonthsSheet({
  months,
  isOpen,
  onClose,
}: EarlierMonthsSheetProps): ReactElement {
  const { t } = useTranslation('tax');
  const { formatMoney, formatMonthTitle } = useFormat();
  const { status, saveDrafts } = useSaveAction();
  const [unpaidIds, setUnpaidIds] = useState<readonly MonthId[]>([]);
  const paidMonths = months.filter((month) => !unpaidIds.includes(month.id));
  const count = paidMonths.length;
  const areAllSelected = count === months.length;

  function selectMonth(monthId: MonthId, isPaid: boolean): void {
    setUnpaidIds(isPaid ? unpaidIds.filter((id) => id !== monthId) : [...unpaidIds, monthId]);
  }

  async function savePayments(): Promise<void> {
    const payments = paidMonths.map(createPaymentOnDueDate);
    if (await saveDrafts(payments, t('earlier.saved', { count }))) onClose();
  }

  const footer = (
    <SaveButton
      status={status}
      label={t('earlier.confirm', { count })}
      isDisabled={count === 0}
      onPress={() => void savePayments()}
    />
  );
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('earlier.title')} footer={footer}>
      <Text color="textSupporting">{t('earlier.message')}</Text>
      <View>
        {months.length > 1 && (
          <TextLink
            label={t(areAllSelected ? 'earlier.selectNone' : 'earlier.selectAll')}
            onPress={() => setUnpaidIds(areAllSelected ? months.map((month) => month.id) : [])}
          />
        )}
        <DividedList>
          {months.map((month) => (
            <Checkbox
              key={month.id}
              label={formatMonthTitle(month.id)}
              hint={t('earlier.monthHint', {
                amount: formatMoney(month.outstandingAmount),
                date: formatDate(month.dueDate),
              })}
              value={!unpaidIds.includes(month.id)}
              onChange={(isPaid) => selectMonth(month.id, isPaid)}
            />
          ))}
        </DividedList>
      </View>
    </Sheet>
  );
}
