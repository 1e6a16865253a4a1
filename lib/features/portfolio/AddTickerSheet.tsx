import { FormikProvider, useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { Sheet } from '@/lib/components/sheet/Sheet';
import { Text } from '@/lib/components/Text';
import { buildLastPriceDraft } from '@/lib/domain/position/positionDrafts';
import { SaveButton } from '@/lib/features/shell/SaveButton';
import { useSaveAction } from '@/lib/features/shell/useSaveAction';
import { TickerField } from '@/lib/features/tradeForm/TickerField';
import { createTickerSchema } from '@/lib/features/tradeForm/tickerSchema';

import type { PortfolioView } from './usePortfolioView';

interface AddTickerFormProps {
  view: PortfolioView;
  onClose: () => void;
}

function AddTickerForm({ view, onClose }: AddTickerFormProps): ReactElement {
  const { t } = useTranslation(['portfolio', 'common']);
  const { status, saveDrafts } = useSaveAction();
  const { rows, watches } = view.valuation;
  const listedTickers = [...rows, ...watches].map(({ ticker }) => ticker);
  const form = useFormik({
    initialValues: { ticker: '' },
    validationSchema: object({
      ticker: createTickerSchema().notOneOf(listedTickers, t('watches.duplicate')),
    }),
    onSubmit: async ({ ticker }) => {
      const watch = buildLastPriceDraft(view.portfolio.id, ticker, null, null);
      if (await saveDrafts([watch], t('watches.added', { ticker }))) onClose();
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
      <SaveButton
        status={status}
        label={t('common:actions.add')}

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
