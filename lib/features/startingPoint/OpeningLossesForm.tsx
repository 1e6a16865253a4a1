import { FormikProvider, useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { Banner, SaveErrorBanner } from '@/lib/components/Banner';
import { Button } from '@/lib/components/Button';
import { FormMoneyField } from '@/lib/components/fields/FormFields';
import { useToast } from '@/lib/components/OverlayProvider';
import { LOSS_POOLS } from '@/lib/domain/records';
import { mapPools } from '@/lib/domain/tax/pools';
import { getOpeningLosses } from '@/lib/domain/tax/taxMonths';
import { buildTaxpayerDraft } from '@/lib/domain/taxpayer';
import { createAmountSchema } from '@/lib/features/tax/amountSchema';
import { useRecords } from '@/lib/records/useRecords';
import { useSaveStatus } from '@/lib/records/useSaveStatus';

/** An empty field is a loss of 0. */
export function OpeningLossesForm({ onSaved }: { onSaved: () => void }): ReactElement {
  const { t } = useTranslation(['portfolio', 'common']);
  const { t: translateTax } = useTranslation('tax');
  const { showToast } = useToast();
  const { status, saveDrafts } = useSaveStatus();
  const records = useRecords();
  const storedLosses = getOpeningLosses(records);
  const form = useFormik({
    initialValues: mapPools((pool) => (storedLosses[pool] > 0 ? storedLosses[pool] : null)),
    validationSchema: object(mapPools(() => createAmountSchema(translateTax).notRequired())),
    onSubmit: async (values) => {
      const openingLosses = mapPools((pool) => values[pool] ?? 0);
      if (!(await saveDrafts([buildTaxpayerDraft(records, { openingLosses })]))) return;
      onSaved();
      showToast(t('startingPoint.losses.saved'));
    },
  });

  return (
    <FormikProvider value={form}>
      {LOSS_POOLS.map((pool) => (
        <FormMoneyField key={pool} name={pool} label={t(`common:pools.${pool}`)} />
      ))}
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
