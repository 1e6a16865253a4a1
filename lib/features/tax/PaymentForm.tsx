import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateField } from '@/lib/components/fields/DateField';
import { FieldRow } from '@/lib/components/fields/FieldRow';
import { FormMoneyField } from '@/lib/components/fields/FormFields';
import { LabelValueRow } from '@/lib/components/LabelValueRow';
import { Text } from '@/lib/components/Text';
import { useFormat } from '@/lib/components/useFormat';
import type { LateCharges } from '@/lib/domain/darf/lateCharges';
import { getPaymentTotal } from '@/lib/domain/darf/payments';
import { getFirstDayOfMonth } from '@/lib/domain/dates';
import { SaveButton } from '@/lib/features/shell/SaveButton';
import { formatDate } from '@/lib/i18n/formatDate';
import { UNDEFINED_VALUE } from '@/lib/i18n/formatNumber';
import { useToday } from '@/lib/records/useToday';

import { usePaymentForm, type PaymentFormOptions } from './usePaymentForm';

function ChargeFields({ charges }: { charges: LateCharges }): ReactElement {
  const { t } = useTranslation('tax');
  const { formatMonthYear } = useFormat();
  const missingMonths = charges.missingSelicMonthIds.map(formatMonthYear).join(', ');
  return (
    <>
      <FieldRow>
        <FormMoneyField name="fine" label={t('payment.fine')} placeholder={UNDEFINED_VALUE} />
        <FormMoneyField
          name="interest"
          label={t('payment.interest')}
          placeholder={UNDEFINED_VALUE}
        />
      </FieldRow>
      <Text variant="caption" color={missingMonths ? 'due' : 'textSubtle'}>
        {missingMonths
          ? t('payment.missingSelic', { months: missingMonths })
          : t('payment.lateHint')}
      </Text>
    </>
  );
}

export function PaymentForm(options: PaymentFormOptions): ReactElement {
  const { id: monthId, dueDate, outstandingAmount: principal } = options.taxMonth;
  const { t } = useTranslation('tax');
  const { formatMoney, formatMonthYear } = useFormat();
  const today = useToday();
  const { form, charges, changeDate, status } = usePaymentForm(options);
  const { paidAt, fine, interest } = form.values;
  const total =
    fine === null || interest === null
      ? UNDEFINED_VALUE
      : formatMoney(getPaymentTotal({ principal, fine, interest }));

  return (
    <FormikProvider value={form}>
      <Text color="textSupporting">
        {t('payment.subject', { month: formatMonthYear(monthId), date: formatDate(dueDate) })}
      </Text>
      <DateField
        label={t('payment.date')}
        value={paidAt}
        onChange={changeDate}
        today={today}
        minDate={getFirstDayOfMonth(monthId)}
        maxDate={today}
      />
      {charges.isLate && <ChargeFields charges={charges} />}
      <View>
        {charges.isLate && (
          <LabelValueRow isCompact label={t('payment.principal')} value={formatMoney(principal)} />
        )}
        <LabelValueRow isEmphasized label={t('payment.total')} value={total} />
      </View>
      <SaveButton
        status={status}
        label={t('payment.confirm')}

        onPress={() => void form.submitForm()}
      />
    </FormikProvider>
  );
}
