import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldRow } from '@/lib/components/fields/FieldFrame';
import {
  FormDecimalField,
  FormMoneyField,
  FormQuantityField,
} from '@/lib/components/fields/FormFields';
import { MoneyField, QuantityField } from '@/lib/components/fields/NumberFields';
import { useFormField, useFormInput } from '@/lib/components/fields/useFormField';
import { Segments } from '@/lib/components/Segments';
import { Text } from '@/lib/components/Text';
import { getFuturePointValue } from '@/lib/domain/instruments/derivatives';
import { CENTAVOS_PER_REAL } from '@/lib/domain/money';
import { CURRENCY_SYMBOL, formatMoneyDigits } from '@/lib/i18n/formatNumber';
import { spacing } from '@/lib/theme/metrics';

import { getPriceField, type CostField, type TradeFormValues } from './formValues';

/** The index futures are quoted in whole points; the others have decimals. */
const WHOLE_POINT_FUTURE_PATTERN = /^(WIN|IND)/;

/** The form's `unitPrice` is the quoted price times 100. */
function PointsField({ ticker }: { ticker: string }): ReactElement {
  const { t } = useTranslation('tradeForm');
  const binding = useFormInput<number | null>('unitPrice');
  const label = t('fields.points');
  if (!WHOLE_POINT_FUTURE_PATTERN.test(ticker)) {
    return <MoneyField {...binding} label={label} prefix={undefined} />;
  }
  return (
    <QuantityField
      {...binding}
      label={label}
      value={binding.value && binding.value / CENTAVOS_PER_REAL}
      onChange={(points) => binding.onChange(points && points * CENTAVOS_PER_REAL)}
    />
  );
}

function PriceInput(): ReactElement {
  const { t } = useTranslation(['tradeForm', 'common']);
  const { values } = useFormikContext<TradeFormValues>();
  if (getFuturePointValue(values.ticker) !== null) return <PointsField ticker={values.ticker} />;

  const name = getPriceField(values);
  if (name === 'averagePrice') {
    return (
      <FormDecimalField
        name={name}
        label={t('common:terms.averagePrice')}
        prefix={CURRENCY_SYMBOL}
        placeholder={formatMoneyDigits(0)}
      />
    );
  }
  const unitPriceLabel =
    values.tradeType === 'exercise' ? t('fields.strike') : t('common:terms.price');
  const label = name === 'totalCost' ? t('fields.totalCost') : unitPriceLabel;
  return <FormMoneyField name={name} label={label} />;
}

function CostFieldSelector(): ReactElement {
  const { t } = useTranslation(['tradeForm', 'common']);
  const { value, onChange } = useFormField<CostField>('costField');
  return (
    <View style={styles.selector}>
      <Text variant="caption" color="textSubtle">
        {t('fields.costHint')}
      </Text>
      <Segments
        isCompact
        label={t('fields.costMode')}
        options={[
          { value: 'averagePrice', label: t('fields.costModes.averagePrice') },
          { value: 'totalCost', label: t('fields.costModes.totalCost') },
        ]}
        value={value}
        onChange={onChange}
      />
    </View>
  );
}

export function PriceFields(): ReactElement {
  const { t } = useTranslation(['tradeForm', 'common']);
  const { values } = useFormikContext<TradeFormValues>();
  const isFuture = getFuturePointValue(values.ticker) !== null;
  return (
    <>
      <FieldRow>
        <FormQuantityField
          name="quantity"
          label={isFuture ? t('fields.contracts') : t('common:terms.quantity')}
        />
        <PriceInput />
      </FieldRow>
      {getPriceField(values) !== 'unitPrice' && <CostFieldSelector />}
    </>
  );
}

const styles = StyleSheet.create({
  selector: { marginHorizontal: spacing.xs, marginVertical: -spacing.xs },
});
