import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from './Chip';
import type { ChoiceGroupProps } from './choiceOption';
import { Field } from './Field';

interface MultiChoiceChipsProps<Value extends string | number> extends ChoiceGroupProps<Value> {
  value: readonly Value[];
  onChange: (value: Value[]) => void;
}

export function MultiChoiceChips<Value extends string | number>({
  label,
  isLabelHidden,
  options,
  value,
  onChange,
  hint,
  error,
}: MultiChoiceChipsProps<Value>): ReactElement {
  function toggleValue(pressedValue: Value): void {
    onChange(
      value.includes(pressedValue)
        ? value.filter((selectedValue) => selectedValue !== pressedValue)
        : [...value, pressedValue],
    );
  }

  return (
    <Field label={isLabelHidden ? undefined : label} hint={hint} error={error}>
      <View
        role="group"
        aria-label={label}
        className="-my-[3px] flex-row flex-wrap gap-x-2 gap-y-0.5"
      >
        {options.map((option) => (
          <Chip
            key={option.value}
            role="checkbox"
            label={option.label}
            icon={option.icon}
            isSelected={value.includes(option.value)}
            onPress={() => toggleValue(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}
