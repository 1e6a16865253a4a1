import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '@/lib/components/Chip';
import { FieldRow } from '@/lib/components/fields/FieldFrame';
import { FormMoneyField, FormQuantityField } from '@/lib/components/fields/FormFields';
import { useFormField } from '@/lib/components/fields/useFormField';
import { formatPercent } from '@/lib/i18n/formatNumber';
import { spacing } from '@/lib/theme/metrics';

const PRESET_FRACTIONS = [0.25, 0.5, 0.75, 1];

function QuantityPresets({ heldQuantity }: { heldQuantity: number }): ReactElement | null {
  const { t } = useTranslation('simulator');
  const { value, onChange } = useFormField<number | null>('quantity');
  if (heldQuantity < PRESET_FRACTIONS.length) return null;
  const options = PRESET_FRACTIONS.map((fraction) => ({
    value: Math.floor(heldQuantity * fraction),
    label: fraction === 1 ? t('presets.all') : formatPercent(fraction),
  }));
  return (
    <ChipGroup label={t('presets.label')} options={options} value={value} onChange={onChange} />
  );
}

export function SaleFields({ heldQuantity }: { heldQuantity: number }): ReactElement {
  const { t } = useTranslation(['simulator', 'common']);
  return (
    <View style={styles.fields}>
      <FormQuantityField selectTextOnFocus name="quantity" label={t('common:terms.quantity')} />
      <QuantityPresets heldQuantity={heldQuantity} />
      <FieldRow>
        <FormMoneyField selectTextOnFocus name="unitPrice" label={t('price')} />
        <FormMoneyField name="fees" label={t('common:terms.fees')} />
      </FieldRow>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm },
});
