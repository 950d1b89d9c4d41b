import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';

import { PickerField, type PickerFieldBaseProps } from './PickerField';

const DEFAULT_TIME = '11:00';

/** The picker takes a Date and ignores its day. */
function parseTime(time: string): Date {
  return parseISO(`2000-01-01T${time}`);
}

interface TimeFieldProps extends PickerFieldBaseProps {
  /** `HH:mm`, or '' for no time. */
  value: string;
}

export function TimeField({ value, ...fieldProps }: TimeFieldProps): ReactElement {
  return (
    <PickerField
      mode="time"
      selectedDate={value ? parseTime(value) : null}
      getDefaultDate={() => parseTime(DEFAULT_TIME)}
      {...fieldProps}
    />
  );
}
