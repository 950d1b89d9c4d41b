import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { Field, FormTextField, Text } from './ui';

const RUPEE_INPUT_PROPS = {
  isRupeeAmount: true,
  isLabelHidden: true,
  className: 'flex-1',
} as const;

interface RupeeRangeFieldsProps<Values extends FieldValues, Output> {
  label: string;
  /** Completes the inputs' labels, as in "Minimum rent". */
  noun: string;
  hint?: string;
  control: Control<Values, unknown, Output>;
  minName: FieldPath<Values>;
  maxName: FieldPath<Values>;
}

export function RupeeRangeFields<Values extends FieldValues, Output>({
  label,
  noun,
  hint,
  control,
  minName,
  maxName,
}: RupeeRangeFieldsProps<Values, Output>): ReactElement {
  return (
    <Field label={label} hint={hint}>
      <View className="flex-row items-start gap-2">
        <FormTextField
          control={control}
          name={minName}
          dependentName={maxName}
          label={`Minimum ${noun}`}
          placeholder="Min"
          {...RUPEE_INPUT_PROPS}
        />
        <Text aria-hidden color="muted" className="pt-4">
          –
        </Text>
        <FormTextField
          control={control}
          name={maxName}
          label={`Maximum ${noun}`}
          placeholder="Max"
          {...RUPEE_INPUT_PROPS}
        />
      </View>
    </Field>
  );
}
