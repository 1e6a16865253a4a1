import { FormikProvider, useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { Banner, SaveErrorBanner } from '@/lib/components/Banner';
import { Button } from '@/lib/components/Button';
import { FormMoneyField } from '@/lib/components/fields/FormFields';
import { useToast } from '@/lib/components/OverlayProvider';
import type { LossPool } from '@/lib/domain/records';
import { getOpeningLosses } from '@/lib/domain/tax/taxMonths';
import { buildTaxpayerDraft } from '@/lib/domain/taxpayer';
import { createAmountSchema } from '@/lib/features/tax/amountSchema';
import { useRecords } from '@/lib/records/useRecords';
import { useSaveStatus } from '@/lib/records/useSaveStatus';

interface OpeningLossFormProps {
  pool: LossPool;
  onSaved: () => void;
}

/** An empty field is a loss of 0. */
export function OpeningLossForm({ pool, onSaved }: OpeningLossFormProps): ReactElement {
  const { t } = useTranslation(['portfolio', 'common']);
  const { t: translateTax } = useTranslation('tax');
  const { showToast } = useToast();
  const { status, saveDrafts } = useSaveStatus();
  const records = useRecords();
  const storedLosses = getOpeningLosses(records);
  const form = useFormik({
    initialValues: { loss: storedLosses[pool] > 0 ? storedLosses[pool] : null },
    validationSchema: object({ loss: createAmountSchema(translateTax).notRequired() }),
    onSubmit: async ({ loss }) => {
      const openingLosses = { ...storedLosses, [pool]: loss ?? 0 };
      if (!(await saveDrafts([buildTaxpayerDraft(records, { openingLosses })]))) return;
      onSaved();
      showToast(t('startingPoint.losses.saved'));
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
      {status === 'failed' && <SaveErrorBanner />}
      <Button
        label={t('common:actions.save')}
        isLoading={status === 'saving'}
        onPress={() => form.handleSubmit()}
      />
    </FormikProvider>
  );
}
