import { FormikProvider, useFormik } from 'formik';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string, type Schema } from 'yup';

import { FormTextField } from '@/lib/components/fields/FormFields';
import { Sheet } from '@/lib/components/sheet/Sheet';
import { Text } from '@/lib/components/Text';
import { formatCpf, parseCpf } from '@/lib/domain/darf/taxpayerIds';
import { MAX_NAME_LENGTH, MAX_PHONE_LENGTH } from '@/lib/domain/recordLimits';
import { buildTaxpayerDraft } from '@/lib/domain/tax/taxpayer';
import { DownloadGate } from '@/lib/features/shell/DownloadGate';
import { SaveButton } from '@/lib/features/shell/SaveButton';
import { useSaveAction } from '@/lib/features/shell/useSaveAction';
import { useRecords } from '@/lib/records/useRecords';

import { maskCpfInput } from './maskCpfInput';

function createTaxpayerSchema(t: TFunction<'darf'>): Schema {
  const createTextSchema = (limit: number) =>
    string().trim().max(limit, t('taxpayer.tooLong', { limit }));
  return object({
    name: createTextSchema(MAX_NAME_LENGTH).required(t('taxpayer.nameRequired')),
    cpf: string()
      .required(t('taxpayer.cpfRequired'))
      .test('cpf', t('taxpayer.cpfInvalid'), (text) => !text || parseCpf(text) !== null),
    phone: createTextSchema(MAX_PHONE_LENGTH),
  });
}

function TaxpayerForm({ onSaved }: { onSaved: () => void }): ReactElement {
  const { t } = useTranslation('darf');
  const records = useRecords();
  const { status, saveDrafts } = useSaveAction();
  const [taxpayer] = records.taxpayer;

  const form = useFormik({
    initialValues: {
      name: taxpayer?.name ?? '',
      cpf: taxpayer?.cpf ? formatCpf(taxpayer.cpf) : '',
      phone: taxpayer?.phone ?? '',
    },
    validationSchema: createTaxpayerSchema(t),
    async onSubmit({ name, cpf, phone }) {
      const changes = { name: name.trim(), cpf: parseCpf(cpf), phone: phone.trim() || null };
      if (await saveDrafts([buildTaxpayerDraft(records, changes)], t('taxpayer.saved'))) onSaved();
    },
  });

  return (
    <FormikProvider value={form}>
      <Text color="textSupporting">{t('taxpayer.message')}</Text>
      <FormTextField
        name="name"
        label={t('taxpayer.name')}
        autoCapitalize="words"
        autoComplete="name"
      />
      <FormTextField
        name="cpf"
        label={t('taxpayer.cpf')}
        inputMode="numeric"
        placeholder={t('taxpayer.cpfPlaceholder')}
        transformText={maskCpfInput}
      />
      <FormTextField name="phone" label={t('taxpayer.phone')} inputMode="tel" autoComplete="tel" />
      <SaveButton
        status={status}

        onPress={() => void form.submitForm()}
      />
    </FormikProvider>
  );
}

interface TaxpayerSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** Replaces `onClose` after a successful save. */
  onSaved?: () => void;
}

export function TaxpayerSheet({
  isOpen,
  onClose,
  onSaved = onClose,
}: TaxpayerSheetProps): ReactElement {
  const { t } = useTranslation('darf');
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('taxpayer.title')}>
      <DownloadGate>
        <TaxpayerForm onSaved={onSaved} />
      </DownloadGate>
    </Sheet>
  );
}
