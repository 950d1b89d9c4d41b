import {
  CHARGE_FREQUENCIES,
  CHARGE_TYPES,
  type ChargeType,
  type ListingFormValues,
} from '@barsati/domain';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { View } from 'react-native';

import { Field, MultiChoiceChips, SingleChoiceChips, TextField } from '../../../../components/ui';
import { useFieldProps } from '../../../../hooks/forms';
import { buildOptions, CHARGE_TYPE_LABELS } from '../../../../text/labels';
import type { ListingForm } from '../useListingWizard';

type RawCharge = NonNullable<ListingFormValues['extraCharges']>[number];
type ChargeChoice = ChargeType | 'none';

const CHARGE_OPTIONS = buildOptions<ChargeChoice>(['none', ...CHARGE_TYPES], {
  none: { label: 'No extra charges' },
  ...CHARGE_TYPE_LABELS,
});
const FREQUENCY_OPTIONS = buildOptions(CHARGE_FREQUENCIES, {
  monthly: { label: 'Monthly' },
  one_time: { label: 'One-time' },
});
const ONE_TIME_CHARGE_TYPES: ChargeType[] = ['setup', 'painting'];

function createCharge(type: ChargeType): RawCharge {
  const frequency = ONE_TIME_CHARGE_TYPES.includes(type) ? 'one_time' : 'monthly';
  return { type, amount: '', frequency };
}

function getChoices(charges: RawCharge[] | null): ChargeChoice[] {
  if (charges === null) return [];
  return charges.length === 0 ? ['none'] : charges.map(({ type }) => type);
}

/** The last of `choices` is the newest, so it decides between "none" and the charge types. */
function applyChoices(charges: RawCharge[] | null, choices: ChargeChoice[]): RawCharge[] | null {
  if (choices.length === 0) return null;
  if (choices.at(-1) === 'none') return [];
  return choices
    .filter((choice) => choice !== 'none')
    .map((type) => charges?.find((charge) => charge.type === type) ?? createCharge(type));
}

interface ChargeRowProps {
  charge: RawCharge;
  error: string | undefined;
  onChange: (charge: RawCharge) => void;
}

function ChargeRow({ charge, error, onChange }: ChargeRowProps): ReactElement {
  const { label } = CHARGE_TYPE_LABELS[charge.type];
  return (
    <Field label={label} error={error} className="rounded-photo bg-background p-3">
      <View className="flex-row flex-wrap items-center gap-2">
        <TextField
          label={`${label} amount`}
          isLabelHidden
          isRupeeAmount
          value={String(charge.amount)}
          onChangeText={(amount) => onChange({ ...charge, amount })}
          className="grow basis-32"
        />
        <SingleChoiceChips
          label={`${label} is paid`}
          isLabelHidden
          options={FREQUENCY_OPTIONS}
          value={charge.frequency}
          onChange={(frequency) => onChange({ ...charge, frequency })}
        />
      </View>
    </Field>
  );
}

export function ExtraChargesField({ form }: { form: ListingForm }): ReactElement {
  const { value: charges = null, onChange } = useFieldProps(form.control, 'extraCharges');
  const { errors } = useFormState({ control: form.control, name: 'extraCharges' });

  // Does not validate, so that a new row has no error before the user can type its amount.
  function changeChoices(choices: ChargeChoice[]): void {
    form.setValue('extraCharges', applyChoices(charges, choices), { shouldDirty: true });
    form.clearErrors('extraCharges');
  }

  return (
    <View className="gap-2.5">
      <MultiChoiceChips
        label="Extra charges (optional)"
        options={CHARGE_OPTIONS}
        value={getChoices(charges)}
        onChange={changeChoices}
      />
      {charges?.map((charge, index) => (
        <ChargeRow
          key={charge.type}
          charge={charge}
          error={errors.extraCharges?.[index]?.amount?.message}
          onChange={(changedCharge) =>
            onChange(charges.map((other) => (other === charge ? changedCharge : other)))
          }
        />
      ))}
    </View>
  );
}
