import { isSameListingSearch, type ListingSearch } from '@barsati/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useGetSavedSearchesQuery, useSaveSearch } from '../../hooks/savedSearches';
import { Button } from '../ui';

const REGULAR_BUTTON = { label: 'Alert me to new ones', variant: 'secondary' } as const;
const COMPACT_BUTTON = { label: 'Alert me', variant: 'text', size: 'small' } as const;

interface SaveSearchButtonProps {
  search: ListingSearch;
  isCompact?: boolean;
}

export function SaveSearchButton({
  search,
  isCompact = false,
}: SaveSearchButtonProps): ReactElement {
  const navigation = useNavigation();
  const {
    data: savedSearches = [],
    isLoading,
    isFetching,
  } = useGetSavedSearchesQuery(undefined, {
    refetchOnMountOrArgChange: false,
  });
  const { saveSearch, isSaving } = useSaveSearch();
  const buttonProps = isCompact ? COMPACT_BUTTON : REGULAR_BUTTON;

  if (savedSearches.some((savedSearch) => isSameListingSearch(savedSearch, search))) {
    return (
      <Button
        {...buttonProps}
        label="Alert is on"
        accessibilityLabel="Alert is on. Manage alerts"
        icon="notifications"
        onPress={() => navigation.navigate('Saved')}
      />
    );
  }
  return (
    <Button
      {...buttonProps}
      icon="notifications-outline"
      // A save refetches the list, and only that reply turns the button into "Alert is on".
      isBusy={isSaving || (isFetching && !isLoading)}
      onPress={() => saveSearch(search)}
    />
  );
}
