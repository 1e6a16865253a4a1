import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '@/lib/components/Chip';
import { FieldRow } from '@/lib/components/fields/FieldRow';
import { FormMoneyField, FormQuantityField } from '@/lib/components/fields/FormFields';
import { PriceField } from '@/lib/components/fields/PriceField';
import { useFormField, useFormInput } from '@/lib/components/fields/useFormField';
import type { Centavos } from '@/lib/domain/money';
import type { PositionDetail } from '@/lib/domain/position/positionDetail';
import { formatPercent } from '@/lib/i18n/formatNumber';
import { spacing } from '@/lib/theme/metrics';

const PRESET_FRACTIONS = [0.25, 0.5, 1];
const MIN_DIVISIBLE_QUANTITY = 4;

function QuantityPresets({ heldQuantity }: { heldQuantity: number }): ReactElement | null {
  const { t } = useTranslation('simulator');
  const { value, onChange } = useFormField<number | null>('quantity');
  if (heldQuantity < MIN_DIVISIBLE_QUANTITY) return null;
  const options = PRESET_FRACTIONS.map((fraction) => ({
    value: Math.floor(heldQuantity * fraction),
    label: fraction === 1 ? t('presets.all') : formatPercent(fraction),
  }));
  return (
    <ChipGroup label={t('presets.label')} options={options} value={value} onChange={onChange} />
  );
}

export function SaleFields({ detail }: { detail: PositionDetail }): ReactElement {
  const { position, pricedWatch } = detail;
  const priceBinding = useFormInput<Centavos | null>('unitPrice');
  const { t } = useTranslation(['simulator', 'common']);
  return (
    <View style={styles.fields}>
      <FormQuantityField selectTextOnFocus name="quantity" label={t('common:terms.quantity')} />
      <QuantityPresets heldQuantity={position.quantity} />
      <FieldRow>
        <PriceField
          {...priceBinding}
          ticker={position.ticker}
          selectTextOnFocus={pricedWatch !== null}
          label={t('price')}
        />
        <FormMoneyField name="fees" label={t('common:terms.fees')} />
      </FieldRow>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm },
});
