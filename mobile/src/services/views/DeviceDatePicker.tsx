import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { useThemeColors, useThemeName } from '../../theme';
import type { DatePickerProps } from './nativeViews';

const IOS_DISPLAYS = { date: 'inline', time: 'spinner' } as const;

export function DeviceDatePicker({
  label,
  mode,
  value,
  minimumDate,
  onChange,
  onDismiss,
}: DatePickerProps): ReactElement {
  const themeName = useThemeName();
  const colors = useThemeColors();

  // Android resets the open dialog to `value` whenever a callback's identity changes.
  const callbacksRef = useRef({ onChange, onDismiss });
  useEffect(() => {
    callbacksRef.current = { onChange, onDismiss };
  });
  const handleValueChange = useCallback(
    (_event: unknown, date: Date) => callbacksRef.current.onChange(date),
    [],
  );
  const handleDismiss = useCallback(() => callbacksRef.current.onDismiss(), []);

  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode={mode}
      display={Platform.OS === 'ios' ? IOS_DISPLAYS[mode] : 'default'}
      value={value}
      minimumDate={minimumDate}
      accentColor={colors.primary}
      themeVariant={themeName}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
    />
  );
}
