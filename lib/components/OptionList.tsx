import type { ReactElement } from 'react';

import { CheckMark } from './CheckMark';
import { DividedList } from './Divider';
import { ListRow } from './ListRow';
import type { Option } from './option';

export interface OptionListProps<Value> {
  options: readonly Option<Value>[];
  /** With a value (or null) the options are radio buttons; without one they are actions. */
  value?: Value | null;
  onSelect: (value: Value) => void;
}

export function OptionList<Value>({
  options,
  value,
  onSelect,
}: OptionListProps<Value>): ReactElement {
  const isChoice = value !== undefined;
  return (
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
          onPress={() => onSelect(option.value)}
        />
      ))}
    </DividedList>
  );
}
