import { FormikProvider, useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { SaveErrorBanner } from '@/lib/components/Banner';
import { Button } from '@/lib/components/Button';
import { useToast } from '@/lib/components/OverlayProvider';
import { Sheet } from '@/lib/components/sheet/Sheet';
import { Text } from '@/lib/components/Text';
import { buildLastPriceDraft } from '@/lib/domain/position/positionDrafts';
import { createTickerSchema, TickerField } from '@/lib/features/tradeForm/TickerField';
import { useSaveStatus } from '@/lib/records/useSaveStatus';

import type { PortfolioView } from './usePortfolioView';

interface AddTickerFormProps {
  view: PortfolioView;
  onClose: () => void;
}

function AddTickerForm({ view, onClose }: AddTickerFormProps): ReactElement {
  const { t } = useTranslation(['portfolio', 'common']);
  const { showToast } = useToast();
  const { status, saveDrafts } = useSaveStatus();
  const { rows, watches } = view.valuation;
  const listedTickers = [...rows, ...watches].map(({ ticker }) => ticker);
  const form = useFormik({
    initialValues: { ticker: '' },
    validationSchema: object({
      ticker: createTickerSchema().notOneOf(listedTickers, t('watches.duplicate')),
    }),
    onSubmit: async ({ ticker }) => {
      const isSaved = await saveDrafts([
        buildLastPriceDraft(view.portfolio.id, ticker, null, null),
      ]);
      if (!isSaved) return;
      onClose();
      showToast(t('watches.added', { ticker }));
    },
  });

  return (
    <FormikProvider value={form}>
      <Text color="textSupporting">{t('watches.explanation')}</Text>
      <TickerField
        autoFocus
        name="ticker"
        preferredTickers={[]}
        onSubmitEditing={() => form.handleSubmit()}
      />
      {status === 'failed' && <SaveErrorBanner />}
      <Button
        label={t('common:actions.add')}
        isLoading={status === 'saving'}
        onPress={() => form.handleSubmit()}
      />
    </FormikProvider>
  );
}

export function AddTickerSheet({
  isOpen,
  ...formProps
}: AddTickerFormProps & { isOpen: boolean }): ReactElement {
  const { t } = useTranslation('portfolio');
  return (
    <Sheet isOpen={isOpen} onClose={formProps.onClose} title={t('watches.add')}>
      <AddTickerForm {...formProps} />
    </Sheet>
  );
}
