import { MAX_LISTING_PHOTOS } from '@barsati/domain';
import { useWatch } from 'react-hook-form';

import { usePhotoPicker, type PhotoPicker } from '../../../hooks/photos';
import { USER_CHANGE, type ListingForm } from './useListingWizard';

export function useListingPhotoPicker(listingId: string, form: ListingForm): PhotoPicker {
  const photoKeys = useWatch({ control: form.control, name: 'photos' });
  return usePhotoPicker({
    pickerId: listingId,
    maxCount: MAX_LISTING_PHOTOS - photoKeys.length,
    onPhotoAdded: (photoKey) =>
      form.setValue('photos', [...form.getValues('photos'), photoKey], USER_CHANGE),
  });
}
