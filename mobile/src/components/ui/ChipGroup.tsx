import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { ChoiceGroupProps } from './choiceOption';
import { Field } from './Field';

interface ChipGroupProps extends Omit<ChoiceGroupProps<string>, 'options'> {
  role: 'group' | 'radiogroup';
  children: ReactNode;
}

/** The shared layout of SingleChoiceChips and MultiChoiceChips. */
export function ChipGroup({
  role,
  label,
  isLabelHidden,
  hint,
  error,
  children,
}: ChipGroupProps): ReactElement {
  return (
    <Field label={isLabelHidden ? undefined : label} hint={hint} error={error}>
      <View
        role={role}
        aria-label={label}
        className="-my-[3px] flex-row flex-wrap gap-x-2 gap-y-0.5"
      >
        {children}
      </View>
    </Field>
  );
}
