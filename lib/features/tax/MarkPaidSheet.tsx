import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountVisibilityProvider } from '@/lib/components/AmountVisibility';
import { Sheet } from '@/lib/components/sheet/Sheet';

import { PaymentForm } from './PaymentForm';
import type { PaymentFormOptions } from './usePaymentForm';

interface MarkPaidSheetProps extends Omit<PaymentFormOptions, 'onSaved'> {
  isOpen: boolean;
  onClose: () => void;
}

/** Records a payment of the month's outstanding amount. */
export function MarkPaidSheet({ isOpen, onClose, ...formProps }: MarkPaidSheetProps): ReactElement {
  const { t } = useTranslation('tax');
  // Another device can pay the month while the sheet is open.
  const isOwed = formProps.taxMonth.outstandingAmount > 0;
  return (
    <Sheet isOpen={isOpen && isOwed} onClose={onClose} title={t('actions.markPaid')}>
      <AmountVisibilityProvider isHidden={false}>
        <PaymentForm {...formProps} onSaved={onClose} />
      </AmountVisibilityProvider>
    </Sheet>
  );
}
