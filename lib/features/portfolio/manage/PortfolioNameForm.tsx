import { FormikProvider, useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { FormTextField } from '@/lib/components/fields/FormFields';
import { buildPortfolioDraft } from '@/lib/domain/portfolios/portfolioDrafts';
import { MAX_PORTFOLIO_NAME_LENGTH } from '@/lib/domain/recordLimits';
import type { Portfolio } from '@/lib/domain/records';
import { SaveButton } from '@/lib/features/shell/SaveButton';
import { usePortfolioName } from '@/lib/features/shell/usePortfolioName';
import { useSaveAction } from '@/lib/features/shell/useSaveAction';
import { useRecords } from '@/lib/records/useRecords';
import { useServices } from '@/lib/services/ServicesContext';
import { useUpdateFilters } from '@/lib/store/useFilters';

interface PortfolioNameFormProps {
  /** Null creates a portfolio and selects it. */
  portfolio: Portfolio | null;
  onClose: () => void;
}

export function PortfolioNameForm({ portfolio, onClose }: PortfolioNameFormProps): ReactElement {
  const { t } = useTranslation(['portfolio', 'common']);
  const { clock } = useServices();
  const { status, saveDrafts } = useSaveAction();
  const updateFilters = useUpdateFilters();
  const getPortfolioName = usePortfolioName();
  const otherNames = useRecords()
    .portfolio.filter(({ id }) => id !== portfolio?.id)
    .map((other) => getPortfolioName(other).toLowerCase());

  async function saveName(name: string): Promise<void> {
    const draft = portfolio
      ? { ...portfolio, name }
      : buildPortfolioDraft(name, clock.now().toISOString());
    if (!(await saveDrafts([draft], t(portfolio ? 'name.renamed' : 'name.created')))) return;
    if (!portfolio) updateFilters({ selectedPortfolioId: draft.id });
    onClose();
  }

  const form = useFormik({
    initialValues: { name: portfolio ? getPortfolioName(portfolio) : '' },
    validationSchema: object({
      name: string()
        .trim()
        .required(t('name.required'))
        .max(MAX_PORTFOLIO_NAME_LENGTH, t('name.tooLong', { limit: MAX_PORTFOLIO_NAME_LENGTH }))
        .test(
          'unique',
          t('name.duplicate'),
          (name = '') => !otherNames.includes(name.toLowerCase()),
        ),
    }),
    onSubmit: ({ name }) => saveName(name.trim()),
  });

  return (
    <FormikProvider value={form}>
      <FormTextField
        autoFocus
        name="name"
        label={t('name.label')}
        placeholder={t('name.placeholder')}
        autoCapitalize="sentences"
        onSubmitEditing={() => form.handleSubmit()}
      />
      <SaveButton
        status={status}
        label={t(portfolio ? 'common:actions.save' : 'name.create')}

        onPress={() => form.handleSubmit()}
      />
    </FormikProvider>
  );
}
