import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/lib/components/Banner';
import { DateField } from '@/lib/components/fields/DateField';
import { FieldRow } from '@/lib/components/fields/FieldRow';
import { MoneyField } from '@/lib/components/fields/NumberFields';
import { TextLink } from '@/lib/components/TextLink';
import { useFormat } from '@/lib/components/useFormat';
import { BASIS_POINTS_PER_UNIT } from '@/lib/domain/darf/lateCharges';
import { countDaysBetween, type IsoDate, type MonthId } from '@/lib/domain/dates';
import { MAX_AMOUNT, MAX_DATE } from '@/lib/domain/recordLimits';
import { formatDate } from '@/lib/i18n/formatDate';
import { formatMoney, formatPercent } from '@/lib/i18n/formatNumber';
import { useToday } from '@/lib/records/useToday';

import type { ChargeAmounts, EditableLateCharges } from './useLateCharges';
import { useOpenSicalc } from './useOpenSicalc';

const RATE_FORMAT = { minDecimals: 0, maxDecimals: 2 };

function MissingSelicBanner({ monthIds }: { monthIds: readonly MonthId[] }): ReactElement | null {
  const { t } = useTranslation('darf');
  const { formatMonthYear } = useFormat();
  const openSicalc = useOpenSicalc();
  const [first, ...laterMonths] = monthIds.map(formatMonthYear);
  if (first === undefined) return null;

  const last = laterMonths.pop();
  const months = last ? t('late.monthRange', { first, last }) : first;
  return (
    <Banner
      tone="due"
      icon="alert-triangle"
      title={t('late.missingSelicTitle', { months })}
      message={t('late.missingSelicMessage')}
      action={{ label: t('late.openSicalc'), onPress: openSicalc }}
    />
  );
}

interface ChargeFieldProps {
  name: keyof ChargeAmounts;
  charges: EditableLateCharges;
}

function ChargeField({ name, charges }: ChargeFieldProps): ReactElement {
  const { t } = useTranslation('darf');
  const amount = charges.amounts[name];
  const basisPoints = charges.calculated[`${name}BasisPoints`];
  const isCalculated = basisPoints !== null && amount === charges.calculated[name];
  const hint = isCalculated
    ? t('late.rate', { rate: formatPercent(basisPoints / BASIS_POINTS_PER_UNIT, RATE_FORMAT) })
    : t('late.edited');
  return (
    <MoneyField
      label={t(`rows.${name}`)}
      value={amount}
      placeholder=""
      hint={hint}
      error={amount === null ? t(`late.${name}Required`) : undefined}
      onChange={(value) => charges.editAmounts({ [name]: value })}
    />
  );
}

interface LateChargeFieldsProps {
  dueDate: IsoDate;
  charges: EditableLateCharges;
  isTotalTooLarge: boolean;
}

export function LateChargeFields({
  dueDate,
  charges,
  isTotalTooLarge,
}: LateChargeFieldsProps): ReactElement {
  const { t } = useTranslation('darf');
  const today = useToday();
  const { chosenDate, calculated, amounts } = charges;
  const isDateMoved = calculated.paymentDate !== chosenDate;
  const isInterestEdited = calculated.interest !== null && amounts.interest !== calculated.interest;
  const isEdited = amounts.fine !== calculated.fine || isInterestEdited;

  return (
    <>
      <Banner
        tone="loss"
        title={t('late.title', { count: countDaysBetween(dueDate, today) })}
        message={t('late.message')}
      />
      <DateField
        label={t('late.date')}
        value={chosenDate}
        onChange={charges.chooseDate}
        today={today}
        minDate={today}
        maxDate={MAX_DATE}
        hint={
          isDateMoved
            ? t('late.movedDate', { date: formatDate(calculated.paymentDate) })
            : undefined
        }
      />
      <FieldRow>
        <ChargeField name="fine" charges={charges} />
        <ChargeField name="interest" charges={charges} />
      </FieldRow>
      {isEdited && <TextLink label={t('late.restore')} onPress={charges.discardEdits} />}
      {isTotalTooLarge && (
        <Banner tone="loss" title={t('late.totalTooLarge', { limit: formatMoney(MAX_AMOUNT) })} />
      )}
      <MissingSelicBanner monthIds={calculated.missingSelicMonthIds} />
    </>
  );
}
