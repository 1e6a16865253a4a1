import { FormikProvider, useFormik } from 'formik';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string, type Schema } from 'yup';

import { SaveErrorBanner } from '@/lib/components/Banner';
import { Button } from '@/lib/components/Button';
import { FormTextField } from '@/lib/components/fields/FormFields';
import { useToast } from '@/lib/components/OverlayProvider';
import { Sheet } from '@/lib/components/sheet/Sheet';
import { Text } from '@/lib/components/Text';
import { formatCpf, parseCpf } from '@/lib/domain/darf/taxpayerIds';
import { MAX_NAME_LENGTH, MAX_PHONE_LENGTH } from '@/lib/domain/recordLimits';
import { buildTaxpayerDraft } from '@/lib/domain/taxpayer';
import { DownloadGate } from '@/lib/features/shell/DownloadGate';
import { useRecords } from '@/lib/records/useRecords';
import { useSaveStatus } from '@/lib/records/useSaveStatus';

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
  const { t } = useTranslation(['darf', 'common']);
  const { showToast } = useToast();
  const records = useRecords();
  const { status, saveDrafts } = useSaveStatus();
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
      const isSaved = await saveDrafts([buildTaxpayerDraft(records, changes)]);
      if (!isSaved) return;
      showToast(t('taxpayer.saved'));
      onSaved();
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
      {status === 'failed' && <SaveErrorBanner />}
      <Button
        label={t('common:actions.save')}
        isLoading={form.isSubmitting}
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
