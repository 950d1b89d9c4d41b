import type { ReactElement } from 'react';
import { View } from 'react-native';

interface InputBorderProps {
  hasError: boolean;
  isFocused?: boolean;
}

function getBorderClass({ hasError, isFocused }: InputBorderProps): string {
  if (hasError) return 'border-2 border-danger';
  return isFocused ? 'border-2 border-primary' : 'border border-outline';
}

/** Positioned absolutely, so a change of border width does not move the input's content. */
export function InputBorder(props: InputBorderProps): ReactElement {
  return (
    <View
      className={`pointer-events-none absolute inset-0 rounded-input ${getBorderClass(props)}`}
    />
  );
}
