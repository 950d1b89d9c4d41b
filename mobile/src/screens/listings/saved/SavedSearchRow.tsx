import type { SavedSearch } from '@barsati/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton, IconTile, PressableArea, Tag, Text, useToast } from '../../../components/ui';
import { useIsOffline } from '../../../hooks/device';
import {
  useMarkSavedSearchViewedMutation,
  useNewListingCount,
  useRemoveSavedSearchMutation,
  useSaveSearch,
} from '../../../hooks/savedSearches';
import { getDefaultRadiusKm, useSearchActions } from '../../../hooks/searchCriteria';
import { describeActiveFilters } from '../../../text/activeFilters';
import { getFailureMessage } from '../../../text/failureMessages';
import { joinDetails } from '../../../text/formats';
import { useOpenListingsTab } from '../useOpenListingsTab';

function RemoveSearchButton({ savedSearch }: { savedSearch: SavedSearch }): ReactElement {
  const showToast = useToast();
  const isOffline = useIsOffline();
  const { saveSearch } = useSaveSearch();
  const [removeSavedSearch, { isLoading }] = useRemoveSavedSearchMutation();

  async function handlePress(): Promise<void> {
    const { error } = await removeSavedSearch(savedSearch.id);
    const undoAction = { label: 'Undo', onPress: () => saveSearch(savedSearch) };
    if (error === undefined) showToast({ message: 'Alert removed', action: undoAction });
    else showToast({ tone: 'danger', message: getFailureMessage(error) });
  }

  return (
    <IconButton
      icon="trash-outline"
      label={`Remove the alert for ${savedSearch.center.name}`}
      variant="plain"
      isDisabled={isOffline || isLoading}
      onPress={handlePress}
      className="-mr-2"
    />
  );
}

export function SavedSearchRow({ savedSearch }: { savedSearch: SavedSearch }): ReactElement {
  const { id, center, radiusKm, filters } = savedSearch;
  const { setCenter, setRadiusKm, changeFilters } = useSearchActions();
  const openListingsTab = useOpenListingsTab();
  const [markViewed] = useMarkSavedSearchViewedMutation();
  const { count = 0, isLowerBound } = useNewListingCount(savedSearch) ?? {};
  const countLabel = count > 0 && `${count}${isLowerBound ? '+' : ''} new`;
  const criteria = joinDetails([
    `Within ${radiusKm} km`,
    ...describeActiveFilters(filters).map(({ label }) => label),
  ]);

  function openSearch(): void {
    setCenter(center);
    setRadiusKm(radiusKm === getDefaultRadiusKm(center) ? null : radiusKm);
    changeFilters(filters);
    openListingsTab();
    void markViewed(id);
  }

  return (
    <View className="flex-row items-center gap-1">
      <PressableArea
        role="link"
        label={joinDetails([center.name, criteria, countLabel])}
        onPress={openSearch}
        className="flex-1 flex-row items-center gap-3 py-2"
      >
        <IconTile
          icon={countLabel ? 'notifications' : 'notifications-outline'}
          tone={countLabel ? 'primary' : 'neutral'}
        />
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-center gap-2">
            <Text variant="label" numberOfLines={2} className="shrink">
              {center.name}
            </Text>
            {countLabel && <Tag tone="success" label={countLabel} className="-my-0.5" />}
          </View>
          <Text variant="caption" color="muted">
            {criteria}
          </Text>
        </View>
      </PressableArea>
      <RemoveSearchButton savedSearch={savedSearch} />
    </View>
  );
}
