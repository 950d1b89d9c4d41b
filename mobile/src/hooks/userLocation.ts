import type { Locality } from '@barsati/domain';
import { useEffect, useRef, useState } from 'react';
import { Linking } from 'react-native';

import { useToast } from '../components/ui';
import {
  useIsLocationDeniedQuery,
  useLocateUserMutation,
  type LocationFailure,
} from '../store/endpoints/location';
import { selectSearchCriteria, userLocated } from '../store/slices/search';
import { useCurrentSearch } from './searchCriteria';
import { useAppDispatch, useAppSelector } from './store';

const FAILURE_MESSAGES: Record<LocationFailure, string> = {
  denied: 'Location not shared. You can pick a locality instead.',
  permanently_denied: 'Location access is off for Barsati.',
  services_disabled: "Your phone's location is switched off.",
  timed_out: "We couldn't find your location.",
  outside_india: 'You seem to be outside India. Pick a locality instead.',
};

interface UserLocation {
  isLocating: boolean;
  /** Whether the search centre is the position that `centerOnUser` found. */
  isCenteredOnUser: boolean;
  /** True when the position is denied or unavailable, until the user chooses a centre. */
  needsManualLocation: boolean;
  centerOnUser: () => Promise<void>;
}

/** Only `centerOnUser` shows the permission prompt. */
export function useUserLocation(): UserLocation {
  const showToast = useToast();
  const { center } = useCurrentSearch();
  const dispatch = useAppDispatch();
  const hasChosenCenter = useAppSelector(selectSearchCriteria).center !== null;
  const { data: isDenied = false } = useIsLocationDeniedQuery();
  const [locateUser, { isLoading, data: lastResult }] = useLocateUserMutation();
  const [centerAtFailure, setCenterAtFailure] = useState<Locality>();

  const latestCenterRef = useRef<Locality>(undefined);
  useEffect(() => {
    latestCenterRef.current = center;
    return () => {
      latestCenterRef.current = undefined;
    };
  }, [center]);

  function reportFailure(failure: LocationFailure): void {
    const retryAction = { label: 'Try again', onPress: centerOnUser };
    const actions: Partial<Record<LocationFailure, typeof retryAction>> = {
      permanently_denied: { label: 'Settings', onPress: () => Linking.openSettings() },
      services_disabled: retryAction,
      timed_out: retryAction,
    };
    setCenterAtFailure(latestCenterRef.current);
    showToast({ tone: 'warning', message: FAILURE_MESSAGES[failure], action: actions[failure] });
  }

  async function centerOnUser(): Promise<void> {
    const centerAtRequest = latestCenterRef.current;
    const { data: result } = await locateUser();
    // A centre that the user chose during the request takes precedence over the position.
    if (latestCenterRef.current !== centerAtRequest) return;
    if (result !== undefined && 'locality' in result) dispatch(userLocated(result.locality));
    else reportFailure(result?.failure ?? 'timed_out');
  }

  return {
    isLocating: isLoading,
    isCenteredOnUser:
      lastResult !== undefined && 'locality' in lastResult && lastResult.locality === center,
    needsManualLocation: centerAtFailure === center || (isDenied && !hasChosenCenter),
    centerOnUser,
  };
}
