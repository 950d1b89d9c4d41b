import { MAX_SAVED_SEARCHES, type ListingSearch, type SavedSearch } from '@barsati/domain';
import { useNavigation } from '@react-navigation/native';

import { useToast } from '../components/ui';
import { playLightHaptic } from '../services/haptics';
import { baseApi } from '../store/endpoints/baseApi';
import { pushEndpoints } from '../store/endpoints/push';
import {
  NEW_LISTINGS_TAG,
  useGetNewListingsQuery,
  useGetSavedSearchesQuery,
  useRemoveSavedSearchMutation,
  useSaveSearchMutation,
} from '../store/endpoints/savedSearches';
import { selectExcludedUserIds } from '../store/slices/blocks';
import { getFailureMessage, type QueryError } from '../text/failureMessages';
import { useIsOffline } from './device';
import { usePushPermissionRequest } from './push';
import { useSettings } from './session';
import { useAppDispatch, useAppSelector } from './store';

export {
  useGetSavedSearchesQuery,
  useMarkSavedSearchViewedMutation,
} from '../store/endpoints/savedSearches';

const OFFLINE_TOAST = {
  tone: 'warning',
  message: "You're offline. Connect to change alerts.",
} as const;

interface SavedSearches {
  savedSearches: SavedSearch[];
  error: QueryError | undefined;
  /** Also recounts the new listings of each search. */
  refetch: () => Promise<unknown>;
}

export function useSavedSearches(): SavedSearches {
  const dispatch = useAppDispatch();
  const query = useGetSavedSearchesQuery();
  return {
    savedSearches: query.data ?? [],
    error: query.isError ? query.error : undefined,
    refetch() {
      dispatch(baseApi.util.invalidateTags([NEW_LISTINGS_TAG]));
      return query.refetch();
    },
  };
}

interface SaveSearch {
  /** Reports its outcome in a toast. */
  saveSearch: (search: ListingSearch) => Promise<void>;
  isSaving: boolean;
}

export function useSaveSearch(): SaveSearch {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const isOffline = useIsOffline();
  const requestPushPermission = usePushPermissionRequest();
  const { notifySearchAlerts } = useSettings();
  const [sendRequest, { isLoading }] = useSaveSearchMutation();

  async function handleSaved(): Promise<void> {
    const { data: pushPermission } = await dispatch(
      pushEndpoints.getPushPermission.initiate(undefined, { subscribe: false, forceRefetch: true }),
    );
    playLightHaptic();
    showToast(
      notifySearchAlerts && pushPermission !== 'denied'
        ? { message: "Alert on. We'll tell you about new places." }
        : {
            tone: 'warning',
            message: 'Search saved, but its notifications are off.',
            action: {
              label: 'Turn on',
              onPress: () => navigation.navigate('NotificationSettings'),
            },
          },
    );
    requestPushPermission();
  }

  async function saveSearch(search: ListingSearch): Promise<void> {
    if (isOffline) return showToast(OFFLINE_TOAST);
    const { data: outcome, error } = await sendRequest(search);
    if (error !== undefined) showToast({ tone: 'danger', message: getFailureMessage(error) });
    else if (outcome === 'saved') await handleSaved();
    else {
      showToast({
        tone: 'warning',
        message: `You can have at most ${MAX_SAVED_SEARCHES} alerts. Remove one to add this.`,
        action: { label: 'Manage', onPress: () => navigation.navigate('Saved') },
      });
    }
  }

  return { saveSearch, isSaving: isLoading };
}

interface RemoveSearch {
  /** Reports its outcome in a toast, with Undo. */
  removeSearch: (savedSearch: SavedSearch) => Promise<void>;
  isRemoving: boolean;
}

export function useRemoveSearch(): RemoveSearch {
  const showToast = useToast();
  const isOffline = useIsOffline();
  const { saveSearch } = useSaveSearch();
  const [sendRequest, { isLoading }] = useRemoveSavedSearchMutation();

  async function removeSearch(savedSearch: SavedSearch): Promise<void> {
    if (isOffline) return showToast(OFFLINE_TOAST);
    const { error } = await sendRequest(savedSearch.id);
    const undoAction = { label: 'Undo', onPress: () => saveSearch(savedSearch) };
    if (error === undefined) showToast({ message: 'Alert removed', action: undoAction });
    else showToast({ tone: 'danger', message: getFailureMessage(error) });
  }

  return { removeSearch, isRemoving: isLoading };
}

interface NewListingCount {
  count: number;
  /** Counting stops after one page. */
  isLowerBound: boolean;
}

/** Other users' matches since `savedSearch` was last viewed. Undefined until they have loaded. */
export function useNewListingCount(savedSearch: SavedSearch): NewListingCount | undefined {
  const excludedUserIds = [savedSearch.userId, ...useAppSelector(selectExcludedUserIds)];
  const { currentData: page } = useGetNewListingsQuery({ savedSearch, excludedUserIds });
  return page && { count: page.items.length, isLowerBound: page.nextCursor !== null };
}
