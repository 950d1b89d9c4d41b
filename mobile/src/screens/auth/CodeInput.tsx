import { CODE_LENGTH, extractCodeDigits } from '@barsati/domain';
import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { InputBorder, Text } from '../../components/ui';

interface CodeInputProps {
  code: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

/** One invisible input over a row of boxes, so that paste and autofill fill every digit. */
export function CodeInput({ code, hasError, onChange }: CodeInputProps): ReactElement {
  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View key={index} className="min-h-[60px] flex-1 items-center justify-center">
            <InputBorder hasError={hasError} isFocused={index === code.length} />
            <Text variant="title">{code.charAt(index)}</Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={`${CODE_LENGTH}-digit code`}
        value={code}
        onChangeText={(text) => onChange(extractCodeDigits(text))}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        returnKeyType="done"
        autoFocus
        caretHidden
        // iOS sends no touches to a view whose opacity is 0.01 or less.
        className="absolute inset-0 text-transparent opacity-[0.02]"
      />
    </View>
  );
}
