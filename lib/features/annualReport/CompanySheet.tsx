import { FormikProvider, useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { FormTextField } from '@/lib/components/fields/FormFields';
import { Sheet } from '@/lib/components/sheet/Sheet';
import { Text } from '@/lib/components/Text';
import { formatCnpj, parseCnpj } from '@/lib/domain/darf/taxpayerIds';
import { createAssetClassResolver } from '@/lib/domain/instruments/assetClass';
import { buildAssetClassDraft } from '@/lib/domain/position/positionDrafts';
import { MAX_NAME_LENGTH } from '@/lib/domain/recordLimits';
import type { RecordDraft } from '@/lib/domain/records';
import { SaveButton } from '@/lib/features/shell/SaveButton';
import { useSaveAction } from '@/lib/features/shell/useSaveAction';
import { useRecords } from '@/lib/records/useRecords';

interface CompanyFormProps {
  instrument: RecordDraft<'instrument'>;
  onSaved: () => void;
}

function CompanyForm({ instrument, onSaved }: CompanyFormProps): ReactElement {
  const { t } = useTranslation('annualReport');
  const { status, saveDrafts } = useSaveAction();

  const form = useFormik({
    initialValues: {
      cnpj: instrument.cnpj ? formatCnpj(instrument.cnpj) : '',
      name: instrument.companyName ?? '',
    },
    validationSchema: object({
      cnpj: string().test('cnpj', t('company.cnpjInvalid'), (text) => !!parseCnpj(text ?? '')),
      name: string()
        .trim()
        .max(MAX_NAME_LENGTH, t('company.nameTooLong', { limit: MAX_NAME_LENGTH })),
    }),
    async onSubmit({ cnpj, name }) {
      const draft = { ...instrument, cnpj: parseCnpj(cnpj), companyName: name.trim() || null };
      if (await saveDrafts([draft], t('company.saved'))) onSaved();
    },
  });

  return (
    <FormikProvider value={form}>
      <Text color="textSupporting">{t('company.message')}</Text>
      {/* A CNPJ issued since July 2026 can have letters, so the keyboard is not numeric. */}
      <FormTextField
        name="cnpj"
        label={t('fields.cnpj')}
        placeholder={t('company.cnpjPlaceholder')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField name="name" label={t('company.name')} autoCapitalize="words" />
      <SaveButton
        status={status}

        onPress={() => void form.submitForm()}
      />
    </FormikProvider>
  );
}

interface CompanySheetProps {
  /** Its asset class must be known. */
  ticker: string;
  isOpen: boolean;
  onClose: () => void;
}

export function CompanySheet({ ticker, isOpen, onClose }: CompanySheetProps): ReactElement {
  const { t } = useTranslation('annualReport');
  const { instrument: instruments } = useRecords();
  const assetClass = isOpen ? createAssetClassResolver(instruments)(ticker) : null;
  return (
    <Sheet isOpen={assetClass !== null} onClose={onClose} title={t('company.title', { ticker })}>
      {assetClass && (
        <CompanyForm
          instrument={buildAssetClassDraft(instruments, ticker, assetClass)}
          onSaved={onClose}
        />
      )}
    </Sheet>
  );
}
