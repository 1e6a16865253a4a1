import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/lib/components/Banner';
import { useFormat } from '@/lib/components/useFormat';
import type { TaxMonth } from '@/lib/domain/tax/types';
import { spacing } from '@/lib/theme/metrics';

function getResolution(month: TaxMonth): 'excess' | 'further' | 'carried' {
  if (month.excessPaid > 0) return 'excess';
  return month.outstandingAmount > 0 ? 'further' : 'carried';
}

export function DifferenceBanner({ month }: { month: TaxMonth }): ReactElement | null {
  const { t } = useTranslation('tax');
  const { formatMoney } = useFormat();
  if (month.difference === 0) return null;

  const amounts = t('difference.amounts', {
    paid: formatMoney(month.paidPrincipal),
    calculated: formatMoney(month.totalTax),
  });
  const resolution = t(`difference.${getResolution(month)}`, {
    amount: formatMoney(Math.abs(month.difference)),
  });
  return (
    <Banner
      tone="due"
      icon="alert-circle"
      title={t(month.difference > 0 ? 'difference.roseTitle' : 'difference.fellTitle')}
      message={`${amounts} ${resolution}`}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginTop: spacing.lg } });
