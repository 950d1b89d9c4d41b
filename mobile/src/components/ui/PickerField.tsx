import { format } from 'date-fns/format';
import { useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { Button } from './Button';
import { SelectField } from './SelectField';
import { Sheet } from './Sheet';

const MODES = {
  date: {
    icon: 'calendar-outline',
    valueFormat: 'yyyy-MM-dd',
    displayFormat: 'd MMM yyyy',
    pickerLabel: 'Date picker',
  },
  time: {
    icon: 'time-outline',
    valueFormat: 'HH:mm',
    displayFormat: 'h:mm aaa',
    pickerLabel: 'Time picker',
  },
} as const;

export interface PickerFieldBaseProps {
  label: string;
  onChange: (value: string) => void;
  placeholder?: string;
  hint?: string;
  error?: string;
  className?: string;
}

interface PickerFieldProps extends PickerFieldBaseProps {
  mode: keyof typeof MODES;
  selectedDate: Date | null;
  /** Returns the picker's initial value when `selectedDate` is null. */
  getDefaultDate: () => Date;
  minimumDate?: Date;
}

/** The shared body of DateField and TimeField: a system dialog on Android, otherwise a sheet. */
export function PickerField({
  mode,
  selectedDate,
  getDefaultDate,
  minimumDate,
  onChange,
  placeholder = `Pick a ${mode}`,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const { DatePicker } = useServices().views;
  const { icon, valueFormat, displayFormat, pickerLabel } = MODES[mode];
  const [draftDate, setDraftDate] = useState<Date | null>(null);

  function openPicker(): void {
    const initialDate = selectedDate ?? getDefaultDate();
    setDraftDate(minimumDate && initialDate < minimumDate ? minimumDate : initialDate);
  }

  function closePicker(): void {
    setDraftDate(null);
  }

  function confirmDate(date: Date): void {
    closePicker();
    onChange(format(date, valueFormat));
  }

  function renderPicker(value: Date): ReactElement {
    const pickerProps = { label: pickerLabel, mode, value, minimumDate, onDismiss: closePicker };
    if (Platform.OS === 'android') return <DatePicker {...pickerProps} onChange={confirmDate} />;
    return (
      <Sheet
        isOpen
        title={fieldProps.label}
        onClose={closePicker}
        footer={<Button label="Done" onPress={() => confirmDate(value)} />}
      >
        <View className="-mx-4 items-center">
          <DatePicker {...pickerProps} onChange={setDraftDate} />
        </View>
      </Sheet>
    );
  }

  return (
    <>
      <SelectField
        icon={icon}
        value={selectedDate && format(selectedDate, displayFormat)}
        placeholder={placeholder}
        onPress={openPicker}
        {...fieldProps}
      />
      {draftDate && renderPicker(draftDate)}
    </>
  );
}
