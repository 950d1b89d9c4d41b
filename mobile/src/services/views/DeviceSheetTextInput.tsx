import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useImperativeHandle, useRef, type ComponentRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import type { SheetTextInputProps } from './nativeViews';

/** Adapts the ref of BottomSheetTextInput, which can be undefined, to a TextInput ref. */
export function DeviceSheetTextInput({ ref, ...inputProps }: SheetTextInputProps): ReactElement {
  const inputRef = useRef<ComponentRef<typeof BottomSheetTextInput>>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current ?? null, []);
  return <BottomSheetTextInput ref={inputRef} {...inputProps} />;
}
