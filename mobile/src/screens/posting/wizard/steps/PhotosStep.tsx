import { containsBrokerageTerms, MAX_DESCRIPTION_LENGTH, MAX_TITLE_LENGTH } from '@barsati/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Banner, FormTextField } from '../../../../components/ui';
import type { ListingForm } from '../useListingWizard';
import { PhotosField, type PhotosFieldProps } from './PhotosField';

function BrokerageReminder({ form }: { form: ListingForm }): ReactElement {
  const texts = useWatch({ control: form.control, name: ['title', 'description'] });
  const isFlagged = texts.some(containsBrokerageTerms);
  return (
    <Banner
      tone={isFlagged ? 'warning' : 'success'}
      icon="shield-checkmark-outline"
      title="Barsati allows no brokerage."
      message={
        isFlagged
          ? 'Your text mentions brokerage or commission, so a moderator will read it.'
          : 'Owners and tenants only, please.'
      }
    />
  );
}

export function PhotosStep(props: PhotosFieldProps): ReactElement {
  const { form } = props;
  return (
    <>
      <PhotosField {...props} />
      <BrokerageReminder form={form} />
      <FormTextField
        control={form.control}
        name="title"
        label="Title"
        placeholder="Sunny room with a balcony"
        maxLength={MAX_TITLE_LENGTH}
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('description')}
      />
      <FormTextField
        control={form.control}
        name="description"
        label="Description (optional)"
        placeholder="Who lives here, what is nearby, and any house rules"
        maxLength={MAX_DESCRIPTION_LENGTH}
        multiline
      />
    </>
  );
}
