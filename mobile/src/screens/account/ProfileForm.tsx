import { GENDERS, MAX_BIO_LENGTH, OCCUPATIONS, profileInputSchema } from '@barsati/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { DiscardChangesSheet } from '../../components/DiscardChangesSheet';
import { LifestyleTagsField } from '../../components/people/LifestyleTagsField';
import { RupeeRangeFields } from '../../components/RupeeRangeFields';
import { FailureBanner } from '../../components/states/FailureBanner';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { Button, FieldError, FormTextField, Screen, SingleChoiceChips } from '../../components/ui';
import { useIsOffline } from '../../hooks/device';
import { useFieldProps } from '../../hooks/forms';
import { useSaveProfileMutation } from '../../hooks/profiles';
import { useSaveSuccess } from '../../hooks/saveSuccess';
import { useOwnProfile, useSettings } from '../../hooks/session';
import { buildOptions, GENDER_LABELS, OCCUPATION_LABELS } from '../../text/labels';
import { CityField } from './CityField';
import { ProfilePhotoField } from './ProfilePhotoField';

const GENDER_OPTIONS = buildOptions(GENDERS, GENDER_LABELS);
const OCCUPATION_OPTIONS = buildOptions(OCCUPATIONS, OCCUPATION_LABELS);

interface ProfileFormProps {
  header: ReactNode;
  onSaved?: () => void;
}

export function ProfileForm({ header, onSaved }: ProfileFormProps): ReactElement {
  const { name, gender, occupation, city, bio, lifestyleTags } = useOwnProfile();
  const { budgetMin, budgetMax } = useSettings();
  const isOffline = useIsOffline();
  const [saveProfile, { isLoading, isSuccess, error }] = useSaveProfileMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(profileInputSchema),
    mode: 'onTouched',
    // An unedited field follows the stored value, which can arrive after the form has opened.
    resetOptions: {
      keepDirtyValues: true,
      keepErrors: true,
      keepTouched: true,
      keepIsSubmitted: true,
    },
    values: {
      name,
      gender,
      occupation,
      city,
      bio,
      lifestyleTags,
      budgetMin,
      budgetMax,
    },
  });
  const typedName = useWatch({ control, name: 'name' });
  const cityField = useFieldProps(control, 'city');
  const occupationField = useFieldProps(control, 'occupation');
  const genderField = useFieldProps(control, 'gender');
  const tagsField = useFieldProps(control, 'lifestyleTags');
  const { dirtyFields } = formState;
  const isBudgetEdited = Boolean(dirtyFields.budgetMin || dirtyFields.budgetMax);

  useSaveSuccess(isSuccess, () => onSaved?.());

  const footer = (
    <>
      <OfflineBanner message="Connect to save your profile." />
      <FailureBanner error={error} />
      {formState.isSubmitted && Object.keys(formState.errors).length > 0 && (
        <FieldError message="Check the fields marked above." />
      )}
      <Button
        label="Save"
        isBusy={isLoading}
        isDisabled={isOffline}
        onPress={handleSubmit((input) => saveProfile({ ...input, isBudgetEdited }))}
      />
    </>
  );

  return (
    <Screen background="surface" header={header} footer={footer} isScrollable className="gap-5">
      <ProfilePhotoField name={typedName} />
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="Your full name"
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <CityField {...cityField} />
      <SingleChoiceChips label="Occupation" options={OCCUPATION_OPTIONS} {...occupationField} />
      <SingleChoiceChips
        label="Gender (optional)"
        options={GENDER_OPTIONS}
        onClear={genderField.onChange}
        {...genderField}
      />
      <LifestyleTagsField
        label="Your habits (optional)"
        hint="We use these to match you with flatmates."
        {...tagsField}
      />
      <RupeeRangeFields
        label="Monthly budget (optional)"
        noun="budget"
        hint="Only you see this."
        control={control}
        minName="budgetMin"
        maxName="budgetMax"
      />
      <FormTextField
        control={control}
        name="bio"
        label="Bio (optional)"
        placeholder="What should a flatmate or an owner know about you?"
        maxLength={MAX_BIO_LENGTH}
        multiline
      />
      <DiscardChangesSheet hasChanges={formState.isDirty && !isSuccess} />
    </Screen>
  );
}
