import { MAX_LISTING_PHOTOS } from '@barsati/domain';
import { useEffect, useEffectEvent } from 'react';
import { useWatch } from 'react-hook-form';

import { useDraftActions } from '../../../hooks/draft';
import { usePhotoPicker, type PhotoPicker } from '../../../hooks/photos';
import { USER_CHANGE, type ListingForm } from './useListingWizard';

/** Android can kill the app behind the camera, so the draft is saved first and the photo recovered. */
export function useListingPhotoPicker(form: ListingForm): PhotoPicker {
  const photoKeys = useWatch({ control: form.control, name: 'photos' });
  const { waitForSave } = useDraftActions();
  const picker = usePhotoPicker({
    maxCount: MAX_LISTING_PHOTOS - photoKeys.length,
    onBeforeOpen: waitForSave,
    onPhotoAdded: (photoKey) =>
      form.setValue('photos', [...form.getValues('photos'), photoKey], USER_CHANGE),
  });

  const recoverPendingPhotos = useEffectEvent(picker.recoverPendingPhotos);
  useEffect(() => recoverPendingPhotos(), []);

  return picker;
}
