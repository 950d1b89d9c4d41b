import {
  MAX_NOTE_LENGTH,
  OCCUPANCIES,
  PROPERTY_TYPES,
  type RequirementFormValues,
  type RequirementInput,
} from '@barsati/domain';
import { memo, type ReactElement } from 'react';
import type { Control } from 'react-hook-form';

import { LifestyleTagsField } from '../../../components/people/LifestyleTagsField';
import { RupeeRangeFields } from '../../../components/RupeeRangeFields';
import { DateField, FormTextField, SingleChoiceChips } from '../../../components/ui';
import { useToday } from '../../../hooks/clock';
import { useFieldProps } from '../../../hooks/forms';
import { buildOptions, OCCUPANCY_LABELS, PROPERTY_TYPE_LABELS } from '../../../text/labels';
import { LocalitiesField } from './LocalitiesField';

const PROPERTY_TYPE_OPTIONS = buildOptions(PROPERTY_TYPES, PROPERTY_TYPE_LABELS);
const OCCUPANCY_OPTIONS = buildOptions(OCCUPANCIES, OCCUPANCY_LABELS);

interface RequirementFieldsProps {
  control: Control<RequirementFormValues, unknown, RequirementInput>;
}

export const RequirementFields = memo(function RequirementFields({
  control,
}: RequirementFieldsProps): ReactElement {
  const today = useToday();
  const localitiesField = useFieldProps(control, 'localities');
  const moveInDateField = useFieldProps(control, 'moveInDate');
  const propertyTypeField = useFieldProps(control, 'propertyType');
  const occupancyField = useFieldProps(control, 'occupancy');
  const tagsField = useFieldProps(control, 'lifestyleTags');

  return (
    <>
      <LocalitiesField {...localitiesField} />
      <RupeeRangeFields
        label="Monthly budget"
        noun="budget"
        hint="Owners and flatmates see this."
        control={control}
        minName="budgetMin"
        maxName="budgetMax"
      />
      <DateField label="Move-in date" minimumDate={today} {...moveInDateField} />
      <SingleChoiceChips
        label="Type of place (optional)"
        options={PROPERTY_TYPE_OPTIONS}
        onClear={propertyTypeField.onChange}
        {...propertyTypeField}
      />
      <SingleChoiceChips
        label="Occupancy (optional)"
        options={OCCUPANCY_OPTIONS}
        onClear={occupancyField.onChange}
        {...occupancyField}
      />
      <LifestyleTagsField label="Your habits (optional)" {...tagsField} />
      <FormTextField
        control={control}
        name="note"
        label="Note (optional)"
        placeholder="What matters to you in a home or a flatmate?"
        maxLength={MAX_NOTE_LENGTH}
        multiline
      />
    </>
  );
});
