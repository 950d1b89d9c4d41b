import {
  AMENITIES,
  FURNISHINGS,
  getEffectiveAvailableBy,
  MAX_RADIUS_KM,
  MIN_RADIUS_KM,
  OCCUPANCIES,
  PROPERTY_TYPES,
  type ListingSearch,
  type listingSearchSchema,
} from '@barsati/domain';
import { memo, type ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { View } from 'react-native';
import type { z } from 'zod';

import { useToday } from '../../hooks/clock';
import {
  AMENITY_LABELS,
  buildOptions,
  formatExclusiveGender,
  FURNISHING_LABELS,
  OCCUPANCY_LABELS,
  PREFERRED_GENDER_LABELS,
  PROPERTY_TYPE_LABELS,
} from '../../text/labels';
import { useFieldProps } from '../../hooks/forms';
import { RupeeRangeFields } from '../RupeeRangeFields';
import {
  DateField,
  IconButton,
  MultiChoiceChips,
  SingleChoiceChips,
  Slider,
  SwitchRow,
} from '../ui';

const PROPERTY_TYPE_OPTIONS = buildOptions(PROPERTY_TYPES, PROPERTY_TYPE_LABELS);
const OCCUPANCY_OPTIONS = buildOptions(OCCUPANCIES, OCCUPANCY_LABELS);
const FURNISHING_OPTIONS = buildOptions(FURNISHINGS, FURNISHING_LABELS);
const AMENITY_OPTIONS = buildOptions(AMENITIES, AMENITY_LABELS);
const GENDER_OPTIONS = buildOptions<'female' | 'male'>(['female', 'male'], PREFERRED_GENDER_LABELS);

interface FilterFieldsProps {
  control: Control<z.input<typeof listingSearchSchema>, unknown, ListingSearch>;
}

export const FilterFields = memo(function FilterFields({
  control,
}: FilterFieldsProps): ReactElement {
  const today = useToday();
  const radiusKm = useFieldProps(control, 'radiusKm');
  const propertyTypes = useFieldProps(control, 'filters.propertyTypes');
  const includesExtras = useFieldProps(control, 'filters.includesExtras');
  const occupancies = useFieldProps(control, 'filters.occupancies');
  const furnishings = useFieldProps(control, 'filters.furnishings');
  const amenities = useFieldProps(control, 'filters.amenities');
  const gender = useFieldProps(control, 'filters.gender');
  const isGenderExclusive = useFieldProps(control, 'filters.isGenderExclusive');
  const availableBy = useFieldProps(control, 'filters.availableBy');

  return (
    <>
      <MultiChoiceChips label="Property type" options={PROPERTY_TYPE_OPTIONS} {...propertyTypes} />
      <View className="gap-1">
        <RupeeRangeFields
          label="Rent per month"
          noun="rent"
          control={control}
          minName="filters.minRent"
          maxName="filters.maxRent"
        />
        <SwitchRow
          label="Count monthly extras"
          description="Such as maintenance, electricity and food"
          {...includesExtras}
        />
      </View>
      <Slider
        label="Distance"
        valueLabel={`Within ${radiusKm.value} km`}
        minimumValue={MIN_RADIUS_KM}
        maximumValue={MAX_RADIUS_KM}
        value={radiusKm.value}
        onChange={radiusKm.onChange}
      />
      <MultiChoiceChips label="Occupancy" options={OCCUPANCY_OPTIONS} {...occupancies} />
      <MultiChoiceChips label="Furnishing" options={FURNISHING_OPTIONS} {...furnishings} />
      <MultiChoiceChips label="Amenities" options={AMENITY_OPTIONS} {...amenities} />
      <View className="gap-1">
        <SingleChoiceChips
          label="Open to"
          options={GENDER_OPTIONS}
          onClear={gender.onChange}
          {...gender}
        />
        {gender.value !== null && (
          <SwitchRow
            label={formatExclusiveGender(gender.value)}
            description="Leave out places that are open to anyone"
            {...isGenderExclusive}
          />
        )}
      </View>
      <View className="flex-row items-end gap-2">
        <DateField
          label="Available by"
          value={
            availableBy.value === null ? '' : getEffectiveAvailableBy(availableBy.value, today)
          }
          minimumDate={today}
          onChange={availableBy.onChange}
          className="flex-1"
        />
        {availableBy.value !== null && (
          <IconButton
            icon="close"
            label="Clear date"
            size="large"
            shape="square"
            onPress={() => availableBy.onChange(null)}
          />
        )}
      </View>
    </>
  );
});
