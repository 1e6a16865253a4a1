import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormField } from '@/lib/components/fields/useFormField';
import { Segments } from '@/lib/components/Segments';
import { SIDES, type Side } from '@/lib/domain/records';

import type { TradeFormValues } from './formValues';

export function SideSegments(): ReactElement {
  const { t } = useTranslation(['tradeForm', 'common']);
  const { values } = useFormikContext<TradeFormValues>();
  const { value, onChange } = useFormField<Side>('side');
  const isOpeningBalance = values.tradeType === 'openingBalance';
  const options = SIDES.map((side) => ({
    value: side,
    label: isOpeningBalance ? t(`openingSides.${side}`) : t(`common:sides.${side}`),
  }));
  return <Segments label={t('side')} options={options} value={value} onChange={onChange} />;
}
