import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/lib/components/Button';
import { Sheet } from '@/lib/components/sheet/Sheet';
import { Text } from '@/lib/components/Text';
import { useFormat } from '@/lib/components/useFormat';
import { getPaymentTotal } from '@/lib/domain/darf/payments';
import type { Payment } from '@/lib/domain/records';
import { toTombstone } from '@/lib/domain/recordSet';
import { SaveButton } from '@/lib/features/shell/SaveButton';
import { useSaveAction } from '@/lib/features/shell/useSaveAction';
import { formatDate } from '@/lib/i18n/formatDate';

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
  const { status, saveDrafts } = useSaveAction();

  async function undoPayment(): Promise<void> {
    if (await saveDrafts([toTombstone(payment)], t('payment.undone'))) onClose();
  }

  return (
    <>
      <Text color="textSupporting">
        {t('payment.undoMessage', { amount: formatMoney(getPaymentTotal(payment)) })}
      </Text>
      <SaveButton
        status={status}
        label={t('common:actions.undo')}
        variant="destructive"

        onPress={() => void undoPayment()}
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
