import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountVisibilityProvider } from '@/lib/components/AmountVisibility';
import { Button } from '@/lib/components/Button';
import { EmptyState, RecordGoneState } from '@/lib/components/EmptyState';
import { Header } from '@/lib/components/Header';
import { Screen } from '@/lib/components/Screen';
import { useFormat } from '@/lib/components/useFormat';
import { getTaxMonth } from '@/lib/domain/calculation';
import { addMonths } from '@/lib/domain/dates';
import { MINIMUM_DARF_AMOUNT } from '@/lib/domain/tax/rules';
import type { TaxMonth } from '@/lib/domain/tax/types';
import { navigateBack } from '@/lib/features/shell/navigateBack';
import { RecordsGate } from '@/lib/features/shell/RecordsGate';
import { getTaxMonthPath } from '@/lib/features/shell/routes';
import { SyncNotice } from '@/lib/features/shell/SyncNotice';
import { useCalculation } from '@/lib/records/useCalculation';

import { OwedDarf } from './OwedDarf';
import { PaidDarf } from './PaidDarf';

function NothingToPayState({ month }: { month: TaxMonth }): ReactElement {
  const { t } = useTranslation('darf');
  const { formatMoney, formatMonthYear } = useFormat();
  const message =
    month.carriedBelowMin > 0
      ? t('nothingToPay.belowMinimum', {
          minimum: formatMoney(MINIMUM_DARF_AMOUNT),
          amount: formatMoney(month.carriedBelowMin),
          month: formatMonthYear(addMonths(month.id, 1)),
        })
      : t('nothingToPay.message', { month: formatMonthYear(month.id) });
  return (
    <EmptyState icon="check" title={t('nothingToPay.title')} message={message}>
      <Button
        variant="secondary"
        label={t('nothingToPay.seeMonth')}
        onPress={() => router.dismissTo(getTaxMonthPath(month.id))}
      />
    </EmptyState>
  );
}

function DarfContent(): ReactElement {
  const { t } = useTranslation('darf');
  const { id } = useLocalSearchParams<{ id: string }>();
  const month = getTaxMonth(useCalculation(), id);
  const lastPayment = month?.payments[month.payments.length - 1];

  if (month && month.outstandingAmount > 0) return <OwedDarf key={month.id} month={month} />;
  if (month && lastPayment) return <PaidDarf payments={month.payments} lastPayment={lastPayment} />;
  return (
    <Screen header={<Header title={t('title')} onBack={navigateBack} />}>
      <SyncNotice />
      {month ? <NothingToPayState month={month} /> : <RecordGoneState onBack={navigateBack} />}
    </Screen>
  );
}

export function DarfScreen(): ReactElement {
  const { t } = useTranslation('darf');
  return (
    <AmountVisibilityProvider isHidden={false}>
      <RecordsGate title={t('title')}>
        <DarfContent />
      </RecordsGate>
    </AmountVisibilityProvider>
  );
}
