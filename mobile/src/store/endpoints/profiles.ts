import type { NotificationToggle, Profile } from '@barsati/domain';

import type { ProfileUpdate } from '../../api/profiles';
import { baseApi, createQueryFn } from './baseApi';

export const { useGetProfileQuery, useSaveProfileMutation, useSetNotificationToggleMutation } =
  baseApi.injectEndpoints({
    endpoints: (build) => ({
      getProfile: build.query<Profile | null, string>({
        queryFn: createQueryFn(({ backend }, userId) => backend.profiles.fetchProfile(userId)),
        providesTags: ['Profiles'],
      }),
      saveProfile: build.mutation<void, ProfileUpdate>({
        queryFn: createQueryFn(({ backend, getUserId }, update) =>
          backend.profiles.saveProfile(getUserId(), update),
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
