import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/lib/components/Card';
import { IconButton } from '@/lib/components/IconButton';
import { ListRow } from '@/lib/components/ListRow';
import { useFormat } from '@/lib/components/useFormat';
import { getPaymentTotal } from '@/lib/domain/darf/payments';
import type { Payment } from '@/lib/domain/records';
import { formatDate } from '@/lib/i18n/formatDate';
import { spacing } from '@/lib/theme/metrics';

interface PaymentListProps {
  payments: readonly Payment[];
  /** Absent when the screen's action bar already offers the undo. */
  onUndo?: (payment: Payment) => void;
}

export function PaymentList({ payments, onUndo }: PaymentListProps): ReactElement | null {
  const { t } = useTranslation('tax');
  const { formatMoney } = useFormat();
  if (payments.length === 0) return null;

  function formatAmounts(payment: Payment): string {
    const total = formatMoney(getPaymentTotal(payment));
    const charges = payment.fine + payment.interest;
    return charges > 0 ? t('payment.withCharges', { total, charges: formatMoney(charges) }) : total;
  }

  return (
    <Card variant="rows" style={styles.list}>
      {payments.map((payment) => (
        <ListRow
          key={payment.id}
          icon="check"
          iconColor="gain"
          title={t('payment.paidOn', { date: formatDate(payment.paidAt) })}
          subtitle={formatAmounts(payment)}
          trailing={
            onUndo && (
              <IconButton
                icon="rotate-ccw"
                color="textSubtle"
                label={t('payment.undoOf', { date: formatDate(payment.paidAt) })}
                onPress={() => onUndo(payment)}
              />
            )
          }
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ list: { marginTop: spacing.lg } });
