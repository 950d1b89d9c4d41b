import { parseISO } from 'date-fns/parseISO';
import { startOfToday } from 'date-fns/startOfToday';
import type { ReactElement } from 'react';

import { PickerField, type PickerFieldBaseProps } from './PickerField';

interface DateFieldProps extends PickerFieldBaseProps {
  /** `yyyy-MM-dd`, or '' for no date. */
  value: string;
  /** `yyyy-MM-dd`. */
  minimumDate?: string;
}

export function DateField({ value, minimumDate, ...fieldProps }: DateFieldProps): ReactElement {
  return (
    <PickerField
      mode="date"
      selectedDate={value ? parseISO(value) : null}
      getDefaultDate={startOfToday}
      minimumDate={minimumDate ? parseISO(minimumDate) : undefined}
      {...fieldProps}
    />
  );
}
