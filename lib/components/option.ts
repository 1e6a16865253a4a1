import type { IconName } from './Icon';

export interface Option<Value> {
  value: Value;
  label: string;
  hint?: string;
  icon?: IconName;
  isDestructive?: boolean;
}

export interface ChoiceProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}
