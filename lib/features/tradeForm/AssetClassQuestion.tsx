import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/lib/components/Card';
import { ChipGroup } from '@/lib/components/Chip';
import { useFormField } from '@/lib/components/fields/useFormField';
import { Text } from '@/lib/components/Text';
import { createAssetClassResolver } from '@/lib/domain/instruments/assetClass';
import type { AssetClass } from '@/lib/domain/records';
import { useRecords } from '@/lib/records/useRecords';
import { spacing } from '@/lib/theme/metrics';

import type { TradeFormValues } from './formValues';
import { isAssetClassUnknown } from './tradeSchema';

const SUFFIX_11_CLASSES: readonly AssetClass[] = [
  'fii',
  'etf',
  'unit',
  'fiagro',
  'fixedIncomeEtf',
  'otherFund',
  'infrastructureFund',
];
const OTHER_CLASSES: readonly AssetClass[] = ['stock', 'bdr', 'subscriptionRight'];

/** Renders nothing when the ticker's class is known. */
export function AssetClassQuestion(): ReactElement | null {
  const { t } = useTranslation(['tradeForm', 'common']);
  const { ticker } = useFormikContext<TradeFormValues>().values;
  const { value, error, onChange } = useFormField<TradeFormValues['assetClasses']>('assetClasses');
  const { instrument: instruments } = useRecords();
  if (!isAssetClassUnknown(ticker, createAssetClassResolver(instruments))) return null;

  const question = t('assetClass.question', { ticker });
  const assetClasses = ticker.endsWith('11')
    ? SUFFIX_11_CLASSES
    : [...OTHER_CLASSES, ...SUFFIX_11_CLASSES];
  return (
    <Card style={styles.card}>
      <Text variant="bodyStrong">{question}</Text>
      <Text
        role={error ? 'alert' : undefined}
        variant="caption"
        color={error ? 'loss' : 'textSubtle'}
      >
        {error ?? t('assetClass.hint')}
      </Text>
      <ChipGroup
        label={question}
        options={assetClasses.map((assetClass) => ({
          value: assetClass,
          label: t(`common:assetClasses.${assetClass}`),
        }))}
        value={value[ticker] ?? null}
        onChange={(assetClass) => onChange({ ...value, [ticker]: assetClass })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.xs, paddingBottom: spacing.md } });
