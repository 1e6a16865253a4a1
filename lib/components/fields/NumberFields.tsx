import type { ReactElement } from 'react';

import { CURRENCY_SYMBOL, formatMoneyDigits, formatQuantity } from '@/lib/i18n/formatNumber';
import { readMoneyInput, readQuantityInput } from '@/lib/i18n/inputMasks';

import { TextField, type TextFieldProps } from './TextField';

export interface IntegerFieldProps extends Omit<TextFieldProps, 'value' | 'onChange'> {
  value: number | null;
  onChange: (value: number | null) => void;
}

/** `value` is in centavos, or null when empty. Typed digits fill from the right. */
export function MoneyField({ value, onChange, ...fieldProps }: IntegerFieldProps): ReactElement {
  const text = value === null ? '' : formatMoneyDigits(value);
  return (
    <TextField
      inputMode="numeric"
      prefix={CURRENCY_SYMBOL}
      placeholder={formatMoneyDigits(0)}
      value={text}
      onChange={(nextText) => onChange(readMoneyInput(nextText, text))}
      {...fieldProps}
    />
  );
}

export function QuantityField({ value, onChange, ...fieldProps }: IntegerFieldProps): ReactElement {
  const text = value === null ? '' : formatQuantity(value);
  return (
    <TextField
      inputMode="numeric"
      placeholder={formatQuantity(0)}
      value={text}
      onChange={(nextText) => onChange(readQuantityInput(nextText, text))}
      {...fieldProps}
    />
  );
}

/**
 * `value` is the typed text, for `parseDecimal`. A keypad in another locale has only a dot, so a
 * dot typed at the end becomes the decimal comma.
 */
export function DecimalField({ onChange, ...fieldProps }: TextFieldProps): ReactElement {
  return (
    <TextField
      inputMode="decimal"
      onChange={(text) => onChange(text.replace(/^(\d*)\.$/, '$1,'))}
      {...fieldProps}
    />
  );
}
