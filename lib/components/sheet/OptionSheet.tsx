import type { ReactElement } from 'react';

import { OptionList, type OptionListProps } from '@/lib/components/OptionList';

import { Sheet, type SheetProps } from './Sheet';

type OptionSheetProps<Value> = SheetProps & OptionListProps<Value>;

/** Calls `onClose` and then `onSelect`. */
export function OptionSheet<Value>({
  options,
  value,
  onSelect,
  children,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  function selectOption(selectedValue: Value): void {
    sheetProps.onClose();
    onSelect(selectedValue);
  }

  return (
    <Sheet {...sheetProps}>
      <OptionList options={options} value={value} onSelect={selectOption} />
      {children}
    </Sheet>
  );
}
