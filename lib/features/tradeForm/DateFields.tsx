import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/lib/components/fields/DateField';
import { FieldRow } from '@/lib/components/fields/FieldRow';
import { FormDateField, FormMoneyField } from '@/lib/components/fields/FormFields';
import { useFormField } from '@/lib/components/fields/useFormField';
import { isOptionTicker } from '@/lib/domain/instruments/derivatives';
import { MAX_DATE, MIN_DATE } from '@/lib/domain/recordLimits';
import { getSeriesExpiry } from '@/lib/domain/trades/tradeHints';
import { useCalculation } from '@/lib/records/useCalculation';
import { useToday } from '@/lib/records/useToday';

import type { TradeFormValues } from './formValues';

/** Only a correction is stored: the ledger derives the same default. */
function ExpiryField(): ReactElement {
  const { t } = useTranslation('tradeForm');
  const { ticker, date } = useFormikContext<TradeFormValues>().values;
  const { value, error, onChange } = useFormField<TradeFormValues['expiryDates']>('expiryDates');
  const { trades, today } = useCalculation();
  return (
    <DateField
      label={t('fields.expiry')}
      hint={t('fields.expiryHint')}
      error={error}
      today={today}
      minDate={date}
      maxDate={MAX_DATE}
      value={value[ticker] ?? getSeriesExpiry(trades, ticker, date)}
      onChange={(expiryDate) => onChange({ ...value, [ticker]: expiryDate })}
    />
  );
}

export function DateFields(): ReactElement {
  const { t } = useTranslation(['tradeForm', 'common']);
  const { values } = useFormikContext<TradeFormValues>();
  const today = useToday();
  const isOpeningBalance = values.tradeType === 'openingBalance';
  // An opening balance's cost includes its fees, but fees that were entered must stay visible.
  const hasFeesField = !isOpeningBalance || values.fees !== null;
  return (
    <>
      <FieldRow>
        <FormDateField
          name="date"
          label={isOpeningBalance ? t('fields.balanceDate') : t('common:terms.date')}
          hint={isOpeningBalance ? t('fields.balanceDateHint') : undefined}
          today={today}
          minDate={MIN_DATE}
          maxDate={today}
        />
        {hasFeesField && <FormMoneyField name="fees" label={t('common:terms.fees')} />}
      </FieldRow>
      {isOptionTicker(values.ticker) && values.tradeType !== 'exercise' && <ExpiryField />}
    </>
  );
}
