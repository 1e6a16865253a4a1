import { FormikProvider, useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormDateField, FormMoneyField } from '@/lib/components/fields/FormFields';
import { Segments } from '@/lib/components/Segments';
import { Text } from '@/lib/components/Text';
import type { IsoDate } from '@/lib/domain/dates';
import { createAssetClassResolver } from '@/lib/domain/instruments/assetClass';
import type { Centavos } from '@/lib/domain/money';
import { MIN_DATE } from '@/lib/domain/recordLimits';
import { INCOME_TYPES, type AssetClass, type Income, type IncomeType } from '@/lib/domain/records';
import { toTombstone } from '@/lib/domain/recordSet';
import { RecordGoneScreen } from '@/lib/features/shell/RecordGoneScreen';
import { RecordsGate } from '@/lib/features/shell/RecordsGate';
import { useSaveAction } from '@/lib/features/shell/useSaveAction';
import { formatMoney } from '@/lib/i18n/formatNumber';
import { useRecords } from '@/lib/records/useRecords';
import { useToday } from '@/lib/records/useToday';

import { EventFormScreen } from './EventFormScreen';
import { createIncomeSchema } from './eventSchemas';
import { useEditedRecord, type EditedRecord } from './useEditedRecord';

interface IncomeFormValues {
  incomeType: IncomeType;
  amount: Centavos | null;
  date: IsoDate;
}

const FUND_CLASSES: readonly (AssetClass | null)[] = ['fii', 'fiagro', 'infrastructureFund'];

function IncomeForm({ id, ticker, stored, isGone }: EditedRecord<Income>): ReactElement {
  const { t } = useTranslation(['events', 'common']);
  const today = useToday();
  const assetClass = createAssetClassResolver(useRecords().instrument)(ticker);
  const { status, saveDrafts } = useSaveAction();
  const defaultType = FUND_CLASSES.includes(assetClass) ? 'fundIncome' : 'dividend';

  async function saveIncome({ incomeType, amount, date }: IncomeFormValues): Promise<void> {
    if (amount === null) return;
    const { brokerId = null, importId = null } = stored ?? {};
    const fields = { id, ticker, incomeType, amount, date, brokerId, importId };
    await saveDrafts([{ recordType: 'income', deleted: false, ...fields }], t('income.saved'));
  }

  const formik = useFormik<IncomeFormValues>({
    initialValues: {
      incomeType: stored?.incomeType ?? defaultType,
      amount: stored?.amount ?? null,
      date: stored?.date ?? today,
    },
    validationSchema: createIncomeSchema,
    onSubmit: saveIncome,
  });
  const deletion = stored && {
    label: t('income.delete'),
    title: t('income.deleteTitle', { ticker }),
    message: t('income.deleteMessage', { amount: formatMoney(stored.amount) }),
    onConfirm: () => void saveDrafts([toTombstone(stored)], t('income.deleted')),
  };

  return (
    <FormikProvider value={formik}>
      <EventFormScreen
        title={t(stored ? 'income.editTitle' : 'income.newTitle')}
        ticker={ticker}
        status={status}
        isGone={isGone}
        isDirty={formik.dirty}
        submission={{ label: t('common:actions.save'), onPress: () => void formik.submitForm() }}
        deletion={deletion}
      >
        <Segments
          label={t('income.type')}
          options={INCOME_TYPES.map((value) => ({
            value,
            label: t(`common:incomeTypes.${value}`),
          }))}
          value={formik.values.incomeType}
          onChange={(incomeType) => void formik.setFieldValue('incomeType', incomeType)}
        />
        <FormMoneyField name="amount" variant="title" label={t('income.amount')} />
        <FormDateField
          name="date"
          label={t('income.date')}
          today={today}
          minDate={MIN_DATE}
          maxDate={today}
        />
        <Text variant="label" color="textSubtle">
          {t(`income.explanations.${formik.values.incomeType}`)}
        </Text>
      </EventFormScreen>
    </FormikProvider>
  );
}

function IncomeRoute(): ReactElement {
  const edited = useEditedRecord(useRecords().income);
  return edited ? <IncomeForm {...edited} /> : <RecordGoneScreen />;
}

export function IncomeScreen(): ReactElement {
  return (
    <RecordsGate>
      <IncomeRoute />
    </RecordsGate>
  );
}
