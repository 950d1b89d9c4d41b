import { formatTypedAmount } from '@barsati/domain';
import {
  startTransition,
  useContext,
  useOptimistic,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { fontFamilies, useThemeColors } from '../../theme';
import { Field } from './Field';
import { Icon, type IconName } from './Icon';
import { InputBorder } from './InputBorder';
import { IsInsideSheetContext } from './sheetContext';
import { Text } from './Text';

const NUMBER_PAD_PROPS = { keyboardType: 'number-pad', returnKeyType: 'done' } as const;

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  /** Adds ₹ and the number pad, and shows the amount with grouped digits while not focused. */
  isRupeeAmount?: boolean;
  icon?: IconName;
  /** Shows a character counter. Longer text is kept, for the form's schema to reject. */
  maxLength?: number;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  value,
  onChangeText,
  isLabelHidden,
  error,
  hint,
  isRupeeAmount = false,
  icon,
  maxLength,
  multiline,
  onFocus,
  onBlur,
  className,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useThemeColors();
  const { SheetTextInput } = useServices().views;
  const isInsideSheet = useContext(IsInsideSheetContext);
  const Input = isInsideSheet ? SheetTextInput : TextInput;
  const [isFocused, setIsFocused] = useState(false);
  const [displayedText, setOptimisticText] = useOptimistic(value);

  function handleChangeText(text: string): void {
    // Inside a Sheet, `value` arrives one commit late, and a stale value would move the caret.
    if (isInsideSheet) startTransition(() => setOptimisticText(text));
    onChangeText(text);
  }

  const counter = maxLength !== undefined && (
    <Text
      variant="caption"
      color={value.length > maxLength ? 'danger' : 'muted'}
    >{`${value.length} / ${maxLength}`}</Text>
  );

  return (
    <Field
      label={isLabelHidden ? undefined : label}
      right={counter}
      hint={hint}
      error={error}
      className={className}
    >
      <View className="flex-row items-center gap-2 rounded-input bg-surface px-4">
        <InputBorder isFocused={isFocused} hasError={Boolean(error)} />
        {icon && <Icon name={icon} color="muted" />}
        {isRupeeAmount && (
          <Text variant="label" color="muted">
            ₹
          </Text>
        )}
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint}
          value={isRupeeAmount && !isFocused ? formatTypedAmount(value) : displayedText}
          multiline={multiline}
          autoComplete="off"
          placeholderTextColor={colors.muted}
          cursorColor={colors.primary}
          onChangeText={handleChangeText}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, multiline && styles.multiline, { color: colors.foreground }]}
          {...(isRupeeAmount && NUMBER_PAD_PROPS)}
          {...inputProps}
        />
      </View>
    </Field>
  );
}

// SheetTextInput is a third-party component, which takes no className.
const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    paddingHorizontal: 0,
    paddingVertical: 12,
    fontFamily: fontFamilies.medium,
    fontSize: 15,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 104,
    fontFamily: fontFamilies.regular,
    lineHeight: 22,
    textAlignVertical: 'top',
  },
});
