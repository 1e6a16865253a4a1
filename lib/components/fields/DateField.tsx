import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Sheet } from '@/lib/components/sheet/Sheet';
import type { IsoDate } from '@/lib/domain/dates';
import { formatDate } from '@/lib/i18n/formatDate';

import type { DateLimits } from './dateLimits';
import { DatePicker } from './DatePicker';
import type { FieldProps } from './FieldFrame';
import { PickerField } from './PickerField';

export interface DateFieldProps extends FieldProps, DateLimits {
  value: IsoDate | null;
  onChange: (date: IsoDate) => void;
  placeholder?: string;
}

export function DateField({
  value,
  onChange,
  today,
  minDate,
  maxDate,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function selectDate(date: IsoDate): void {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <View>
      <PickerField
        {...fieldProps}
        text={value ? formatDate(value) : null}
        icon="calendar"
        isOpen={isOpen}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={fieldProps.label}>
        <DatePicker
          value={value}
          onSelect={selectDate}
          today={today}
          minDate={minDate}
          maxDate={maxDate}
        />
      </Sheet>
    </View>
  );
}
