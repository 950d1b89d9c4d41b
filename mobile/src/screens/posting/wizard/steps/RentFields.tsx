import { getRentUnitLabel, termsStepSchema } from '@barsati/domain';
import { memo, useEffect, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { RentGuideCard } from '../../../../components/listings/RentGuideCard';
import { DateField, FormTextField } from '../../../../components/ui';
import { useToday } from '../../../../hooks/clock';
import { useFieldProps } from '../../../../hooks/forms';
import type { ListingForm } from '../useListingWizard';

export const RentFields = memo(function RentFields({
  form,
  listingId,
}: {
  form: ListingForm;
  listingId: string;
}): ReactElement {
  const { control, trigger } = form;
  const today = useToday();
  const dateField = useFieldProps(control, 'availableFrom');
  const rent = useWatch({ control, name: 'rent' });
  const {
    lat,
    lng,
    propertyType,
    occupancy,
    peoplePerRoom = null,
    bedroomCount = null,
  } = form.getValues();
  const subject = { lat, lng, propertyType, occupancy, peoplePerRoom, bedroomCount };

  // The limit of the deposit depends on the rent.
  useEffect(() => {
    void trigger('deposit');
  }, [trigger, rent]);

  return (
    <>
      <FormTextField
        control={control}
        name="rent"
        label={`Rent ${getRentUnitLabel(subject).replace('/', 'per ')}`}
        isRupeeAmount
      />
      <View className="flex-row flex-wrap gap-x-3 gap-y-4">
        <FormTextField
          control={control}
          name="deposit"
          label="Deposit"
          placeholder="0"
          className="grow basis-40"
          isRupeeAmount
        />
        <View className="grow basis-40">
          <DateField label="Available from" minimumDate={today} {...dateField} />
        </View>
      </View>
      <RentGuideCard
        subject={subject}
        rent={termsStepSchema.shape.rent.safeParse(rent).data ?? null}
        excludedListingId={listingId}
        className="border border-border"
      />
    </>
  );
});
