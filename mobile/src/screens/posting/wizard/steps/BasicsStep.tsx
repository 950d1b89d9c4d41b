import {
  FURNISHINGS,
  MAX_BEDROOM_COUNT,
  MAX_PEOPLE_PER_ROOM,
  OCCUPANCIES,
  POSTER_ROLES,
  PROPERTY_TYPES,
  type PropertyType,
} from '@barsati/domain';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { FieldError, OptionCard, SingleChoiceChips } from '../../../../components/ui';
import { useFieldProps } from '../../../../hooks/forms';
import {
  buildOptions,
  formatBedroomCount,
  FURNISHING_LABELS,
  OCCUPANCY_LABELS,
  PROPERTY_TYPE_LABELS,
} from '../../../../text/labels';
import type { ListingForm } from '../useListingWizard';
import { CountField } from './CountField';
import { OptionalSection } from './OptionalSection';

const PROPERTY_TYPE_DESCRIPTIONS: Record<PropertyType, string> = {
  flat: 'The whole home',
  room: 'A room in a shared flat',
  pg: 'A paying-guest stay',
};
const OCCUPANCY_OPTIONS = buildOptions(OCCUPANCIES, OCCUPANCY_LABELS);
const FURNISHING_OPTIONS = buildOptions(FURNISHINGS, FURNISHING_LABELS);
const POSTER_ROLE_OPTIONS = buildOptions(POSTER_ROLES, {
  owner: { label: 'I own it' },
  resident: { label: 'I live here' },
});
const BATHROOM_OPTIONS = [
  { value: 'attached', label: 'Attached', isAttached: true },
  { value: 'common', label: 'Common', isAttached: false },
];

function createRange(min: number, max: number): number[] {
  return Array.from({ length: max - min + 1 }, (_, index) => min + index);
}

function OptionalBasics({ form }: { form: ListingForm }): ReactElement {
  const roleField = useFieldProps(form.control, 'posterRole');
  const bathroomField = useFieldProps(form.control, 'hasAttachedBathroom');
  const values = form.getValues(['posterRole', 'bedroomCount', 'hasAttachedBathroom']);

  return (
    <OptionalSection
      summary="Your role, BHK and bathroom"
      isInitiallyExpanded={values.some((value) => value !== null)}
    >
      <SingleChoiceChips
        label="Your role"
        options={POSTER_ROLE_OPTIONS}
        onClear={roleField.onChange}
        {...roleField}
      />
      <CountField
        form={form}
        name="bedroomCount"
        label="Size of the whole home"
        counts={createRange(0, MAX_BEDROOM_COUNT)}
        formatLabel={formatBedroomCount}
      />
      <SingleChoiceChips
        label="Bathroom"
        options={BATHROOM_OPTIONS}
        value={BATHROOM_OPTIONS.find(({ isAttached }) => isAttached === bathroomField.value)?.value}
        onChange={(value) => bathroomField.onChange(value === 'attached')}
        onClear={bathroomField.onChange}
      />
    </OptionalSection>
  );
}

export const BasicsStep = memo(function BasicsStep({ form }: { form: ListingForm }): ReactElement {
  const typeField = useFieldProps(form.control, 'propertyType');
  const occupancyField = useFieldProps(form.control, 'occupancy');
  const furnishingField = useFieldProps(form.control, 'furnishing');

  return (
    <>
      <View role="radiogroup" aria-label="Property type" className="gap-2">
        {PROPERTY_TYPES.map((propertyType) => (
          <OptionCard
            key={propertyType}
            {...PROPERTY_TYPE_LABELS[propertyType]}
            description={PROPERTY_TYPE_DESCRIPTIONS[propertyType]}
            isSelected={typeField.value === propertyType}
            onPress={() => typeField.onChange(propertyType)}
          />
        ))}
        <FieldError message={typeField.error} />
      </View>
      <SingleChoiceChips label="Occupancy" options={OCCUPANCY_OPTIONS} {...occupancyField} />
      {occupancyField.value === 'shared' && (
        <CountField
          form={form}
          name="peoplePerRoom"
          label="People per room (optional)"
          counts={createRange(2, MAX_PEOPLE_PER_ROOM)}
          formatLabel={String}
        />
      )}
      <SingleChoiceChips label="Furnishing" options={FURNISHING_OPTIONS} {...furnishingField} />
      <OptionalBasics form={form} />
    </>
  );
});
