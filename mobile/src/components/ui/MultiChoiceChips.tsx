import type { ReactElement } from 'react';

import { Chip } from './Chip';
import { ChipGroup } from './ChipGroup';
import type { ChoiceGroupProps } from './choiceOption';

interface MultiChoiceChipsProps<Value extends string | number> extends ChoiceGroupProps<Value> {
  value: readonly Value[];
  onChange: (value: Value[]) => void;
}

export function MultiChoiceChips<Value extends string | number>({
  options,
  value,
  onChange,
  ...groupProps
}: MultiChoiceChipsProps<Value>): ReactElement {
  function toggleValue(pressedValue: Value): void {
    onChange(
      value.includes(pressedValue)
        ? value.filter((selectedValue) => selectedValue !== pressedValue)
        : [...value, pressedValue],
    );
  }

  return (
    <ChipGroup role="group" {...groupProps}>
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
    </ChipGroup>
  );
}
