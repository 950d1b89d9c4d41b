import type { IconName } from './Icon';

export interface ChoiceOption<Value extends string | number> {
  value: Value;
  label: string;
  icon?: IconName;
}

export interface ChoiceGroupProps<Value extends string | number> {
  label: string;
  isLabelHidden?: boolean;
  options: readonly ChoiceOption<Value>[];
  hint?: string;
  error?: string;
}
