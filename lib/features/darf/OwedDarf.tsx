import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/lib/components/OverlayProvider';
import { buildDarfDraft } from '@/lib/domain/darf/issuedDarf';
import { createDisplayedSlip, isIssuable, type DarfSlip } from '@/lib/domain/darf/slip';
import { hasEstimatedWithheldTax } from '@/lib/domain/tax/monthOverview';
import type { TaxMonth } from '@/lib/domain/tax/types';
import { ReminderOffer } from '@/lib/features/reminders/ReminderOffer';
import { MarkPaidSheet } from '@/lib/features/tax/MarkPaidSheet';
import { useRecords } from '@/lib/records/useRecords';
import { useSaveRecords } from '@/lib/records/useSaveRecords';
import { useServices } from '@/lib/services/ServicesContext';

import type { SlipValidity } from './darfForm';
import { DarfLayout } from './DarfLayout';
import { DarfNotices } from './DarfNotices';
import { HowToPay } from './HowToPay';
import { LateChargeFields } from './LateChargeFields';
import { useLateCharges } from './useLateCharges';

function useStoreDarf(month: TaxMonth): (slip: DarfSlip) => void {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { clock } = useServices();
  const { darf: darfs } = useRecords();
  const { saveRecords } = useSaveRecords();
  return (slip) => {
    const draft = buildDarfDraft(darfs, month, slip, clock.now().toISOString());
    if (draft) saveRecords([draft]).catch(() => showToast(t('states.saveErrorTitle'), 'loss'));
  };
}

export function OwedDarf({ month }: { month: TaxMonth }): ReactElement {
  const { t } = useTranslation('tax');
  const [isPaymentOpen, setIsPaymentOpen] = useState(false);
  const storeDarf = useStoreDarf(month);
  const charges = useLateCharges(month);
  const { isLate, paymentDate } = charges.calculated;
  const slip = createDisplayedSlip(month.id, {
    principal: month.outstandingAmount,
    ...charges.amounts,
  });
  const validity: SlipValidity = isLate
    ? { kind: 'payOn', date: paymentDate }
    : { kind: 'payBy', date: month.dueDate };

  return (
    <>
      <DarfLayout
        slip={slip}
        validity={validity}
        isEstimated={hasEstimatedWithheldTax(month)}
        aboveSlip={
          <>
            <DarfNotices month={month} />
            {isLate && (
              <LateChargeFields
                dueDate={month.dueDate}
                charges={charges}
                isTotalTooLarge={slip.total !== null && !isIssuable(slip)}
              />
            )}
          </>
        }
        belowSlip={
          <>
            {!isLate && <ReminderOffer />}
            <HowToPay />
          </>
        }
        secondaryAction={{ label: t('actions.markPaid'), onPress: () => setIsPaymentOpen(true) }}
        onShared={storeDarf}
      />
      <MarkPaidSheet
        taxMonth={month}
        isOpen={isPaymentOpen}
        onClose={() => setIsPaymentOpen(false)}
        initialDate={charges.chosenDate}
        initialFine={charges.amounts.fine}
        initialInterest={charges.amounts.interest}
      />
    </>
  );
}
