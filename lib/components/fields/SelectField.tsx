import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { ChoiceProps } from '@/lib/components/option';
import { OptionSheet } from '@/lib/components/sheet/OptionSheet';

import type { FieldProps } from './FieldFrame';
import { PickerField } from './PickerField';

export interface SelectFieldProps<Value> extends FieldProps, ChoiceProps<Value> {
  placeholder?: string;
}

export function SelectField<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <View>
      <PickerField
        {...fieldProps}
        text={selectedOption?.label ?? null}
        icon="chevron-down"
        isOpen={isOpen}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={fieldProps.label}
        options={options}
        value={value}
        onSelect={onChange}
      />
    </View>
  );
}
