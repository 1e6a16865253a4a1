import type { ReactElement } from 'react';

import { CheckMark } from '@/lib/components/CheckMark';
import { DividedList } from '@/lib/components/Divider';
import { ListRow } from '@/lib/components/ListRow';
import type { Option } from '@/lib/components/option';

import { Sheet, type SheetProps } from './Sheet';

interface OptionSheetProps<Value> extends SheetProps {
  options: readonly Option<Value>[];
  /** With a value (or null) the options are radio buttons; without one they are actions. */
  value?: Value | null;
  /** Called after `onClose`. */
  onSelect: (value: Value) => void;
}

export function OptionSheet<Value>({
  options,
  value,
  onSelect,
  children,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  const isChoice = value !== undefined;
  return (
    <Sheet {...sheetProps}>
      <DividedList>
        {options.map((option) => (
          <ListRow
            key={String(option.value)}
            isFlush
            role={isChoice ? 'radio' : 'button'}
            isChecked={isChoice ? option.value === value : undefined}
            isDestructive={option.isDestructive}
            title={option.label}
            subtitle={option.hint}
            icon={option.icon}
            trailing={isChoice ? <CheckMark isRound isChecked={option.value === value} /> : null}
            onPress={() => {
              sheetProps.onClose();
              onSelect(option.value);
            }}
          />
        ))}
      </DividedList>
      {children}
    </Sheet>
  );
}
