import type { ReactElement } from 'react';

import { Chip } from './Chip';
import { ChipGroup } from './ChipGroup';
import type { ChoiceGroupProps } from './choiceOption';

interface SingleChoiceChipsProps<Value extends string | number> extends ChoiceGroupProps<Value> {
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Makes the choice optional: called with null when the selected chip is pressed. */
  onClear?: (value: null) => void;
}

export function SingleChoiceChips<Value extends string | number>({
  options,
  value,
  onChange,
  onClear,
  ...groupProps
}: SingleChoiceChipsProps<Value>): ReactElement {
  function selectValue(pressedValue: Value): void {
    if (pressedValue === value) onClear?.(null);
    else onChange(pressedValue);
  }

  return (
    <ChipGroup role="radiogroup" {...groupProps}>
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
    </ChipGroup>
  );
}
