import { uploadPhotos, type PhotoUpload } from '../../services/photos/uploadPhotos';
import { baseApi, createQueryFn } from './baseApi';

interface ProfilePhotoChange {
  /** Null removes the photo. A key that has a local file is uploaded first. */
  photoKey: string | null;
  onUploadChange: (upload: PhotoUpload) => void;
}

export const { useSetProfilePhotoMutation } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    setProfilePhoto: build.mutation<void, ProfilePhotoChange>({
      queryFn: createQueryFn(async (services, { photoKey, onUploadChange }) => {
        const { backend, photoService } = services;
        if (photoKey !== null && photoService.getLocalUri(photoKey) !== null) {
          await uploadPhotos(services, [photoKey], onUploadChange);
          photoService.removeLocalFile(photoKey);
        }
        await backend.callFunction('setProfilePhoto', { photoKey });
      }),
      invalidatesTags: ['Profiles'],
    }),
  }),
});
