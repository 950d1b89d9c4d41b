import { baseApi, createQueryFn } from './baseApi';

export const { useShareTextMutation, useSharePhotoMutation } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    shareText: build.mutation<void, string>({
      queryFn: createQueryFn(({ shareService }, message) => shareService.shareText(message)),
    }),
    sharePhoto: build.mutation<void, string>({
      queryFn: createQueryFn(({ backend, shareService }, photoKey) =>
        shareService.sharePhoto(backend.photos.getUrl(photoKey, 'full')),
      ),
    }),
  }),
});
