import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import type { ChangeEvent, ReactElement } from 'react';

import type { DatePickerProps } from '../../../mobile/src/services/views/nativeViews';
import { fontFamilies, useThemeColors, useThemeName } from '../../../mobile/src/theme';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function PreviewDatePicker({
  label,
  mode,
  value,
  minimumDate,
  onChange,
}: DatePickerProps): ReactElement {
  const colors = useThemeColors();
  const themeName = useThemeName();
  const inputFormat = INPUT_FORMATS[mode];

  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    if (target.validity.valid) onChange(parse(target.value, inputFormat, value));
  }

  return (
    <input
      type={mode}
      aria-label={label}
      required
      defaultValue={format(value, inputFormat)}
      min={minimumDate && format(minimumDate, inputFormat)}
      max={mode === 'date' ? '9999-12-31' : undefined}
      onChange={handleChange}
      style={{
        alignSelf: 'stretch',
        margin: '0 16px',
        padding: 16,
        borderRadius: 14,
        fontFamily: fontFamilies.semibold,
        fontSize: 17,
        color: colors.foreground,
        background: colors.fill,
        colorScheme: themeName,
      }}
    />
  );
}
