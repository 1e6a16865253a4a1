import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SaveErrorBanner } from '@/lib/components/Banner';
import { Button } from '@/lib/components/Button';
import { Sheet } from '@/lib/components/sheet/Sheet';
import { Text } from '@/lib/components/Text';
import { useFormat } from '@/lib/components/useFormat';
import { getPaymentTotal } from '@/lib/domain/darf/payments';
import type { Payment } from '@/lib/domain/records';
import { toTombstone } from '@/lib/domain/recordSet';
import { formatDate } from '@/lib/i18n/formatDate';

import { useTaxSave } from './useTaxSave';

interface UndoPaymentSheetProps {
  /** Null closes the sheet. */
  payment: Payment | null;
  onClose: () => void;
}

function Confirmation({
  payment,
  onClose,
}: {
  payment: Payment;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(['tax', 'common']);
  const { formatMoney } = useFormat();
  const { save, isSaving, hasFailed } = useTaxSave(onClose);
  return (
    <>
      <Text color="textSupporting">
        {t('payment.undoMessage', { amount: formatMoney(getPaymentTotal(payment)) })}
      </Text>
      {hasFailed && <SaveErrorBanner />}
      <Button
        label={t('common:actions.undo')}
        variant="destructive"
        isLoading={isSaving}
        onPress={() => void save([toTombstone(payment)], t('payment.undone'))}
      />
      <Button label={t('common:actions.cancel')} variant="ghost" onPress={onClose} />
    </>
  );
}

export function UndoPaymentSheet({ payment, onClose }: UndoPaymentSheetProps): ReactElement {
  const { t } = useTranslation('tax');
  const title = payment ? t('payment.undoTitle', { date: formatDate(payment.paidAt) }) : '';
  return (
    <Sheet isOpen={payment !== null} onClose={onClose} title={title}>
      {payment && <Confirmation payment={payment} onClose={onClose} />}
    </Sheet>
  );
}
