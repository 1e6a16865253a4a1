import type { ReactElement } from 'react';

import { CheckMark } from './CheckMark';
import { ListRow } from './ListRow';

interface CheckboxProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Checkbox({ label, hint, value, onChange }: CheckboxProps): ReactElement {
  return (
    <ListRow
      role="checkbox"
      isChecked={value}

      isFlush
      title={label}
      subtitle={hint}
      leading={<CheckMark isChecked={value} />}
      trailing={null}
      onPress={() => onChange(!value)}
    />
  );
}
