import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from './Chip';
import type { ChoiceGroupProps } from './choiceOption';
import { Field } from './Field';

interface SingleChoiceChipsProps<Value extends string | number> extends ChoiceGroupProps<Value> {
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Makes the choice optional: called with null when the selected chip is pressed. */
  onClear?: (value: null) => void;
}

export function SingleChoiceChips<Value extends string | number>({
  label,
  isLabelHidden,
  options,
  value,
  onChange,
  onClear,
  hint,
  error,
}: SingleChoiceChipsProps<Value>): ReactElement {
  function selectValue(pressedValue: Value): void {
    if (pressedValue === value) onClear?.(null);
    else onChange(pressedValue);
  }

  return (
    <Field label={isLabelHidden ? undefined : label} hint={hint} error={error}>
      <View
        role="radiogroup"
        aria-label={label}
        className="-my-[3px] flex-row flex-wrap gap-x-2 gap-y-0.5"
      >
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => selectValue(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}
