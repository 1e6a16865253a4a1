import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/lib/components/Chip';
import { TextLink } from '@/lib/components/TextLink';
import { createDarfSlip } from '@/lib/domain/darf/slip';
import type { Payment } from '@/lib/domain/records';
import { UndoPaymentSheet } from '@/lib/features/tax/UndoPaymentSheet';

import { DarfLayout } from './DarfLayout';

interface PaidDarfProps {
  payments: readonly Payment[];
  lastPayment: Payment;
}

/** Shows what was paid, which stays the same when the month's tax is recalculated. */
export function PaidDarf({ payments, lastPayment }: PaidDarfProps): ReactElement {
  const { t } = useTranslation(['darf', 'tax']);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [paymentToUndo, setPaymentToUndo] = useState<Payment | null>(null);
  const payment = payments.find(({ id }) => id === selectedId) ?? lastPayment;
  const options = payments.map(({ id }, index) => ({
    value: id,
    label: t('paid.payment', { number: index + 1 }),
  }));

  return (
    <>
      <DarfLayout
        slip={createDarfSlip(payment.taxMonthId, payment)}
        validity={{ kind: 'paidOn', date: payment.paidAt }}
        aboveSlip={
          payments.length > 1 && (
            <ChipGroup
              label={t('paid.payments')}
              options={options}
              value={payment.id}
              onChange={setSelectedId}
            />
          )
        }
        belowSlip={
          <TextLink
            isCentered
            color="loss"
            label={t('tax:actions.undoPayment')}
            onPress={() => setPaymentToUndo(payment)}
          />
        }
      />
      <UndoPaymentSheet payment={paymentToUndo} onClose={() => setPaymentToUndo(null)} />
    </>
  );
}
