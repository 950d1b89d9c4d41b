import type { Profile } from '@barsati/domain';
import { skipToken } from '@reduxjs/toolkit/query/react';

import { useGetProfileQuery } from '../store/endpoints/profiles';

export {
  useGetProfileQuery,
  useSaveProfileMutation,
  useSetNotificationToggleMutation,
} from '../store/endpoints/profiles';

export const DELETED_USER_NAME = 'Deleted user';

export interface PublicProfile {
  /** Undefined while it loads, after a failed request, and for a deleted user. */
  profile: Profile | undefined;
  /** Undefined only while it loads. */
  displayName: string | undefined;
  isDeleted: boolean;
}

export function usePublicProfile(userId: string | undefined): PublicProfile {
  const { currentData: profile, isError } = useGetProfileQuery(userId ?? skipToken);
  if (profile === undefined)
    return { profile, displayName: isError ? 'Barsati user' : undefined, isDeleted: false };
  if (profile === null || profile.deletedAt !== null)
    return { profile: undefined, displayName: DELETED_USER_NAME, isDeleted: true };
  return { profile, displayName: profile.name, isDeleted: false };
}
