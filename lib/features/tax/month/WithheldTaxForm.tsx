import { FormikProvider, useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { Button } from '@/lib/components/Button';
import { Card } from '@/lib/components/Card';
import { FormMoneyField } from '@/lib/components/fields/FormFields';
import { LabelValueRow } from '@/lib/components/LabelValueRow';
import { Text } from '@/lib/components/Text';
import type { Centavos } from '@/lib/domain/money';
import { SALES_WITHHOLDING_WAIVER_LIMIT } from '@/lib/domain/tax/rules';
import type { TaxMonth } from '@/lib/domain/tax/types';
import {
  buildWithheldTaxDraft,
  type WithheldTaxKind,
} from '@/lib/domain/tax/withheldTaxConfirmation';
import { SaveButton } from '@/lib/features/shell/SaveButton';
import { useSaveAction } from '@/lib/features/shell/useSaveAction';
import { createAmountSchema } from '@/lib/features/tax/amountSchema';
import { formatMoney } from '@/lib/i18n/formatNumber';
import { useRecords } from '@/lib/records/useRecords';

const BALANCE_FIELDS = ['balanceIn', 'used', 'balanceOut'] as const;

interface WithheldTaxFormProps {
  month: TaxMonth;
  kind: WithheldTaxKind;
  onSaved: () => void;
}

export function WithheldTaxForm({ month, kind, onSaved }: WithheldTaxFormProps): ReactElement {
  const { t } = useTranslation('tax');
  const records = useRecords();
  const { status, saveDrafts } = useSaveAction();
  const withheld = month[kind];
  const waiverHint = t('withheld.waiver', { limit: formatMoney(SALES_WITHHOLDING_WAIVER_LIMIT) });

  async function saveAmount(amount: Centavos | null): Promise<void> {
    const message = t(amount === null ? 'withheld.unconfirmed' : 'withheld.confirmed');
    const draft = buildWithheldTaxDraft(records, month.id, kind, amount);
    if (await saveDrafts([draft], message)) onSaved();
  }

  const form = useFormik<{ amount: Centavos | null }>({
    initialValues: { amount: withheld.amount },
    validationSchema: object({ amount: createAmountSchema(t) }),
    onSubmit: ({ amount }) => saveAmount(amount),
  });

  return (
    <FormikProvider value={form}>
      <Text color="textSupporting">{t('withheld.message')}</Text>
      <FormMoneyField
        name="amount"
        label={t('withheld.field')}
        hint={kind === 'withheldTax' ? waiverHint : undefined}
      />
      <Card variant="filled">
        {BALANCE_FIELDS.map((field) => (
          <LabelValueRow
            key={field}
            isCompact
            label={t(`withheld.${field}`)}
            value={formatMoney(withheld[field])}
          />
        ))}
      </Card>
      <SaveButton
        status={status}
        label={t('withheld.confirm')}

        onPress={() => void form.submitForm()}
      />
      {withheld.source === 'confirmed' && (
        <Button
          label={t('withheld.unconfirm')}
          variant="ghost"
          onPress={() => void saveAmount(null)}
        />
      )}
    </FormikProvider>
  );
}
