import type { ReactElement } from 'react';

import type { IsoDate } from '@/lib/domain/dates';
import type { Centavos } from '@/lib/domain/money';

import { DateField, type DateFieldProps } from './DateField';
import { DecimalField, MoneyField, QuantityField, type IntegerFieldProps } from './NumberFields';
import { SelectField, type SelectFieldProps } from './SelectField';
import { TextField, type TextFieldProps } from './TextField';
import { useFormField, useFormInput } from './useFormField';

/** An `error` prop takes precedence over the form's, for an error that the server reports. */
type Bound<Props> = Omit<Props, 'value' | 'onChange' | 'onBlur'> & { name: string };

interface FormTextFieldProps extends Bound<TextFieldProps> {
  /** Applied to the typed text before it is stored, for a mask or letter case. */
  transformText?: (text: string) => string;
}

export function FormTextField({
  name,
  ref,
  error,
  transformText = (text) => text,
  ...props
}: FormTextFieldProps): ReactElement {
  const binding = useFormInput<string>(name, ref);
  return (
    <TextField
      {...props}
      {...binding}
      error={error ?? binding.error}
      onChange={(text) => binding.onChange(transformText(text))}
    />
  );
}

export function FormMoneyField({
  name,
  ref,
  error,
  ...props
}: Bound<IntegerFieldProps>): ReactElement {
  const binding = useFormInput<Centavos | null>(name, ref);
  return <MoneyField {...props} {...binding} error={error ?? binding.error} />;
}

export function FormQuantityField({
  name,
  ref,
  error,
  ...props
}: Bound<IntegerFieldProps>): ReactElement {
  const binding = useFormInput<number | null>(name, ref);
  return <QuantityField {...props} {...binding} error={error ?? binding.error} />;
}

export function FormDecimalField({
  name,
  ref,
  error,
  ...props
}: Bound<TextFieldProps>): ReactElement {
  const binding = useFormInput<string>(name, ref);
  return <DecimalField {...props} {...binding} error={error ?? binding.error} />;
}

export function FormDateField({ name, error, ...props }: Bound<DateFieldProps>): ReactElement {
  const binding = useFormField<IsoDate | null>(name);
  return <DateField {...props} {...binding} error={error ?? binding.error} />;
}

export function FormSelectField<Value>({
  name,
  error,
  ...props
}: Bound<SelectFieldProps<Value>>): ReactElement {
  const binding = useFormField<Value | null>(name);
  return <SelectField<Value> {...props} {...binding} error={error ?? binding.error} />;
}
