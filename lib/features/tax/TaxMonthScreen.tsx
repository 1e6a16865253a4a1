import { useState, type ReactElement } from 'react';

import { Header } from '@/lib/components/Header';
import { LargeTitle } from '@/lib/components/LargeTitle';
import { Screen } from '@/lib/components/Screen';
import { useFormat } from '@/lib/components/useFormat';
import type { Payment } from '@/lib/domain/records';
import { listShownPools } from '@/lib/domain/tax/monthOverview';
import type { TaxMonth } from '@/lib/domain/tax/types';
import { navigateBack } from '@/lib/features/shell/navigateBack';
import { SyncNotice } from '@/lib/features/shell/SyncNotice';

import { MarkPaidSheet } from './MarkPaidSheet';
import { DayTradeSalesCard } from './month/DayTradeSalesCard';
import { DifferenceBanner } from './month/DifferenceBanner';
import { MonthActionBar } from './month/MonthActionBar';
import { MonthArrows } from './month/MonthArrows';
import { MonthHero } from './month/MonthHero';
import { MonthWarnings } from './month/MonthWarnings';
import { PaymentList } from './month/PaymentList';
import { PoolSection } from './month/PoolSection';
import { TotalSection } from './month/TotalSection';
import { WithheldTaxSection } from './month/WithheldTaxSection';
import { TaxMonthGate } from './TaxMonthGate';
import { UndoPaymentSheet } from './UndoPaymentSheet';

function TaxMonthDetail({ month }: { month: TaxMonth }): ReactElement {
  const { formatMoney, formatMonthTitle } = useFormat();
  const [isMarkingPaid, setIsMarkingPaid] = useState(false);
  const [paymentToUndo, setPaymentToUndo] = useState<Payment | null>(null);
  const title = formatMonthTitle(month.id);
  const isSettledAtOnce = month.payments.length === 1 && month.outstandingAmount === 0;
  const settlingPayment = isSettledAtOnce ? month.payments[0] : undefined;

  const header = (
    <Header
      onBack={navigateBack}
      summary={{ title: formatMoney(month.totalTax), subtitle: title }}
      trailing={<MonthArrows monthId={month.id} />}
    />
  );
  const footer = (
    <MonthActionBar
      month={month}
      onMarkPaid={() => setIsMarkingPaid(true)}
      onUndoPayment={settlingPayment && (() => setPaymentToUndo(settlingPayment))}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <LargeTitle title={title} />
      <SyncNotice />
      <MonthHero month={month} />
      <DifferenceBanner month={month} />
      <PaymentList
        payments={month.payments}
        onUndo={isSettledAtOnce ? undefined : setPaymentToUndo}
      />
      <MonthWarnings month={month} />
      <DayTradeSalesCard month={month} />
      {listShownPools(month).map((pool) => (
        <PoolSection key={pool} month={month} pool={pool} />
      ))}
      <TotalSection month={month} />
      <WithheldTaxSection month={month} />
      <MarkPaidSheet
        taxMonth={month}
        isOpen={isMarkingPaid}
        onClose={() => setIsMarkingPaid(false)}
      />
      <UndoPaymentSheet payment={paymentToUndo} onClose={() => setPaymentToUndo(null)} />
    </Screen>
  );
}

export function TaxMonthScreen(): ReactElement {
  return <TaxMonthGate renderScreen={(month) => <TaxMonthDetail key={month.id} month={month} />} />;
}
