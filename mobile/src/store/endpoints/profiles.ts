import type { NotificationToggle, Profile, ProfileInput } from '@barsati/domain';

import { baseApi, createQueryFn } from './baseApi';

export const { useGetProfileQuery, useSaveProfileMutation, useSetNotificationToggleMutation } =
  baseApi.injectEndpoints({
    endpoints: (build) => ({
      getProfile: build.query<Profile | null, string>({
        queryFn: createQueryFn(({ backend }, userId) => backend.profiles.fetchProfile(userId)),
        providesTags: ['Profiles'],
      }),
      saveProfile: build.mutation<void, ProfileInput>({
        queryFn: createQueryFn(({ backend, getUserId }, input) =>
          backend.profiles.saveProfile(getUserId(), input),
        ),
        invalidatesTags: ['Profiles'],
      }),
      setNotificationToggle: build.mutation<
        void,
        { toggle: NotificationToggle; isEnabled: boolean }
      >({
        queryFn: createQueryFn(({ backend, getUserId }, { toggle, isEnabled }) =>
          backend.profiles.setNotificationToggle(getUserId(), toggle, isEnabled),
        ),
      }),
    }),
  });
