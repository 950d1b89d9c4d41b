import { MAX_SAVED_SEARCHES, type ListingSearch, type SavedSearch } from '@barsati/domain';
import { useNavigation } from '@react-navigation/native';

import { useToast } from '../components/ui';
import { playLightHaptic } from '../services/haptics';
import { useGetNewListingsQuery, useSaveSearchMutation } from '../store/endpoints/savedSearches';
import { selectExcludedUserIds } from '../store/slices/blocks';
import { getFailureMessage } from '../text/failureMessages';
import { usePushPermissionRequest } from './push';
import { useSettings } from './session';
import { useAppSelector } from './store';

export {
  useGetSavedSearchesQuery,
  useMarkSavedSearchViewedMutation,
  useRemoveSavedSearchMutation,
} from '../store/endpoints/savedSearches';

interface SaveSearch {
  /** Reports its outcome in a toast. */
  saveSearch: (search: ListingSearch) => Promise<void>;
  isSaving: boolean;
}

export function useSaveSearch(): SaveSearch {
  const navigation = useNavigation();
  const showToast = useToast();
  const requestPushPermission = usePushPermissionRequest();
  const { notifySearchAlerts } = useSettings();
  const [sendRequest, { isLoading }] = useSaveSearchMutation();

  function handleSaved(): void {
    playLightHaptic();
    showToast(
      notifySearchAlerts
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
    const { data: outcome, error } = await sendRequest(search);
    if (error !== undefined) showToast({ tone: 'danger', message: getFailureMessage(error) });
    else if (outcome === 'saved') handleSaved();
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
