import { AMENITIES, PREFERRED_GENDERS } from '@barsati/domain';
import { memo, type ReactElement } from 'react';

import { LifestyleTagsField } from '../../../../components/people/LifestyleTagsField';
import { MultiChoiceChips, SingleChoiceChips } from '../../../../components/ui';
import { useFieldProps } from '../../../../hooks/forms';
import { formatCount } from '../../../../text/formats';
import { AMENITY_LABELS, buildOptions, PREFERRED_GENDER_LABELS } from '../../../../text/labels';
import type { ListingForm } from '../useListingWizard';
import { CountField } from './CountField';
import { ExtraChargesField } from './ExtraChargesField';
import { OptionalSection } from './OptionalSection';
import { RentFields } from './RentFields';

const AMENITY_OPTIONS = buildOptions(AMENITIES, AMENITY_LABELS);
const GENDER_OPTIONS = buildOptions(PREFERRED_GENDERS, PREFERRED_GENDER_LABELS);
const COMMON_NOTICE_DAYS = [0, 15, 30, 60, 90];
const COMMON_LOCK_IN_MONTHS = [0, 1, 3, 6, 11, 12];

export const TermsStep = memo(function TermsStep({
  form,
  listingId,
}: {
  form: ListingForm;
  listingId: string;
}): ReactElement {
  const amenitiesField = useFieldProps(form.control, 'amenities');
  const genderField = useFieldProps(form.control, 'preferredGender');
  const lifestyleField = useFieldProps(form.control, 'lifestylePrefs');
  const periods = form.getValues(['noticePeriodDays', 'lockInMonths']);

  return (
    <>
      <RentFields form={form} listingId={listingId} />
      <ExtraChargesField form={form} />
      <MultiChoiceChips label="Amenities" options={AMENITY_OPTIONS} {...amenitiesField} />
      <SingleChoiceChips label="Preferred tenant" options={GENDER_OPTIONS} {...genderField} />
      <OptionalSection
        summary="Lifestyle, notice period and lock-in"
        isInitiallyExpanded={
          lifestyleField.value.length > 0 || periods.some((period) => period !== null)
        }
      >
        <LifestyleTagsField
          label="Lifestyle preferences"
          hint="Seekers see how well they match these."
          {...lifestyleField}
        />
        <CountField
          form={form}
          name="noticePeriodDays"
          label="Notice period"
          counts={COMMON_NOTICE_DAYS}
          formatLabel={(days) => (days === 0 ? 'No notice' : formatCount(days, 'day'))}
        />
        <CountField
          form={form}
          name="lockInMonths"
          label="Lock-in"
          counts={COMMON_LOCK_IN_MONTHS}
          formatLabel={(months) => (months === 0 ? 'No lock-in' : formatCount(months, 'month'))}
        />
      </OptionalSection>
    </>
  );
});
