import type { ReactElement } from 'react';

import { isSupportedFuture } from '@/lib/domain/instruments/derivatives';
import { CENTAVOS_PER_REAL } from '@/lib/domain/money';

import { MoneyField, QuantityField, type IntegerFieldProps } from './NumberFields';

/** The index futures are quoted in whole points; the others have decimals. */
const WHOLE_POINT_FUTURE_PATTERN = /^(WIN|IND)/;

/** `value` is in centavos or, when `ticker` is a future, in hundredths of a point. */
export function PriceField({
  ticker,
  ...fieldProps
}: IntegerFieldProps & { ticker: string }): ReactElement {
  const { value, onChange } = fieldProps;
  if (!isSupportedFuture(ticker)) return <MoneyField {...fieldProps} />;
  if (!WHOLE_POINT_FUTURE_PATTERN.test(ticker)) {
    return <MoneyField {...fieldProps} prefix={undefined} />;
  }
  return (
    <QuantityField
      {...fieldProps}
      value={value && value / CENTAVOS_PER_REAL}
      onChange={(points) => onChange(points && points * CENTAVOS_PER_REAL)}
    />
  );
}
