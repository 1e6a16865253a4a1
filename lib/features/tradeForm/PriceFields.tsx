import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldRow } from '@/lib/components/fields/FieldRow';
import {
  FormDecimalField,
  FormMoneyField,
  FormQuantityField,
} from '@/lib/components/fields/FormFields';
import { PriceField } from '@/lib/components/fields/PriceField';
import { useFormField, useFormInput } from '@/lib/components/fields/useFormField';
import { Segments } from '@/lib/components/Segments';
import { Text } from '@/lib/components/Text';
import { isSupportedFuture } from '@/lib/domain/instruments/derivatives';
import type { Centavos } from '@/lib/domain/money';
import { CURRENCY_SYMBOL, formatMoneyDigits } from '@/lib/i18n/formatNumber';
import { spacing } from '@/lib/theme/metrics';

import { getPriceFieldName, type CostField, type TradeFormValues } from './formValues';

function UnitPriceInput(): ReactElement {
  const { t } = useTranslation(['tradeForm', 'common']);
  const { ticker, tradeType } = useFormikContext<TradeFormValues>().values;
  const binding = useFormInput<Centavos | null>('unitPrice');
  const moneyLabel = tradeType === 'exercise' ? t('fields.strike') : t('common:terms.price');
  const label = isSupportedFuture(ticker) ? t('fields.points') : moneyLabel;
  return <PriceField {...binding} ticker={ticker} label={label} />;
}

function PriceInput(): ReactElement {
  const { t } = useTranslation(['tradeForm', 'common']);
  const name = getPriceFieldName(useFormikContext<TradeFormValues>().values);
  switch (name) {
    case 'unitPrice':
      return <UnitPriceInput />;
    case 'totalCost':
      return <FormMoneyField name={name} label={t('fields.totalCost')} />;
    case 'averagePrice':
      return (
        <FormDecimalField
          name={name}
          label={t('common:terms.averagePrice')}
          prefix={CURRENCY_SYMBOL}
          placeholder={formatMoneyDigits(0)}
        />
      );
  }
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
  const isFuture = isSupportedFuture(values.ticker);
  return (
    <>
      <FieldRow>
        <FormQuantityField
          name="quantity"
          label={isFuture ? t('fields.contracts') : t('common:terms.quantity')}
        />
        <PriceInput />
      </FieldRow>
      {getPriceFieldName(values) !== 'unitPrice' && <CostFieldSelector />}
    </>
  );
}

const styles = StyleSheet.create({
  selector: { marginHorizontal: spacing.xs, marginVertical: -spacing.xs },
});
