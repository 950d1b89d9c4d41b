import type { ReactElement } from 'react';

import { Field } from './Field';
import { Icon, type IconName } from './Icon';
import { InputBorder } from './InputBorder';
import { memoizeControl } from './memoizeControl';
import { PressableArea } from './PressableArea';
import { Text } from './Text';

interface SelectFieldProps {
  label: string;
  /** The text to display. An empty value shows `placeholder`. */
  value: string | null | undefined;
  placeholder: string;
  onPress: () => void;
  /** A leading icon, which replaces the trailing chevron. */
  icon?: IconName;
  hint?: string;
  error?: string;
  className?: string;
}

export const SelectField = memoizeControl(function SelectField({
  value,
  placeholder,
  onPress,
  icon,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  const text = value || placeholder;
  return (
    <Field {...fieldProps}>
      <PressableArea
        role="button"
        label={fieldProps.label}
        aria-valuetext={text}
        onPress={onPress}
        className="min-h-13 flex-row items-center gap-2 rounded-input bg-surface px-4 py-2"
      >
        <InputBorder hasError={Boolean(fieldProps.error)} />
        {icon && <Icon name={icon} color={value ? 'foreground' : 'muted'} />}
        <Text
          variant={value ? 'label' : 'body'}
          color={value ? 'foreground' : 'muted'}
          className="flex-1"
        >
          {text}
        </Text>
        {!icon && <Icon name="chevron-down" color="muted" size={18} />}
      </PressableArea>
    </Field>
  );
});
