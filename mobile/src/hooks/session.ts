import type { Profile, Settings } from '@barsati/domain';
import { useContext } from 'react';

import { OwnProfileContext } from '../context/OwnProfileContext';
import { selectHasDraft } from '../store/slices/draft';
import { selectUnsentMessageCount } from '../store/slices/messageQueue';
import { selectHasRequirementDraft } from '../store/slices/requirementDraft';
import { selectSettings, signOutRequested } from '../store/slices/session';
import { useAppDispatch, useAppSelector } from './store';

export { useRequestCodeMutation, useSignInMutation } from '../store/endpoints/auth';

export function useOwnProfile(): Profile {
  const profile = useContext(OwnProfileContext);
  if (profile === null) throw new Error('useOwnProfile requires a signed-in screen');
  return profile;
}

export function useSettings(): Settings {
  return useAppSelector(selectSettings);
}

interface SignOut {
  signOut: () => void;
  hasListingDraft: boolean;
  hasRequirementDraft: boolean;
  unsentMessageCount: number;
}

export function useSignOut(): SignOut {
  const dispatch = useAppDispatch();
  return {
    signOut: () => dispatch(signOutRequested()),
    hasListingDraft: useAppSelector(selectHasDraft),
    hasRequirementDraft: useAppSelector(selectHasRequirementDraft),
    unsentMessageCount: useAppSelector(selectUnsentMessageCount),
  };
}
