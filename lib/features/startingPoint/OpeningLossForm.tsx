import { FormikProvider, useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { Banner } from '@/lib/components/Banner';
import { FormMoneyField } from '@/lib/components/fields/FormFields';
import type { LossPool } from '@/lib/domain/records';
import { getOpeningLosses } from '@/lib/domain/tax/taxMonths';
import { buildTaxpayerDraft } from '@/lib/domain/tax/taxpayer';
import { SaveButton } from '@/lib/features/shell/SaveButton';
import { useSaveAction } from '@/lib/features/shell/useSaveAction';
import { createAmountSchema } from '@/lib/features/tax/amountSchema';
import { useRecords } from '@/lib/records/useRecords';

interface OpeningLossFormProps {
  pool: LossPool;
  onSaved: () => void;
}

/** An empty field is a loss of 0. */
export function OpeningLossForm({ pool, onSaved }: OpeningLossFormProps): ReactElement {
  const { t } = useTranslation('portfolio');
  const { t: translateTax } = useTranslation('tax');
  const { status, saveDrafts } = useSaveAction();
  const records = useRecords();
  const storedLosses = getOpeningLosses(records);
  const form = useFormik({
    initialValues: { loss: storedLosses[pool] > 0 ? storedLosses[pool] : null },
    validationSchema: object({ loss: createAmountSchema(translateTax).notRequired() }),
    onSubmit: async ({ loss }) => {
      const openingLosses = { ...storedLosses, [pool]: loss ?? 0 };
      const taxpayer = buildTaxpayerDraft(records, { openingLosses });
      if (await saveDrafts([taxpayer], t('startingPoint.losses.saved'))) onSaved();
    },
  });

  return (
    <FormikProvider value={form}>
      <FormMoneyField
        autoFocus
        selectTextOnFocus
        variant="title"
        name="loss"
        label={t('startingPoint.losses.label')}
        onSubmitEditing={() => form.handleSubmit()}
      />
      {form.dirty && records.payment.length > 0 && (
        <Banner tone="due" icon="alert-triangle" title={t('startingPoint.losses.paidMonths')} />
      )}
      <SaveButton
        status={status}

        onPress={() => form.handleSubmit()}
      />
    </FormikProvider>
  );
}
